import { classifyDirection } from '../../src/domain/direction';
import { createBlockRecord, insertBlocks } from '../../src/storage/blockRepository';
import { insertDocument } from '../../src/storage/documentRepository';
import { insertPages, listPages } from '../../src/storage/pageRepository';
import { getTranslatedPage } from '../../src/storage/translatedPageRepository';
import type { WorkflowContext } from '../../src/workflows/context';

/** Returns an English paragraph of `length` characters that starts with its `number`. */
export function createParagraph(number: number, length: number): string {
  const text = `Clause ${number}: the tenant keeps the flat in good order. `;
  return `${text.repeat(Math.ceil(length / text.length)).slice(0, length - 2)}s.`;
}

export function getBlockId(documentId: string, pageIndex: number, blockIndex: number): string {
  return `${documentId}-${pageIndex}-${blockIndex}`;
}

/** Stores an English document without a file, from the paragraphs of each page. Returns its id. */
export async function insertTextDocument(
  context: WorkflowContext,
  pageTexts: string[][],
): Promise<string> {
  const documentId = context.createId();
  const now = new Date().toISOString();
  const pages = pageTexts.map((_, index) => ({
    id: `${documentId}-${index}`,
    documentId,
    index,
    width: 595,
    height: 842,
    recognitionStatus: 'done' as const,
  }));
  const blocks = pageTexts.flatMap((texts, pageIndex) =>
    texts.map((text, index) =>
      createBlockRecord(
        {
          text,
          codes: [],
          anchor: String(index),
          kind: 'paragraph',
          bbox: null,
          geometry: null,
          tableRef: null,
          direction: classifyDirection(text),
          style: {},
          ocrSource: 'native',
          confidence: null,
          isTranslatable: true,
          continuesPrevious: false,
        },
        { id: getBlockId(documentId, pageIndex, index), pageId: pages[pageIndex].id, index },
      ),
    ),
  );
  await context.database.write(async (session) => {
    await insertDocument(session, {
      id: documentId,
      title: 'Lease',
      sourceKind: 'txt',
      pageCount: pages.length,
      sizeBytes: 1,
      status: 'recognized',
      language: 'en',
      createdAt: now,
      updatedAt: now,
    });
    await insertPages(session, pages);
    await insertBlocks(session, blocks);
  });
  return documentId;
}

/** Returns each block's translation in reading order; null for a block without one. */
export function listTranslatedTexts(
  context: WorkflowContext,
  documentId: string,
  translationId: string,
): Promise<(string | null)[]> {
  return context.database.read(async (session) => {
    const texts: (string | null)[] = [];
    for (const page of await listPages(session, documentId)) {
      const { pairs } = await getTranslatedPage(session, page, translationId);
      texts.push(...pairs.map((pair) => pair.translation?.text ?? null));
    }
    return texts;
  });
}
