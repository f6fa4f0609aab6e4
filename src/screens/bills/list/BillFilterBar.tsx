import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { SearchField } from '../../../components/fields/SearchField';
import type { BillFilter } from '../../../domain/billList';
import { MAX_MERCHANT_LENGTH } from '../../../domain/limits';
import { SCREEN_MARGIN, SPACING } from '../../../theme/metrics';

interface BillFilterBarProps {
  filter: BillFilter;
  currencies: string[];
  onChange(filter: BillFilter): void;
}

export function BillFilterBar({
  filter,
  currencies,
  onChange,
}: BillFilterBarProps): ReactNode {
  const { t } = useTranslation('bills');
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          value={filter.query}
          maxLength={MAX_MERCHANT_LENGTH}
          onChangeText={query => onChange({ ...filter, query })}
        />
      </View>
      {currencies.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroll}
          contentContainerStyle={styles.chips}
        >
          {[null, ...currencies].map(currency => (
            <Chip
              key={currency}
              label={currency ?? t('allCurrencies')}
              isSelected={currency === filter.currency}
              onPress={() => onChange({ ...filter, currency })}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  chipScroll: { flexGrow: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
