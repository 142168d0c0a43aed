import type { PageContent, TextPage } from '../blocks';
import type { ExportContent, WrittenFile } from '../exports';
import type { Size } from '../geometry';
import type { EncodedImage, ImageFormat } from '../images';
import type { LanguageCode } from '../languages';

export type DocumentFormat = 'pdf' | 'docx' | 'xlsx' | 'pptx' | 'txt' | 'rtf' | 'html' | 'tiff';

export type DocumentHandle = string;

/** A page, sheet or slide. Its size is in points, or in pixels for TIFF. */
export interface PageInfo extends Size {
  /** The name of a sheet. */
  label: string | null;
}

export interface DocumentInfo {
  format: DocumentFormat;
  /** The extension that matches the content, such as `docx` or `dotx`. */
  fileExtension: string;
  pages: PageInfo[];
  wasEncrypted?: boolean;
  hasTrackedChanges?: boolean;
  /** Of a workbook, whose long sheets have several pages. */
  sheetCount?: number;
}

export interface ReadPage extends PageContent {
  pageIndex: number;
  /** True for a scanned page, and for one whose text layer is undecodable. */
  needsOcr: boolean;
}

export interface RenderOptions {
  pageIndex: number;
  pixelWidth: number;
  format: ImageFormat;
}

export interface SourceTranslation {
  pages: TextPage[];
  targetLanguage: LanguageCode;
  content: Exclude<ExportContent, 'original'>;
}

export interface DocumentApi {
  /** The format comes from the content; `fileName` only separates HTML fragments from text. */
  'document.open'(parameters: {
    bytes: Uint8Array;
    fileName: string;
    password?: string;
  }): DocumentInfo & { handle: DocumentHandle };
  'document.close'(parameters: { handle: DocumentHandle }): null;
  'document.readPages'(parameters: { handle: DocumentHandle; pageIndexes: number[] }): ReadPage[];
  /** PDF only. */
  'document.readDecryptedBytes'(parameters: { handle: DocumentHandle }): Uint8Array;
  /** PDF and TIFF only. */
  'document.renderPage'(parameters: { handle: DocumentHandle } & RenderOptions): EncodedImage;
  /** Returns null for a picture that is neither JPEG nor PNG and cannot be converted. */
  'document.readFigure'(parameters: {
    handle: DocumentHandle;
    anchor: string;
  }): EncodedImage | null;
  /** Writes the translation into a copy of an Office, TXT, RTF or HTML file. */
  'document.writeTranslation'(
    parameters: { handle: DocumentHandle } & SourceTranslation,
  ): WrittenFile;
}
