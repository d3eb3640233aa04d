import { reconcileBooking, type Booking, type Language } from '@arribo/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { bookingsReceived } from './actions';

/** The state of a booking that a PDF shows. */
export type ReceiptVersion = Pick<Booking, 'status' | 'updatedAt'>;

export interface ReceiptFile {
  bookingId: string;
  localPath: string;
  downloadedAt: string;
  language: Language;
  version: ReceiptVersion;
  /** The booking as last seen, which may be newer than the file. */
  latestBooking: Booking;
}

const initialState: { files: Record<string, ReceiptFile> } = { files: {} };

export function isReceiptOutdated(version: ReceiptVersion, booking: Booking): boolean {
  return version.status !== booking.status || version.updatedAt !== booking.updatedAt;
}

export const receiptsSlice = createSlice({
  name: 'receipts',
  initialState,
  reducers: {
    receiptSaved(state, { payload: file }: PayloadAction<ReceiptFile>) {
      state.files[file.bookingId] = file;
    },
    receiptDeleted(state, { payload: bookingId }: PayloadAction<string>) {
      delete state.files[bookingId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(bookingsReceived, (state, { payload: bookings }) => {
      for (const file of Object.values(state.files)) {
        file.latestBooking = bookings.reduce(reconcileBooking, file.latestBooking);
      }
    }),
  selectors: {
    selectReceiptFile: (state, bookingId: string): ReceiptFile | undefined => state.files[bookingId],
  },
});

export const { receiptSaved, receiptDeleted } = receiptsSlice.actions;
export const { selectReceiptFile } = receiptsSlice.selectors;
