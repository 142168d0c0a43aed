import type { Schemas } from '../../api/apiClient';
import { CONVERSION_OPERATION_COUNT } from '../../domain/segments/estimate';
import { findDocument } from '../../storage/documentRepository';
import { getDocumentCacheDirectory } from '../../storage/fileStore';
import { insertUniqueJob } from '../../storage/jobRepository';
import type { WorkflowContext } from '../context';
import { getSubmissionFields, type JobHandler } from './jobHandler';
import { assertJobDone, resumeJobs, runJob } from './jobRunner';

interface OfficeFile {
  documentId: string;
  format: Schemas['OfficeFormat'];
  bytes: Uint8Array;
}

interface ConversionRequest {
  format: Schemas['OfficeFormat'];
  inputPath: string;
  outputPath: string;
}

const ITEM_ID = 'pdf';

/** A ZIP file ends with its directory, which holds a checksum of every entry. */
const HASHED_BYTE_COUNT = 256 * 1024;
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function getConversionRequest({ documentId, format, bytes }: OfficeFile): ConversionRequest {
  const hash = bytes
    .subarray(-HASHED_BYTE_COUNT)
    .reduce((value, byte) => Math.imul(value ^ byte, FNV_PRIME), FNV_OFFSET_BASIS);
  const basePath = `${getDocumentCacheDirectory(documentId)}/conversion-${bytes.length}-${hash >>> 0}`;
  return { format, inputPath: `${basePath}.${format}`, outputPath: `${basePath}.pdf` };
}

/** Leaves no file if the document was deleted while `bytes` were being made or downloaded. */
async function writeCacheFile(
  { files, database }: WorkflowContext,
  documentId: string,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  await files.writeFile(path, bytes);
  if (!(await database.read((session) => findDocument(session, documentId))))
    await files.deletePath(getDocumentCacheDirectory(documentId));
}

const conversionHandler: JobHandler<ConversionRequest> = {
  kind: 'conversion',
  async submit(context, job) {
    const query = { ...getSubmissionFields(job), format: job.request.format };
    return context.api.submitConversion(query, await context.files.readFile(job.request.inputPath));
  },
  async storeResults(context, job, response) {
    if (!response.chunks.some((chunk) => chunk.status === 'done')) return [];
    const bytes = await context.api.getJobPdf(job.id);
    await writeCacheFile(context, job.documentId, job.request.outputPath, bytes);
    await context.files.deletePath(job.request.inputPath);
    return [ITEM_ID];
  },
};

/** Uploads `file` and returns its exact-layout PDF. The same content is charged only once. */
export async function convertOfficeFile(
  context: WorkflowContext,
  file: OfficeFile,
): Promise<Uint8Array> {
  const request = getConversionRequest(file);
  if (!(await context.files.hasFile(request.outputPath))) {
    await writeCacheFile(context, file.documentId, request.inputPath, file.bytes);
    const jobId = await context.database.write((session) =>
      insertUniqueJob(session, {
        id: context.createId(),
        kind: 'conversion',
        documentId: file.documentId,
        request,
        maxOpsCharged: CONVERSION_OPERATION_COUNT,
        missingItemIds: [ITEM_ID],
      }),
    );
    assertJobDone(await runJob(context, conversionHandler, jobId));
  }
  return context.files.readFile(request.outputPath);
}

export function resumeConversions(context: WorkflowContext): Promise<void> {
  return resumeJobs(context, conversionHandler);
}
