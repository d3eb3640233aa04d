import { cacheCleared } from './actions';
import { receiptDeleted, type ReceiptFile } from './receiptsSlice';
import type { AppThunk } from './store';

// Beyond the receipts of the cached trips.
const MAX_OTHER_RECEIPTS = 100;

/** A file that cannot be deleted keeps its record, so that a later call tries again. */
function deleteReceipts(files: ReceiptFile[]): AppThunk {
  return async (dispatch, _getState, { receiptStorage }) => {
    await Promise.allSettled(
      files.map(async ({ bookingId, localPath }) => {
        await receiptStorage.deleteFile(localPath);
        dispatch(receiptDeleted(bookingId));
      }),
    );
  };
}

export function evictOldReceipts(): AppThunk {
  return (dispatch, getState) => {
    const { receipts, trips } = getState();
    const oldFiles = Object.values(receipts.files)
      .filter(({ bookingId }) => !trips.cachedTrips.some(({ trip }) => trip.currentBookingId === bookingId))
      .sort((first, second) => Date.parse(second.downloadedAt) - Date.parse(first.downloadedAt))
      .slice(MAX_OTHER_RECEIPTS);
    return dispatch(deleteReceipts(oldFiles));
  };
}

/** Removes the recent searches and the cached trips, history and receipts. Alert subscriptions remain. */
export function clearCache(): AppThunk {
  return async (dispatch, getState, { receiptDownloads }) => {
    dispatch(cacheCleared());
    // Waits for downloads in progress, so that their files are deleted too.
    await Promise.allSettled(receiptDownloads.values());
    await dispatch(deleteReceipts(Object.values(getState().receipts.files)));
  };
}
