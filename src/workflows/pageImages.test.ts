import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { InMemoryServer } from '../../dev/in-memory-server/inMemoryServer';
import { MemoryFileStore } from '../../dev/memory/memoryFileStore';
import { createNodeWorkflowContext } from '../../dev/node/nodeWorkflowContext';
import { importTranslatedFile } from '../../dev/testing/exportFixtures';
import { createTestPdf, showText, type TestPage } from '../../dev/testing/handwrittenPdf';
import { createPhoto } from '../../dev/testing/pagePhotos';
import type { LanguageCode } from '../domain/languages';
import { getDocument } from '../storage/documentRepository';
import { listPages } from '../storage/pageRepository';
import { getTranslatedPage } from '../storage/translatedPageRepository';
import type { WorkflowContext } from './context';
import { deleteDocument } from './library/deleteDocument';
import { MAX_PAGE_CACHE_BYTES, trimPageCache } from './pageCache';
import { getPageImagePath } from './pageImages';
import { addScanPage, deleteScanPages } from './scan/scanPages';
import { getTranslatedPageRendering, type TranslatedPageRequest } from './translatedPageImage';

const TEXT_PAGE: TestPage = { content: showText('The rent is due today.', 72, 400) };

let api: InMemoryServer;
let files: MemoryFileStore;
let context: WorkflowContext;

beforeEach(async () => {
  api = new InMemoryServer('unlimited');
  files = new MemoryFileStore();
  context = await createNodeWorkflowContext({ api, files });
});

afterEach(() => vi.useRealTimers());

async function importPage(
  testPage: TestPage,
  targetLang: LanguageCode = 'es',
): Promise<TranslatedPageRequest> {
  const bytes = await createTestPdf(testPage);
  const { documentId, translationId } = await importTranslatedFile(
    context,
    'a.pdf',
    bytes,
    targetLang,
  );
  return context.database.read(async (session) => {
    const [page] = await listPages(session, documentId);
    return {
      document: await getDocument(session, documentId),
      page,
      translation: { id: translationId, targetLang },
      content: await getTranslatedPage(session, page, translationId),
    };
  });
}

describe.each([
  ['original', ({ page }: TranslatedPageRequest) => getPageImagePath(context, page, 'full')],
  [
    'translated',
    async (request: TranslatedPageRequest) =>
      (await getTranslatedPageRendering(context, request)).imagePath,
  ],
])('the %s page', (_, renderPage) => {
  it('leaves no file when its document is deleted during the rendering', async () => {
    const request = await importPage(TEXT_PAGE);
    const writeFile = files.writeFile.bind(files);
    vi.spyOn(files, 'writeFile').mockImplementationOnce(async (path, bytes) => {
      await deleteDocument(context, request.document.id);
      return writeFile(path, bytes);
    });

    await expect(renderPage(request)).rejects.toMatchObject({ code: 'not_found' });

    expect(files.listAllPaths()).toEqual([]);
  });

  it('fits an iOS canvas when it is as long as a saved web page', async () => {
    const request = await importPage({
      ...TEXT_PAGE,
      customize: (page) => page.setSize(400, 14_400),
    });

    const { width, height } = await sharp(
      await files.readFile(await renderPage(request)),
    ).metadata();

    expect(width * height).toBeLessThanOrEqual(4096 * 4096);
  });
});

it.each([
  ['es', ['Paga', 'el', 'alquiler']],
  ['ar', ['الإيجار', 'مستحق', 'اليوم']],
] as const)('locates each word of a translation into %s', async (language, expectedWords) => {
  const text = expectedWords.join(' ');
  api.translate = () => text;

  const { drawnLines } = await getTranslatedPageRendering(
    context,
    await importPage(TEXT_PAGE, language),
  );

  const leftToRight = drawnLines.b0[0].words.sort(
    (first, second) => first.bbox[0] - second.bbox[0],
  );
  const words = leftToRight.map(({ start, end }) => text.slice(start, end));
  expect(language === 'ar' ? words.reverse() : words).toEqual(expectedWords);
});

it('deletes the thumbnail of a scanned page with the page', async () => {
  await addScanPage(context, {
    documentId: 'scan',
    defaultTitle: 'Scan',
    photoBytes: await createPhoto(),
  });
  const [page] = await context.database.read((session) => listPages(session, 'scan'));
  await getPageImagePath(context, page, 'thumbnail');

  await deleteScanPages(context, 'scan', [page.id]);

  expect(files.listAllPaths()).toEqual([]);
});

it('trims the oldest full-size images, but no thumbnail or paid conversion', async () => {
  const bytes = new Uint8Array(MAX_PAGE_CACHE_BYTES);
  const names = [
    'pages/1/page-full.jpg',
    'conversion-1.pdf',
    'pages/1/page-thumbnail.jpg',
    'pages/2/page-full.jpg',
  ];
  const paths = names.map((name) => `cache/document/${name}`);
  for (const [index, path] of paths.entries()) {
    vi.setSystemTime(index);
    await files.writeFile(path, bytes);
  }

  await trimPageCache(context);

  expect(files.listAllPaths()).toEqual(paths.slice(1));
});
