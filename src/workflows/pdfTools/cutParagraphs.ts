/**
 * A paragraph that spans a page break is translated whole and split by length, so the translation
 * on a kept page can hold values of a removed page.
 */
import { groupContinuedBlocks } from '../../domain/segments/continuations';
import { findSensitiveRanges } from '../../domain/segments/sensitiveValues';
import { checkValues } from '../../domain/values/checkValues';
import type { Session } from '../../storage/database';
import type { PageRecord } from '../../storage/schema/documents';
import type { TranslatedBlockRecord, TranslationRecord } from '../../storage/schema/translations';
import { listSourceBlocks } from '../../storage/translationRepository';
import { getLanguagePair } from '../translate/translationSettings';

/** Returns, for each block of a paragraph that loses a part, the source text that remains. */
export async function findCutParagraphs(
  session: Session,
  { documentId, index }: PageRecord,
  keptPageIndexes: Set<number>,
): Promise<Map<string, string>> {
  const keptTexts = new Map<string, string>();
  const range = { firstPageIndex: index - 1, lastPageIndex: index + 1 };
  if (keptPageIndexes.has(index - 1) && keptPageIndexes.has(index + 1)) return keptTexts;
  for (const group of groupContinuedBlocks(await listSourceBlocks(session, documentId, range))) {
    const keptBlocks = group.filter(({ pageIndex }) => keptPageIndexes.has(pageIndex));
    if (keptBlocks.length === group.length) continue;
    const keptText = keptBlocks.map(({ text }) => text).join(' ');
    for (const { id } of keptBlocks) keptTexts.set(id, keptText);
  }
  return keptTexts;
}

/** Returns `row` without warnings about other blocks, or null if it has a value that `keptText` lacks. */
export function trimCutTranslation(
  row: TranslatedBlockRecord,
  keptText: string,
  translation: TranslationRecord,
): TranslatedBlockRecord | null {
  const hasOtherAddress = findSensitiveRanges(row.text).some(
    ([start, end]) => !keptText.includes(row.text.slice(start, end)),
  );
  const differences = checkValues(keptText, row.text, getLanguagePair(translation));
  if (hasOtherAddress || differences.some(({ target }) => target !== '')) return null;
  const warnings = row.warnings.filter(
    ({ source, sourceStart }) => !source || sourceStart !== null,
  );
  return { ...row, warnings };
}
