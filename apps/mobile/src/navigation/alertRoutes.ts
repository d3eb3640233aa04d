import type { RootStackParamList } from './types';
import type { NotificationData } from '../services/types';
import type { AlertSubscription } from '../store/alertsSlice';

type AlertRoute =
  { name: 'Tabs'; params?: RootStackParamList['Tabs'] } | { name: 'Trip'; params: RootStackParamList['Trip'] };

/** Returns the screen stack for a tapped notification, or null if it is not a booking alert. */
export function getAlertRoutes(
  { bookingId, subscriptionId }: NotificationData,
  subscriptions: AlertSubscription[],
): AlertRoute[] | null {
  if (typeof bookingId !== 'string' || typeof subscriptionId !== 'string') return null;
  const subscription = subscriptions.find(({ id }) => id === subscriptionId);
  if (!subscription) {
    return [{ name: 'Tabs', params: { screen: 'Alerts', params: { wasOpenedForRemovedTaxpayerId: true } } }];
  }
  return [{ name: 'Tabs' }, { name: 'Trip', params: { bookingId, taxpayerId: subscription.taxpayerId } }];
}
