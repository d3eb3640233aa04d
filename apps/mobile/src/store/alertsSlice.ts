import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AlertFailure = 'permission_denied' | 'unsupported_device' | 'alerts_unavailable' | 'subscription_limit';

export interface AlertSubscription {
  /** Also sent as the server subscription's id, so a notification leads back to this entry. */
  id: string;
  taxpayerId: string;
  enabled: boolean;
  /** Empty until the subscription has been registered. */
  deviceToken: string;
  serverSubscriptionId: string | null;
  syncState: 'pending' | 'synced' | 'failed';
  /** Set while `syncState` is "failed". */
  failure: AlertFailure | null;
  updatedAt: string;
}

interface AlertsState {
  subscriptions: AlertSubscription[];
  /** Subscriptions that are off or removed, and that the server may still hold. */
  pendingDeletionIds: string[];
}

const initialState: AlertsState = { subscriptions: [], pendingDeletionIds: [] };

function dequeueDeletion(state: AlertsState, id: string) {
  state.pendingDeletionIds = state.pendingDeletionIds.filter((pendingId) => pendingId !== id);
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    /** Inserts or replaces a subscription. Disabling one queues its deletion on the server. */
    subscriptionSaved: {
      prepare: (subscription: Omit<AlertSubscription, 'updatedAt'>) => ({
        payload: { ...subscription, updatedAt: new Date().toISOString() },
      }),
      reducer(state, { payload: subscription }: PayloadAction<AlertSubscription>) {
        const existing = state.subscriptions.find(({ id }) => id === subscription.id);
        if (subscription.enabled) dequeueDeletion(state, subscription.id);
        else if (existing?.enabled) state.pendingDeletionIds.push(subscription.id);

        if (existing) Object.assign(existing, subscription);
        else state.subscriptions.push(subscription);
      },
    },
    subscriptionRemoved(state, { payload: removedId }: PayloadAction<string>) {
      const wasEnabled = state.subscriptions.some(({ id, enabled }) => id === removedId && enabled);
      if (wasEnabled) state.pendingDeletionIds.push(removedId);
      state.subscriptions = state.subscriptions.filter(({ id }) => id !== removedId);
    },
    deletionConfirmed(state, { payload: deletedId }: PayloadAction<string>) {
      dequeueDeletion(state, deletedId);
      const subscription = state.subscriptions.find(({ id }) => id === deletedId);
      if (!subscription || subscription.enabled) return;
      subscription.serverSubscriptionId = null;
      if (subscription.syncState === 'pending') subscription.syncState = 'synced';
    },
  },
  selectors: {
    selectSubscriptions: (state) => state.subscriptions,
    selectHasPendingChanges: (state) =>
      state.pendingDeletionIds.length > 0 || state.subscriptions.some(({ syncState }) => syncState === 'pending'),
    selectSubscription: (state, taxpayerId: string) =>
      state.subscriptions.find((subscription) => subscription.taxpayerId === taxpayerId),
  },
});

export const { subscriptionSaved, subscriptionRemoved, deletionConfirmed } = alertsSlice.actions;
export const { selectSubscriptions, selectSubscription, selectHasPendingChanges } = alertsSlice.selectors;

export function subscriptionSwitched(subscription: Omit<AlertSubscription, 'updatedAt'>, enabled: boolean) {
  return subscriptionSaved({ ...subscription, enabled, syncState: 'pending', failure: null });
}

export function subscriptionFailed(subscription: Omit<AlertSubscription, 'updatedAt'>, failure: AlertFailure) {
  return subscriptionSaved({ ...subscription, enabled: false, syncState: 'failed', failure });
}
