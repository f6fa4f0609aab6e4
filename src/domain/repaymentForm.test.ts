import { buildRepayment } from '../../tests/support/recordFactories';
import {
  changeRepaymentCurrency,
  createFormFromRepayment,
  createSettlementForm,
} from './repaymentForm';

const balances = [
  { currency: 'THB', amount: 75002 },
  { currency: 'JPY', amount: -2190 },
];
const form = createSettlementForm(balances, 'THB', '2027-01-08');

test('a new repayment settles the balance in full', () => {
  expect(form).toMatchObject({ amountText: '750.02', direction: 'toMe' });
});

test('a suggested amount and direction follow the currency', () => {
  expect(changeRepaymentCurrency(form, 'JPY', balances)).toMatchObject({
    amountText: '2190',
    direction: 'fromMe',
  });
});

test('a settled currency suggests no amount', () => {
  expect(changeRepaymentCurrency(form, 'USD', balances).amountText).toBe('');
});

test('an entered amount survives a change of currency', () => {
  const editedForm = { ...form, amountText: '500', isAmountEdited: true };
  expect(changeRepaymentCurrency(editedForm, 'JPY', balances)).toEqual({
    ...editedForm,
    currency: 'JPY',
  });
});

test("a stored repayment's amount survives a change of currency", () => {
  const storedForm = createFormFromRepayment(
    buildRepayment({ personId: 'a', amount: 500 }),
  );
  expect(changeRepaymentCurrency(storedForm, 'USD', balances).amountText).toBe(
    '5.00',
  );
});
