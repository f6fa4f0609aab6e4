import { useTranslation } from 'react-i18next';
import { useToast } from '../../../components/toast/ToastProvider';
import type { Person } from '../../../domain/records/person';
import { useAppDispatch } from '../../../store/hooks';
import { setFriendArchived } from '../../../store/people/peopleThunks';

/** Returns a function that archives or restores `friend`, and reports the outcome in a toast. */
export function useArchiveAction(
  friend: Person,
): (isArchived: boolean) => Promise<void> {
  const { t } = useTranslation(['friends', 'common']);
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  return async isArchived => {
    try {
      await dispatch(setFriendArchived(friend, isArchived));
      showToast({
        message: t(isArchived ? 'menu.archived' : 'menu.restored', {
          name: friend.name,
        }),
      });
    } catch {
      showToast({ message: t('common:errors.saveFailed') });
    }
  };
}
