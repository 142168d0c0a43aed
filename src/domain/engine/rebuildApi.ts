import type { TranslatedPage } from '../blocks';
import type { ExportContent, WrittenFile } from '../exports';
import type { LanguageCode } from '../languages';
import type { DocumentHandle } from './documentApi';

export type RebuiltFormat = 'pdf' | 'docx' | 'xlsx' | 'pptx' | 'txt' | 'rtf' | 'html';

export interface RebuildRequest {
  format: RebuiltFormat;
  title: string;
  pages: TranslatedPage[];
  content: ExportContent;
  sourceLanguage: LanguageCode | null;
  targetLanguage: LanguageCode | null;
  /** PDF only. Below 1, the paper is smaller and its text keeps its size. */
  paperScale?: number;
}

export interface RebuildApi {
  /** Builds a new file from blocks. Figures are read from the document behind `handle`, if any. */
  'rebuild.write'(parameters: RebuildRequest & { handle: DocumentHandle | null }): WrittenFile;
}
