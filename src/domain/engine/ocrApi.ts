import type { PageContent } from '../blocks';
import type { Rotation, Size } from '../geometry';
import type { LanguageCode } from '../languages';

export interface RecognizedPage extends PageContent {
  language: LanguageCode | null;
  /** The rotation that makes the image upright. */
  rotation: Rotation;
  confidence: number | null;
}

export interface OcrApi {
  /** Reads a JPEG or PNG page. Boxes are scaled to `pageSize`. A null `language` is detected. */
  'ocr.recognizePage'(parameters: {
    imageBytes: Uint8Array;
    pageSize: Size;
    language: LanguageCode | null;
  }): RecognizedPage;
}
