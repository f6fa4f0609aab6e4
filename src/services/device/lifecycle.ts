import { AppState } from 'react-native';
import type { Lifecycle } from '../system';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    let previousState = AppState.currentState;
    const subscription = AppState.addEventListener('change', state => {
      // iOS is `inactive` behind a system dialog, such as a sign-in or purchase sheet.
      if (state !== 'inactive' && state !== previousState) {
        previousState = state;
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};
