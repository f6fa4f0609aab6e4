import type { Share } from './records/bill';
import { ME_PERSON_ID } from './records/person';

export type ShareStatus =
  'payer' | 'noShare' | 'owedToMe' | 'owedByMe' | 'owedToFriend';

/** Returns who, if anyone, is owed `share`. */
export function getShareStatus(
  { personId, amount }: Share,
  payerPersonId: string,
): ShareStatus {
  if (personId === payerPersonId) {
    return 'payer';
  }
  if (amount === 0) {
    return 'noShare';
  }
  if (payerPersonId === ME_PERSON_ID) {
    return 'owedToMe';
  }
  return personId === ME_PERSON_ID ? 'owedByMe' : 'owedToFriend';
}
