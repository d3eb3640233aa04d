import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { selectHasPendingChanges } from '../store/alertsSlice';
import { syncAlerts } from '../store/alertSync';
import { selectIsForeground, selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const RETRY_INTERVAL_MS = 60_000;

/** Syncs alert subscriptions at launch, in the foreground, on reconnection and when the push token changes. */
export function useAlertSync() {
  const dispatch = useAppDispatch();
  const { pushGateway } = useServices();
  const { language } = useTranslation().i18n;
  const isOnline = useAppSelector(selectIsOnline);
  const isForeground = useAppSelector(selectIsForeground);
  const hasPendingChanges = useAppSelector(selectHasPendingChanges);
  // Null until every enabled subscription has been repeated once since launch.
  const registeredLanguage = useRef<string | null>(null);

  useEffect(() => {
    if (!isForeground) return;
    void dispatch(syncAlerts({ isFullSync: registeredLanguage.current !== language })).then((isSynced) => {
      if (isSynced) registeredLanguage.current = language;
    });
  }, [dispatch, isForeground, isOnline, language]);

  // A weak signal can recover without the phone ever reporting a change of connection.
  useEffect(() => {
    if (!isForeground || !hasPendingChanges) return;
    const timer = setInterval(() => void dispatch(syncAlerts()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, hasPendingChanges, isForeground]);

  useEffect(() => pushGateway.onTokenChanged(() => void dispatch(syncAlerts())), [dispatch, pushGateway]);
}
