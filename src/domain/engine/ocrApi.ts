import type { PageContent } from '../blocks';
import type { Rotation, Size } from '../geometry';
import type { LanguageCode } from '../languages';
import type { PlatformLine } from '../recognition';

/** What the user chose. A null value is detected. */
export interface RecognitionSettings {
  language: LanguageCode | null;
  /** The rotation that makes the image upright. */
  rotation: Rotation | null;
}

export interface PageProbe {
  language: LanguageCode;
  rotation: Rotation;
  /** From 0 to 100: how well the language's model read a sample of the page. */
  confidence: number;
}

export interface RecognizedPage extends PageContent {
  /** Null for a page without text. */
  language: LanguageCode | null;
  /** The rotation that makes the image upright. */
  rotation: Rotation;
  /** From 0 to 100; null for a page without text, and for the phone's own recognizer. */
  confidence: number | null;
  /** True if much of the page looks like text that could not be read, such as handwriting. */
  isUnreadable: boolean;
}

export interface PageImage {
  /** JPEG or PNG. */
  imageBytes: Uint8Array;
  /** The size of the image in points, to which boxes are scaled. */
  pageSize: Size;
  /** True if the page cannot be turned. Otherwise boxes are those of the upright page. */
  keepsOrientation?: boolean;
}

export interface ProbeOptions extends Partial<RecognitionSettings> {
  /** Tried first when the language is detected, such as the language of the previous page. */
  likelyLanguage?: LanguageCode | null;
}

export interface OcrApi {
  /** Reads a page with Tesseract. */
  'ocr.recognizePage'(parameters: PageImage & ProbeOptions): RecognizedPage;
  /** Detects language and orientation with the models of the phone. Null for a blank page. */
  'ocr.probePage'(parameters: Pick<PageImage, 'imageBytes'> & ProbeOptions): PageProbe | null;
  /** Checks the numbers in lines from the phone's recognizer, and analyzes their layout. */
  'ocr.analyzePlatformLines'(
    parameters: PageImage & { lines: PlatformLine[]; language: LanguageCode; rotation: Rotation },
  ): RecognizedPage;
}
