import type { Session } from '../../storage/database';
import { getDocument, insertDocument } from '../../storage/documentRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import { copyPageBlocks, createTranslationCopy } from '../../storage/pageCopy';
import { insertPages, listPages } from '../../storage/pageRepository';
import { insertTranslation, listTranslations } from '../../storage/translationRepository';
import type { WorkflowContext } from '../context';

async function copyTranslations(
  context: WorkflowContext,
  session: Session,
  sourceId: string,
  copyId: string,
): Promise<Map<string, string>> {
  const translationIds = new Map<string, string>();
  for (const translation of await listTranslations(session, sourceId)) {
    const copy = createTranslationCopy(translation, context.createId(), copyId);
    await insertTranslation(session, copy);
    translationIds.set(translation.id, copy.id);
  }
  return translationIds;
}

/** Copies a document with its files, text and translations, and returns the copy's id. */
export async function duplicateDocument(
  context: WorkflowContext,
  documentId: string,
  title: string,
): Promise<string> {
  const { database, files, createId } = context;
  const copyId = createId();
  const document = await database.read((session) => getDocument(session, documentId));
  const pages = await database.read((session) => listPages(session, documentId));

  async function copyFile(path: string | null): Promise<string | null> {
    if (path === null) return null;
    const copyPath = `${getDocumentDirectory(copyId)}/${path.split('/').pop()}`;
    await files.writeFile(copyPath, await files.readFile(path));
    return copyPath;
  }

  try {
    const sourceFilePath = await copyFile(document.sourceFilePath);
    const pageCopies: typeof pages = [];
    for (const page of pages) {
      const paths = {
        photoPath: await copyFile(page.photoPath),
        imagePath: await copyFile(page.imagePath),
      };
      pageCopies.push({ ...page, ...paths, id: createId(), documentId: copyId });
    }
    const now = new Date().toISOString();
    const status = document.status === 'translating' ? 'recognized' : document.status;
    await database.write(async (session) => {
      await insertDocument(session, {
        ...document,
        id: copyId,
        title,
        hasDefaultTitle: false,
        sourceFilePath,
        status,
        createdAt: now,
        updatedAt: now,
      });
      await insertPages(session, pageCopies);
      const translationIds = await copyTranslations(context, session, documentId, copyId);
      for (const [index, page] of pages.entries()) {
        await copyPageBlocks(session, {
          sourcePageId: page.id,
          targetPageId: pageCopies[index].id,
          translationIds,
          createId,
        });
      }
    });
    return copyId;
  } catch (error) {
    await files.deletePath(getDocumentDirectory(copyId));
    throw error;
  }
}
