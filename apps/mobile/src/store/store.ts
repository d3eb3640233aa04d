import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistStore, type WebStorage } from 'redux-persist';

import { alertsSlice } from './alertsSlice';
import { deviceSlice } from './deviceSlice';
import { historySlice } from './historySlice';
import { bookingListTransform, persistSlice } from './persistence';
import { receiptsSlice } from './receiptsSlice';
import type { ReceiptPdf } from './receiptThunks';
import { tripsSlice } from './tripsSlice';
import type { AppServices } from '../services/types';

interface ThunkDependencies extends AppServices {
  /** Keeps subscription requests in the order of the user's changes. */
  alertMutex: Mutex;
  /** The downloads in progress, which concurrent requests for one receipt share. */
  receiptDownloads: Map<string, Promise<ReceiptPdf>>;
}

function createRootReducer(storage: WebStorage) {
  return combineReducers({
    device: deviceSlice.reducer,
    trips: persistSlice(tripsSlice, storage),
    history: persistSlice(historySlice, storage, { transforms: [bookingListTransform] }),
    receipts: persistSlice(receiptsSlice, storage),
    alerts: persistSlice(alertsSlice, storage),
  });
}

export function createAppStore(services: AppServices) {
  const extraArgument: ThunkDependencies = { ...services, alertMutex: new Mutex(), receiptDownloads: new Map() };
  const store = configureStore({
    reducer: createRootReducer(services.keyValueStorage),
    // The two development checks would traverse thousands of history rows on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, serializableCheck: false, immutableCheck: false }),
  });
  return { store, persistor: persistStore(store) };
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;
