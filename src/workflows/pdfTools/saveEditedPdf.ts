/** Stores the results of tools. After a failure, neither a row nor a file of them remains. */
import type { DocumentStatus } from '../../domain/documents';
import type { Session } from '../../storage/database';
import { getDocument, insertDocument, updateDocument } from '../../storage/documentRepository';
import { getDocumentDirectory } from '../../storage/fileStore';
import { setCurrentVersion } from '../../storage/versionRepository';
import type { WorkflowContext } from '../context';
import { copyPageContent, type CopiedContent } from './copyPageContent';
import type { EditedPage, EditedPdf } from './editedPdf';
import { selectPages, selectUnrotated, withOpenPdf } from './editPdf';

export interface SaveTarget {
  title: string;
  /** The document that the result replaces in the Library, and which becomes its earlier version. */
  replacedDocumentId?: string;
}

export interface DocumentPart {
  title: string;
  pageIndexes: number[];
}

interface StoredPdf extends SaveTarget {
  id: string;
  sizeBytes: number;
  pages: EditedPage[];
}

function getSourceFilePath(documentId: string): string {
  return `${getDocumentDirectory(documentId)}/source.pdf`;
}

function getStatus({ hasPendingPages, hasTranslations }: CopiedContent): DocumentStatus {
  if (hasPendingPages) return 'draft';
  return hasTranslations ? 'translated' : 'recognized';
}

async function insertRows(
  context: WorkflowContext,
  session: Session,
  pdf: StoredPdf,
): Promise<void> {
  const { id, title, sizeBytes, pages, replacedDocumentId } = pdf;
  const { language } = await getDocument(session, pages[0].source.documentId);
  const now = new Date().toISOString();
  await insertDocument(session, {
    id,
    title,
    sourceKind: 'pdf',
    sourceFilePath: getSourceFilePath(id),
    pageCount: pages.length,
    sizeBytes,
    status: 'draft',
    language,
    createdAt: now,
    updatedAt: now,
  });
  const content = await copyPageContent(context, session, id, pages);
  await updateDocument(session, id, { status: getStatus(content) });
  if (replacedDocumentId) await setCurrentVersion(session, replacedDocumentId, id);
}

/** Makes and writes one PDF at a time, to bound memory, and then commits all rows together. */
async function savePdfs<Target extends SaveTarget>(
  context: WorkflowContext,
  targets: Target[],
  createPdf: (target: Target) => Promise<EditedPdf>,
): Promise<string[]> {
  const ids = targets.map(() => context.createId());
  try {
    const storedPdfs: StoredPdf[] = [];
    for (const [index, target] of targets.entries()) {
      const { bytes, pages } = await createPdf(target);
      await context.files.writeFile(getSourceFilePath(ids[index]), bytes);
      storedPdfs.push({ ...target, id: ids[index], sizeBytes: bytes.length, pages });
    }
    await context.database.write(async (session) => {
      // The Library shows the newest first, and the first part belongs at the top.
      for (const pdf of storedPdfs.reverse()) await insertRows(context, session, pdf);
    });
    return ids;
  } catch (error) {
    for (const id of ids) await context.files.deletePath(getDocumentDirectory(id));
    throw error;
  }
}

/** Returns the id of the new document or version. */
export async function saveEditedPdf(
  context: WorkflowContext,
  pdf: EditedPdf,
  target: SaveTarget,
): Promise<string> {
  const [id] = await savePdfs(context, [target], async () => pdf);
  return id;
}

/** Saves each of `parts` as a new document, and returns their ids. */
export function splitDocument(
  context: WorkflowContext,
  documentId: string,
  parts: DocumentPart[],
): Promise<string[]> {
  return withOpenPdf(context, documentId, (pdf) =>
    savePdfs(context, parts, ({ pageIndexes }) =>
      selectPages(context, pdf, selectUnrotated(pageIndexes)),
    ),
  );
}
