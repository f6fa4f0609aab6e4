import type { Repayment } from '../../domain/records/repayment';
import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';

type RepaymentFields = Pick<
  Repayment,
  'id' | 'personId' | 'currency' | 'amount' | 'direction' | 'date' | 'note'
>;

/** Creates the repayment with `fields.id`, or replaces it. */
export function saveRepayment(
  fields: RepaymentFields,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) => {
    const createdAt =
      getState().records.repayments.get(fields.id)?.createdAt ?? clock.now();
    const content = { ...fields, createdAt, deleted: false };
    return dispatch(saveRecords([{ collection: 'repayments', content }]));
  };
}

/** Leaves a tombstone without the note. */
export function deleteRepayment(repayment: Repayment): AppThunk<Promise<void>> {
  const content = { ...repayment, deleted: true, note: '' };
  return saveRecords([{ collection: 'repayments', content }]);
}
