/** Injects each fault at each step of each workflow, launches the app again and checks its storage. */
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { MemoryFileStore } from '../../dev/memory/memoryFileStore';
import { createMemoryFile } from '../../dev/memory/memoryServices';
import { createNodeEngine } from '../../dev/node/nodeEngine';
import { createNodeWorkflowContext } from '../../dev/node/nodeWorkflowContext';
import { createExportRequest, importTranslatedFile } from '../../dev/testing/exportFixtures';
import { FAULTS, runWithFault } from '../../dev/testing/faults';
import { createTestPdf, showText } from '../../dev/testing/handwrittenPdf';
import { drawScene } from '../../dev/testing/pagePhotos';
import { createRecognizedBlock } from '../../dev/testing/recognizedBlocks';
import type { EngineClient } from '../domain/engine/engineApi';
import type { RecognizedPage } from '../domain/engine/ocrApi';
import { listDocumentBlocks } from '../storage/blockRepository';
import { listPages } from '../storage/pageRepository';
import { documents, pages } from '../storage/schema/documents';
import { listTranslations } from '../storage/translationRepository';
import type { WorkflowContext } from './context';
import { exportDocument } from './export/exportDocument';
import { importDocument } from './import/importDocument';
import { deleteDocument } from './library/deleteDocument';
import { duplicateDocument } from './library/duplicateDocument';
import { removeUnusedFiles } from './library/removeUnusedFiles';
import { arrangePages, mergeDocuments } from './pdfTools/editPdf';
import { saveEditedPdf } from './pdfTools/saveEditedPdf';
import { recognizeDocument, resumeRecognition } from './recognize/recognizeDocument';
import { finishScan } from './scan/finishScan';
import { addScanPage } from './scan/scanPages';

// `relaunchApp` resumes the work, so that no task outlives a test.
vi.mock('./resumeWork');

const NEXT_LAUNCH_DELAY_MS = 60_000;

/** The rotation makes OCR store a new page image as well as its rows. */
const RECOGNIZED_PAGE: RecognizedPage = {
  blocks: [createRecognizedBlock('The rent is due.')],
  layout: null,
  figures: [],
  language: 'en',
  rotation: 90,
  confidence: 90,
  isUnreadable: false,
};

const nodeEngine = createNodeEngine();
const engine: EngineClient = {
  call: async (method, parameters, options) =>
    method === 'ocr.recognizePage'
      ? (RECOGNIZED_PAGE as never)
      : nodeEngine.call(method, parameters, options),
};

let imaging: WorkflowContext['imaging'];
let photoBytes: Uint8Array;
let tiffBytes: Uint8Array;

beforeAll(async () => {
  ({ imaging } = await createNodeWorkflowContext({ engine }));
  photoBytes = new Uint8Array(await drawScene().resize(60).jpeg().toBuffer());
  tiffBytes = new Uint8Array(await drawScene().resize(60).tiff().toBuffer());
});

function createPdf(pageCount: number): Promise<Uint8Array> {
  const page = { content: showText('The rent is due.', 72, 400) };
  return createTestPdf(...Array.from({ length: pageCount }, () => page));
}

function importBytes(context: WorkflowContext, ...contents: Uint8Array[]): Promise<string> {
  const files = contents.map((bytes) => createMemoryFile('Lease', bytes));
  return importDocument(context, files, { maxFileBytes: Infinity });
}

function capturePage(context: WorkflowContext, replacedPageId?: string): Promise<string> {
  const page = { documentId: 'scan', defaultTitle: 'Scan', photoBytes, replacedPageId };
  return addScanPage(context, page);
}

type Operation = (context: WorkflowContext) => Promise<unknown>;

/** Each stores what its operation needs, and returns the operation. */
const SCENARIOS: Record<string, (context: WorkflowContext) => Promise<Operation>> = {
  'import of a PDF': async () => async (context) => importBytes(context, await createPdf(2)),
  'import of photos': async () => (context) => importBytes(context, photoBytes, photoBytes),
  'import of a TIFF': async () => (context) => importBytes(context, tiffBytes),
  'first page of a scan': async () => capturePage,
  async 'retake of a page'(setup) {
    const pageId = await capturePage(setup);
    return (context) => capturePage(context, pageId);
  },
  async 'end of a scan'(setup) {
    await capturePage(setup);
    await capturePage(setup);
    return (context) => finishScan(context, 'scan');
  },
  async OCR(setup) {
    const id = await importBytes(setup, photoBytes, photoBytes);
    return (context) => recognizeDocument(context, id);
  },
  async 'reading of a long PDF'(setup) {
    const id = await importBytes(setup, await createPdf(12));
    return (context) => recognizeDocument(context, id);
  },
  async 'new version from a tool'(setup) {
    const { documentId } = await importTranslatedFile(setup, 'Lease', await createPdf(2));
    return async (context) => {
      const pdf = await arrangePages(context, documentId, [{ pageIndex: 1, rotation: 90 }]);
      await saveEditedPdf(context, pdf, { title: 'Rotated', replacedDocumentId: documentId });
    };
  },
  async merge(setup) {
    const ids = [
      await importBytes(setup, await createPdf(1)),
      await importBytes(setup, photoBytes),
    ];
    return async (context) =>
      saveEditedPdf(context, await mergeDocuments(context, ids), { title: 'Merged' });
  },
  async export(setup) {
    const document = await importTranslatedFile(setup, 'Lease', await createPdf(1));
    return (context) => exportDocument(context, createExportRequest(document, 'pdf'));
  },
  async duplication(setup) {
    const id = await importBytes(setup, photoBytes);
    return (context) => duplicateDocument(context, id, 'Copy');
  },
  async deletion(setup) {
    const id = await importBytes(setup, photoBytes);
    return (context) => deleteDocument(context, id);
  },
};

/** Does what a launch does, and what the scanner does for a scan that was interrupted. */
async function relaunchApp(previous: WorkflowContext): Promise<WorkflowContext> {
  const context = await createNodeWorkflowContext(previous);
  for (const { id } of await context.database.read((session) => session.select().from(documents)))
    await finishScan(context, id);
  await resumeRecognition(context);
  await removeUnusedFiles(context, Date.now() + NEXT_LAUNCH_DELAY_MS);
  return context;
}

/** Returns one line for each document, without the ids that differ between runs. */
function describeLibrary({ database }: WorkflowContext): Promise<string[]> {
  return database.read(async (session) => {
    const lines: string[] = [];
    for (const document of await session.select().from(documents)) {
      const { id, title, status, pageCount, isCapturing, currentVersionId } = document;
      const content = [
        (await listPages(session, id)).map((page) => [page.recognitionStatus, page.rotation]),
        (await listDocumentBlocks(session, id)).map((block) => block.text),
        (await listTranslations(session, id)).map((translation) => translation.status),
      ];
      lines.push(
        JSON.stringify([title, status, pageCount, isCapturing, !currentVersionId, content]),
      );
    }
    return lines.sort();
  });
}

async function listReferencedPaths({ database }: WorkflowContext): Promise<string[]> {
  const paths = await database.read(async (session) => [
    ...(await session.select().from(documents)).map((document) => document.sourceFilePath),
    ...(await session.select().from(pages)).flatMap((page) => [page.photoPath, page.imagePath]),
  ]);
  return [...new Set(paths.filter((path) => path !== null))].sort();
}

describe.each(Object.entries(SCENARIOS))('%s', (_, prepareScenario) => {
  async function setUpApp() {
    const files = new MemoryFileStore();
    const context = await createNodeWorkflowContext({ engine, imaging, files });
    const operation = await prepareScenario(context);
    context.engineDocuments.closeIdleFiles();
    return { files, context, operation };
  }

  let initialLibrary: string[];
  let completedLibrary: string[];

  beforeAll(async () => {
    initialLibrary = await describeLibrary(await relaunchApp((await setUpApp()).context));
    const { context, operation } = await setUpApp();
    await operation(context);
    completedLibrary = await describeLibrary(await relaunchApp(context));
  });

  it.each(FAULTS)('takes effect wholly or not at all after a %s at any step', async (fault) => {
    for (let stepIndex = 0; ; stepIndex++) {
      const { files, context, operation } = await setUpApp();

      const outcome = await runWithFault(context, { fault, stepIndex }, operation);
      if (!outcome.hasInjectedFault) return expect(outcome.hasCompleted).toBe(true);

      const relaunched = await relaunchApp(context);
      const label = `stepIndex=${stepIndex}`;
      const expected = [completedLibrary, ...(outcome.hasCompleted ? [] : [initialLibrary])];
      expect(expected, label).toContainEqual(await describeLibrary(relaunched));
      expect(files.listAllPaths().sort(), label).toEqual(await listReferencedPaths(relaunched));
    }
  });
});
