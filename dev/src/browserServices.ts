import { createApiClient } from '@arribo/core';
import type { AppServices, NetworkMonitor, ReceiptStorage, SystemLinks } from '@arribo/mobile/src/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromByteArray } from 'base64-js';

import { IframeHtmlView } from './IframeHtmlView';

const networkMonitor: NetworkMonitor = {
  onConnectionChanged(handler) {
    const controller = new AbortController();
    window.addEventListener('online', () => handler(true), { signal: controller.signal });
    window.addEventListener('offline', () => handler(false), { signal: controller.signal });
    handler(navigator.onLine);
    return () => controller.abort();
  },
};

/** Keeps files in localStorage. Sharing downloads the file. */
const receiptStorage: ReceiptStorage = {
  writeFile: async (localPath, bytes) => localStorage.setItem(localPath, fromByteArray(bytes)),
  readFileAsBase64: async (localPath) => localStorage.getItem(localPath),
  deleteFile: async (localPath) => localStorage.removeItem(localPath),
  async shareFile(localPath) {
    const link = document.createElement('a');
    link.href = `data:application/pdf;base64,${localStorage.getItem(localPath)}`;
    link.download = localPath.slice(localPath.lastIndexOf('/') + 1);
    link.click();
  },
};

const systemLinks: SystemLinks = {
  openSettings: async () => window.alert('A phone opens its notification settings here.'),
  openDirections: async ({ name, lat, lon }) => window.alert(`A phone opens its maps app at ${name} (${lat}, ${lon}).`),
};

export function createBrowserServices(apiUrl: string): Omit<AppServices, 'pushGateway'> {
  return {
    api: createApiClient(apiUrl),
    keyValueStorage: AsyncStorage,
    networkMonitor,
    receiptStorage,
    systemLinks,
    HtmlView: IframeHtmlView,
  };
}
