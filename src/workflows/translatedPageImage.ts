import type { TranslatedPage } from '../domain/blocks';
import type { TranslatedPageImage } from '../domain/engine/pdfWriterApi';
import { limitPixelWidth } from '../domain/images';
import type { DocumentRecord, PageRecord } from '../storage/schema/documents';
import type { TranslationRecord } from '../storage/schema/translations';
import type { WorkflowContext } from './context';
import { withPageHandle } from './documentPdf';
import { getPageCacheDirectory, writePageCacheFile } from './pageCache';
import { PAGE_PIXEL_WIDTHS } from './pageImages';

export interface TranslatedPageRendering extends Omit<TranslatedPageImage, 'image'> {
  imagePath: string;
  contentKey: string;
}

export interface TranslatedPageRequest {
  document: DocumentRecord;
  page: PageRecord;
  translation: Pick<TranslationRecord, 'id' | 'targetLang'>;
  content: TranslatedPage;
}

/** Changes whenever the image would, so that an edit redraws only its own page. */
export function getContentKey({
  page,
  content,
}: Pick<TranslatedPageRequest, 'page' | 'content'>): string {
  return JSON.stringify([
    page.imagePath,
    content.pairs.map(({ source, translation }) => [source.text, translation]),
  ]);
}

/** Returns the page as the PDF export would draw it. The newest rendering of each page is cached. */
export async function getTranslatedPageRendering(
  context: WorkflowContext,
  request: TranslatedPageRequest,
  signal?: AbortSignal,
): Promise<TranslatedPageRendering> {
  const { document, page, translation, content } = request;
  const { files, engine } = context;
  const directory = `${getPageCacheDirectory(page)}/${translation.id}`;
  const recordPath = `${directory}/rendering.json`;
  const contentKey = getContentKey(request);
  if (await files.hasFile(recordPath)) {
    const cached: TranslatedPageRendering = JSON.parse(
      new TextDecoder().decode(await files.readFile(recordPath)),
    );
    if (cached.contentKey === contentKey && (await files.hasFile(cached.imagePath))) return cached;
  }

  const { image, ...placement } = await withPageHandle(
    context,
    document,
    page,
    (handle, pageIndex) =>
      engine.call(
        'pdf.renderTranslatedPage',
        {
          handle,
          page: { ...content, pageIndex },
          targetLanguage: translation.targetLang,
          pixelWidth: limitPixelWidth(page, PAGE_PIXEL_WIDTHS.full),
        },
        { signal },
      ),
  );
  const rendering = {
    ...placement,
    contentKey,
    imagePath: `${directory}/${context.createId()}.${image.format}`,
  };
  await files.deletePath(directory);
  await writePageCacheFile(context, page, rendering.imagePath, image.bytes);
  await writePageCacheFile(
    context,
    page,
    recordPath,
    new TextEncoder().encode(JSON.stringify(rendering)),
  );
  return rendering;
}
