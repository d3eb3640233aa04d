import { getErrorCode, type ApiErrorCode } from '@arribo/core';
import { useCallback, useRef, useState } from 'react';

export interface SubmissionState {
  isPending: boolean;
  errorCode: ApiErrorCode | null;
}

/** Tracks a request that the user starts. A call made while another is pending is ignored. */
export function useSubmission() {
  // State alone is too late for a double tap: both taps can arrive before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(null);

  async function submitRequest(sendRequest: () => Promise<void>, onError?: (code: ApiErrorCode) => void) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorCode(null);
    try {
      await sendRequest();
    } catch (error) {
      const code = getErrorCode(error);
      setErrorCode(code);
      onError?.(code);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  const clearError = useCallback(() => setErrorCode(null), []);

  return { isPending, errorCode, submitRequest, clearError };
}
