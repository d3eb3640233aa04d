import type { NotificationData, PermissionStatus, PushGateway } from '@arribo/mobile/src/services/types';

export class FakePushGateway implements PushGateway {
  platform: PushGateway['platform'] = 'android';
  permission: PermissionStatus = 'granted';
  token = 'fake-device-token';

  private tokenHandler: (() => void) | null = null;
  private openedHandler: ((data: NotificationData) => void) | null = null;
  private launchNotification: NotificationData | null = null;

  async requestPermission() {
    return this.permission;
  }

  async getPermissionStatus() {
    return this.permission;
  }

  async getDeviceToken() {
    return this.token;
  }

  onTokenChanged(handler: () => void) {
    this.tokenHandler = handler;
    return () => {
      this.tokenHandler = null;
    };
  }

  onNotificationOpened(handler: (data: NotificationData) => void) {
    this.openedHandler = handler;
    if (this.launchNotification) handler(this.launchNotification);
    this.launchNotification = null;
    return () => {
      this.openedHandler = null;
    };
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenHandler?.();
  }

  /** Simulates a tap. While the app is not running, the tap is delivered at its next launch. */
  openNotification(data: NotificationData) {
    if (this.openedHandler) this.openedHandler(data);
    else this.launchNotification = data;
  }
}
