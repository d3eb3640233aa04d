import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { SystemLinks } from './types';

export const expoSystemLinks: SystemLinks = {
  openSettings,

  async openDirections({ lat, lon }) {
    const coordinates = `${lat},${lon}`;
    await openURL(Platform.OS === 'ios' ? `maps://?daddr=${coordinates}` : `geo:${coordinates}?q=${coordinates}`);
  },
};
