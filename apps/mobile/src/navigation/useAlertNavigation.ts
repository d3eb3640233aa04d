import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { getAlertRoutes } from './alertRoutes';
import type { RootStackParamList } from './types';
import { useServices } from '../services/ServicesContext';
import { selectSubscriptions } from '../store/alertsSlice';
import { useAppStore } from '../store/hooks';

/** Opens the screen of each tapped alert. It subscribes once `isReady`, so a tap that launched the app is not lost. */
export function useAlertNavigation(navigation: NavigationContainerRef<RootStackParamList>, isReady: boolean) {
  const store = useAppStore();
  const { pushGateway } = useServices();

  useEffect(() => {
    if (!isReady) return;
    return pushGateway.onNotificationOpened((data) => {
      const routes = getAlertRoutes(data, selectSubscriptions(store.getState()));
      if (routes) navigation.reset({ index: routes.length - 1, routes });
    });
  }, [isReady, navigation, pushGateway, store]);
}
