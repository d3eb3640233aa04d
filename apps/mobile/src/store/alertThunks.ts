import { v4 as createUuid } from 'uuid';

import {
  selectSubscription,
  subscriptionFailed,
  subscriptionRemoved,
  subscriptionSwitched,
  type AlertSubscription,
} from './alertsSlice';
import { PERMISSION_FAILURES, syncAlerts } from './alertSync';
import type { AppThunk } from './store';

function createSubscription(taxpayerId: string): Omit<AlertSubscription, 'updatedAt'> {
  return {
    id: createUuid(),
    taxpayerId,
    enabled: false,
    deviceToken: '',
    serverSubscriptionId: null,
    syncState: 'pending',
    failure: null,
  };
}

/** Asks for notification permission and turns alerts on, following `taxpayerId` first if necessary. */
export function enableAlerts(taxpayerId: string): AppThunk {
  return async (dispatch, getState, { pushGateway }) => {
    const permission = await pushGateway.requestPermission();
    const subscription = selectSubscription(getState(), taxpayerId) ?? createSubscription(taxpayerId);
    dispatch(
      permission === 'granted'
        ? subscriptionSwitched(subscription, true)
        : subscriptionFailed(subscription, PERMISSION_FAILURES[permission]),
    );
    await dispatch(syncAlerts());
  };
}

export function disableAlerts(subscription: AlertSubscription): AppThunk {
  return async (dispatch) => {
    dispatch(subscriptionSwitched(subscription, false));
    await dispatch(syncAlerts());
  };
}

export function removeSubscription(subscription: AlertSubscription): AppThunk {
  return async (dispatch) => {
    dispatch(subscriptionRemoved(subscription.id));
    await dispatch(syncAlerts());
  };
}
