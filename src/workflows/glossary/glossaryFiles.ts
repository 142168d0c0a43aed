import { AppError, hasErrorCode } from '../../domain/errors';
import {
  createEntryLimitError,
  MAX_GLOSSARY_NAME_LENGTH,
  normalizeTerm,
} from '../../domain/glossary';
import { formatGlossaryCsv, parseGlossaryCsv, type ParsedGlossary } from '../../domain/glossaryCsv';
import { BYTES_PER_MEGABYTE } from '../../domain/limits';
import type { ExternalFile, OutgoingFile } from '../../services/deviceServices';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import type { GlossaryRecord } from '../../storage/schema/glossaries';
import type { WorkflowContext } from '../context';
import { createBaseName, getMimeType } from '../export/fileNames';
import { addGlossaryEntries, createGlossary } from './editGlossary';

interface GlossaryImport extends ParsedGlossary {
  glossaryId: string;
}

/** The most entries of the longest terms take 1.5 MB. */
const MAX_CSV_BYTES = 2 * BYTES_PER_MEGABYTE;

async function readGlossaryFile(
  { engine }: WorkflowContext,
  file: ExternalFile,
): Promise<ParsedGlossary> {
  try {
    if (file.sizeBytes > MAX_CSV_BYTES) {
      throw createEntryLimitError(`sizeBytes=${file.sizeBytes} exceeds limit=${MAX_CSV_BYTES}`);
    }
    return parseGlossaryCsv(await engine.call('text.decode', { bytes: await file.readBytes() }));
  } catch (error) {
    if (!hasErrorCode(error, 'unsupported_type')) throw error;
    throw new AppError('no_glossary_terms', 'The file holds binary data instead of CSV text');
  }
}

function getGlossaryName({ name }: ExternalFile): string {
  const baseName = normalizeTerm(name.replace(/\.\w+$/, '')) || name;
  return baseName.slice(0, MAX_GLOSSARY_NAME_LENGTH);
}

/** Adds the file's terms to a glossary, or without `glossaryId`, to a new one named after the file. */
export async function importGlossaryFile(
  context: WorkflowContext,
  file: ExternalFile,
  glossaryId?: string,
): Promise<GlossaryImport> {
  const parsed = await readGlossaryFile(context, file);
  if (!glossaryId) {
    const createdId = await createGlossary(context, getGlossaryName(file), parsed.entries);
    return { ...parsed, glossaryId: createdId };
  }
  await addGlossaryEntries(context, glossaryId, parsed.entries);
  return { ...parsed, glossaryId };
}

export async function writeGlossaryFile(
  { files, createId }: WorkflowContext,
  { name, entries }: GlossaryRecord,
): Promise<OutgoingFile> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}/${createBaseName(name, 'csv')}.csv`;
  await files.writeFile(path, new TextEncoder().encode(formatGlossaryCsv(entries)));
  return { path, mimeType: getMimeType('csv') };
}
