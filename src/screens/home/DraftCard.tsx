import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/lists/ListCard';
import { Text } from '../../components/Text';
import { selectUnfinishedDraft } from '../../store/editor/editorSelectors';
import { useAppSelector } from '../../store/hooks';
import { DraftRow } from '../shared/DraftRow';

/** Offers the unfinished bill, if there is one. */
export function DraftCard({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation('home');
  const draft = useAppSelector(selectUnfinishedDraft);
  return (
    draft && (
      <ListCard>
        <DraftRow
          draft={draft}
          trailing={
            <Text variant="label" color="primary">
              {t('continueDraft')}
            </Text>
          }
          onPress={onPress}
        />
      </ListCard>
    )
  );
}
