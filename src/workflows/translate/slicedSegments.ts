/** The work that grows with a document's length, in slices of under 50 ms without a JIT. */
import type { RichText } from '../../domain/richText';
import { groupContinuedBlocks } from '../../domain/segments/continuations';
import {
  assembleTranslation,
  checkSegmentValues,
  createSegment,
  type Segment,
  type SourceBlock,
  type TranslationMemory,
} from '../../domain/segments/segments';
import type { ValueWarning } from '../../domain/translations';
import type { LanguagePair } from '../../domain/values/checkValues';
import { mapInSlices } from '../mapInSlices';

interface BlockTranslation<B> {
  block: B;
  text: RichText;
  warnings: ValueWarning[];
}

const SEGMENT_SLICE_CHARACTER_COUNT = 60_000;
const VALUE_CHECK_SLICE_CHARACTER_COUNT = 10_000;

/** Returns the segments of `blocks`, which are in reading order, that have words to translate. */
export async function createSegmentsInSlices<B extends SourceBlock>(
  blocks: B[],
): Promise<Segment<B>[]> {
  const segments = await mapInSlices(
    groupContinuedBlocks(blocks),
    {
      maxCharacterCount: SEGMENT_SLICE_CHARACTER_COUNT,
      countCharacters: (group) => group.reduce((sum, block) => sum + block.text.length, 0),
    },
    createSegment,
  );
  return segments.filter((segment) => segment !== null);
}

/** Returns the checked translation of each block whose whole segment `memory` holds. */
export async function translateFromMemory<B extends SourceBlock>(
  segments: Segment<B>[],
  memory: TranslationMemory,
  languages: LanguagePair,
): Promise<BlockTranslation<B>[]> {
  function translateSegment(segment: Segment<B>): BlockTranslation<B>[] {
    const texts = assembleTranslation(segment, memory, languages.targetLanguage);
    if (!texts) return [];
    const warnings = checkSegmentValues(
      segment.blocks.map((block) => block.text),
      texts.map(({ text }) => text),
      languages,
    );
    return segment.blocks.map((block, index) => ({
      block,
      text: texts[index],
      warnings: warnings[index],
    }));
  }
  const translations = await mapInSlices(
    segments,
    {
      maxCharacterCount: VALUE_CHECK_SLICE_CHARACTER_COUNT,
      countCharacters: (segment) => segment.source.text.length,
    },
    translateSegment,
  );
  return translations.flat();
}
