import { normalizeForSearch, type TextRange } from './search';
import type { GlossaryEntry } from './translations';

/** Returns the entries whose source term is in `sourceText` and whose translation is not used. */
export type GlossaryCheck = (sourceText: string, translatedText: string) => GlossaryEntry[];

/** The other scripts have no spaces, or attach articles and particles to the word. */
const INSIDE_WORD_PATTERN = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\d]{2}$/u;

/** Composes the text again, so that a Hangul syllable does not match the start of another. */
function normalizeText(text: string): string {
  return normalizeForSearch(text).normalize('NFC').replace(/ +/g, ' ');
}

function isInsideWord(text: string, offset: number): boolean {
  return offset > 0 && INSIDE_WORD_PATTERN.test(text.slice(offset - 1, offset + 1));
}

function findWholeTerm(text: string, term: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (let start = text.indexOf(term); start >= 0; start = text.indexOf(term, start + 1)) {
    const end = start + term.length;
    if (!isInsideWord(text, start) && !isInsideWord(text, end)) ranges.push({ start, end });
  }
  return ranges;
}

/**
 * A term inside a longer term follows the longer one. The translation may add an ending or a prefix
 * to the target term.
 */
export function createGlossaryCheck(entries: GlossaryEntry[]): GlossaryCheck {
  const terms = entries
    .map((entry) => ({
      entry,
      source: normalizeText(entry.source),
      target: normalizeText(entry.target),
    }))
    .filter(({ source }) => source !== '')
    .sort((first, second) => second.source.length - first.source.length);

  return (sourceText, translatedText) => {
    if (terms.length === 0) return [];
    const normalizedSource = normalizeText(sourceText);
    const normalizedTranslation = normalizeText(translatedText);
    const matchedRanges: TextRange[] = [];
    const ignoredEntries: GlossaryEntry[] = [];
    for (const { entry, source, target } of terms) {
      const ranges = findWholeTerm(normalizedSource, source).filter(
        ({ start, end }) =>
          !matchedRanges.some((range) => range.start <= start && end <= range.end),
      );
      matchedRanges.push(...ranges);
      if (ranges.length > 0 && !normalizedTranslation.includes(target)) ignoredEntries.push(entry);
    }
    return ignoredEntries;
  };
}
