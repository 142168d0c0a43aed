import { isAxiosError } from 'axios';

import { AppError, toAppError, type ErrorCode } from '../domain/errors';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import type { Schemas } from './apiClient';

const ERROR_CODES: Record<Schemas['ErrorCode'], ErrorCode> = {
  invalid_request: 'unexpected',
  unauthorized: 'unexpected',
  device_exists: 'unexpected',
  not_found: 'server_unavailable',
  insufficient_balance: 'insufficient_balance',
  request_cap_exceeded: 'request_over_cap',
  body_too_large: 'file_too_large',
  cost_exceeds_maximum: 'cost_changed',
  job_content_mismatch: 'cost_changed',
  rerun_limit_reached: 'cost_changed',
  job_not_found: 'not_found',
  result_not_found: 'not_found',
  invalid_file: 'damaged_file',
  invalid_purchase: 'purchase_failed',
  rate_limited: 'rate_limited',
  refund_limit_reached: 'rate_limited',
  verifier_unavailable: 'server_unavailable',
  conversion_unavailable: 'conversion_unavailable',
  service_unavailable: 'server_unavailable',
  internal_error: 'server_unavailable',
};

/** Returns null if there was no response, or if a proxy and not the server wrote it. */
export function getErrorBody(error: unknown): Schemas['ErrorBody'] | null {
  const body = isAxiosError<Schemas['ErrorBody']>(error) ? error.response?.data : null;
  return body?.code && body.code in ERROR_CODES ? body : null;
}

/** The result holds no reference to `error`, whose request has the token and the document's text. */
export function convertApiError(error: unknown, isOnline: boolean): AppError {
  if (!isAxiosError(error)) return toAppError(error);
  const body = getErrorBody(error);
  if (!body) {
    const code = isOnline || error.response ? 'server_unavailable' : 'network_unavailable';
    return new AppError(code, `${error.config?.url} failed: ${error.message}`);
  }
  const values = body.maxBytes ? { limitMegabytes: body.maxBytes / BYTES_PER_MEGABYTE } : undefined;
  return new AppError(ERROR_CODES[body.code], `${body.code}: ${body.message}`, values);
}
