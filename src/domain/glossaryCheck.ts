import { normalizeForSearch, type TextRange } from './search';
import type { GlossaryEntry } from './translations';

/** Returns the entries whose source term is in `sourceText` and whose translation is not used. */
export type GlossaryCheck = (sourceText: string, translatedText: string) => GlossaryEntry[];

/** The other scripts have no spaces, or attach articles and particles to the word. */
const INSIDE_WORD_PATTERN = /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\d]{2}$/u;

/** Such a term is found only in capitals, since "US" and "IT" are also common words. */
const ACRONYM_PATTERN = /^\p{Lu}{2,4}$/u;

interface Term {
  entry: GlossaryEntry;
  source: string;
  target: string;
}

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

/** Returns the terms that `sourceText` has outside any longer term. The longest of `terms` is first. */
function findTerms(terms: Term[], sourceText: string): Term[] {
  const normalizedText = normalizeText(sourceText);
  const matchedRanges: TextRange[] = [];
  const isCovered = ({ start, end }: TextRange): boolean =>
    matchedRanges.some((range) => range.start <= start && end <= range.end);
  return terms
    .filter((term) => normalizedText.includes(term.source))
    .filter(({ entry, source }) => {
      if (ACRONYM_PATTERN.test(entry.source) && !sourceText.includes(entry.source)) return false;
      const ranges = findWholeTerm(normalizedText, source).filter((range) => !isCovered(range));
      matchedRanges.push(...ranges);
      return ranges.length > 0;
    });
}

/**
 * A term inside a longer term follows the longer one. The translation may add an ending or a prefix
 * to the target term. Of source terms that differ only in case or accents, any one may be followed.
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
  if (terms.length === 0) return () => [];
  // Review checks its blocks again after each edit, which leaves their source unchanged.
  const termsBySourceText = new Map<string, Term[]>();

  return (sourceText, translatedText) => {
    const foundTerms = termsBySourceText.get(sourceText) ?? findTerms(terms, sourceText);
    termsBySourceText.set(sourceText, foundTerms);
    if (foundTerms.length === 0) return [];
    const normalizedTranslation = normalizeText(translatedText);
    const isFollowed = ({ source }: Term): boolean =>
      terms.some((term) => term.source === source && normalizedTranslation.includes(term.target));
    return foundTerms.filter((term) => !isFollowed(term)).map(({ entry }) => entry);
  };
}
