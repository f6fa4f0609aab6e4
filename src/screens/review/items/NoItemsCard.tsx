import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { listMismatchFixes } from '../../../domain/draft/mismatchFixes';
import { formatMoney } from '../../../domain/money';
import { SPACING } from '../../../theme/metrics';
import type { DraftForm } from '../useDraftForm';

interface NoItemsCardProps {
  form: DraftForm;
  /** True if the scan found no items, as opposed to the user having none yet. */
  isEmptyScan: boolean;
  onAddItem(): void;
}

/** Replaces the item list. With a printed total, it offers one item for that total net of the charges. */
export function NoItemsCard({
  form,
  isEmptyScan,
  onAddItem,
}: NoItemsCardProps): ReactNode {
  const { draft, evaluated, editDraft } = form;
  const { t } = useTranslation('review');
  const printedTotal = evaluated.printedTotal.amount;
  const itemFix = listMismatchFixes(draft, t('empty.singleItemName')).find(
    ({ kind }) => kind === 'item',
  );
  return (
    <Card style={styles.card}>
      {isEmptyScan && <IconTile icon={ScanLine} tone="warning" />}
      <Text role="heading" variant="heading" align="center">
        {t(isEmptyScan ? 'empty.scanTitle' : 'empty.manualTitle')}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {t(isEmptyScan ? 'empty.scanMessage' : 'empty.manualMessage')}
      </Text>
      {itemFix && (
        <Button
          label={t('empty.addSingleItem', {
            amount: formatMoney(itemFix.amount, draft.currency),
          })}
          onPress={() => editDraft(() => itemFix.draft)}
          style={[styles.button, styles.wideButton]}
        />
      )}
      {itemFix && itemFix.amount !== printedTotal && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('empty.netOfCharges', {
            total: formatMoney(printedTotal, draft.currency),
          })}
        </Text>
      )}
      <Button
        label={t('items.add')}
        variant="tonal"
        icon={Plus}
        onPress={onAddItem}
        style={[styles.button, itemFix && styles.wideButton]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: SPACING.xl },
  button: { marginTop: 6, paddingHorizontal: SPACING.xl },
  wideButton: { alignSelf: 'stretch' },
});
