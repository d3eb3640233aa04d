import { createApiClient } from '@arribo/core';
import { FakePushGateway } from '@arribo/dev/src/FakePushGateway';
import { App } from '@arribo/mobile/src/App';
import { act, render, screen } from '@testing-library/react-native';
import { milliseconds } from 'date-fns/milliseconds';
import { getLocales } from 'expo-localization';
import { setTimeout as waitForTimer } from 'node:timers/promises';
import { AppState, Platform, View } from 'react-native';
import NodeWebSocket from 'ws';

import { START_TIME } from './DevServer';

// Node 20 has no WebSocket. Unlike a phone's, this one throws if its "error" event has no listener.
globalThis.WebSocket = function WebSocket(url) {
  return new NodeWebSocket(url).on('error', () => undefined);
};

// The phone's clock is behind the server's, so a time taken from it fails a test.
const PHONE_CLOCK_ERROR = { hours: 3 };
const getRealTime = Date.now;

// redux-persist serialises one key of a slice on each timer tick.
const MAX_KEYS_PER_SLICE = 5;

/** A phone whose storage, files and push token outlive a restart of the app. */
export class TestPhone {
  storedValues = new Map();
  files = new Map();
  isOnline = true;
  languageCode = 'en';
  requestTimeoutMs = undefined;
  pushGateway = Object.assign(new FakePushGateway(), { platform: Platform.OS });
  systemLinks = { openSettings: jest.fn(async () => undefined), openDirections: jest.fn(async () => undefined) };
  receiptStorage = {
    writeFile: jest.fn(async (localPath, bytes) => this.files.set(localPath, Buffer.from(bytes))),
    readFileAsBase64: async (localPath) => this.files.get(localPath)?.toString('base64') ?? null,
    deleteFile: async (localPath) => this.files.delete(localPath),
    shareFile: jest.fn(async () => undefined),
  };
  HtmlView = jest.fn((props) => <View testID="html-view" {...props} />);
  connectionHandlers = new Set();
  appStateHandlers = new Set();

  constructor(server) {
    this.server = server;
    this.clockOffsetMs = Date.parse(START_TIME) - milliseconds(PHONE_CLOCK_ERROR) - getRealTime();
    Date.now = () => getRealTime() + this.clockOffsetMs;
  }

  advanceClock(duration) {
    this.clockOffsetMs += milliseconds(duration);
  }

  createServices() {
    return {
      api: createApiClient(this.server.url, this.requestTimeoutMs),
      keyValueStorage: {
        getItem: async (key) => this.storedValues.get(key) ?? null,
        setItem: async (key, value) => this.storedValues.set(key, value),
      },
      networkMonitor: {
        onConnectionChanged: (handler) => {
          this.connectionHandlers.add(handler);
          handler(this.isOnline);
          return () => this.connectionHandlers.delete(handler);
        },
      },
      pushGateway: this.pushGateway,
      receiptStorage: this.receiptStorage,
      systemLinks: this.systemLinks,
      HtmlView: this.HtmlView,
    };
  }

  async launchApp() {
    getLocales.mockReturnValue([{ languageCode: this.languageCode }]);
    AppState.addEventListener.mockImplementation((_eventName, handler) => {
      this.appStateHandlers.add(handler);
      return { remove: () => this.appStateHandlers.delete(handler) };
    });
    render(<App services={this.createServices()} />);
    await screen.findByTestId('tab-Search', { includeHiddenElements: true });
  }

  async quitApp() {
    screen.unmount();
    for (let tickCount = 0; tickCount < MAX_KEYS_PER_SLICE; tickCount++) await waitForTimer();
  }

  async restartApp() {
    await this.quitApp();
    await this.launchApp();
  }

  async setOnline(isOnline) {
    this.isOnline = isOnline;
    await act(async () => this.connectionHandlers.forEach((handler) => handler(isOnline)));
  }

  async setAppState(appState) {
    await act(async () => this.appStateHandlers.forEach((handler) => handler(appState)));
  }

  async tapNotification({ bookingId, subscriptionId }) {
    await act(async () => this.pushGateway.openNotification({ bookingId, subscriptionId }));
  }
}
