import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { connectionChanged, foregroundChanged } from '../store/deviceSlice';
import { useAppDispatch } from '../store/hooks';

/** Mirrors the phone's connection and the app's foreground state into the store. */
export function useDeviceState() {
  const dispatch = useAppDispatch();
  const { networkMonitor } = useServices();

  useEffect(
    () => networkMonitor.onConnectionChanged((isOnline) => dispatch(connectionChanged(isOnline))),
    [dispatch, networkMonitor],
  );

  useEffect(() => {
    // On iOS the app is "inactive", and still visible, behind a system prompt.
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(foregroundChanged(appState !== 'background')),
    );
    return () => subscription.remove();
  }, [dispatch]);
}
