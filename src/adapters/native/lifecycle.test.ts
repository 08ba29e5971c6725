import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

function getReportedStates(appStates) {
  const reportedStates = [];
  lifecycle.subscribe((isForeground) => reportedStates.push(isForeground));
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  appStates.forEach((state) => changeAppState(state));
  return reportedStates;
}

it('reports leaving the app and returning to it', () => {
  expect(getReportedStates(['inactive', 'background', 'active'])).toEqual([false, true]);
});

it('reports nothing for Control Centre, under which the app keeps running', () => {
  expect(getReportedStates(['inactive', 'active'])).toEqual([]);
});
