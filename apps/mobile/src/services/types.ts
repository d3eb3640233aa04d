import type { ApiClient, PushSubscriptionRequest, Terminal } from '@arribo/core';
import type { ComponentType } from 'react';
import type { WebStorage } from 'redux-persist';

type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `handler` with the present state, and again on each change. */
  onConnectionChanged(handler: (isOnline: boolean) => void): Unsubscribe;
}

/** "unsupported" is a device that cannot receive push notifications, such as a simulator. */
export type PermissionStatus = 'granted' | 'denied' | 'unsupported';

export type NotificationData = Record<string, unknown>;

export interface PushGateway {
  platform: PushSubscriptionRequest['platform'];
  requestPermission(): Promise<PermissionStatus>;
  /** Never prompts the user. */
  getPermissionStatus(): Promise<PermissionStatus>;
  getDeviceToken(): Promise<string>;
  onTokenChanged(handler: () => void): Unsubscribe;
  /** Calls `handler` once for each tapped notification, including the one that launched the app. */
  onNotificationOpened(handler: (data: NotificationData) => void): Unsubscribe;
}

/** `localPath` is relative to the documents directory, whose absolute path changes when iOS updates the app. */
export interface ReceiptStorage {
  /** Leaves an existing file intact if it rejects. */
  writeFile(localPath: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readFileAsBase64(localPath: string): Promise<string | null>;
  deleteFile(localPath: string): Promise<void>;
  shareFile(localPath: string): Promise<void>;
}

export interface SystemLinks {
  openSettings(): Promise<void>;
  /** Rejects if the phone has no maps app. */
  openDirections(terminal: Terminal): Promise<void>;
}

export interface HtmlViewProps {
  html: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(message: string): void;
  onError(): void;
}

/** Everything outside the JavaScript runtime that the app depends on. An entry point passes it to App. */
export interface AppServices {
  api: ApiClient;
  keyValueStorage: WebStorage;
  networkMonitor: NetworkMonitor;
  pushGateway: PushGateway;
  receiptStorage: ReceiptStorage;
  systemLinks: SystemLinks;
  HtmlView: ComponentType<HtmlViewProps>;
}
