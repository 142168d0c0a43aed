import { AppError, toAppError, type ErrorCode, type ErrorValues } from '../errors';

export interface SerializedError {
  code: ErrorCode;
  message: string;
  values: ErrorValues;
}

/** Routes an asset back to the call of `loadAsset` that waits for it. */
interface AssetRequest {
  workerName: string;
  requestId: number;
}

export type MessageToEngine =
  | { type: 'call'; id: number; method: string; parameters: unknown }
  | { type: 'cancel'; id: number }
  /** `bytes` is null if the asset could not be loaded. */
  | ({ type: 'asset'; bytes: Uint8Array | null } & AssetRequest);

export type MessageFromEngine =
  | { type: 'ready' }
  | { type: 'attachmentRead'; url: string }
  | { type: 'attachmentUnreadable' }
  | { type: 'result'; id: number; result: unknown }
  | { type: 'error'; id: number; error: SerializedError }
  | { type: 'progress'; id: number; fraction: number }
  | ({ type: 'loadAsset'; name: string } & AssetRequest);

export function serializeError(error: unknown): SerializedError {
  const { code, message, values } = toAppError(error);
  return { code, message, values };
}

export function deserializeError({ code, message, values }: SerializedError): AppError {
  return new AppError(code, message, values);
}
