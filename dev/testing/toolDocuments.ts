/** Stores and reads documents for the tests of the PDF tools' workflows. */
import type { Drawing } from '../../src/domain/strokes';
import { listDocumentBlocks } from '../../src/storage/blockRepository';
import { getDocument } from '../../src/storage/documentRepository';
import type { WorkflowContext } from '../../src/workflows/context';
import { importDocument } from '../../src/workflows/import/importDocument';
import type { EditedPdf } from '../../src/workflows/pdfTools/editedPdf';
import { saveEditedPdf } from '../../src/workflows/pdfTools/saveEditedPdf';
import { createMemoryFile } from '../memory/memoryServices';
import { createTestPdf, showText } from './handwrittenPdf';

export const BLUE_LINE: Drawing = {
  strokes: [
    [
      [0, 0],
      [50, 10],
      [100, 20],
    ],
  ],
  color: '#0000ff',
};

export function importBytes(
  context: WorkflowContext,
  name: string,
  bytes: Uint8Array,
): Promise<string> {
  return importDocument(context, [createMemoryFile(name, bytes)], { maxFileBytes: Infinity });
}

export async function importPageTexts(
  context: WorkflowContext,
  ...texts: string[]
): Promise<string> {
  return importBytes(
    context,
    'Lease.pdf',
    await createTestPdf(...texts.map((text) => ({ content: showText(text, 60, 600) }))),
  );
}

export async function saveResult(
  context: WorkflowContext,
  pdf: Promise<EditedPdf>,
  replacedDocumentId?: string,
): Promise<string> {
  return saveEditedPdf(context, await pdf, { title: 'Result', replacedDocumentId });
}

export async function listBlockTexts(
  context: WorkflowContext,
  documentId: string,
): Promise<string[]> {
  const blocks = await context.database.read((session) => listDocumentBlocks(session, documentId));
  return blocks.map(({ text }) => text);
}

export async function readSourceFile(
  context: WorkflowContext,
  documentId: string,
): Promise<Uint8Array> {
  const document = await context.database.read((session) => getDocument(session, documentId));
  return context.files.readFile(document.sourceFilePath!);
}
