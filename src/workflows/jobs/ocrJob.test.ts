import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { insertTextDocument } from '../../../dev/testing/textDocuments';
import { insertPages } from '../../storage/pageRepository';
import type { WorkflowContext } from '../context';
import { retryJob, runJob } from './jobRunner';
import { createOcrJob, createOcrJobHandler } from './ocrJob';

let server: InMemoryServer;
let context: WorkflowContext;
let documentId: string;

beforeEach(async () => {
  server = new InMemoryServer('pro_monthly');
  context = await createNodeWorkflowContext({ api: server });
  documentId = await insertTextDocument(context, [['Rent']]);
});

describe('a cloud OCR job', () => {
  it('is created once when the user starts it twice', async () => {
    const request = { documentId, pageIds: [`${documentId}-0`], sourceLanguage: null };
    const ids = await Promise.all([createOcrJob(context, request), createOcrJob(context, request)]);
    expect(ids[1]).toBe(ids[0]);
  });

  it('stores a page that failed at first after a retry, for one operation', async () => {
    const photo = sharp({ create: { width: 40, height: 60, channels: 3, background: 'white' } });
    await context.files.writeFile('page.png', await photo.png().toBuffer());
    const page = { id: 'page', documentId, index: 1, width: 40, height: 60, imagePath: 'page.png' };
    await context.database.write((session) =>
      insertPages(session, [{ ...page, recognitionStatus: 'done' }]),
    );
    const storedPageIds: string[] = [];
    const handler = createOcrJobHandler(async (_, { id }) => void storedPageIds.push(id));

    server.recognizedBlocks = null;
    const jobId = await createOcrJob(context, {
      documentId,
      pageIds: ['page'],
      sourceLanguage: null,
    });
    await runJob(context, handler, jobId);
    server.recognizedBlocks = [];
    await retryJob(context, handler, jobId);
    expect(storedPageIds).toEqual(['page']);
    expect(server.balance).toBe(99);
  });
});
