import type { ExportContent } from '../../domain/exports';
import type { LanguageCode } from '../../domain/languages';
import { getDocument } from '../../storage/documentRepository';
import { listPages } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import {
  getTranslatedPage,
  type StoredTranslatedPage,
} from '../../storage/translatedPageRepository';
import { getTranslation } from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import type { ExportOptions } from './exportPlan';

/** A snapshot of everything that an export is made from. */
export interface ExportSource {
  document: DocumentRecord;
  pageRecords: PageRecord[];
  pages: StoredTranslatedPage[];
  content: ExportContent;
  targetLanguage: LanguageCode | null;
}

interface SourceLimits {
  maxPageCount?: number;
  /** For each page. */
  maxBlockCount?: number;
}

export function loadExportSource(
  context: WorkflowContext,
  { documentId, content, translationId }: ExportOptions,
  { maxPageCount, maxBlockCount }: SourceLimits = {},
): Promise<ExportSource> {
  return context.database.read(async (session) => {
    const document = await getDocument(session, documentId);
    const translation =
      content === 'original' ? null : await getTranslation(session, translationId ?? '');
    const pageRecords = (await listPages(session, documentId)).slice(0, maxPageCount);
    const pages: StoredTranslatedPage[] = [];
    for (const page of pageRecords)
      pages.push(await getTranslatedPage(session, page, translation?.id ?? null, maxBlockCount));
    return {
      document,
      pageRecords,
      pages,
      content,
      targetLanguage: translation?.targetLang ?? null,
    };
  });
}
