/** Amounts that are written in two parts, such as "12 dollars and 50 cents" for 12.50. */
import { getNumberKey, WORD_END, type Reading, type Surroundings } from './value';

const SUBUNIT_PATTERN = new RegExp(
  '^ ?(?:cents?|centimes?|cent[ia][mv]os?|centesim[oi]|pence|rappen|gr|grosz[ey]?|kurus|paise|' +
    `kopec?ks?|коп[а-яі]{0,4}|цент[а-яі]{0,2})${WORD_END}`,
);

function getSubunitKey(count: string): string {
  return `subunit:${Number(count)}`;
}

/** Lets the hundredths of a decimal match a count of subunits in the other text. */
export function addSubunitKeys(reading: Reading, digits: string, { after }: Surroundings): Reading {
  if (/^\d{1,2}$/.test(digits) && SUBUNIT_PATTERN.test(after)) {
    const keys = [...reading.keys, getSubunitKey(digits)];
    return { ...reading, keys, isOptional: Number(digits) === 0 };
  }
  const amount = /^(.+)[.,٫](\d\d)$/.exec(digits);
  if (!amount || reading.partKeys) return reading;
  const units = Number(amount[1].replace(/\D/g, ''));
  const unitKeys = units > 0 ? [getNumberKey(units)] : [];
  return { ...reading, partKeys: [...unitKeys, getSubunitKey(amount[2])] };
}
