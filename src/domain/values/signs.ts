import type { Reading } from './value';

/** A dash before a number, with any currency or percent sign between them. */
export const SIGN_PATTERN = '(?:(?<sign>[-–▲△])(?:(?:r|us)?[$€£¥₹₺₩₪₽%] ?)?)?';

const CONTEXT_LENGTH = 8;

type Sign = 'positive' | 'negative' | 'unknown';

function getSign(match: RegExpExecArray): Sign {
  const end = match.index + match[0].length;
  const before = match.input.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const after = match.input.slice(end, end + CONTEXT_LENGTH);
  if (!match.groups?.sign) {
    const hasTrailingMinus = /^-(?:$|[\s.,;)])/.test(after);
    const hasAccountingParentheses = /\([$€£]?$/.test(before) && /^ ?[$€£%]?\)/.test(after);
    return hasTrailingMinus || hasAccountingParentheses ? 'unknown' : 'positive';
  }
  // After a number the dash may mark a range; in scripts without spaces it may join words.
  if (/[\d\0] $|[\u0e00-\u0e7f\u3040-\ud7af]$/.test(before)) return 'unknown';
  return /(?:^|[\s([:=$€£¥₹~≈,;])$/.test(before) ? 'negative' : 'positive';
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
