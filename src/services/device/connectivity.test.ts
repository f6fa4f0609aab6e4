import NetInfo from '@react-native-community/netinfo';
import { connectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function collectReports(connectionStates) {
  const reports = [];
  connectivity.subscribe(isOnline => reports.push(isOnline));
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  connectionStates.forEach(isConnected => handleState({ isConnected }));
  return reports;
}

test('reports only changes', () => {
  expect(collectReports([true, true, false, false, true])).toEqual([
    true,
    false,
    true,
  ]);
});

test('treats an unknown connection as online', () => {
  expect(collectReports([null])).toEqual([true]);
});
