import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import {
  type FriendSummary,
  hasBalance,
} from '../../../store/people/friendSelectors';

interface ArchivedLinkProps {
  summaries: FriendSummary[];
  onPress(): void;
}

/** Says when archived friends account for part of the totals above it. */
export function ArchivedLink({
  summaries,
  onPress,
}: ArchivedLinkProps): ReactNode {
  const { t } = useTranslation('friends');
  const unsettledCount = summaries.filter(hasBalance).length;
  return (
    summaries.length > 0 && (
      <ListCard>
        <ListRow
          title={t('archivedTitle')}
          subtitle={
            unsettledCount > 0 &&
            t('archive.unsettledCount', { count: unsettledCount })
          }
          leading={<Icon icon={Archive} color="onSurfaceVariant" />}
          trailing={String(summaries.length)}
          hasChevron
          onPress={onPress}
        />
      </ListCard>
    )
  );
}
