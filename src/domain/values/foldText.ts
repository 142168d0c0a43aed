import { convertToWesternDigits } from '../search';

interface FoldedText {
  /** Lowercase, with ASCII digits and without diacritics or invisible characters. */
  text: string;
  /** For each code unit of `text`, its offset in the original. */
  offsets: number[];
}

/** Accents, Hebrew and Arabic vowel marks, the tatweel, the nukta and format characters. */
const IGNORED_PATTERN = /[\p{Cf}\u0640]|[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|\u093c/gu;

const REPLACEMENTS: Record<string, string> = {
  '−': '-',
  '‐': '-',
  '‑': '-',
  '־': '-',
  '’': "'",
  '׳': "'",
  '॰': '.',
  '،': ',',
  '٪': '%',
  ي: 'ی',
  ك: 'ک',
  ı: 'i',
  ς: 'σ',
};

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  // Decomposition would turn the ² of m² and the ½ of 1½ into ordinary digits.
  if (/\p{No}/u.test(character)) return character;
  const bare = convertToWesternDigits(character).normalize('NFKD').replace(IGNORED_PATTERN, '');
  const folded = bare.normalize('NFC').toLowerCase();
  return REPLACEMENTS[folded] ?? folded;
}

export function foldText(original: string): FoldedText {
  const offsets: number[] = [];
  let text = '';
  for (let offset = 0; offset < original.length; offset++) {
    let folded = foldedCharacters.get(original[offset]);
    if (folded === undefined) {
      folded = foldCharacter(original[offset]);
      foldedCharacters.set(original[offset], folded);
    }
    text += folded;
    while (offsets.length < text.length) offsets.push(offset);
  }
  return { text, offsets };
}
