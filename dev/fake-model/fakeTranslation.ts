/** The stand-in translator. It is pure and uses no Node API, so it also runs in a browser. */
import type { LanguageCode } from '../../src/domain/languages';
import { formatMarkup, parseMarkup } from '../../src/domain/markup';
import { sampleTranslations } from '../samples/translations';
import { pseudoTranslateMarkup } from './pseudoTranslation';

const TAG_PATTERN = /<\/?g\d+>|<x\d+\/>/g;

function getPlainText(markup: string): string {
  return parseMarkup(markup, []).text;
}

/** Returns the start of the word nearest to `offset`, or `offset` in text without spaces. */
function findWordBoundary(text: string, offset: number): number {
  if (!text.includes(' ')) return offset;
  const previous = text.lastIndexOf(' ', offset - 1) + 1;
  const next = text.indexOf(' ', offset) + 1 || text.length;
  return offset - previous <= next - offset ? previous : next;
}

/** Puts each tag of `sourceMarkup` at the same relative position in the plain `translation`. */
function copyTags(sourceMarkup: string, translation: string): string {
  const scale = translation.length / getPlainText(sourceMarkup).length;
  let markup = '';
  let offset = 0;
  for (const match of sourceMarkup.matchAll(TAG_PATTERN)) {
    const sourceOffset = getPlainText(sourceMarkup.slice(0, match.index)).length;
    const end = Math.max(offset, findWordBoundary(translation, Math.round(sourceOffset * scale)));
    markup += formatMarkup({ text: translation.slice(offset, end), codes: [] }) + match[0];
    offset = end;
  }
  return markup + formatMarkup({ text: translation.slice(offset), codes: [] });
}

/** Returns the written translation of a sample's text, and a pseudo-translation of other text. */
export function translateMarkup(markup: string, targetLanguage: LanguageCode): string {
  const text = getPlainText(markup);
  const translations =
    sampleTranslations[text] ?? sampleTranslations[text.replace(/\s+/g, ' ').trim()];
  const translation = translations?.[targetLanguage];
  return translation
    ? copyTags(markup, translation)
    : pseudoTranslateMarkup(markup, targetLanguage);
}

/** Adds 1 to the second field of each numeric date: 12/03/2024 becomes 12/04/2024. */
export function alterDates(markup: string): string {
  return markup.replace(/\b(\d{1,2}[./-])(\d{1,2})(?=[./-]\d{4}\b)/g, (_, prefix, field) => {
    return prefix + String((Number(field) % 12) + 1).padStart(field.length, '0');
  });
}
