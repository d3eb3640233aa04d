import type { Booking } from '@arribo/core';
import { fromByteArray } from 'base64-js';

import { evictOldReceipts } from './cacheThunks';
import { getServerTime, selectClockOffsetMs } from './deviceSlice';
import { isReceiptOutdated, receiptSaved, selectReceiptFile, type ReceiptVersion } from './receiptsSlice';
import { selectCachedBooking } from './selectors';
import type { AppThunk } from './store';
import { getLanguage } from '../i18n/i18n';

export interface ReceiptPdf {
  base64: string;
  version: ReceiptVersion;
  downloadedAt: string;
  /** Null if the PDF could not be saved. */
  localPath: string | null;
}

/** Resolves to null if the receipt was never saved, or its file is missing or unreadable. */
export function readSavedReceipt(bookingId: string): AppThunk<Promise<ReceiptPdf | null>> {
  return async (_dispatch, getState, { receiptStorage }) => {
    const file = selectReceiptFile(getState(), bookingId);
    if (!file) return null;
    const { localPath, version, downloadedAt } = file;
    const base64 = await receiptStorage.readFileAsBase64(localPath).catch(() => null);
    return base64 ? { base64, version, downloadedAt, localPath } : null;
  };
}

function downloadReceipt(booking: Booking, taxpayerId: string): AppThunk<Promise<ReceiptPdf>> {
  return async (dispatch, getState, { api, receiptStorage }) => {
    const bookingId = booking.id;
    const language = getLanguage();
    const bytes = await api.downloadReceipt({ bookingId, taxpayerId }, language);
    const version = { status: booking.status, updatedAt: booking.updatedAt };
    const downloadedAt = new Date(getServerTime(selectClockOffsetMs(getState()))).toISOString();
    const pdf = { base64: fromByteArray(bytes), version, downloadedAt };

    const localPath = `receipts/receipt-${booking.receiptNumber}.pdf`;
    try {
      await receiptStorage.writeFile(localPath, bytes);
    } catch {
      return { ...pdf, localPath: null };
    }
    // The booking may have changed during the download.
    const latestBooking = selectCachedBooking(getState(), bookingId) ?? booking;
    dispatch(receiptSaved({ bookingId, localPath, downloadedAt, language, version, latestBooking }));
    await dispatch(evictOldReceipts());
    return { ...pdf, localPath };
  };
}

/** Resolves to the saved PDF if it shows `booking` in the app's language; otherwise downloads and saves it. */
export function loadReceipt(booking: Booking, taxpayerId: string): AppThunk<Promise<ReceiptPdf>> {
  return async (dispatch, getState, { receiptDownloads }) => {
    const file = selectReceiptFile(getState(), booking.id);
    const isCurrent = file?.language === getLanguage() && !isReceiptOutdated(file.version, booking);
    const savedPdf = isCurrent ? await dispatch(readSavedReceipt(booking.id)) : null;
    if (savedPdf) return savedPdf;

    const key = `${booking.id} ${booking.updatedAt}`;
    const download =
      receiptDownloads.get(key) ??
      dispatch(downloadReceipt(booking, taxpayerId)).finally(() => receiptDownloads.delete(key));
    receiptDownloads.set(key, download);
    return download;
  };
}

/** Saves an assigned booking's receipt, or updates a saved one, so that it opens without a connection. */
export function prefetchReceipt(booking: Booking, taxpayerId: string): AppThunk {
  return async (dispatch, getState) => {
    if (booking.status !== 'assigned' && !selectReceiptFile(getState(), booking.id)) return;
    try {
      await dispatch(loadReceipt(booking, taxpayerId));
    } catch {
      // The Trip screen shows the receipt as not saved, and its next refresh tries again.
    }
  };
}
