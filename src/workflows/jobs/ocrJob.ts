import { fromByteArray } from 'base64-js';

import type { Schemas } from '../../api/apiClient';
import { AppError } from '../../domain/errors';
import type { LanguageCode } from '../../domain/languages';
import { estimateOcrOperations } from '../../domain/segments/estimate';
import { insertUniqueJob } from '../../storage/jobRepository';
import { findPage } from '../../storage/pageRepository';
import type { WorkflowContext } from '../context';
import { getPageImagePath, PAGE_PIXEL_WIDTHS } from '../pageImages';
import { getSubmissionFields, selectMissingResults, type JobHandler } from './jobHandler';

export interface OcrJobRequest {
  documentId: string;
  pageIds: string[];
  sourceLanguage: LanguageCode | null;
}

/** `page.id` is the page's id. It can be called twice for one page after a crash. */
type StoreRecognizedPage = (
  context: WorkflowContext,
  page: Schemas['RecognizedPage'],
) => Promise<void>;

async function encodePage(context: WorkflowContext, pageId: string): Promise<Schemas['PageImage']> {
  const page = await context.database.read((session) => findPage(session, pageId));
  if (!page) throw new AppError('not_found', `No page has id=${pageId}`);
  const bytes = await context.files.readFile(await getPageImagePath(context, page, 'full'));
  const image = await context.imaging.createThumbnail(bytes, PAGE_PIXEL_WIDTHS.full);
  return { id: pageId, mimeType: `image/${image.format}`, imageBase64: fromByteArray(image.bytes) };
}

export function createOcrJobHandler(storePage: StoreRecognizedPage): JobHandler<OcrJobRequest> {
  return {
    kind: 'ocr',
    async submit(context, job) {
      const pages: Schemas['PageImage'][] = [];
      for (const pageId of job.request.pageIds) pages.push(await encodePage(context, pageId));
      return context.api.submitOcr({
        ...getSubmissionFields(job),
        sourceLang: job.request.sourceLanguage ?? 'auto',
        pages,
        missingPageIds: job.attempt > 1 ? job.missingItemIds : undefined,
      });
    },
    async storeResults(context, job, response) {
      const pages = selectMissingResults(
        job,
        response.chunks.flatMap((chunk) => chunk.pages),
      );
      for (const page of pages) await storePage(context, page);
      return pages.map((page) => page.id);
    },
  };
}

/** Stores a cloud OCR job and returns its id, for `runJob`. */
export function createOcrJob(context: WorkflowContext, request: OcrJobRequest): Promise<string> {
  return context.database.write((session) =>
    insertUniqueJob(session, {
      id: context.createId(),
      kind: 'ocr',
      documentId: request.documentId,
      request,
      maxOpsCharged: estimateOcrOperations(request.pageIds.length),
      missingItemIds: request.pageIds,
    }),
  );
}
