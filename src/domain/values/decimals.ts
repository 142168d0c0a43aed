import type { Lexicon } from './lexicon';

export function formatDecimal(integerDigits: string, fractionDigits: string = ''): string {
  const integer = integerDigits.replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  return fraction ? `${integer}.${fraction}` : integer;
}

/** Returns the canonical decimals that `digits` can mean; none for a form such as 4.2.1. */
export function parseDecimals(digits: string, lexicon: Lexicon): string[] {
  const ambiguous = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(digits);
  if (ambiguous) {
    const [, integer, separator, rest] = ambiguous;
    return lexicon.decimalSeparators.map((decimalSeparator) =>
      decimalSeparator === separator ? formatDecimal(integer, rest) : integer + rest,
    );
  }
  const grouped = /^([1-9]\d{0,2}([.,٬ '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,٫](\d+))?$/.exec(digits);
  if (grouped) return [formatDecimal(grouped[1], grouped[3])];
  const plain = /^(\d*)(?:[.,٫](\d+))?$/.exec(digits);
  return plain ? [formatDecimal(plain[1], plain[2])] : [];
}

export function scaleDecimal(decimal: string | number, exponent: number): number {
  return Number(`${decimal}e${exponent}`);
}

/** Returns true if `addend` fits into the trailing zeros of `amount`, as 42 does into 100. */
export function canAppend(amount: number, addend: number): boolean {
  return amount % 10 ** String(Math.floor(addend)).length === 0;
}
