import { createApiClient } from '@arribo/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { expoReceiptStorage } from './expoReceiptStorage';
import { expoSystemLinks } from './expoSystemLinks';
import { IsolatedWebView } from './IsolatedWebView';
import { createNetInfoMonitor } from './netInfoMonitor';
import type { AppServices } from './types';

/** Creates the services that need no push credentials, and therefore work in any build. */
export function createDeviceServices(apiUrl: string): Omit<AppServices, 'pushGateway'> {
  return {
    api: createApiClient(apiUrl),
    keyValueStorage: AsyncStorage,
    networkMonitor: createNetInfoMonitor(),
    receiptStorage: expoReceiptStorage,
    systemLinks: expoSystemLinks,
    HtmlView: IsolatedWebView,
  };
}
