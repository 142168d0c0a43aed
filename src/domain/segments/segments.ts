import type { Block } from '../blocks';
import { hasLetters } from '../direction';
import type { LanguageCode } from '../languages';
import { formatMarkup, parseMarkup } from '../markup';
import type { RichText } from '../richText';
import type { ValueWarning } from '../translations';
import { checkValues, type LanguagePair } from '../values/checkValues';
import { groupContinuedBlocks, joinBlocks, splitTranslation } from './continuations';
import { unmaskTranslation } from './masking';
import { joinPieceTranslations, splitIntoPieces, type Piece } from './pieces';
import { getWordSeparator } from './textBoundaries';

export type SourceBlock = Pick<
  Block,
  'text' | 'codes' | 'kind' | 'style' | 'isTranslatable' | 'continuesPrevious'
>;

/** A paragraph to translate. It has several blocks if it runs across a column or page break. */
export interface Segment<B extends SourceBlock = SourceBlock> {
  blocks: B[];
  source: RichText;
  /** The markup of `source`, unmasked. An edited translation is remembered under it. */
  markup: string;
  pieces: Piece[];
}

/** Maps the markup of a piece or a segment to that of its translation. */
export type TranslationMemory = ReadonlyMap<string, string>;

/** `group` is a result of `groupContinuedBlocks`. Returns null if it has no words to translate. */
export function createSegment<B extends SourceBlock>(group: B[]): Segment<B> | null {
  const source = joinBlocks(group);
  if (!group[0].isTranslatable || !hasLetters(source.text)) return null;
  const pieces = splitIntoPieces(source);
  if (pieces.every((piece) => piece.characterCount === 0)) return null;
  return { blocks: group, source, markup: formatMarkup(source), pieces };
}

/** Returns the segments of `blocks`, which are in reading order, that have words to translate. */
export function createSegments<B extends SourceBlock>(blocks: B[]): Segment<B>[] {
  return groupContinuedBlocks(blocks).flatMap((group) => createSegment(group) ?? []);
}

export function listUntranslatedPieces(segment: Segment, memory: TranslationMemory): Piece[] {
  if (memory.has(segment.markup)) return [];
  return segment.pieces.filter((piece) => piece.characterCount > 0 && !memory.has(piece.markup));
}

/** Returns the translation of each block of `segment`, or null if `memory` lacks a piece. */
export function assembleTranslation(
  segment: Segment,
  memory: TranslationMemory,
  targetLanguage: LanguageCode,
): RichText[] | null {
  if (listUntranslatedPieces(segment, memory).length > 0) return null;
  const { blocks, source, pieces } = segment;
  const wholeMarkup = memory.get(segment.markup);
  if (wholeMarkup !== undefined) {
    return splitTranslation(blocks, parseMarkup(wholeMarkup, source.codes));
  }
  const translations = pieces.map((piece) =>
    unmaskTranslation(piece, memory.get(piece.markup) ?? piece.markup),
  );
  return splitTranslation(blocks, joinPieceTranslations(pieces, translations, targetLanguage));
}

/** Returns the index of the text that holds `offset` of the joined texts, and the offset in it. */
function locateOffset(texts: string[], separator: string, offset: number): [number, number] {
  let index = 0;
  let localOffset = offset;
  while (index < texts.length - 1 && localOffset >= texts[index].length + separator.length) {
    localOffset -= texts[index++].length + separator.length;
  }
  return [index, localOffset];
}

/**
 * Checks the blocks of one segment together, since a value can move between them. A warning goes
 * to the block that holds its translated value; `sourceStart` is null if the original is elsewhere.
 */
export function checkSegmentValues(
  sourceTexts: string[],
  targetTexts: string[],
  languages: LanguagePair,
): ValueWarning[][] {
  const sourceSeparator = getWordSeparator(languages.sourceLanguage ?? 'en');
  const targetSeparator = getWordSeparator(languages.targetLanguage);
  const warningsByBlock = sourceTexts.map((): ValueWarning[] => []);
  const sourceText = sourceTexts.join(sourceSeparator);
  for (const warning of checkValues(sourceText, targetTexts.join(targetSeparator), languages)) {
    const { sourceStart, targetStart } = warning;
    const source =
      sourceStart === null ? null : locateOffset(sourceTexts, sourceSeparator, sourceStart);
    const target =
      targetStart === null ? null : locateOffset(targetTexts, targetSeparator, targetStart);
    const blockIndex = (target ?? source)?.[0] ?? 0;
    warningsByBlock[blockIndex].push({
      ...warning,
      sourceStart: source?.[0] === blockIndex ? source[1] : null,
      targetStart: target?.[1] ?? null,
    });
  }
  return warningsByBlock;
}
