import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    isOnline: true,
    isForeground: true,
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
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { connectionChanged, foregroundChanged, serverTimeReceived } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectClockOffsetMs } = deviceSlice.selectors;
