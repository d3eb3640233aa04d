import { DEFAULT_HISTORY_RANGE } from '@arribo/core';
import { createBooking, createId } from '@arribo/core/src/testing/factories';

import { selectSubscriptions, subscriptionSaved } from './alertsSlice';
import { selectHistoryList } from './historySlice';
import { loadNextHistoryPage, refreshHistory } from './historyThunks';
import { createTestStore } from './testing/testStore';
import { searchRecorded, selectRecentSearches } from './tripsSlice';

const BOOKING_COUNT = 10_000;
const PAGE_SIZE = 50;
const taxpayerId = '20287654325';

async function listBookings({ cursor = '0' }) {
  const offset = Number(cursor);
  const bookings = Array.from({ length: PAGE_SIZE }, (_, index) =>
    createBooking({ id: createId(offset + index), tripId: createId(offset + index), terminalName: 'ñ'.repeat(60) }),
  );
  const nextCursor = offset + PAGE_SIZE < BOOKING_COUNT ? String(offset + PAGE_SIZE) : null;
  return { bookings, nextCursor, from: '2027-02-08', to: '2027-03-09', serverTime: '2027-03-09T11:00:00Z' };
}

describe('after paging through 10,000 bookings', () => {
  const storedValues = new Map();
  let store;
  let restartedStore;

  beforeAll(async () => {
    store = await createTestStore({ storedValues, api: { listBookings } });
    store.dispatch(searchRecorded({ taxpayerId, idValue: 'AB123CD' }));
    store.dispatch(subscriptionSaved({ id: 'subscription', taxpayerId, enabled: true }));
    await store.dispatch(refreshHistory({ taxpayerId, range: DEFAULT_HISTORY_RANGE }));
    while (selectHistoryList(store.getState()).nextCursor) await store.dispatch(loadNextHistoryPage());
    await store.flush();
    restartedStore = await createTestStore({ storedValues });
  });

  test('the list holds them all', () => {
    expect(selectHistoryList(store.getState()).bookings).toHaveLength(BOOKING_COUNT);
  });

  test('no stored value exceeds 1 MB', () => {
    const byteCounts = [...storedValues.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('a restart keeps the newest 500, marked as truncated', () => {
    const expectedBookings = selectHistoryList(store.getState()).bookings.slice(0, 500);

    expect(selectHistoryList(restartedStore.getState())).toMatchObject({
      bookings: expectedBookings,
      isTruncated: true,
    });
  });

  test('a restart keeps the rest of the state', () => {
    expect(selectRecentSearches(restartedStore.getState())).toMatchObject([{ idValue: 'AB123CD' }]);
    expect(selectSubscriptions(restartedStore.getState())).toMatchObject([{ id: 'subscription' }]);
  });
});
