/**
 * Finds email addresses, URLs, IBANs and card numbers. No checksum is applied: a number that OCR
 * misread by one digit is still confidential.
 */
import { countrySpecs } from 'ibantools';

export type SensitiveRange = [start: number, end: number];

interface RangeFinder {
  /** A quick test that most paragraphs fail. Every value of the finder passes it. */
  hintPattern: RegExp;
  findRanges(text: string): SensitiveRange[];
}

/** Includes the soft hyphen and the zero-width space, which let a long address wrap. */
const ADDRESS_LETTER = 'A-Za-z0-9À-ɏΆ-ӿ\\u00ad\\u200b';
const MAILBOX = `[${ADDRESS_LETTER}][${ADDRESS_LETTER}._%+'-]{0,63}`;
const HOST_LABEL = `[${ADDRESS_LETTER}-]{1,63}`;

/** Without a scheme or an `@`, only these endings tell a domain from a file name or a typo. */
const COMMON_DOMAIN_ENDING =
  '(?:com|org|net|gov|edu|info|biz|io|co|eu|uk|us|ca|au|ie|es|mx|ar|cl|fr|be|ch|de|at|it|pt|br|' +
  'nl|pl|tr|vn|id|ru|ua|gr|ae|sa|eg|il|ir|pk|in|th|cn|hk|tw|jp|kr)\\b';

const URL_CHARACTER = '[^\\s<>"“”«»،؛\\0\\u0e00-\\u0e7f\\u3000-\\ud7af\\uff00-\\uffef]';
/** Final punctuation belongs to the sentence, unless it closes a parenthesis of the URL. */
const URL_END = `${URL_CHARACTER}*(?![.,;:!?')\\]])${URL_CHARACTER}(?:(?<=\\w\\([^()\\s/]{1,99})\\))?`;

const DIGIT = '[0-9٠-٩۰-۹०-९０-９]';
/** A tab separates columns, not the groups of one number. */
const GROUP_SEPARATOR = '(?:[^\\S\\t]?[-‐‑–][^\\S\\t]?|[^\\S\\t]{1,2}|[.\\u00ad\\u200b])?';

const URL_PATTERN = new RegExp(`\\b(?:https?://|ftp://|(?<!@)www\\.)${URL_END}`, 'gi');
const EMAIL_PATTERN = new RegExp(
  `${MAILBOX}[@＠](?:${HOST_LABEL}\\.){1,8}[${ADDRESS_LETTER}]{2,24}`,
  'g',
);
/** An address with spaces from OCR or a line break, or one that is written with "(at)". */
const SPACED_EMAIL_PATTERN = new RegExp(
  `${MAILBOX}\\s?(?:[@＠]|[([]at[)\\]])\\s?(?:${HOST_LABEL}\\.\\s?){1,4}${COMMON_DOMAIN_ENDING}`,
  'g',
);
const DOMAIN_PATTERN = new RegExp(
  `\\b(?:[A-Za-z0-9-]{1,63}\\.){1,8}(?:(?<!\\b\\w\\.)${COMMON_DOMAIN_ENDING}(?:/${URL_END})?|[a-z]{2}/${URL_END})`,
  'g',
);
const IBAN_START_PATTERN = /(?:(?<![a-z])|(?<=iban))([a-z]{2}) ?\d\d/gi;
/** An IBAN in groups of four whose country, length or structure OCR has misread. */
const MISREAD_IBAN_PATTERN = new RegExp(
  `\\b[A-Z]{2}\\d{2}(?:${GROUP_SEPARATOR}[A-Z0-9]{4}){2,7}(?:${GROUP_SEPARATOR}[A-Z0-9]{1,3})?(?<=\\d[A-Z]{0,3})\\b`,
  'g',
);
const POLISH_ACCOUNT = `\\d{2}(?: \\d{4}){6}`;
const CARD_IN_THREE_GROUPS = `${DIGIT}{4}${GROUP_SEPARATOR}${DIGIT}{6}${GROUP_SEPARATOR}${DIGIT}{3,5}`;
const CARD_IN_FOUR_GROUPS = `(?:${DIGIT}{4}${GROUP_SEPARATOR}){3}${DIGIT}{4}(?:${GROUP_SEPARATOR}${DIGIT}{3})?`;
const CARD_PATTERN = new RegExp(
  `(?<!${DIGIT})(?:${POLISH_ACCOUNT}|${CARD_IN_THREE_GROUPS}|${CARD_IN_FOUR_GROUPS})(?!${DIGIT})`,
  'g',
);

/** The country code and the check digits. */
const IBAN_PREFIX_LENGTH = 4;

function listMatchRanges(text: string, pattern: RegExp): SensitiveRange[] {
  return Array.from(text.matchAll(pattern), (match) => [
    match.index,
    match.index + match[0].length,
  ]);
}

/** Finds IBANs in any grouping and case, by the length and structure that their country has. */
function findIbanRanges(text: string): SensitiveRange[] {
  const ranges: SensitiveRange[] = [];
  for (const { 0: prefix, 1: country, index } of text.matchAll(IBAN_START_PATTERN)) {
    const { chars: length, bban_regexp: structure } = countrySpecs[country.toUpperCase()] ?? {};
    const previousEnd = ranges.at(-1)?.[1] ?? 0;
    if (!length || !structure || index < previousEnd) continue;
    const accountPattern = new RegExp(
      `(?:${GROUP_SEPARATOR}[a-z0-9]){${length - IBAN_PREFIX_LENGTH}}(?![a-z0-9])`,
      'iy',
    );
    accountPattern.lastIndex = index + prefix.length;
    const account = accountPattern.exec(text)?.[0] ?? '';
    if (!new RegExp(structure).test(account.replace(/\W/g, '').toUpperCase())) continue;
    ranges.push([index, accountPattern.lastIndex]);
  }
  return ranges;
}

function createFinder(hintPattern: RegExp, pattern: RegExp): RangeFinder {
  return { hintPattern, findRanges: (text) => listMatchRanges(text, pattern) };
}

/** Earlier finders take precedence. */
const FINDERS: RangeFinder[] = [
  createFinder(/:\/\/|www\./i, URL_PATTERN),
  createFinder(/[@＠]/, EMAIL_PATTERN),
  createFinder(/[@＠]|at[)\]]/, SPACED_EMAIL_PATTERN),
  createFinder(/\.[a-z]{2}/, DOMAIN_PATTERN),
  { hintPattern: /\d{4}/, findRanges: findIbanRanges },
  createFinder(/[A-Z]{2}\d\d/, MISREAD_IBAN_PATTERN),
  createFinder(new RegExp(`${DIGIT}{4}`), CARD_PATTERN),
];

/** Overwrites `ranges` with NUL characters, so that later finders skip them. */
function blankRanges(text: string, ranges: SensitiveRange[]): string {
  let blankedText = '';
  for (const [start, end] of ranges) {
    blankedText += text.slice(blankedText.length, start) + '\0'.repeat(end - start);
  }
  return blankedText + text.slice(blankedText.length);
}

/** Returns ranges that do not overlap, in text order. */
export function findSensitiveRanges(text: string): SensitiveRange[] {
  let ranges: SensitiveRange[] = [];
  let remainingText = text;
  for (const { hintPattern, findRanges } of FINDERS) {
    if (!hintPattern.test(remainingText)) continue;
    const foundRanges = findRanges(remainingText);
    ranges = ranges.concat(foundRanges);
    remainingText = blankRanges(remainingText, foundRanges);
  }
  return ranges.sort((first, second) => first[0] - second[0]);
}
