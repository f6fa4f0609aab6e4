import Coins from 'lucide-react-native/icons/coins';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/lists/ListRow';
import {
  getMismatch,
  listMismatchFixes,
  type MismatchFix,
} from '../../../domain/draft/mismatchFixes';
import type { DraftForm } from '../useDraftForm';

const FIX_ICONS = { rounding: Coins, item: ListPlus, discount: TicketPercent };

interface MismatchOptionsProps {
  form: DraftForm;
  onSelectFix(fix: MismatchFix): void;
  onEditPrintedTotal(): void;
}

/** The ways to make the total and the printed total agree. */
export function MismatchOptions({
  form: { draft, evaluated },
  onSelectFix,
  onEditPrintedTotal,
}: MismatchOptionsProps): ReactNode {
  const { t } = useTranslation('review');
  const mismatch = getMismatch(evaluated);
  return (
    <View>
      {listMismatchFixes(draft, t('mismatch.itemName')).map(fix => (
        <ListRow
          key={fix.kind}
          leading={<IconTile icon={FIX_ICONS[fix.kind]} size="medium" />}
          title={t(`mismatch.${fix.kind}`)}
          subtitle={-fix.amount !== mismatch && t('mismatch.beforePercentages')}
          trailing={
            <Amount amount={fix.amount} currency={draft.currency} hasPlusSign />
          }
          onPress={() => onSelectFix(fix)}
          style={styles.row}
        />
      ))}
      <ListRow
        leading={<IconTile icon={Pencil} size="medium" />}
        title={t('mismatch.editPrintedTotal')}
        hasChevron
        onPress={onEditPrintedTotal}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
