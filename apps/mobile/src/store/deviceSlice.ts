import type { Instant } from '@arribo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: true,
    /** True if the last attempt to get the push token failed. */
    hasTokenError: false,
    /** The server's clock minus the phone's. */
    clockOffsetMs: 0,
  },
  reducers: {
    connectionChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
    tokenErrorChanged(state, { payload: hasTokenError }: PayloadAction<boolean>) {
      state.hasTokenError = hasTokenError;
    },
    serverTimeReceived: {
      prepare: (serverTime: string) => ({ payload: Date.parse(serverTime) - Date.now() }),
      reducer(state, { payload: clockOffsetMs }: PayloadAction<number>) {
        state.clockOffsetMs = clockOffsetMs;
      },
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectHasTokenError: (state) => state.hasTokenError,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { connectionChanged, foregroundChanged, tokenErrorChanged, serverTimeReceived } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectHasTokenError, selectClockOffsetMs } = deviceSlice.selectors;

export function getServerTime(clockOffsetMs: number): Instant {
  return Date.now() + clockOffsetMs;
}
