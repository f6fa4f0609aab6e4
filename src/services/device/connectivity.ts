import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../system';

// By default NetInfo polls a Google URL on iOS. The app's own requests already
// report a network that leads nowhere.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    let wasOnline: boolean | undefined;
    return NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null while it is unknown, which must not block a request.
      const isOnline = isConnected !== false;
      if (isOnline !== wasOnline) {
        wasOnline = isOnline;
        listener(isOnline);
      }
    });
  },
};
