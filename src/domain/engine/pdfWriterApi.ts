import type { BlockLine, TranslatedPage } from '../blocks';
import type { BlockReport, ExportContent, WrittenFile } from '../exports';
import type { Box, Size } from '../geometry';
import type { EncodedImage } from '../images';
import type { LanguageCode } from '../languages';
import type { DocumentHandle } from './documentApi';

/** A JPEG or PNG image, fitted inside the margin of a page. Sizes are in points. */
export interface ImagePage extends Size {
  imageBytes: Uint8Array;
  margin: number;
}

/** The offsets of its words refer to the text of the translation. */
export type DrawnLine = Pick<BlockLine, 'words'>;

export interface TranslatedPageImage {
  image: EncodedImage;
  report: BlockReport[];
  /** Where each translated block was drawn, by anchor. */
  blockBoxes: Record<string, Box>;
  /** The lines of each block that was replaced, by anchor. */
  drawnLines: Record<string, DrawnLine[]>;
}

export interface PdfWriterApi {
  'pdf.createFromImages'(parameters: { pages: ImagePage[] }): Uint8Array;
  /**
   * Writes a PDF from the PDF behind `handle`. Pages whose blocks came from OCR become searchable.
   * `targetLanguage` is null only for `original` content.
   */
  'pdf.write'(parameters: {
    handle: DocumentHandle;
    pages: TranslatedPage[];
    content: ExportContent;
    targetLanguage: LanguageCode | null;
  }): WrittenFile;
  /** Renders one page as `pdf.write` would write it for `translated` content. */
  'pdf.renderTranslatedPage'(parameters: {
    handle: DocumentHandle;
    page: TranslatedPage;
    targetLanguage: LanguageCode;
    pixelWidth: number;
  }): TranslatedPageImage;
}
