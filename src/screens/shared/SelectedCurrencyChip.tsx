import type { ReactNode } from 'react';
import { CurrencyChip } from './CurrencyChip';
import { useSelectedCurrency } from './useSelectedCurrency';

export function SelectedCurrencyChip(): ReactNode {
  const { currency, changeCurrency } = useSelectedCurrency();
  return <CurrencyChip currency={currency} onChange={changeCurrency} />;
}
