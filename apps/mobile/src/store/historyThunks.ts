import { getRangeParams } from '@arribo/core';
import { shallowEqual } from 'react-redux';

import { bookingsReceived } from './actions';
import { getServerTime, selectClockOffsetMs, serverTimeReceived } from './deviceSlice';
import { firstPageReceived, nextPageReceived, selectHistoryList, type HistoryQuery } from './historySlice';
import type { AppThunk, RootState } from './store';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export function refreshHistory(query: HistoryQuery, signal?: AbortSignal): AppThunk {
  return async (dispatch, getState, { api }) => {
    // A refetch covers as many of the rows already shown as one page can hold.
    const list = selectHistoryList(getState());
    const shownRowCount = list && shallowEqual(list.range, query.range) ? list.bookings.length : 0;
    const limit = Math.min(Math.max(shownRowCount, DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
    const rangeParams = getRangeParams(query.range, getServerTime(selectClockOffsetMs(getState())));

    const page = await api.listBookings({ taxpayerId: query.taxpayerId, ...rangeParams, limit }, signal);
    dispatch(serverTimeReceived(page.serverTime));
    dispatch(firstPageReceived({ query, page }));
    dispatch(bookingsReceived(page.bookings));
  };
}

function selectNextPageParams(state: RootState) {
  const list = selectHistoryList(state);
  if (!list?.nextCursor) return null;
  return { taxpayerId: list.taxpayerId, from: list.from, to: list.to, cursor: list.nextCursor };
}

export function loadNextHistoryPage(): AppThunk {
  return async (dispatch, getState, { api }) => {
    const params = selectNextPageParams(getState());
    if (!params) return;
    const page = await api.listBookings(params);
    const hasListChanged = !shallowEqual(params, selectNextPageParams(getState()));
    if (hasListChanged) return dispatch(loadNextHistoryPage());
    dispatch(nextPageReceived(page));
    dispatch(bookingsReceived(page.bookings));
  };
}
