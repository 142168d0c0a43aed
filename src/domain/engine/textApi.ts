export interface TextApi {
  /** Detects the encoding of `bytes`. Rejects with `unsupported_type` for binary data. */
  'text.decode'(parameters: { bytes: Uint8Array }): string;
}
