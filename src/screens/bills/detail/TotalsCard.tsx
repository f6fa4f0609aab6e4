import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount } from '../../../components/Amount';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/Text';
import { listBillCharges } from '../../../domain/billCharges';
import { computeMismatch } from '../../../domain/billTotals';
import { type Bill, FULL_RATE } from '../../../domain/records/bill';
import { SPACING } from '../../../theme/metrics';

/** The steps from subtotal to total. Amounts that are not added stand below the total. */
export function TotalsCard({ bill }: { bill: Bill }): ReactNode {
  const { t } = useTranslation(['bills', 'review']);
  const { currency, includedTax, printedTotal, total } = bill;
  const charges = listBillCharges(bill);

  function renderLine(
    label: string,
    amount: number,
    rate: number | null = null,
  ): ReactNode {
    return (
      <Row key={label} accessible>
        <Text color="onSurfaceVariant" style={styles.label}>
          {rate === null
            ? label
            : `${label}\u00a0·\u00a0${(rate * 100) / FULL_RATE}%`}
        </Text>
        <Amount
          amount={amount}
          currency={currency}
          color="onSurfaceVariant"
          hasSymbol={false}
        />
      </Row>
    );
  }

  return (
    <Card style={styles.card}>
      {charges.length > 0 &&
        renderLine(t('review:charges.subtotal'), bill.subtotal)}
      {charges.map(({ kind, amount, rate }) =>
        renderLine(t(`review:fields.${kind}`), amount, rate),
      )}
      <Row accessible>
        <Text variant="heading" style={styles.label}>
          {t('detail.total')}
        </Text>
        <Amount amount={total} currency={currency} size="medium" />
      </Row>
      {includedTax > 0 &&
        renderLine(t('detail.includedTax'), includedTax, bill.taxRate)}
      {printedTotal !== null &&
        computeMismatch(total, printedTotal) !== 0 &&
        renderLine(t('review:fields.printedTotal'), printedTotal)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginTop: SPACING.md },
  label: { flex: 1, minWidth: '30%' },
});
