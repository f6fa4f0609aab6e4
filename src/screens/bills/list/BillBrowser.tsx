import { type ReactNode, useCallback, useState } from 'react';
import type { BillFilter } from '../../../domain/billList';
import type { Bill } from '../../../domain/records/bill';
import { selectBillCurrencies } from '../../../store/bills/billSelectors';
import { useAppSelector } from '../../../store/hooks';
import { BillFilterBar } from './BillFilterBar';
import { BillList } from './BillList';

const EMPTY_FILTER: BillFilter = { query: '', currency: null };

/** The search field, the currency filter and the list that they narrow. */
export function BillBrowser({
  onDelete,
}: {
  onDelete(bill: Bill): void;
}): ReactNode {
  const currencies = useAppSelector(selectBillCurrencies);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const clearFilter = useCallback(() => setFilter(EMPTY_FILTER), []);

  // A currency's chip disappears with its last bill.
  if (filter.currency !== null && !currencies.includes(filter.currency)) {
    setFilter({ ...filter, currency: null });
  }

  return (
    <>
      <BillFilterBar
        filter={filter}
        currencies={currencies}
        onChange={setFilter}
      />
      <BillList {...filter} onClearFilter={clearFilter} onDelete={onDelete} />
    </>
  );
}
