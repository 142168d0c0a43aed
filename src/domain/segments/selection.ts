/** The part of a translation that the user wants translated again. */
import type { TextRange } from '../search';
import type { RichText } from '../richText';
import { createPiece, type Piece } from './pieces';
import { findSensitiveRanges } from './sensitiveValues';
import { concatenateRichTexts, sliceRichText } from './sliceRichText';

/** The server's limit for each of the two texts. */
const MAX_CONTEXT_LENGTH = 6000;

/** Drops the white space around the selection, and widens it over a sensitive value that it cuts. */
function adjustSelection(text: string, selection: TextRange): TextRange {
  const selectedText = text.slice(selection.start, selection.end);
  let start = selection.start + selectedText.length - selectedText.trimStart().length;
  let end = start + selectedText.trim().length;
  for (const [rangeStart, rangeEnd] of findSensitiveRanges(text)) {
    if (rangeStart >= end || rangeEnd <= start) continue;
    start = Math.min(start, rangeStart);
    end = Math.max(end, rangeEnd);
  }
  return { start, end };
}

/** Returns what is sent for `requestedSelection`, and the selection that it covers. */
export function maskSelection(
  richText: RichText,
  requestedSelection: TextRange,
): { piece: Piece; selection: TextRange } {
  const selection = adjustSelection(richText.text, requestedSelection);
  const part = sliceRichText(richText, selection.start, selection.end);
  return { piece: createPiece(part, findSensitiveRanges(part.text)), selection };
}

export function replaceSelection(
  richText: RichText,
  { start, end }: TextRange,
  replacement: RichText,
): RichText {
  const after = sliceRichText(richText, end, richText.text.length);
  return concatenateRichTexts([sliceRichText(richText, 0, start), replacement, after]);
}

function createContext(text: string, relativePosition: number): string {
  const redactedText = findSensitiveRanges(text).reduceRight(
    (rest, [start, end]) => `${rest.slice(0, start)}…${rest.slice(end)}`,
    text,
  );
  const characters = [...redactedText];
  const start = Math.max(
    0,
    Math.floor(relativePosition * characters.length) - MAX_CONTEXT_LENGTH / 2,
  );
  const isWhole = characters.length <= MAX_CONTEXT_LENGTH;
  return isWhole ? redactedText : characters.slice(start, start + MAX_CONTEXT_LENGTH).join('');
}

/** Returns the text around the selection on both sides, without sensitive values. */
export function getSelectionContext(
  sourceText: string,
  translatedText: string,
  selection: TextRange,
): { sourceText: string; translatedText: string } {
  const relativePosition = selection.start / translatedText.length;
  return {
    sourceText: createContext(sourceText, relativePosition),
    translatedText: createContext(translatedText, relativePosition),
  };
}
