import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { AvatarPerson } from '../../components/Avatar';
import { ME_PERSON_ID } from '../../domain/records/person';
import { useAppSelector } from '../../store/hooks';

/**
 * Returns a look-up of the name and colour of anyone in a bill, Me and deleted
 * friends included. It changes only with the friends or the language.
 */
export function usePersonResolver(): (personId: string) => AvatarPerson {
  const { t } = useTranslation();
  const people = useAppSelector(state => state.records.people);
  return useCallback(
    personId => {
      if (personId === ME_PERSON_ID) {
        return { name: t('me'), colorIndex: null };
      }
      // A pull can deliver a bill before the friends that it names.
      return (
        people.get(personId) ?? { name: t('unknownPerson'), colorIndex: 0 }
      );
    },
    [people, t],
  );
}
