import { getSurroundings, type Reading } from './value';

/** A dash before a number, with any currency or percent sign between them. */
export const SIGN_PATTERN = '(?:(?<sign>[-–▲△])(?:(?:r|us)?[$€£¥₹₺₩₪₽%] ?)?)?';

type Sign = 'positive' | 'negative' | 'unknown';

function getSign(match: RegExpExecArray): Sign {
  const { before, after } = getSurroundings(match);
  if (!match.groups?.sign) {
    const hasTrailingMinus = /^-(?:$|[\s.,;)])/.test(after);
    const hasAccountingParentheses = /\([$€£]?$/.test(before) && /^ ?[$€£%]?\)/.test(after);
    return hasTrailingMinus || hasAccountingParentheses ? 'unknown' : 'positive';
  }
  // After a number the dash may mark a range. COVID-19 can become 新冠-19, which reads as negative.
  if (/[\d\0](?: |[\u0e00-\u0e7f\u3040-\ud7af]{1,3})$|[a-z]$/.test(before)) return 'unknown';
  return /(?:^|[\s([:=$€£¥₹~≈,;\u0e00-\u0e7f\u3040-\ud7af])$/.test(before)
    ? 'negative'
    : 'positive';
}

function negateKey(key: string): string {
  return key.replace(':', ':-');
}

/** Returns `reading` with the sign of a match that starts with `SIGN_PATTERN`. */
export function applySign(reading: Reading, match: RegExpExecArray): Reading {
  const sign = getSign(match);
  if (sign === 'positive') return reading;
  const negativeKeys = reading.keys.map(negateKey);
  if (sign === 'unknown') return { ...reading, keys: [...reading.keys, ...negativeKeys] };
  return { type: reading.type, keys: negativeKeys };
}
