import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, PushGateway } from './types';
import { i18n } from '../i18n/i18n';

// The server and app.config.ts name the same channel.
const ANDROID_CHANNEL_ID = 'slots';

const OPENED_NOTIFICATIONS_KEY = 'openedNotificationIds';
const MAX_OPENED_NOTIFICATIONS = 100;

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('alerts.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function resolvePermission(readPermission: () => Promise<{ granted: boolean }>): Promise<PermissionStatus> {
  if (!Device.isDevice) return 'unsupported';
  // Android 13 shows its permission prompt only once a channel exists.
  const channel = await createAndroidChannel();
  const { granted } = await readPermission();
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE;
  return granted && !isChannelBlocked ? 'granted' : 'denied';
}

/** Resolves to false if `identifier` was already recorded: Android repeats the launching tap when it restores the app. */
async function recordOpenedNotification(identifier: string): Promise<boolean> {
  const openedIds = JSON.parse((await AsyncStorage.getItem(OPENED_NOTIFICATIONS_KEY)) ?? '[]') as string[];
  if (openedIds.includes(identifier)) return false;
  // Not awaited: a full disk must not keep the notification from opening.
  void AsyncStorage.setItem(
    OPENED_NOTIFICATIONS_KEY,
    JSON.stringify([identifier, ...openedIds].slice(0, MAX_OPENED_NOTIFICATIONS)),
  );
  return true;
}

export function createExpoPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    requestPermission: () => resolvePermission(Notifications.requestPermissionsAsync),
    getPermissionStatus: () => resolvePermission(Notifications.getPermissionsAsync),

    // The APNs or FCM token. getExpoPushTokenAsync would register the phone with Expo's hosted service.
    async getDeviceToken() {
      const token = await Notifications.getDevicePushTokenAsync();
      return String(token.data);
    },

    onTokenChanged(handler) {
      // The listener also fires for each getDeviceToken call, so a handler that reads the token would loop.
      let lastToken: unknown;
      const subscription = Notifications.addPushTokenListener((token) => {
        if (token.data === lastToken) return;
        lastToken = token.data;
        handler();
      });
      return () => subscription.remove();
    },

    onNotificationOpened(handler) {
      // The tap that launches the app can arrive both as the last response and through the listener.
      let lastIdentifier: string | undefined;
      async function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        if (request.identifier === lastIdentifier) return;
        lastIdentifier = request.identifier;
        if (await recordOpenedNotification(request.identifier)) handler(request.content.data ?? {});
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) void handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
