import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoPushGateway } from './expoPushGateway';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-device', () => ({ __esModule: true, isDevice: true }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const data = { bookingId: 'booking', subscriptionId: 'subscription' };
const response = { notification: { request: { identifier: 'notification', content: { data } } } };

let gateway;

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.replaceProperty(Device, 'isDevice', true);
  gateway = createExpoPushGateway();
});

test('a notification is displayed while the app is in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('only Android creates a channel, and before the permission prompt', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { granted: true };
  });

  await gateway.requestPermission();

  expect(channelIds).toEqual(Platform.select({ android: ['slots'], ios: [] }));
});

test('getPermissionStatus does not prompt', async () => {
  expect(await gateway.getPermissionStatus()).toBe('denied');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a simulator is unsupported', async () => {
  jest.replaceProperty(Device, 'isDevice', false);

  expect(await gateway.requestPermission()).toBe('unsupported');
});

test('the tap that launched the app is reported once', async () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);

  gateway.onNotificationOpened(handler);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(response);

  await waitFor(() => expect(handler.mock.calls).toEqual([[data]]));
});

test('a tap that is repeated after a restart is not reported again', async () => {
  const handler = jest.fn();

  for (const launchedGateway of [gateway, createExpoPushGateway()]) {
    launchedGateway.onNotificationOpened(handler);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await emitResponse(response);
  }

  expect(handler).toHaveBeenCalledTimes(1);
});

test('on Android, a blocked channel counts as denied permission', async () => {
  Notifications.setNotificationChannelAsync.mockResolvedValueOnce({ importance: Notifications.AndroidImportance.NONE });

  expect(await gateway.requestPermission()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
});

test('a repeated token is not reported as a change', () => {
  const handler = jest.fn();
  gateway.onTokenChanged(handler);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  for (const token of ['first', 'first', 'second']) emitToken({ data: token });

  expect(handler).toHaveBeenCalledTimes(2);
});
