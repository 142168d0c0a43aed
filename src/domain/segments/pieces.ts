/** A piece is the unit that is sent: a paragraph, or some sentences of a very long one. */
import { hasLetters } from '../direction';
import type { LanguageCode } from '../languages';
import type { RichText } from '../richText';
import { countCharacters, DENSE_UNIT_SIZE } from './estimate';
import { maskText, type MaskedText } from './masking';
import { findSensitiveRanges, type SensitiveRange } from './sensitiveValues';
import { concatenateRichTexts, createPlainText, sliceRichText } from './sliceRichText';
import {
  getWordSeparator,
  isCharacterBoundary,
  isInsideRange,
  isSentenceBoundary,
  isWordBoundary,
} from './textBoundaries';

export interface Piece extends MaskedText {
  /** The charged characters; 0 for a piece without letters, which is not sent. */
  characterCount: number;
}

/** Any piece fits into one operation, so every plan can translate every paragraph. */
const MAX_PIECE_LENGTH = DENSE_UNIT_SIZE;

function findPieceEnd(text: string, start: number, sensitiveRanges: SensitiveRange[]): number {
  const maxEnd = start + MAX_PIECE_LENGTH;
  if (maxEnd >= text.length) return text.length;
  for (const isBoundary of [isSentenceBoundary, isWordBoundary, isCharacterBoundary]) {
    for (let end = maxEnd; end > start + MAX_PIECE_LENGTH / 2; end--) {
      if (isBoundary(text, end) && !isInsideRange(sensitiveRanges, end)) return end;
    }
  }
  // A very long URL: it is not charged, so the piece may end after it.
  return sensitiveRanges.find(([, end]) => end >= maxEnd)?.[1] ?? maxEnd;
}

export function createPiece(source: RichText, sensitiveRanges: SensitiveRange[]): Piece {
  const masked = maskText(source, sensitiveRanges);
  const characterCount = hasLetters(masked.plainText) ? countCharacters(masked.plainText) : 0;
  return { ...masked, characterCount };
}

export function splitIntoPieces(source: RichText): Piece[] {
  const ranges = findSensitiveRanges(source.text);
  if (source.text.length <= MAX_PIECE_LENGTH) return [createPiece(source, ranges)];

  const pieces: Piece[] = [];
  for (let start = 0; start < source.text.length;) {
    const nearbyRanges = ranges.filter(
      (range) => range[1] > start && range[0] < start + MAX_PIECE_LENGTH,
    );
    const end = findPieceEnd(source.text, start, nearbyRanges);
    const pieceRanges = nearbyRanges
      .filter((range) => range[0] < end)
      .map((range): SensitiveRange => [range[0] - start, range[1] - start]);
    pieces.push(createPiece(sliceRichText(source, start, end), pieceRanges));
    start = end;
  }
  return pieces;
}

/** Joins the translations of `pieces`, restoring the white space that a model trims. */
export function joinPieceTranslations(
  pieces: Piece[],
  translations: RichText[],
  targetLanguage: LanguageCode,
): RichText {
  const parts = translations.flatMap((translation, index) => {
    if (index === translations.length - 1 || /\s$/.test(translation.text)) return [translation];
    const endsLine = pieces[index].source.text.endsWith('\n');
    return [translation, createPlainText(endsLine ? '\n' : getWordSeparator(targetLanguage))];
  });
  return concatenateRichTexts(parts);
}
