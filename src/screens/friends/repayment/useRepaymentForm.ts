import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { v4 as createId } from 'uuid';
import { useAmountErrorFormatter } from '../../../components/fields/useAmountErrorFormatter';
import {
  type Balance,
  getRepaymentBalanceChange,
} from '../../../domain/balances';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { parsePositiveAmount } from '../../../domain/money';
import type { Repayment } from '../../../domain/records/repayment';
import {
  changeRepaymentCurrency,
  createFormFromRepayment,
  createSettlementForm,
  type RepaymentForm,
} from '../../../domain/repaymentForm';
import { selectToday } from '../../../store/device/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { FriendSummary } from '../../../store/people/friendSelectors';
import { selectSelectedCurrency } from '../../../store/preferences/preferenceSelectors';
import { selectBalanceWithoutRepayment } from '../../../store/repayments/repaymentSelectors';
import { saveRepayment } from '../../../store/repayments/repaymentThunks';

export interface RepaymentTarget {
  /** The repayment to edit. */
  repayment?: Repayment;
  /** The currency that a new repayment settles. By default, that of the first balance. */
  currency?: string;
}

interface RepaymentFormControls {
  form: RepaymentForm;
  isDirty: boolean;
  amountError: string | null;
  noteError: string | null;
  /** The friend's balance after saving, or null while the amount is invalid. */
  resultingBalance: Balance | null;
  changeFields(fields: Partial<RepaymentForm>): void;
  changeAmount(amountText: string): void;
  changeCurrency(currency: string): void;
  /** Resolves to false, and displays the errors, if a field is invalid. */
  submit(): Promise<boolean>;
}

export function useRepaymentForm(
  { personId, balances }: FriendSummary,
  { repayment, currency: initialCurrency }: RepaymentTarget,
): RepaymentFormControls {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatAmountError = useAmountErrorFormatter();
  const today = useAppSelector(selectToday);
  const selectedCurrency = useAppSelector(selectSelectedCurrency);

  // One id for the form's lifetime, so that saving twice stores one repayment.
  const [id] = useState(() => repayment?.id ?? createId());
  const [initialForm] = useState(() =>
    repayment
      ? createFormFromRepayment(repayment)
      : createSettlementForm(
          balances,
          initialCurrency ?? balances[0]?.currency ?? selectedCurrency,
          today,
        ),
  );
  const [form, setForm] = useState(initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { currency, direction, date } = form;
  const note = form.note.trim();
  const isNoteTooLong = note.length > MAX_NOTE_LENGTH;
  const parsed = parsePositiveAmount(form.amountText, currency);
  const fields = parsed.ok
    ? { id, personId, currency, direction, date, note, amount: parsed.amount }
    : null;
  const priorBalance = useAppSelector(state =>
    selectBalanceWithoutRepayment(state, { id, personId, currency }),
  );

  function changeFields(changes: Partial<RepaymentForm>): void {
    setForm(current => ({ ...current, ...changes }));
  }

  return {
    form,
    isDirty: !shallowEqual(form, initialForm),
    amountError:
      isSubmitted && !parsed.ok
        ? formatAmountError(parsed.reason, currency)
        : null,
    noteError: isNoteTooLong
      ? t('errors.tooLong', { maximum: MAX_NOTE_LENGTH })
      : null,
    resultingBalance: fields && {
      currency,
      amount: priorBalance + getRepaymentBalanceChange(fields).amount,
    },
    changeFields,
    changeAmount: amountText =>
      changeFields({ amountText, isAmountEdited: amountText !== '' }),
    changeCurrency: nextCurrency =>
      setForm(current =>
        changeRepaymentCurrency(current, nextCurrency, balances),
      ),
    async submit() {
      setIsSubmitted(true);
      if (fields === null || isNoteTooLong) {
        return false;
      }
      await dispatch(saveRepayment(fields));
      return true;
    },
  };
}
