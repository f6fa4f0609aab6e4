import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dateFormat';
import { useLanguage } from '../../../i18n/useLanguage';
import { SPACING } from '../../../theme/metrics';

interface NoExpensesProps {
  month: string;
  currency: string;
  onAdd(): void;
}

export function NoExpenses({
  month,
  currency,
  onAdd,
}: NoExpensesProps): ReactNode {
  const { t } = useTranslation('spending');
  const language = useLanguage();
  return (
    <Card style={styles.card}>
      <Text variant="heading" align="center">
        {t('list.emptyTitle', { month: formatDate(month, language, 'month') })}
      </Text>
      <Text variant="note" color="onSurfaceVariant" align="center">
        {t('list.emptyMessage', { currency })}
      </Text>
      <Button
        label={t('expense.add')}
        icon={Plus}
        onPress={onAdd}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xl },
  button: { marginTop: SPACING.md },
});
