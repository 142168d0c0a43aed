import type { DocumentHandle } from './documentApi';

export interface PdfToolsApi {
  'tools.merge'(parameters: { handles: DocumentHandle[] }): Uint8Array;
}
