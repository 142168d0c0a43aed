import { expect, it } from 'vitest';

import { createMemoryFile } from '../../../dev/memory/memoryServices';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { listDocumentBlocks } from '../../storage/blockRepository';
import { getDocument } from '../../storage/documentRepository';
import { importDocument } from '../import/importDocument';
import { resumeRecognition } from './recognizeDocument';

const PAGE_TEXTS = Array.from({ length: 25 }, (_, index) => `This is clause ${index + 1}.`);

async function importLongPdf() {
  const context = await createNodeWorkflowContext();
  const bytes = await createTestPdf(
    ...PAGE_TEXTS.map((text) => ({ content: showText(text, 72, 400) })),
  );
  const documentId = await importDocument(context, [createMemoryFile('long.pdf', bytes)], {
    maxFileBytes: Infinity,
  });
  return { context, documentId };
}

it('reads only the first page of a long PDF during its import', async () => {
  const { context, documentId } = await importLongPdf();

  expect(
    await context.database.read((session) => listDocumentBlocks(session, documentId)),
  ).toHaveLength(1);
});

it('reads the other pages from their text layer after a restart', async () => {
  const { context, documentId } = await importLongPdf();

  await resumeRecognition(await createNodeWorkflowContext(context));

  const blocks = await context.database.read((session) => listDocumentBlocks(session, documentId));
  expect(blocks).toMatchObject(PAGE_TEXTS.map((text) => ({ text, ocrSource: 'native' })));
  expect(await context.database.read((session) => getDocument(session, documentId))).toMatchObject({
    status: 'recognized',
  });
});
