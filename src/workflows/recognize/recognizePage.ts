import type { ProbeOptions, RecognizedPage } from '../../domain/engine/ocrApi';
import { addRotations, type Rotation } from '../../domain/geometry';
import type { Session } from '../../storage/database';
import { findPage, updatePage } from '../../storage/pageRepository';
import type { DocumentRecord, PageRecord } from '../../storage/schema/documents';
import type { WorkflowContext } from '../context';
import { retryAfterEngineRestart } from '../engineDocuments';
import { storePageImage, type PageImage } from '../scan/photoPages';
import { readWithPlatform } from './readWithPlatform';
import { loadRecognitionImage } from './recognitionImage';
import { storePageContent } from './storePageContent';

async function readPage(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
  options: ProbeOptions,
): Promise<RecognizedPage> {
  const image = {
    imageBytes: await loadRecognitionImage(context, document, page),
    pageSize: { width: page.width, height: page.height },
    keepsOrientation: !page.photoPath,
  };
  const { textRecognizer } = context;
  return retryAfterEngineRestart(() =>
    textRecognizer
      ? readWithPlatform(context, textRecognizer, image, options)
      : context.engine.call('ocr.recognizePage', { ...image, ...options }),
  );
}

/** Returns null if the page is upright already, or belongs to a PDF. */
async function renderUpright(
  context: WorkflowContext,
  page: PageRecord,
  rotation: Rotation,
): Promise<PageImage | null> {
  if (rotation === 0 || !page.photoPath) return null;
  const photoBytes = await context.files.readFile(page.photoPath);
  const edits = { ...page, rotation: addRotations(page.rotation, rotation) };
  return (await storePageImage(context, page.documentId, photoBytes, edits)).pageImage;
}

/** Returns the current row of `page`, or null if it was deleted, edited or read in the meantime. */
export async function findUnchangedPage(
  session: Session,
  page: PageRecord,
): Promise<PageRecord | null> {
  const current = await findPage(session, page.id);
  const isUnchanged =
    current?.recognitionStatus === 'pending' &&
    current.imagePath === page.imagePath &&
    JSON.stringify(current.recognitionSettings) === JSON.stringify(page.recognitionSettings);
  return isUnchanged ? current : null;
}

/** Reads one pending page, rotates it upright and stores its text. */
export async function recognizePage(
  context: WorkflowContext,
  document: DocumentRecord,
  page: PageRecord,
  options: ProbeOptions,
): Promise<RecognizedPage> {
  const result = await readPage(context, document, page, options);
  const uprightImage = await renderUpright(context, page, result.rotation);
  const isStored = await context.database.write(async (session) => {
    const current = await findUnchangedPage(session, page);
    if (!current) return false;
    if (uprightImage) await updatePage(session, page.id, uprightImage);
    const status = result.isUnreadable ? 'unreadable' : 'done';
    await storePageContent(context, session, current, result, status);
    return true;
  });
  if (uprightImage && !isStored) await context.files.deletePath(uprightImage.imagePath);
  return result;
}
