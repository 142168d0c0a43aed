import type { Box, Rotation } from '../geometry';
import type { EncodedImage } from '../images';
import type { Watermark } from '../watermark';
import type { DocumentHandle } from './documentApi';

export interface SelectedPage {
  pageIndex: number;
  /** Added to the page's own rotation. */
  rotation: Rotation;
}

export const COMPRESSION_LEVELS = ['low', 'medium', 'high'] as const;

export type CompressionLevel = (typeof COMPRESSION_LEVELS)[number];

/** `box` is in points on the page as displayed. */
export interface ImagePlacement {
  pageIndex: number;
  box: Box;
}

/** What an edit can invalidate or leave out. */
export interface PdfFeatures {
  hasCertificateSignature: boolean;
  /** Files attached to the whole document, which a result without some pages lacks. */
  hasAttachments: boolean;
}

/** Every handle is that of a PDF, which stays unchanged. Each `Uint8Array` result is a new PDF. */
export interface PdfToolsApi {
  /** Joins the `pages` of each source in the given order. Nothing of any other page remains. */
  'tools.assemble'(parameters: {
    sources: { handle: DocumentHandle; pages: SelectedPage[] }[];
  }): Uint8Array;
  /** Returns the file as it is if it cannot be made smaller. */
  'tools.compress'(parameters: { handle: DocumentHandle; level: CompressionLevel }): {
    bytes: Uint8Array;
    originalSizeBytes: number;
  };
  'tools.addWatermark'(parameters: { handle: DocumentHandle; watermark: Watermark }): Uint8Array;
  /** Returns the opaque, level text as a transparent PNG, for `placeWatermark` to position. */
  'tools.renderWatermarkText'(parameters: Pick<Watermark, 'text' | 'language'>): EncodedImage;
  'tools.addSignature'(parameters: {
    handle: DocumentHandle;
    pngBytes: Uint8Array;
    placement: ImagePlacement;
  }): Uint8Array;
  'tools.inspect'(parameters: { handle: DocumentHandle }): PdfFeatures;
}
