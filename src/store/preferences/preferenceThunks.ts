import { type Preferences, PROFILE_ID } from '../../domain/records/profile';
import { commitChanges } from '../persistence/commitChanges';
import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../thunk';
import {
  selectPreferences,
  selectSelectedCurrency,
} from './preferenceSelectors';

export function savePreferences(
  changes: Partial<Preferences>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) => {
    const content = {
      id: PROFILE_ID,
      deleted: false,
      createdAt: clock.now(),
      ...selectPreferences(getState()),
      ...changes,
    };
    return dispatch(saveRecords([{ collection: 'profiles', content }]));
  };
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
