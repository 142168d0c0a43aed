/** Decides which cell texts are quantities. Whatever is doubtful stays text, exactly as written. */
import type { LanguageCode } from '../../../src/domain/languages';

type DecimalSeparator = '.' | ',';

interface CellNumber {
  value: number;
  /** An Excel number format that shows the value as the source did. */
  format: string;
}

const NUMBER_PATTERN =
  /^(?<sign>[-−(]?)(?<prefix>[$€£¥₪₹₽] ?)?(?<digits>\d(?:[\d.,' ]*\d)?)(?<suffix> ?[%$€£¥₪₹₽])?(?<close>\)?)$/;
const INTEGER_PATTERN = /^(?:0|[1-9]\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*)$/;
/** Such as 1.234, which is about one or about a thousand. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Excel keeps 15 digits, and would round the rest. */
const MAX_SIGNIFICANT_DIGITS = 15;
/** A longer run of digits without separators is an account, phone or article number. */
const MAX_UNGROUPED_DIGITS = 9;
const LEADING_ZERO_PATTERN = /^0\d+$/;
const IDENTIFIER_HEADER_PATTERN =
  /(?<!\p{L})(id|no\.|nr|n[°º]|#|code|código|codice|sku|ref|reference|zip|postcode|postal|plz|phone|tel|fax|account|konto|iban|isbn|ean|version|clause|section|رقم|رمز|کد|شماره|קוד|код)(?!\p{L})|番号|编号|編號|번호/iu;

const ARABIC_DIGIT_PATTERN = /[٠-٩۰-۹]/g;

function normalizeNumberText(text: string): string {
  return text
    .trim()
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replace(/[٬’]/g, "'")
    .replaceAll('٪', '%')
    .replace(/\s/g, ' ');
}

/** Returns null unless `digits` is a well-formed number with `separator` before its decimals. */
function splitDigits(
  digits: string,
  separator: DecimalSeparator,
): { integer: string; decimals: string } | null {
  const [integer, decimals = '', ...rest] = digits.split(separator);
  const isValid = rest.length === 0 && INTEGER_PATTERN.test(integer) && /^\d*$/.test(decimals);
  return isValid ? { integer, decimals } : null;
}

function listPossibleSeparators(digits: string): DecimalSeparator[] {
  return (['.', ','] as const).filter((separator) => splitDigits(digits, separator));
}

/** Returns the separator that the clear numbers among `texts` use, or else that of `language`. */
export function findDecimalSeparator(
  texts: string[],
  language: LanguageCode | null,
): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const text of texts) {
    const candidates = listPossibleSeparators(
      NUMBER_PATTERN.exec(normalizeNumberText(text))?.groups?.digits ?? '',
    );
    if (candidates.length === 1) separators.add(candidates[0]);
  }
  if (separators.size > 0) return separators.size === 1 ? [...separators][0] : null;
  // Spanish uses a comma in Spain and a point in Mexico.
  if (!language || language === 'es') return null;
  return new Intl.NumberFormat(`${language}-u-nu-latn`).format(0.5).includes(',') ? ',' : '.';
}

/** `texts` are the cells of one column, from the top. */
export function isIdentifierColumn(texts: string[]): boolean {
  return (
    IDENTIFIER_HEADER_PATTERN.test(texts[0]) ||
    texts.some((text) => LEADING_ZERO_PATTERN.test(normalizeNumberText(text)))
  );
}

export function parseCellNumber(
  text: string,
  tableSeparator: DecimalSeparator | null,
): CellNumber | null {
  const groups = NUMBER_PATTERN.exec(normalizeNumberText(text))?.groups;
  if (!groups) return null;
  const { sign, prefix = '', digits, suffix = '', close } = groups;
  const separator = AMBIGUOUS_PATTERN.test(digits)
    ? tableSeparator
    : listPossibleSeparators(digits)[0];
  const parts = separator && splitDigits(digits, separator);
  if (!parts || (sign === '(') !== (close === ')')) return null;

  const integer = parts.integer.replace(/\D/g, '');
  const isGrouped = integer !== parts.integer;
  if (integer.length + parts.decimals.length > MAX_SIGNIFICANT_DIGITS) return null;
  if (digits === integer && integer.length > MAX_UNGROUPED_DIGITS) return null;

  const isPercentage = suffix.endsWith('%');
  const magnitude = Number(`${integer}.${parts.decimals || 0}e${isPercentage ? -2 : 0}`);
  const format = [
    prefix && `"${prefix}"`,
    isGrouped ? '#,##0' : '0',
    parts.decimals && `.${'0'.repeat(parts.decimals.length)}`,
    isPercentage ? '%' : suffix && `"${suffix}"`,
  ].join('');
  return { value: sign ? -magnitude : magnitude, format: close ? `${format};(${format})` : format };
}
