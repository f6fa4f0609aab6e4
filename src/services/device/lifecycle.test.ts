import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

function collectReports(appStates) {
  const reports = [];
  AppState.currentState = 'active';
  lifecycle.subscribe(isForeground => reports.push(isForeground));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(state => handleChange(state));
  return reports;
}

test('reports leaving and entering the foreground', () => {
  expect(collectReports(['inactive', 'background', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('ignores an iOS system dialog', () => {
  expect(collectReports(['inactive', 'active'])).toEqual([]);
});
