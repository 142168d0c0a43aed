import { eq, sql } from 'drizzle-orm';

import { AppError } from '../domain/errors';
import type { Session } from './database';
import { glossaries, type GlossaryRecord } from './schema/glossaries';

export function listGlossaries(session: Session): Promise<GlossaryRecord[]> {
  return session
    .select()
    .from(glossaries)
    .orderBy(sql`${glossaries.name} collate nocase`);
}

export async function getGlossary(session: Session, glossaryId: string): Promise<GlossaryRecord> {
  const [glossary] = await session.select().from(glossaries).where(eq(glossaries.id, glossaryId));
  if (!glossary) throw new AppError('not_found', `No glossary has id=${glossaryId}`);
  return glossary;
}

export async function insertGlossary(session: Session, glossary: GlossaryRecord): Promise<void> {
  await session.insert(glossaries).values(glossary);
}

export async function updateGlossary(
  session: Session,
  glossaryId: string,
  changes: Partial<GlossaryRecord>,
): Promise<void> {
  await session.update(glossaries).set(changes).where(eq(glossaries.id, glossaryId));
}

export async function deleteGlossary(session: Session, glossaryId: string): Promise<void> {
  await session.delete(glossaries).where(eq(glossaries.id, glossaryId));
}
