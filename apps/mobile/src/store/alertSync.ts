import { getErrorCode, isOutcomeUnknown, REQUEST_TIMEOUT_MS, type ApiErrorCode } from '@arribo/core';
import withTimeout from 'p-timeout';

import {
  deletionConfirmed,
  selectSubscriptions,
  subscriptionFailed,
  subscriptionSaved,
  subscriptionSwitched,
  type AlertFailure,
  type AlertSubscription,
} from './alertsSlice';
import { selectIsOnline, tokenErrorChanged } from './deviceSlice';
import type { AppThunk } from './store';
import { getLanguage } from '../i18n/i18n';

export const PERMISSION_FAILURES = { denied: 'permission_denied', unsupported: 'unsupported_device' } as const;

/** Without permission, turns subscriptions off. With it, retries those that failed with `retriedFailures`. */
function applyPermission(retriedFailures: AlertFailure[]): AppThunk {
  return async (dispatch, getState, { pushGateway }) => {
    if (selectSubscriptions(getState()).length === 0) return;
    const permission = await pushGateway.getPermissionStatus();
    for (const subscription of selectSubscriptions(getState())) {
      if (permission !== 'granted' && subscription.enabled) {
        dispatch(subscriptionFailed(subscription, PERMISSION_FAILURES[permission]));
      } else if (permission === 'granted' && subscription.failure && retriedFailures.includes(subscription.failure)) {
        dispatch(subscriptionSwitched(subscription, true));
      }
    }
  };
}

function deletePendingSubscriptions(): AppThunk {
  return async (dispatch, getState, { api }) => {
    for (const id of getState().alerts.pendingDeletionIds) {
      await api.deletePushSubscription(id);
      dispatch(deletionConfirmed(id));
    }
  };
}

/** Returns null for an error that a retry may resolve. */
function getPermanentFailure(code: ApiErrorCode): AlertFailure | null {
  if (isOutcomeUnknown(code) || code === 'rate_limited') return null;
  return code === 'subscription_limit' ? code : 'alerts_unavailable';
}

function registerSubscription(subscription: AlertSubscription, deviceToken: string): AppThunk {
  return async (dispatch, getState, { api, pushGateway }) => {
    // If the user switches or removes the subscription meanwhile, the sync queued by that change takes over.
    const isUnchanged = () => selectSubscriptions(getState()).includes(subscription);
    if (!isUnchanged()) return;
    try {
      const { id: serverSubscriptionId } = await api.createPushSubscription({
        id: subscription.id,
        taxpayerId: subscription.taxpayerId,
        expoToken: deviceToken,
        platform: pushGateway.platform,
        locale: getLanguage(),
      });
      if (isUnchanged()) {
        dispatch(subscriptionSaved({ ...subscription, deviceToken, serverSubscriptionId, syncState: 'synced' }));
      }
    } catch (error) {
      const failure = getPermanentFailure(getErrorCode(error));
      if (!failure) throw error;
      if (isUnchanged()) dispatch(subscriptionFailed(subscription, failure));
    }
  };
}

/** Resolves to the device token, and marks the subscriptions that were registered with another as pending. */
function refreshDeviceToken(): AppThunk<Promise<string>> {
  return async (dispatch, getState, { pushGateway }) => {
    try {
      // iOS answers neither with a token nor with an error while it cannot reach APNs.
      const deviceToken = await withTimeout(pushGateway.getDeviceToken(), { milliseconds: REQUEST_TIMEOUT_MS });
      dispatch(tokenErrorChanged(false));
      for (const subscription of selectSubscriptions(getState())) {
        if (subscription.enabled && subscription.deviceToken !== deviceToken)
          dispatch(subscriptionSwitched(subscription, true));
      }
      return deviceToken;
    } catch (error) {
      dispatch(tokenErrorChanged(true));
      throw error;
    }
  };
}

function registerEnabledSubscriptions(isFullSync: boolean): AppThunk {
  return async (dispatch, getState) => {
    if (!selectSubscriptions(getState()).some(({ enabled }) => enabled)) return;
    const deviceToken = await dispatch(refreshDeviceToken());
    for (const subscription of selectSubscriptions(getState())) {
      if (subscription.enabled && (isFullSync || subscription.syncState === 'pending')) {
        await dispatch(registerSubscription(subscription, deviceToken));
      }
    }
  };
}

/**
 * Brings the server's subscriptions in line with the phone's. Resolves to false if the server or the push service
 * was unreachable; the remaining work then stays pending. A full sync also repeats the registered subscriptions, and
 * retries those that failed because the server was not sending alerts.
 */
export function syncAlerts({ isFullSync = false } = {}): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { alertMutex }) =>
    alertMutex.runExclusive(async () => {
      try {
        await dispatch(
          applyPermission(isFullSync ? ['permission_denied', 'alerts_unavailable'] : ['permission_denied']),
        );
        if (!selectIsOnline(getState())) return false;
        await dispatch(deletePendingSubscriptions());
        await dispatch(registerEnabledSubscriptions(isFullSync));
        return true;
      } catch {
        return false;
      }
    });
}
