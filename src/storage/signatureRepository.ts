import { desc, eq } from 'drizzle-orm';

import type { Session } from './database';
import { signatures, type SignatureRecord } from './schema/signatures';

/** The newest first. */
export function listSignatures(session: Session): Promise<SignatureRecord[]> {
  return session.select().from(signatures).orderBy(desc(signatures.createdAt));
}

export async function insertSignature(session: Session, signature: SignatureRecord): Promise<void> {
  await session.insert(signatures).values(signature);
}

export async function deleteSignatureRow(session: Session, signatureId: string): Promise<void> {
  await session.delete(signatures).where(eq(signatures.id, signatureId));
}
