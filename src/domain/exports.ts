export const EXPORT_FORMATS = [
  'pdf',
  'image-pdf',
  'docx',
  'xlsx',
  'pptx',
  'txt',
  'rtf',
  'html',
  'jpg',
  'png',
] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportContent = 'original' | 'translated' | 'sideBySide' | 'interleaved';

/** `kept` is a block with nothing to translate, or one that must stay in the source language. */
export type BlockOutcome = 'fitted' | 'scaled' | 'overflowed' | 'untranslated' | 'kept';

export interface BlockReport {
  pageIndex: number;
  anchor: string;
  outcome: BlockOutcome;
  /** The font scale of a `scaled` or `overflowed` block. */
  scale?: number;
}

export interface WrittenFile {
  bytes: Uint8Array;
  /** One entry for each block that the writer was given. */
  report: BlockReport[];
}
