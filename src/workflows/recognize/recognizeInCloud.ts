import { findPage } from '../../storage/pageRepository';
import type { WorkflowContext } from '../context';
import { assertJobDone, cancelJob, resumeJobs, retryJob, runJob } from '../jobs/jobRunner';
import { createOcrJob, createOcrJobHandler, type OcrJobRequest } from '../jobs/ocrJob';
import { convertCloudBlocks } from './cloudBlocks';
import { finishRecognition } from './recognizeDocument';
import { storePageContent } from './storePageContent';

const cloudOcrHandler = createOcrJobHandler((context, { id, blocks }) =>
  context.database.write(async (session) => {
    const page = await findPage(session, id);
    if (!page) return;
    // Of the device's layout, only the rules do not depend on how it read the text.
    const layout = { columnGroups: [], tables: [], rules: page.layout?.rules ?? [], graphics: [] };
    const content = { blocks: convertCloudBlocks(blocks, page), layout, figures: [] };
    await storePageContent(context, session, page, content, 'done');
    await finishRecognition(session, page.documentId, null);
  }),
);

/** Sends the images of the pages to the server, which costs operations, and stores their text. */
export async function recognizeInCloud(
  context: WorkflowContext,
  request: OcrJobRequest,
): Promise<void> {
  assertJobDone(await runJob(context, cloudOcrHandler, await createOcrJob(context, request)));
}

/** Sends the pages of a job that have no result yet. */
export async function retryCloudRecognition(
  context: WorkflowContext,
  jobId: string,
): Promise<void> {
  assertJobDone(await retryJob(context, cloudOcrHandler, jobId));
}

export async function cancelCloudRecognition(
  context: WorkflowContext,
  jobId: string,
): Promise<void> {
  await cancelJob(context, cloudOcrHandler, jobId);
}

export function resumeCloudRecognition(context: WorkflowContext): Promise<void> {
  return resumeJobs(context, cloudOcrHandler);
}
