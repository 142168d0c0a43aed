import type { Box, Rotation } from '../../domain/geometry';
import type { PageRecord } from '../../storage/schema/documents';

export interface EditedPage {
  source: PageRecord;
  /** Added to the source page's own rotation. */
  rotation: Rotation;
  /** A picture that was added, which translated text must stay clear of. */
  imageBox?: Box;
}

/** What a tool has made and not yet saved: a PDF, and where each of its pages came from. */
export interface EditedPdf {
  bytes: Uint8Array;
  pages: EditedPage[];
}

export function listUnchangedPages(pages: PageRecord[]): EditedPage[] {
  return pages.map((source) => ({ source, rotation: 0 }));
}
