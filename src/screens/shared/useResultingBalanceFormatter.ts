import { useTranslation } from 'react-i18next';
import type { Balance } from '../../domain/balances';
import { formatMoney } from '../../domain/money';
import { usePersonResolver } from './usePersonResolver';

/** Returns a formatter of the sentence that says what a friend's balance is about to be. */
export function useResultingBalanceFormatter(): (
  personId: string,
  balance: Balance,
) => string {
  const { t } = useTranslation('friends');
  const resolvePerson = usePersonResolver();
  return (personId, { amount, currency }) => {
    const { name } = resolvePerson(personId);
    return amount === 0
      ? t('resultingBalance.settled', { name, currency })
      : t(`resultingBalance.${amount > 0 ? 'owedToMe' : 'owedByMe'}`, {
          name,
          amount: formatMoney(Math.abs(amount), currency),
        });
  };
}
