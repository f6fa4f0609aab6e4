import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { StatusMessage } from '../../../components/StatusMessage';
import type { BillFilter } from '../../../domain/billList';
import { SPACING } from '../../../theme/metrics';

interface NoResultsProps extends BillFilter {
  onClearFilter(): void;
}

export function NoResults({
  query,
  currency,
  onClearFilter,
}: NoResultsProps): ReactNode {
  const { t } = useTranslation('bills');
  return (
    <StatusMessage
      icon={SearchX}
      title={t('noResults.title')}
      message={
        currency === null
          ? t('noResults.message', { query: query.trim() })
          : t('noResults.messageInCurrency', { query: query.trim(), currency })
      }
      style={styles.status}
    >
      <Button
        label={t('noResults.action')}
        variant="tonal"
        size="small"
        onPress={onClearFilter}
        style={styles.button}
      />
    </StatusMessage>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: SPACING.xxl },
  button: { alignSelf: 'center' },
});
