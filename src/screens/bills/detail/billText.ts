/** Wording that Bill detail and the shared summary have in common. */
import type { TFunction } from 'i18next';
import { listBillCharges } from '../../../domain/billCharges';
import type { Bill } from '../../../domain/records/bill';
import type { ItemLine } from '../../../domain/shareLines';

/** `1/4`, or null for a whole item. */
export function formatPortion({ weight, weightSum }: ItemLine): string | null {
  return weight === weightSum ? null : `${weight}/${weightSum}`;
}

/** Names only the charges that `bill` has: `discount, service and tax`. Empty without any. */
export function formatChargeList(t: TFunction<'bills'>, bill: Bill): string {
  const names = listBillCharges(bill).map(({ kind }) =>
    t(`chargeList.${kind}`),
  );
  return names.length < 2
    ? names.join('')
    : t('chargeList.conjunction', {
        first: names.slice(0, -1).join(t('chargeList.separator')),
        last: names[names.length - 1],
      });
}
