import { useCallback } from 'react';
import { shallowEqual } from 'react-redux';

import { useQuery } from '../../hooks/useQuery';
import { selectHistoryList, selectHistoryRange } from '../../store/historySlice';
import { refreshHistory } from '../../store/historyThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Returns the list to show and its range. While requests fail, that is the cached list, whatever its range. */
export function useHistory(taxpayerId: string) {
  const dispatch = useAppDispatch();
  const range = useAppSelector(selectHistoryRange);
  const cachedList = useAppSelector(selectHistoryList);
  const query = useQuery(
    useCallback((signal) => dispatch(refreshHistory({ taxpayerId, range }, signal)), [dispatch, range, taxpayerId]),
  );

  const hasFailed = query.failure !== null && !query.isLoading;
  const list = hasFailed || shallowEqual(cachedList?.range, range) ? cachedList : null;
  return { query, list, range: list?.range ?? range };
}
