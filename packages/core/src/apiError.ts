import { AxiosError, HttpStatusCode } from 'axios';

import type { ErrorBody } from './apiTypes';

/** The server's error codes, plus the two failures that have no response. */
export type ApiErrorCode = ErrorBody['code'] | 'timeout' | 'network_error';

/** A failed request. It omits the axios error, whose URL and body hold a taxpayer number. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode) {
    super(`slot service request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
  }
}

export function classifyAxiosError(error: AxiosError<Partial<ErrorBody> | null>): ApiErrorCode {
  if (error.code === AxiosError.ERR_CANCELED) return 'timeout';
  if (!error.response) return 'network_error';
  if (error.response.status === HttpStatusCode.TooManyRequests) return 'rate_limited';
  // A proxy's error page and a binary response have no `code`.
  return error.response.data?.code ?? 'service_unavailable';
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

/** True if the server gave no verdict: the request may or may not have been committed. */
export function isOutcomeUnknown(code: ApiErrorCode): boolean {
  return ['timeout', 'network_error', 'service_unavailable', 'internal_error'].includes(code);
}
