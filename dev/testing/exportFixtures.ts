import type { ExportContent, ExportFormat } from '../../src/domain/exports';
import type { LanguageCode } from '../../src/domain/languages';
import type { WorkflowContext } from '../../src/workflows/context';
import type { ExportRequest } from '../../src/workflows/export/exportDocument';
import { importDocument } from '../../src/workflows/import/importDocument';
import { recognizeDocument } from '../../src/workflows/recognize/recognizeDocument';
import { translateDocument } from '../../src/workflows/translate/translateDocument';
import { createMemoryFile } from '../memory/memoryServices';

export interface TranslatedDocument {
  documentId: string;
  translationId: string;
}

/** Imports, recognizes and translates an English file. */
export async function importTranslatedFile(
  context: WorkflowContext,
  name: string,
  content: string | Uint8Array,
  targetLanguage: LanguageCode = 'es',
): Promise<TranslatedDocument> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const documentId = await importDocument(context, [createMemoryFile(name, bytes)], {
    maxFileBytes: Infinity,
  });
  await recognizeDocument(context, documentId, { language: 'en' });
  const translationId = await translateDocument(context, documentId, {
    sourceLanguage: 'en',
    targetLanguage,
  });
  return { documentId, translationId };
}

export function createExportRequest(
  document: TranslatedDocument,
  format: ExportFormat,
  content: ExportContent = 'translated',
): ExportRequest {
  return { ...document, format, content, usesExactLayout: false, fileName: 'export' };
}
