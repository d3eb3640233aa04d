import * as NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetInfoMonitor } from './netInfoMonitor';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

const handler = jest.fn();

beforeEach(() => {
  createNetInfoMonitor().onConnectionChanged(handler);
});

test('NetInfo polls no external host', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected });

  expect(handler).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('returning to the foreground refreshes the state', () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
