import { waitFor } from '@testing-library/react-native';

import { createAppStore } from '../store';

/** Creates the app's store over `storedValues`, a Map, and waits until it has been restored. */
export async function createTestStore({ storedValues = new Map(), ...services } = {}) {
  const keyValueStorage = {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
  };
  const { store, persistor } = createAppStore({ keyValueStorage, ...services });
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  return { ...store, flush: persistor.flush };
}
