import { App } from '@arribo/mobile/src/App';
import { createDeviceServices } from '@arribo/mobile/src/services/deviceServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createBrowserServices } from './browserServices';
import { FakeNotificationBanner } from './FakeNotificationBanner';
import { FakePushGateway } from './FakePushGateway';

const DEV_SERVER_PORT = 8080;
const isBrowser = Platform.OS === 'web';

/** The development server runs on the machine that serves this bundle. */
function getDevServerUrl(): string {
  const bundlerUrl = isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundlerUrl).hostname}:${DEV_SERVER_PORT}`;
}

// Browser tests give each page its own server with ?apiUrl=.
const apiUrlParameter = isBrowser ? new URLSearchParams(window.location.search).get('apiUrl') : null;
const apiUrl = apiUrlParameter ?? process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();
const pushGateway = new FakePushGateway();
const services = { ...(isBrowser ? createBrowserServices(apiUrl) : createDeviceServices(apiUrl)), pushGateway };

// Lets the JavaScript console and browser tests change the stand-ins, as in `arribo.pushGateway.permission = 'denied'`.
Object.assign(globalThis, { arribo: services });

export function DevApp() {
  return (
    <>
      <App services={services} />
      <FakeNotificationBanner apiUrl={apiUrl} pushGateway={pushGateway} />
    </>
  );
}
