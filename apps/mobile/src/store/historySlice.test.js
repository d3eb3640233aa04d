import { DEFAULT_HISTORY_RANGE } from '@arribo/core';
import { createBooking } from '@arribo/core/src/testing/factories';

import { firstPageReceived, historySlice } from './historySlice';

function receiveFirstPage(state, ids, { status = 'completed', taxpayerId = '20287654325' } = {}) {
  const page = {
    bookings: ids.map((id) => createBooking({ id, status })),
    nextCursor: `after ${ids.at(-1)}`,
    from: '2027-02-08',
    to: '2027-03-09',
    serverTime: '2027-03-09T11:00:00Z',
  };
  return historySlice.reducer(state, firstPageReceived({ query: { taxpayerId, range: DEFAULT_HISTORY_RANGE }, page }));
}

function listIds(state) {
  return state.list.bookings.map(({ id }) => id);
}

describe('refetching the first page', () => {
  test('keeps the older pages and their cursor', () => {
    const state = receiveFirstPage(receiveFirstPage(undefined, ['c', 'b', 'a']), ['d', 'c']);

    expect(listIds(state)).toEqual(['d', 'c', 'b', 'a']);
    expect(state.list.nextCursor).toBe('after a');
  });

  test('drops older pages that hold an active booking', () => {
    const previousState = receiveFirstPage(undefined, ['c', 'b', 'a'], { status: 'assigned' });

    expect(listIds(receiveFirstPage(previousState, ['d', 'c']))).toEqual(['d', 'c']);
  });

  test('drops older pages that the new page does not reach', () => {
    const previousState = receiveFirstPage(undefined, ['b', 'a']);

    expect(listIds(receiveFirstPage(previousState, ['e', 'd']))).toEqual(['e', 'd']);
  });
});
