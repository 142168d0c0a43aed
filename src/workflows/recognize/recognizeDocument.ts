/**
 * On-device OCR. A page's `pending` status is the whole queue, so progress is the count of such
 * pages, and work resumes after a restart by looking for them.
 */
import { Mutex } from 'async-mutex';

import type { RecognitionSettings } from '../../domain/engine/ocrApi';
import { hasErrorCode } from '../../domain/errors';
import { detectLanguage } from '../../domain/languageDetection';
import type { LanguageCode } from '../../domain/languages';
import type { Session } from '../../storage/database';
import { findDocument, updateDocument } from '../../storage/documentRepository';
import { listPages, updatePage } from '../../storage/pageRepository';
import {
  findNextPendingPage,
  listDocumentTexts,
  listPendingDocumentIds,
} from '../../storage/recognitionRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { isAwaitingTextLayer, readTextLayers } from './readTextLayers';
import { findUnchangedPage, recognizePage } from './recognizePage';

/** One page at a time, so that documents alternate and only one page's pixels are in memory. */
const pageMutexes = new WeakMap<WorkflowContext, Mutex>();

interface RecognitionRun {
  documentId: string;
  /** For the pages that have no setting of their own. */
  language: LanguageCode | null;
  previousPageLanguage: LanguageCode | null;
  errors: unknown[];
}

function getPageMutex(context: WorkflowContext): Mutex {
  const mutex = pageMutexes.get(context) ?? new Mutex();
  pageMutexes.set(context, mutex);
  return mutex;
}

/** Sets the language and status of a document, unless some of its pages are still pending. */
export async function finishRecognition(
  session: Session,
  documentId: string,
  chosenLanguage: LanguageCode | null,
): Promise<void> {
  const document = await findDocument(session, documentId);
  const statuses = (await listPages(session, documentId)).map((page) => page.recognitionStatus);
  if (!document || document.isCapturing || statuses.includes('pending')) return;
  const language =
    chosenLanguage ?? detectLanguage((await listDocumentTexts(session, documentId)).join('\n'));
  const isUntranslated = document.status === 'draft' || document.status === 'failed';
  const status = statuses.every((value) => value === 'failed') ? 'failed' : 'recognized';
  await updateDocument(session, documentId, { language, ...(isUntranslated && { status }) });
}

async function processPage(
  context: WorkflowContext,
  run: RecognitionRun,
  document: DocumentRecord,
  page: PageRecord,
  language: LanguageCode | null,
): Promise<void> {
  try {
    const result = await recognizePage(context, document, page, {
      language,
      rotation: page.recognitionSettings?.rotation,
      likelyLanguage: run.previousPageLanguage ?? document.language,
    });
    if (result.language && !result.isUnreadable) run.previousPageLanguage = result.language;
  } catch (error) {
    // The page stays pending, and is read again once storage is available.
    if (hasErrorCode(error, 'storage_full')) throw error;
    await context.database.write(async (session) => {
      if (!(await findUnchangedPage(session, page))) return;
      run.errors.push(error);
      await updatePage(session, page.id, { recognitionStatus: 'failed' });
    });
  }
}

/** Returns false once the document has no page left to read. */
async function processNextPage(context: WorkflowContext, run: RecognitionRun): Promise<boolean> {
  const [document, page] = await context.database.read((session) =>
    Promise.all([
      findDocument(session, run.documentId),
      findNextPendingPage(session, run.documentId),
    ]),
  );
  if (!document || document.isCapturing) return false;
  if (!page && document.status !== 'draft') return false;
  const language = page?.recognitionSettings?.language ?? run.language;
  if (page && isAwaitingTextLayer(page)) await readTextLayers(context, document);
  else if (page) await processPage(context, run, document, page, language);
  await context.database.write((session) => finishRecognition(session, document.id, language));
  return page !== null;
}

/**
 * Reads the pending pages of a document and stores each at once. A page that fails is marked and
 * skipped; the first such error is thrown at the end. Concurrent calls share the work.
 */
export async function recognizeDocument(
  context: WorkflowContext,
  documentId: string,
  { language = null }: { language?: LanguageCode | null } = {},
): Promise<void> {
  const run: RecognitionRun = { documentId, language, previousPageLanguage: null, errors: [] };
  let hasMorePages = true;
  while (hasMorePages) {
    hasMorePages = await getPageMutex(context).runExclusive(() => processNextPage(context, run));
  }
  if (run.errors.length > 0) throw run.errors[0];
}

/** Marks pages to be read again. `recognizeDocument` or `resumeRecognition` then reads them. */
export function queueRecognition(
  context: WorkflowContext,
  pageIds: string[],
  recognitionSettings: RecognitionSettings,
): Promise<void> {
  return context.database.write(async (session) => {
    for (const pageId of pageIds) {
      await updatePage(session, pageId, { recognitionStatus: 'pending', recognitionSettings });
    }
  });
}

export async function resumeRecognition(context: WorkflowContext): Promise<void> {
  const documentIds = await context.database.read(listPendingDocumentIds);
  await Promise.all(documentIds.map((documentId) => recognizeDocument(context, documentId)));
}
