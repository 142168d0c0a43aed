import type { TextPair } from '../../src/domain/blocks';
import { hasLetters } from '../../src/domain/direction';
import type { SourceTranslation } from '../../src/domain/engine/documentApi';
import type { WrittenFile } from '../../src/domain/exports';
import type { CallContext, EngineRuntime } from '../runtime';
import type { OfficeContent, OfficePage, Outcome, TextUnit, WriteResult } from './officeContent';
import { isStrictPart, type Part } from './package/relationships';

/** The fraction of the progress that writing the pages takes. The rest is fitting and packing. */
const PAGE_PROGRESS_FRACTION = 0.5;

function listWithDuplicates(unit: TextUnit): TextUnit[] {
  return [unit, ...(unit.duplicates ?? []).flatMap(listWithDuplicates)];
}

function writePair(
  { source, translation }: TextPair,
  page: OfficePage | undefined,
  mainPart: Part,
  result: WriteResult,
): Outcome {
  if (!source.isTranslatable || !hasLetters(source.text)) return { outcome: 'kept' };
  const unit = page?.units[Number(source.anchor)];
  // Stored blocks may come from a reader that numbered the units differently.
  const isMatch = unit?.writeTranslation && unit.richText.text === source.text;
  if (!page || !isMatch || !translation?.text.trim() || result.outcomes.has(unit)) {
    return { outcome: 'untranslated' };
  }
  const outcome: Outcome = { outcome: 'fitted' };
  for (const copy of listWithDuplicates(unit)) {
    mainPart.officePackage.editRoot(copy.partName);
    result.outcomes.set(copy, outcome);
    copy.writeTranslation?.(translation, result);
  }
  result.translatedPages.add(page);
  return outcome;
}

/** Edits and saves the package of `mainPart`, from which `officeContent` was read. */
export async function writeTranslation(
  runtime: EngineRuntime,
  { mainPart, officeContent }: { mainPart: Part; officeContent: OfficeContent },
  { pages, targetLanguage, content }: SourceTranslation,
  context: CallContext,
): Promise<WrittenFile> {
  const result: WriteResult = {
    runtime,
    targetLanguage,
    content,
    isStrict: isStrictPart(mainPart),
    translatedPages: new Set(),
    outcomes: new Map(),
  };
  const pageOutcomes: Outcome[][] = [];
  for (const { pageIndex, pairs } of pages) {
    const page = officeContent.pages.at(pageIndex);
    pageOutcomes.push(pairs.map((pair) => writePair(pair, page, mainPart, result)));
    await context.reportProgress((PAGE_PROGRESS_FRACTION * pageOutcomes.length) / pages.length);
  }
  await officeContent.finishTranslation(result);
  const report = pages.flatMap(({ pageIndex, pairs }, pageOffset) =>
    pairs.map(({ source }, index) => ({
      pageIndex,
      anchor: source.anchor,
      ...pageOutcomes[pageOffset][index],
    })),
  );
  return { bytes: await mainPart.officePackage.save(), report };
}
