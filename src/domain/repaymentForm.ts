import { type Balance, getBalanceAmount } from './balances';
import { formatPlainAmount } from './money';
import type { Repayment } from './records/repayment';

export interface RepaymentForm extends Pick<
  Repayment,
  'currency' | 'direction' | 'date' | 'note'
> {
  amountText: string;
  /** False while the amount is only the app's suggestion. */
  isAmountEdited: boolean;
}

/** Returns a new repayment that settles the balance in `currency` in full. */
export function createSettlementForm(
  balances: readonly Balance[],
  currency: string,
  date: string,
): RepaymentForm {
  const emptyForm: RepaymentForm = {
    currency,
    direction: 'toMe',
    date,
    note: '',
    amountText: '',
    isAmountEdited: false,
  };
  return changeRepaymentCurrency(emptyForm, currency, balances);
}

export function createFormFromRepayment({
  amount,
  currency,
  direction,
  date,
  note,
}: Repayment): RepaymentForm {
  const amountText = formatPlainAmount(amount, currency);
  return { currency, direction, date, note, amountText, isAmountEdited: true };
}

/** An amount that the user entered stays. A suggested one settles the new currency in full. */
export function changeRepaymentCurrency(
  form: RepaymentForm,
  currency: string,
  balances: readonly Balance[],
): RepaymentForm {
  if (form.isAmountEdited) {
    return { ...form, currency };
  }
  const balance = getBalanceAmount(balances, currency);
  return balance === 0
    ? { ...form, currency, amountText: '' }
    : {
        ...form,
        currency,
        amountText: formatPlainAmount(Math.abs(balance), currency),
        direction: balance > 0 ? 'toMe' : 'fromMe',
      };
}
