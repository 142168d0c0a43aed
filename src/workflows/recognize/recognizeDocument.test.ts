import { describe, expect, it, vi } from 'vitest';

import { InMemoryServer } from '../../../dev/in-memory-server/inMemoryServer';
import { createMemoryFile } from '../../../dev/memory/memoryServices';
import { createNodeEngine } from '../../../dev/node/nodeEngine';
import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createCrashingEngine } from '../../../dev/testing/faults';
import { interceptCalls } from '../../../dev/testing/interceptCalls';
import { createScan, SCAN_PAGE_SIZE } from '../../../dev/testing/scannedPages';
import { listTranslatedTexts } from '../../../dev/testing/textDocuments';
import { listUncertainWords } from '../../domain/correction';
import type { EngineClient } from '../../domain/engine/engineApi';
import { AppError } from '../../domain/errors';
import type { Box } from '../../domain/geometry';
import type { PlatformLine, PlatformScript } from '../../domain/recognition';
import type { TextRecognizer } from '../../services/textRecognizer';
import { listDocumentBlocks, type DocumentBlock } from '../../storage/blockRepository';
import { getDocument } from '../../storage/documentRepository';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import { listPages } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { importDocument } from '../import/importDocument';
import { deleteDocument } from '../library/deleteDocument';
import { translateDocument } from '../translate/translateDocument';
import { correctBlock } from './correctBlock';
import { queueRecognition, recognizeDocument, resumeRecognition } from './recognizeDocument';
import { recognizeInCloud } from './recognizeInCloud';

const TITLE = { text: 'Lease Agreement', fontSize: 20, isBold: true };
const SENTENCE = 'The tenant pays the rent on the first day of each month.';
const engine = createNodeEngine();

interface StoredDocument {
  document: DocumentRecord;
  pages: PageRecord[];
  blocks: DocumentBlock[];
}

function importFiles(context: WorkflowContext, contents: Uint8Array[]): Promise<string> {
  const files = contents.map((bytes, index) => createMemoryFile(`IMG_${index}.png`, bytes));
  return importDocument(context, files, { maxFileBytes: Infinity });
}

function readDocument(context: WorkflowContext, id: string): Promise<StoredDocument> {
  return context.database.read(async (session) => ({
    document: await getDocument(session, id),
    pages: await listPages(session, id),
    blocks: await listDocumentBlocks(session, id),
  }));
}

async function recognizeFiles(
  context: WorkflowContext,
  contents: Uint8Array[],
): Promise<StoredDocument> {
  const id = await importFiles(context, contents);
  await recognizeDocument(context, id);
  return readDocument(context, id);
}

/** Runs `onRead` with the count of pages whose reading has started so far. */
function interceptRecognition(onRead: (readCount: number) => Promise<void>): EngineClient {
  let readCount = 0;
  return {
    async call(method, parameters, options) {
      if (method === 'ocr.recognizePage') await onRead(++readCount);
      return engine.call(method, parameters, options);
    },
  };
}

describe('on the device', () => {
  it('stores the rotation, text, language and title of a sideways scan', async () => {
    const context = await createNodeWorkflowContext({ engine });
    const { document, pages, blocks } = await recognizeFiles(context, [
      await createScan([TITLE, SENTENCE], { angle: 90 }),
    ]);
    expect(document).toMatchObject({ title: TITLE.text, language: 'en', status: 'recognized' });
    expect(pages[0]).toMatchObject({ rotation: 270, recognitionStatus: 'done' });
    expect(pages[0].width).toBeGreaterThan(pages[0].height);
    expect(blocks.map(({ text }) => text)).toEqual([TITLE.text, SENTENCE]);
  });

  it('reads a scanned PDF page', async () => {
    const context = await createNodeWorkflowContext({ engine });
    const page = { imageBytes: await createScan([SENTENCE]), ...SCAN_PAGE_SIZE, margin: 0 };
    const { blocks } = await recognizeFiles(context, [
      await engine.call('pdf.createFromImages', { pages: [page] }),
    ]);
    expect(blocks).toMatchObject([{ text: SENTENCE, ocrSource: 'device' }]);
  });

  it('continues at the unread page after the app was killed', async () => {
    let signalKill = (): void => {};
    const killed = new Promise<void>((resolve) => (signalKill = resolve));
    const context = await createNodeWorkflowContext({
      engine: interceptRecognition((readCount) =>
        readCount === 2 ? new Promise(() => signalKill()) : Promise.resolve(),
      ),
    });
    const id = await importFiles(context, [
      await createScan(['First page']),
      await createScan(['Second page']),
    ]);
    void recognizeDocument(context, id);
    await killed;

    const methods: unknown[] = [];
    const restarted = await createNodeWorkflowContext({
      ...context,
      engine: interceptCalls(engine, ([, method]) => methods.push(method)),
    });
    await resumeRecognition(restarted);
    const { document, blocks } = await readDocument(restarted, id);
    expect(blocks.map(({ text }) => text)).toEqual(['First page', 'Second page']);
    expect(document.status).toBe('recognized');
    // One call, seen before and after it.
    expect(methods).toEqual(['ocr.recognizePage', 'ocr.recognizePage']);
  });

  it('reads a page again after an engine crash', async () => {
    const context = await createNodeWorkflowContext({ engine });
    const id = await importFiles(context, [await createScan([SENTENCE])]);
    await recognizeDocument({ ...context, engine: createCrashingEngine(0) }, id);
    expect((await readDocument(context, id)).blocks[0].text).toBe(SENTENCE);
  });

  it('marks a failing page, reads the rest and then reports the error', async () => {
    const context = await createNodeWorkflowContext({
      engine: interceptRecognition(async (readCount) => {
        if (readCount === 1) throw new AppError('engine_timeout', 'Scripted timeout');
      }),
    });
    const id = await importFiles(context, [
      await createScan(['First page']),
      await createScan(['Second page']),
    ]);
    await expect(recognizeDocument(context, id)).rejects.toMatchObject({ code: 'engine_timeout' });
    const { pages } = await readDocument(context, id);
    expect(pages.map((page) => page.recognitionStatus)).toEqual(['failed', 'done']);
  });

  it('passes the language of the last page with text across a blank page', async () => {
    const call = vi.fn(engine.call);
    const context = await createNodeWorkflowContext({ engine: { call } as EngineClient });
    const [textPage, blankPage] = [await createScan([SENTENCE]), await createScan([])];
    await recognizeFiles(context, [textPage, blankPage, textPage]);
    expect(call.mock.lastCall?.[1]).toMatchObject({ likelyLanguage: 'en' });
  });

  it('resolves when the document is deleted during a page', async () => {
    const context: WorkflowContext = await createNodeWorkflowContext({
      engine: interceptRecognition(() => deleteDocument(context, id)),
    });
    const id = await importFiles(context, [await createScan([SENTENCE], { angle: 180 })]);
    await expect(recognizeDocument(context, id)).resolves.toBeUndefined();
  });
});

describe('corrections and reading again', () => {
  async function createTranslatedScan(
    context: WorkflowContext,
  ): Promise<StoredDocument & { listTranslations(): Promise<string[]> }> {
    const stored = await recognizeFiles(context, [await createScan([TITLE, SENTENCE])]);
    const translationId = await translateDocument(context, stored.document.id, {
      targetLanguage: 'es',
    });
    const listTexts = (): Promise<(string | null)[]> =>
      listTranslatedTexts(context, stored.document.id, translationId);
    return {
      ...stored,
      listTranslations: async () => (await listTexts()).filter((text) => text !== null),
    };
  }

  it('removes the translation of a block only when its text changes', async () => {
    const context = await createNodeWorkflowContext({ engine });
    const { blocks, listTranslations } = await createTranslatedScan(context);
    await correctBlock(context, blocks[0].id, blocks[0].text);
    expect(await listTranslations()).toHaveLength(2);
    await correctBlock(context, blocks[0].id, 'Rental Agreement');
    expect(await listTranslations()).toHaveLength(1);
  });

  it('keeps corrections and the translations of unchanged blocks', async () => {
    const context = await createNodeWorkflowContext({ engine });
    const { document, pages, blocks, listTranslations } = await createTranslatedScan(context);
    await correctBlock(context, blocks[0].id, 'Rental Agreement');
    const translations = await listTranslations();
    await queueRecognition(context, [pages[0].id], { language: 'en', rotation: 0 });
    await resumeRecognition(context);
    const reread = await readDocument(context, document.id);
    expect(reread.pages[0]).toMatchObject({ recognitionStatus: 'done', recognitionSettings: null });
    expect(reread.blocks.map(({ text }) => text)).toEqual(['Rental Agreement', SENTENCE]);
    expect(await listTranslations()).toEqual(translations);
  });

  it('stores a cloud reading, and keeps the translation of unchanged text', async () => {
    const api = new InMemoryServer('free');
    const context = await createNodeWorkflowContext({ engine, api });
    const { document, pages, listTranslations } = await createTranslatedScan(context);
    api.recognizedBlocks = [
      { kind: 'paragraph', text: SENTENCE, box: [0.05, 0.2, 0.8, 0.3], tableRef: null },
      { kind: 'paragraph', text: 'Signed by hand', box: [0.5, 0.8, 1, 0.9], tableRef: null },
    ];
    await recognizeInCloud(context, {
      documentId: document.id,
      pageIds: [pages[0].id],
      sourceLanguage: null,
    });
    const { blocks } = await readDocument(context, document.id);
    expect(blocks.map(({ text, ocrSource }) => [text, ocrSource])).toEqual([
      [SENTENCE, 'cloud'],
      ['Signed by hand', 'cloud'],
    ]);
    expect(await listTranslations()).toHaveLength(1);
  });
});

describe('with the phone’s recognizer', () => {
  function createRecognizer(
    results: Partial<Record<PlatformScript, PlatformLine[]>>,
  ): TextRecognizer {
    return { recognizeLines: async (_, script) => results[script] ?? [] };
  }

  function createLine(text: string, left: number, top: number, width: number): PlatformLine {
    return { text, angle: 0, words: [{ text, bbox: [left, top, left + width, top + 40] }] };
  }

  it('flags the number that Tesseract reads differently, and no other', async () => {
    const latin = [
      createLine(SENTENCE, 80, 80, 1000),
      createLine('1,250.00', 80, 190, 160),
      createLine('12/08/2024', 80, 300, 210),
    ];
    const context = await createNodeWorkflowContext({
      engine,
      textRecognizer: createRecognizer({ latin }),
    });
    const { blocks } = await recognizeFiles(context, [
      await createScan([SENTENCE, '1,250.00', '12/03/2024']),
    ]);
    const flagged = blocks.flatMap((block) =>
      listUncertainWords(block).map(({ start, end }) => block.text.slice(start, end)),
    );
    expect(flagged).toEqual(['12/08/2024']);
    expect(blocks[0].confidence).toBeNull();
    expect(await context.files.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it('finds the table in its lines', async () => {
    const cells = ['Desk', 'Oak', 'Lamp', 'Steel'].map((text, index) => ({
      text,
      position: [120 + (index % 2) * 500, 130 + Math.floor(index / 2) * 90] as [number, number],
    }));
    const latin = cells.map(({ text, position }) => createLine(text, ...position, 100));
    const rectangles = [
      ...[100, 600, 1100].map((x) => ({ box: [x, 100, x + 2, 282] as Box, color: '#000' })),
      ...[100, 190, 280].map((y) => ({ box: [100, y, 1100, y + 2] as Box, color: '#000' })),
    ];
    const context = await createNodeWorkflowContext({
      engine,
      textRecognizer: createRecognizer({ latin }),
    });
    const { blocks } = await recognizeFiles(context, [await createScan(cells, { rectangles })]);
    expect(blocks.map(({ tableRef }) => [tableRef?.row, tableRef?.col])).toEqual([
      [0, 0],
      [0, 1],
      [1, 0],
      [1, 1],
    ]);
  });

  it('chooses the model that finds the most text of its own script', async () => {
    const text = '賃借人は毎月の初めに家賃を支払うものとします';
    const textRecognizer = createRecognizer({
      han: [createLine('賃借人毎月初家賃支払', 80, 80, 800)],
      japanese: [createLine(text, 80, 80, 800)],
    });
    const context = await createNodeWorkflowContext({ engine, textRecognizer });
    const { document, pages, blocks } = await recognizeFiles(context, [
      await createScan([text], { language: 'ja' }),
    ]);
    expect([document.language, pages[0].rotation, blocks[0].text]).toEqual(['ja', 0, text]);
  });

  it('reads Cyrillic with Tesseract', async () => {
    const text = 'Арендатор обязуется вносить плату каждый месяц';
    const textRecognizer = createRecognizer({
      latin: [createLine('ApeHAaTop o6a3yeTca', 80, 80, 900)],
    });
    const context = await createNodeWorkflowContext({ engine, textRecognizer });
    expect((await recognizeFiles(context, [await createScan([text])])).blocks[0].text).toBe(text);
  });

  it('reads the lines that it skipped with Tesseract', async () => {
    const russian = 'Арендатор вносит плату каждый месяц';
    const textRecognizer = createRecognizer({ latin: [createLine(SENTENCE, 80, 80, 1000)] });
    const context = await createNodeWorkflowContext({ engine, textRecognizer });
    const id = await importFiles(context, [await createScan([SENTENCE, russian])]);
    await recognizeDocument(context, id, { language: 'en' });
    expect((await readDocument(context, id)).blocks.map(({ text }) => text).join(' ')).toBe(
      `${SENTENCE} ${russian}`,
    );
  });

  it('restores a single digit that it skipped', async () => {
    const textRecognizer = createRecognizer({ latin: [createLine(SENTENCE, 80, 80, 1000)] });
    const context = await createNodeWorkflowContext({ engine, textRecognizer });
    const scan = await createScan([SENTENCE, { text: '4', position: [700, 400] }]);
    const { blocks } = await recognizeFiles(context, [scan]);
    expect(blocks.map(({ text }) => text)).toEqual([SENTENCE, '4']);
  });

  it('splits a line that spans two table cells', async () => {
    const rows = [
      ['Desk', 'Oak'],
      ['Lamp', 'Steel'],
    ].map((texts, row) =>
      texts.map((text, column) => ({
        text,
        position: [500 + column * 120, 130 + row * 90] as [number, number],
      })),
    );
    const latin = rows.map((cells) => ({
      text: cells.map(({ text }) => text).join(' '),
      angle: 0,
      words: cells.flatMap(({ text, position }) => createLine(text, ...position, 95).words),
    }));
    const rectangles = [
      ...[100, 605, 1100].map((x) => ({ box: [x, 100, x + 2, 282] as Box, color: '#000' })),
      ...[100, 190, 280].map((y) => ({ box: [100, y, 1100, y + 2] as Box, color: '#000' })),
    ];
    const textRecognizer = createRecognizer({ latin });
    const context = await createNodeWorkflowContext({ engine, textRecognizer });
    const scan = await createScan(rows.flat(), { rectangles });
    const { blocks } = await recognizeFiles(context, [scan]);
    expect(blocks.map(({ text }) => text)).toEqual(['Desk', 'Oak', 'Lamp', 'Steel']);
  });

  it('reports a page as unreadable when no model reads most of its lines', async () => {
    const context = await createNodeWorkflowContext({
      engine,
      textRecognizer: createRecognizer({}),
    });
    const scan = await createScan(['賃借人は毎月の初めに家賃を支払うものとします'], {
      language: 'ja',
    });
    const id = await importFiles(context, [scan]);
    await recognizeDocument(context, id, { language: 'ja' });
    expect((await readDocument(context, id)).pages[0].recognitionStatus).toBe('unreadable');
  });
});
