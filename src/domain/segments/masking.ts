/** Email addresses, URLs, IBANs and card numbers travel as placeholders, never as text. */
import { formatMarkup, parseMarkup } from '../markup';
import type { RichText } from '../richText';
import { getMaxCodeId } from './sliceRichText';

export type TextRange = [start: number, end: number];

export interface MaskedText {
  source: RichText;
  /** What is sent. */
  markup: string;
  /** The text of `markup`, without codes. */
  plainText: string;
  /** Maps each placeholder tag to the markup that it hides. */
  hiddenMarkupByTag: Map<string, string>;
}

const ADDRESS_LETTER = 'A-Za-z0-9À-ɏЀ-ӿ';
const URL_CHARACTER = '[^\\s<>"“”«»،؛\\u0e00-\\u0e7f\\u3000-\\ud7af\\uff00-\\uffef]';
const URL_END = `${URL_CHARACTER}*(?![.,;:!?')\\]])${URL_CHARACTER}`;
const DIGIT = '[0-9٠-٩۰-۹०-९０-９]';
const GROUP_SEPARATOR = '[ \\u00a0\\u202f-]?';

/** No checksum is applied: a number that OCR misread by one digit is still confidential. */
const SENSITIVE_PATTERN = new RegExp(
  [
    `\\b(?:[Hh][Tt][Tt][Pp][Ss]?://|ftp://|[Ww]{3}\\.)${URL_END}`,
    `[${ADDRESS_LETTER}][${ADDRESS_LETTER}._%+'-]{0,63}@(?:[${ADDRESS_LETTER}-]{1,63}\\.){1,8}[${ADDRESS_LETTER}]{2,24}`,
    `\\b(?:[a-z0-9-]{1,63}\\.){1,8}(?:(?:com|org|net|gov|edu|info)(?:\\.[a-z]{2})?\\b(?:/${URL_END})?|[a-z]{2}/${URL_END})`,
    `\\b[A-Z]{2}\\d{2}(?:${GROUP_SEPARATOR}[A-Z0-9]{4}){2,7}(?:${GROUP_SEPARATOR}[A-Z0-9]{1,3})?(?<=\\d[A-Z]{0,3})\\b`,
    `(?<!${DIGIT})(?:${DIGIT}{4}${GROUP_SEPARATOR}${DIGIT}{6}${GROUP_SEPARATOR}${DIGIT}{3,5}|(?:${DIGIT}{4}${GROUP_SEPARATOR}){3}${DIGIT}{4}(?:${GROUP_SEPARATOR}${DIGIT}{3})?)(?!${DIGIT})`,
  ].join('|'),
  'g',
);

/** Every sensitive value has one of these, and most paragraphs have none. */
const SENSITIVE_HINT_PATTERN = new RegExp(`@|://|\\.\\w|${DIGIT}{4}`);

const MARKUP_TOKEN_PATTERN = /<[^>]*>|&\w+;|[^<&]/g;

export function findSensitiveRanges(text: string): TextRange[] {
  if (!SENSITIVE_HINT_PATTERN.test(text)) return [];
  return Array.from(text.matchAll(SENSITIVE_PATTERN), (match) => [
    match.index,
    match.index + match[0].length,
  ]);
}

/** A value that changes its formatting midway becomes several placeholders. */
export function maskText(source: RichText, ranges: TextRange[]): MaskedText {
  const hiddenMarkupByTag = new Map<string, string>();
  const sourceMarkup = formatMarkup(source);
  if (ranges.length === 0) {
    return { source, markup: sourceMarkup, plainText: source.text, hiddenMarkupByTag };
  }

  const firstId = getMaxCodeId(source.codes) + 1;
  let plainText = '';
  let offset = 0;
  let rangeIndex = 0;
  let openTag: string | null = null;
  const markup = sourceMarkup.replace(MARKUP_TOKEN_PATTERN, (token) => {
    if (token.startsWith('<')) {
      openTag = null;
      return token;
    }
    const tokenOffset = offset++;
    if (tokenOffset === ranges[rangeIndex]?.[1]) rangeIndex++;
    if (tokenOffset < (ranges[rangeIndex]?.[0] ?? Infinity)) {
      openTag = null;
      plainText += source.text[tokenOffset];
      return token;
    }
    const isFirstToken = openTag === null;
    openTag ??= `<x${firstId + hiddenMarkupByTag.size}/>`;
    hiddenMarkupByTag.set(openTag, (hiddenMarkupByTag.get(openTag) ?? '') + token);
    return isFirstToken ? openTag : '';
  });
  return { source, markup, plainText, hiddenMarkupByTag };
}

/** Parses the translation of `masked.markup`. A value whose placeholder is absent is appended. */
export function unmaskTranslation(masked: MaskedText, translatedMarkup: string): RichText {
  let markup = translatedMarkup;
  for (const [tag, hiddenMarkup] of masked.hiddenMarkupByTag) {
    markup = markup.includes(tag)
      ? markup.replace(tag, () => hiddenMarkup)
      : `${markup} ${hiddenMarkup}`;
  }
  return parseMarkup(markup, masked.source.codes);
}

/** Returns the plain text before, between and after the hidden values. */
export function splitAtHiddenValues({ markup, hiddenMarkupByTag }: MaskedText): string[] {
  const parts = [''];
  for (const token of markup.split(/(<x\d+\/>)/)) {
    if (hiddenMarkupByTag.has(token)) parts.push('');
    else parts[parts.length - 1] += parseMarkup(token, []).text;
  }
  return parts;
}
