import * as Device from 'expo-device';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import type { PermissionStatus, PushGateway } from './types';

// The server and app.config.ts name the same channel.
const ANDROID_CHANNEL_ID = 'slots';

async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('alerts.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function resolvePermission(readPermission: () => Promise<{ granted: boolean }>): Promise<PermissionStatus> {
  if (!Device.isDevice) return 'unsupported';
  // Android 13 shows its permission prompt only once a channel exists.
  await createAndroidChannel();
  const { granted } = await readPermission();
  return granted ? 'granted' : 'denied';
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
      function handleResponse({ notification: { request } }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        if (request.identifier === lastIdentifier) return;
        lastIdentifier = request.identifier;
        handler(request.content.data ?? {});
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
