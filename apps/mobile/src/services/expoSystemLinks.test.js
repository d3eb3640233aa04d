import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { expoSystemLinks } from './expoSystemLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test("directions open the platform's maps scheme at the terminal", async () => {
  await expoSystemLinks.openDirections({ lat: -32.6, lon: -60.7 });

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'maps://?daddr=-32.6,-60.7', android: 'geo:-32.6,-60.7?q=-32.6,-60.7' }),
  );
});
