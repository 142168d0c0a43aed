import type { DocumentApi } from './documentApi';
import type { EdgesApi } from './edgesApi';
import type { OcrApi } from './ocrApi';
import type { PdfToolsApi } from './pdfToolsApi';
import type { PdfWriterApi } from './pdfWriterApi';
import type { RebuildApi } from './rebuildApi';
import type { TextApi } from './textApi';

/** Every engine method. Parameters and results are JSON values that may contain `Uint8Array`s. */
export type EngineApi = DocumentApi &
  EdgesApi &
  OcrApi &
  PdfToolsApi &
  PdfWriterApi &
  RebuildApi &
  TextApi;

export type EngineMethod = keyof EngineApi;

export interface CallOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface EngineClient {
  /** Rejects with an `AppError`. After `engine_restarted`, every document handle is invalid. */
  call<Method extends EngineMethod>(
    method: Method,
    parameters: Parameters<EngineApi[Method]>[0],
    options?: CallOptions,
  ): Promise<ReturnType<EngineApi[Method]>>;
}
