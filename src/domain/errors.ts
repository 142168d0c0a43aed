/** Stable codes. Each has one message in the `errors` namespace of every locale. */
export type ErrorCode =
  | 'cancelled'
  | 'unexpected'
  | 'not_found'
  | 'storage_full'
  | 'permission_denied'
  | 'engine_restarted'
  | 'engine_timeout'
  | 'unsupported_type'
  | 'legacy_office_format'
  | 'encrypted_office_file'
  | 'unknown_text_encoding'
  | 'damaged_file'
  | 'empty_file'
  | 'password_required'
  | 'password_incorrect'
  /** Values: `limitMegabytes`. */
  | 'file_too_large'
  /** Values: `limitMegabytes`. */
  | 'merge_too_large'
  /** Values: `limit`. */
  | 'too_many_pages'
  /** Values: `limitMegapixels`. */
  | 'too_many_pixels'
  /** The unpacked size, entry count, nesting depth or cell count is over its limit. */
  | 'file_too_complex'
  | 'invalid_page_range'
  /** Values: `limit`. */
  | 'glossary_too_large'
  /** Values: `rowNumber`, `limit`. */
  | 'glossary_term_too_long'
  /** Values: `rowNumber`. */
  | 'invalid_csv'
  | 'no_glossary_terms'
  | 'network_unavailable'
  | 'server_unavailable'
  | 'rate_limited'
  | 'insufficient_balance'
  | 'request_over_cap'
  | 'cost_changed'
  | 'conversion_unavailable'
  | 'conversion_failed'
  | 'store_unavailable'
  | 'purchase_failed';

export type ErrorValues = Record<string, string | number>;

/** `message` is for developers; users see the localized text of `code`, filled with `values`. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, message: string, values: ErrorValues = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const appError = new AppError(
    'unexpected',
    error instanceof Error ? error.message : String(error),
  );
  appError.cause = error;
  return appError;
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AppError('cancelled', 'The abort signal was triggered');
}
