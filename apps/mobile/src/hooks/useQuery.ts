import { getErrorCode, type ApiErrorCode } from '@arribo/core';
import { useEffect, useState } from 'react';

import { useCanFetch } from './useCanFetch';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppSelector } from '../store/hooks';

export type QueryFailure = ApiErrorCode | 'offline';

export interface Query {
  isLoading: boolean;
  /** True during a fetch started by `pullToRefresh`. */
  isRefreshing: boolean;
  /** Why the data is not current. It remains set during a retry. */
  failure: QueryFailure | null;
  refetch(): void;
  pullToRefresh(): void;
}

/**
 * Calls `fetchData` when it changes, on focus, on return to the foreground and on reconnection.
 * A superseded call is aborted, so a late response cannot overwrite newer data.
 */
export function useQuery(fetchData: (signal: AbortSignal) => Promise<void>): Query {
  const canFetch = useCanFetch();
  const isOnline = useAppSelector(selectIsOnline);
  const [refetchCount, setRefetchCount] = useState(0);
  const [isLoading, setIsLoading] = useState(true);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);

  useEffect(() => {
    if (!canFetch) return;
    const controller = new AbortController();
    async function runQuery() {
      setIsLoading(true);
      const resultCode = await fetchData(controller.signal).then(() => null, getErrorCode);
      if (controller.signal.aborted) return;
      setErrorCode(resultCode);
      setIsLoading(false);
      setIsRefreshing(false);
    }
    void runQuery();
    return () => controller.abort();
  }, [canFetch, fetchData, refetchCount]);

  const refetch = () => setRefetchCount((count) => count + 1);
  return {
    isLoading: canFetch && isLoading,
    isRefreshing: canFetch && isRefreshing,
    failure: isOnline ? errorCode : 'offline',
    refetch,
    pullToRefresh() {
      setIsRefreshing(canFetch);
      refetch();
    },
  };
}
