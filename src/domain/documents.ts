export type SourceKind =
  'scan' | 'pdf' | 'docx' | 'xlsx' | 'pptx' | 'txt' | 'rtf' | 'html' | 'image';

export type DocumentStatus = 'draft' | 'recognized' | 'translating' | 'translated' | 'failed';

export type PageFilter = 'color' | 'gray' | 'blackAndWhite';

/** `pending` pages wait for OCR; `unreadable` pages were read, but with low confidence. */
export type RecognitionStatus = 'pending' | 'done' | 'unreadable' | 'failed';

/** Returns true for documents whose pages are stored as images. */
export function hasImagePages(sourceKind: SourceKind): boolean {
  return sourceKind === 'scan' || sourceKind === 'image';
}

/** Returns true for documents whose blocks have positions, and which PDF tools can edit. */
export function hasFixedLayout(sourceKind: SourceKind): boolean {
  return sourceKind === 'pdf' || hasImagePages(sourceKind);
}
