import type { Drawing } from '../../domain/strokes';
import { SIGNATURES_DIRECTORY } from '../../storage/fileStore';
import type { SignatureRecord } from '../../storage/schema/signatures';
import { deleteSignatureRow, insertSignature } from '../../storage/signatureRepository';
import type { WorkflowContext } from '../context';

export async function saveSignature(
  context: WorkflowContext,
  drawing: Drawing,
): Promise<SignatureRecord> {
  const { bytes, width, height } = await context.imaging.renderDrawing(drawing);
  const id = context.createId();
  const imagePath = `${SIGNATURES_DIRECTORY}/${id}.png`;
  const signature = { id, imagePath, width, height, createdAt: new Date().toISOString() };
  await context.files.writeFile(imagePath, bytes);
  await context.database.write((session) => insertSignature(session, signature));
  return signature;
}

/** Documents that were signed with it hold their own copy. */
export async function deleteSignature(
  { database, files }: WorkflowContext,
  { id, imagePath }: SignatureRecord,
): Promise<void> {
  await database.write((session) => deleteSignatureRow(session, id));
  await files.deletePath(imagePath);
}
