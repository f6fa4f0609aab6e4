import { type Preferences, PROFILE_ID } from '../../domain/records/profile';
import { selectNow } from '../device/deviceSlice';
import { commitChanges } from '../persistence/commitChanges';
import { saveComputedEdits } from '../records/saveRecords';
import type { AppThunk } from '../thunk';
import {
  selectPreferences,
  selectSelectedCurrency,
} from './preferenceSelectors';

export function savePreferences(
  changes: Partial<Preferences>,
): AppThunk<Promise<void>> {
  return saveComputedEdits(state => {
    const { hasRestored, preferenceOverrides } = state.accountValues;
    const content = {
      id: PROFILE_ID,
      deleted: false,
      createdAt: selectNow(state),
      ...selectPreferences(state),
      ...changes,
    };
    return {
      edits: [{ collection: 'profiles', content }],
      // Until the restore, the rest of `content` is this phone's and must not replace the account's.
      values: hasRestored
        ? {}
        : { preferenceOverrides: { ...preferenceOverrides, ...changes } },
    };
  });
}

/** Null returns to the default currency. */
export function saveSelectedCurrency(
  selectedCurrency: string | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectedCurrency === selectSelectedCurrency(getState())) {
      return;
    }
    await dispatch(
      commitChanges(getState().session.ownerId, () => ({
        values: { selectedCurrency },
      })),
    );
  };
}

/** Also returns Home, Spending and Budgets to the default currency. */
export function saveDefaultCurrency(
  defaultCurrency: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(savePreferences({ defaultCurrency }));
    await dispatch(saveSelectedCurrency(null));
  };
}
