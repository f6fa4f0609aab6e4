import type { TFunction } from 'i18next';
import { formatDate } from '../../../domain/dateFormat';
import type { Language } from '../../../domain/language';
import { formatMoney } from '../../../domain/money';
import type { Bill, Share } from '../../../domain/records/bill';
import { ME_PERSON_ID } from '../../../domain/records/person';
import { computeShareLines } from '../../../domain/shareLines';
import { formatChargeList, formatPortion } from './billText';

interface SummaryContext {
  t: TFunction<'bills'>;
  language: Language;
  formatItemName(item: { name: string }, index: number): string;
  resolvePerson(personId: string): { name: string };
}

/**
 * Returns a bill as a chat message in the sender's voice. It has no markup and
 * no aligned columns, which a chat's proportional font would break.
 */
export function formatBillSummary(bill: Bill, context: SummaryContext): string {
  const { t } = context;
  const shares = bill.shares.filter(share => share.amount > 0);
  const shareTexts = [
    ...shares.filter(share => share.personId !== bill.payerPersonId),
    ...shares.filter(share => share.personId === bill.payerPersonId),
  ].map(share => formatShare(bill, share, context));
  const isEqualSplit = bill.splitMode === 'equal' && bill.personIds.length > 1;
  const charges = formatChargeList(t, bill);
  return [
    formatHeading(bill, context),
    isEqualSplit
      ? [
          t('summary.equal', { personCount: bill.personIds.length }),
          ...shareTexts,
        ].join('\n')
      : shareTexts.join('\n\n'),
    charges && t('summary.charges', { charges }),
  ]
    .filter(Boolean)
    .join('\n\n');
}

function formatHeading(
  bill: Bill,
  { t, language, resolvePerson }: SummaryContext,
): string {
  const date = formatDate(bill.date, language);
  const total = formatMoney(bill.total, bill.currency);
  return [
    bill.merchant ? `${bill.merchant} · ${date}` : date,
    bill.payerPersonId === ME_PERSON_ID
      ? t('summary.paidByMe', { total })
      : t('summary.paidByFriend', {
          total,
          name: resolvePerson(bill.payerPersonId).name,
        }),
  ].join('\n');
}

function formatShare(
  bill: Bill,
  { personId, amount }: Share,
  { t, formatItemName, resolvePerson }: SummaryContext,
): string {
  const heading = t(
    personId === bill.payerPersonId ? 'summary.payerShare' : 'summary.share',
    {
      name:
        personId === ME_PERSON_ID
          ? t('summary.me')
          : resolvePerson(personId).name,
      amount: formatMoney(amount, bill.currency),
    },
  );
  const itemTexts = computeShareLines(bill, personId)
    .filter(line => line.kind === 'item')
    .map(line => {
      const name = formatItemName(bill.items[line.itemIndex], line.itemIndex);
      const portion = formatPortion(line);
      return portion === null ? name : `${name} (${portion})`;
    });
  return itemTexts.length === 0
    ? heading
    : `${heading}\n${itemTexts.join(', ')}`;
}
