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

export interface GlossaryFile extends ParsedGlossary {
  /** The file's name, as the name of a new glossary. */
  name: string;
}

/** A full glossary of the longest terms takes 1.5 MB. */
const MAX_CSV_BYTES = 2 * BYTES_PER_MEGABYTE;

function getGlossaryName({ name }: ExternalFile): string {
  const baseName = normalizeTerm(name.replace(/\.\w+$/, '')) || name;
  return baseName.slice(0, MAX_GLOSSARY_NAME_LENGTH);
}

/** Stores nothing: the user first checks which column holds the source terms. */
export async function readGlossaryFile(
  { engine }: WorkflowContext,
  file: ExternalFile,
): Promise<GlossaryFile> {
  if (file.sizeBytes > MAX_CSV_BYTES) {
    throw createEntryLimitError(`sizeBytes=${file.sizeBytes} exceeds limit=${MAX_CSV_BYTES}`);
  }
  try {
    const text = await engine.call('text.decode', { bytes: await file.readBytes() });
    return { ...parseGlossaryCsv(text), name: getGlossaryName(file) };
  } catch (error) {
    if (!hasErrorCode(error, 'unsupported_type')) throw error;
    throw new AppError('no_glossary_terms', 'The file holds binary data instead of CSV text');
  }
}

export async function writeGlossaryFile(
  { files, createId }: WorkflowContext,
  { name, entries }: GlossaryRecord,
): Promise<OutgoingFile> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}/${createBaseName(name, 'csv')}.csv`;
  await files.writeFile(path, new TextEncoder().encode(formatGlossaryCsv(entries)));
  return { path, mimeType: getMimeType('csv') };
}
