import { degrees, PDFDocument } from 'pdf-lib';
import { beforeAll, describe, expect, it, vi } from 'vitest';

import { createNodeWorkflowContext } from '../../../dev/node/nodeWorkflowContext';
import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { createScan } from '../../../dev/testing/scannedPages';
import { listTranslatedTexts } from '../../../dev/testing/textDocuments';
import {
  BLUE_LINE,
  importBytes,
  importPageTexts,
  listBlockTexts,
  readSourceFile,
  saveResult,
} from '../../../dev/testing/toolDocuments';
import { extractWithPoppler, renderWithPoppler } from '../../../dev/testing/writtenPdf';
import type { Box, Rotation } from '../../domain/geometry';
import type { RgbaImage } from '../../domain/images';
import type { LanguageCode } from '../../domain/languages';
import { listDocumentBlocks } from '../../storage/blockRepository';
import { getDocument } from '../../storage/documentRepository';
import { listPages } from '../../storage/pageRepository';
import { listTranslations } from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';
import { exportDocument } from '../export/exportDocument';
import { recognizeDocument } from '../recognize/recognizeDocument';
import { translateDocument } from '../translate/translateDocument';
import {
  arrangePages,
  mergeDocuments,
  selectUnrotated,
  signDocument,
  watermarkDocument,
} from './editPdf';
import { saveSignature } from './signatures';

let context: WorkflowContext;

beforeAll(async () => {
  context = await createNodeWorkflowContext();
});

async function importRecognizedScan(): Promise<string> {
  const id = await importBytes(
    context,
    'Letter.png',
    await createScan(['The tenant signs the lease here today']),
  );
  await recognizeDocument(context, id, { language: 'en' });
  return id;
}

function createTranslation(
  documentId: string,
  targetLanguage: LanguageCode = 'es',
): Promise<string> {
  return translateDocument(context, documentId, { targetLanguage });
}

async function listTranslationIds(documentId: string): Promise<string[]> {
  const translations = await context.database.read((session) =>
    listTranslations(session, documentId),
  );
  return translations.map(({ id }) => id);
}

async function exportTranslation(documentId: string): Promise<Uint8Array> {
  const [translationId] = await listTranslationIds(documentId);
  const options = { format: 'pdf', content: 'translated', usesExactLayout: false } as const;
  const result = await exportDocument(context, {
    ...options,
    documentId,
    translationId,
    fileName: 'out',
  });
  return context.files.readFile(result.files[0].path);
}

function countBluePixels({ data }: RgbaImage): number {
  return data.filter((red, offset) => offset % 4 === 0 && data[offset + 2] - red > 100).length;
}

describe('text and translations', () => {
  it('follow their pages, with no new OCR and no request', async () => {
    const id = await importPageTexts(context, 'First page.', 'Second page.', 'Third page.');
    const translatedTexts = await listTranslatedTexts(context, id, await createTranslation(id));
    const submitJob = vi.spyOn(context.api, 'submitTranslation');

    const resultId = await saveResult(context, arrangePages(context, id, selectUnrotated([2, 0])));

    const [translationId] = await listTranslationIds(resultId);
    expect(await listBlockTexts(context, resultId)).toEqual(['Third page.', 'First page.']);
    expect(await listTranslatedTexts(context, resultId, translationId)).toEqual([
      translatedTexts[2],
      translatedTexts[0],
    ]);
    expect(await context.database.read((session) => getDocument(session, resultId))).toMatchObject({
      status: 'translated',
      pageCount: 2,
    });
    expect(submitJob).not.toHaveBeenCalled();
  });

  it('become one translation for each language in a merge of a PDF and a scan', async () => {
    const ids = [await importPageTexts(context, 'First page.'), await importRecognizedScan()];
    const translatedTexts = [];
    for (const id of ids)
      translatedTexts.push(
        ...(await listTranslatedTexts(context, id, await createTranslation(id))),
      );

    const resultId = await saveResult(context, mergeDocuments(context, ids));

    const translationIds = await listTranslationIds(resultId);
    const pages = await context.database.read((session) => listPages(session, resultId));
    expect(translationIds).toHaveLength(1);
    expect(await listTranslatedTexts(context, resultId, translationIds[0])).toEqual(
      translatedTexts,
    );
    expect(pages.map((page) => page.recognitionStatus)).toEqual(['done', 'done']);
  });

  it('leave no empty translation behind when its pages are left out', async () => {
    const id = await importPageTexts(context, 'First page.', '1234');
    await createTranslation(id);

    expect(
      await listTranslationIds(
        await saveResult(context, arrangePages(context, id, selectUnrotated([1]))),
      ),
    ).toEqual([]);
  });

  it('do not continue a sentence from a page that no longer comes before', async () => {
    const fullLines = [
      'The tenant keeps the flat in good order and',
      'the landlord repairs the roof and all of the',
    ];
    const endedPage = fullLines.map((line, index) => showText(line, 60, 600 - 12 * index)).join('');
    const bytes = await createTestPdf(
      { content: endedPage },
      { content: showText('outer walls.', 60, 600) },
    );
    const id = await importBytes(context, 'Lease.pdf', bytes);
    async function listContinuations(pageIndexes: number[]): Promise<boolean[]> {
      const resultId = await saveResult(
        context,
        arrangePages(context, id, selectUnrotated(pageIndexes)),
      );
      const blocks = await context.database.read((session) =>
        listDocumentBlocks(session, resultId),
      );
      return blocks.map((block) => block.continuesPrevious);
    }

    expect(await listContinuations([0, 1])).toEqual([false, true]);
    expect(await listContinuations([1, 0])).toEqual([false, false]);
  });
});

describe('a translated export', () => {
  it.each<[Rotation, LanguageCode]>([
    [90, 'es'],
    [180, 'ar'],
    [270, 'ar'],
  ])(
    'of a page rotated by %i into %s looks like the rotated export',
    async (rotation, language) => {
      const id = await importPageTexts(
        context,
        'The tenant pays the rent on the first day of each month.',
      );
      await createTranslation(id, language);
      const upright = await PDFDocument.load(await exportTranslation(id));
      upright.getPage(0).setRotation(degrees(rotation));
      const expected = await renderWithPoppler(await upright.save());

      const resultId = await saveResult(
        context,
        arrangePages(context, id, [{ pageIndex: 0, rotation }]),
      );

      const { data } = await renderWithPoppler(await exportTranslation(resultId));
      expect(
        data.filter((value, offset) => Math.abs(value - expected.data[offset]) > 64),
      ).toHaveLength(0);
    },
  );

  it.each<LanguageCode>(['es', 'ar'])('into %s keeps a watermark', async (language) => {
    const id = await importPageTexts(context, 'The tenant pays the rent.');
    await createTranslation(id, language);

    const resultId = await saveResult(
      context,
      watermarkDocument(context, id, { text: 'DRAFT', language: 'en', opacity: 0.3, angle: 0 }),
    );

    expect(extractWithPoppler(await exportTranslation(resultId))).toContain('DRAFT');
  });

  it.each<[string, LanguageCode]>([
    ['PDF', 'es'],
    ['PDF', 'ar'],
    ['scan', 'es'],
    ['scan', 'ar'],
  ])('of a %s into %s keeps all of a signature that crosses the text', async (kind, language) => {
    const id = await (kind === 'scan'
      ? importRecognizedScan()
      : importPageTexts(context, 'The tenant signs here.'));
    await createTranslation(id, language);
    const [{ bbox }] = await context.database.read((session) => listDocumentBlocks(session, id));
    const box: Box = [bbox![0], bbox![1] - 10, bbox![0] + 200, bbox![1] + 40];
    const signature = await saveSignature(context, BLUE_LINE);
    const resultId = await saveResult(
      context,
      signDocument(context, id, signature, { pageIndex: 0, box }),
    );
    const signedCount = countBluePixels(
      await renderWithPoppler(await readSourceFile(context, resultId)),
    );

    const exportedCount = countBluePixels(
      await renderWithPoppler(await exportTranslation(resultId)),
    );

    expect(signedCount).toBeGreaterThan(500);
    expect(exportedCount).toBeGreaterThan(0.9 * signedCount);
  });
});
