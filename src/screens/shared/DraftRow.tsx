import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import type { BillDraft } from '../../domain/draft/billDraft';
import { isItemEmpty } from '../../domain/draft/draftStatus';

interface DraftRowProps extends Pick<
  ListRowProps,
  'trailing' | 'style' | 'onPress'
> {
  draft: BillDraft;
}

/** The unfinished bill, by its merchant and item count. */
export function DraftRow({ draft, ...rowProps }: DraftRowProps): ReactNode {
  const { t } = useTranslation(['scan', 'common']);
  const count = draft.items.filter(item => !isItemEmpty(item)).length;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={FilePenLine} tone="warning" />}
      title={draft.merchant.trim() || t('common:untitledBill')}
      subtitle={
        count === 0
          ? t('unfinishedDraft.noItems')
          : t('unfinishedDraft.summary', { count })
      }
    />
  );
}
