import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { SearchField } from '../../components/fields/SearchField';
import { OptionRow } from '../../components/sheets/OptionRow';
import {
  Sheet,
  type SheetVisibilityProps,
} from '../../components/sheets/Sheet';
import { Text } from '../../components/Text';
import { THAI_CURRENCY_NAMES } from '../../i18n/currencyNames';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppSelector } from '../../store/hooks';
import { selectUsedCurrencies } from '../../store/preferences/preferenceSelectors';
import { searchCurrencies } from './searchCurrencies';

export interface CurrencyInputProps {
  currency: string;
  onChange(currency: string): void;
}

export function CurrencySheet({
  currency,
  onChange,
  ...sheetProps
}: CurrencyInputProps & SheetVisibilityProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('fields.currency')} isFullHeight>
      <CurrencyList
        currency={currency}
        onChange={code => {
          sheetProps.onClose();
          onChange(code);
        }}
      />
    </Sheet>
  );
}

function CurrencyList({ currency, onChange }: CurrencyInputProps): ReactNode {
  const { t } = useTranslation();
  const localNames = useLanguage() === 'th' ? THAI_CURRENCY_NAMES : {};
  const usedCodes = useAppSelector(selectUsedCurrencies);
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField
        label={t('currencyPicker.search')}
        variant="inset"
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        role="radiogroup"
        data={searchCurrencies(query, usedCodes)}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            label={code}
            description={localNames[code] ?? name}
            isSelected={code === currency}
            onPress={() => onChange(code)}
          />
        )}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center">
            {t('currencyPicker.noResults')}
          </Text>
        }
      />
    </>
  );
}
