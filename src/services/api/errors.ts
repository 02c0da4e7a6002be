import { isAxiosError } from 'axios';
import type { ErrorCode, ErrorResponse } from './schema';

export interface ApiError {
  /** `unreachable`: no answer from the API arrived, so the request may or may not have been processed. */
  code: ErrorCode | 'unreachable';
  status?: number;
  body?: ErrorResponse;
}

export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<ErrorResponse | undefined>(error) ? error.response : undefined;
  // A proxy or a captive portal answers without the API's error format.
  if (!response?.data?.code) {
    return { code: 'unreachable' };
  }
  return { code: response.data.code, status: response.status, body: response.data };
}

/** Narrows the error of a query hook or of `unwrap()`. */
export function getApiError(error: unknown): ApiError {
  const isApiError = typeof error === 'object' && error !== null && 'code' in error;
  return isApiError ? (error as ApiError) : { code: 'internal_error' };
}

export function isServerDown(code: ApiError['code']): boolean {
  return code === 'unreachable' || code === 'service_unavailable';
}

export function isSessionError(code: ApiError['code']): boolean {
  return code === 'invalid_token' || code === 'company_suspended' || code === 'company_pending';
}
