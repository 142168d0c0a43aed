const DEFAULT_BULLET = '•';

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
/** Larger numbers are shown in digits, which also bounds the length of a marker. */
const MAX_NON_DECIMAL_NUMBER = 780;

const ROMAN_NUMERALS = Object.entries({
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function formatRoman(value: number): string {
  const numeral = ROMAN_NUMERALS.find(([, numeralValue]) => numeralValue <= value);
  return numeral ? numeral[0] + formatRoman(value - numeral[1]) : '';
}

/** Office continues after z with aa, bb and so on. */
function formatLetters(value: number): string {
  return ALPHABET[(value - 1) % ALPHABET.length].repeat(Math.ceil(value / ALPHABET.length));
}

/** Formats a list counter. `style` is a Word number format such as `upperRoman`. */
export function formatListNumber(value: number, style: string): string {
  const match = /^(lower|upper)(Letter|Roman)$/.exec(style);
  if (!match || !Number.isInteger(value) || value < 1 || value > MAX_NON_DECIMAL_NUMBER) {
    return String(value);
  }
  const text = match[2] === 'Roman' ? formatRoman(value) : formatLetters(value);
  return match[1] === 'upper' ? text.toUpperCase() : text;
}

/** Bullets of symbol fonts are private-use characters or letters, which other fonts lack. */
export function normalizeBullet(character: string | undefined): string {
  return !character || /[\p{Co}\p{L}§¨·]/u.test(character) ? DEFAULT_BULLET : character;
}
