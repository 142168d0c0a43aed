/** Numbers in words: `thirty`, `one hundred and forty-two`, `zweiundvierzig`. */
import type { LanguageCode } from '../languages';
import { canAppend, scaleDecimal } from './decimals';
import { createNumberReading } from './spelledFinders';
import { WORD_START, type Value } from './value';
import { findAmountWord, getWordDictionary, isWordEnd, type AmountWord } from './wordDictionary';

type WordFinder = (start: number) => AmountWord | null;

/** An amount that is being read. `belowScale` is the part after its last scale word. */
interface PartialAmount {
  start: number;
  total: number;
  belowScale: number;
}

const WORD_START_PATTERN = new RegExp(`${WORD_START}\\p{L}`, 'gu');
/** The Arabic words for "and", "with" and "for" attach to the next word. */
const ARABIC_PREFIXES = 'وبل';
const CONJUNCTION_PATTERN = /^ ?(?:and|y|et|en|e|und|ve|و|ו) ?/;
const MAX_CONJUNCTION_LENGTH = ' and '.length;
/** The units that follow a number inside one word: vierzehntägig, driejarig, тридцатидневный. */
const COMPOUND_UNITS = [
  'tagig|wochig|monatig|jahrig|stundig|minutig|malig|fach',
  'daags|wekelijks|maandelijks|jarig',
  'dniow|tygodniow|miesieczn|letni|godzinn|krotn',
  'дневн|недельн|месячн|летн|часов|кратн',
  'денн|тижнев|місячн|річн|годинн',
].join('|');
const COMPOUND_UNIT_PATTERN = new RegExp(`(?<=[a-zа-яі])(o?)(?:${COMPOUND_UNITS})`, 'g');
const HUNDRED = 100;
const HALF = 0.5;

/** Overwrites the unit of each compound with spaces, so that its number is a word of its own. */
function splitCompounds(text: string): string {
  return text.replace(COMPOUND_UNIT_PATTERN, (unit, linkingVowel: string, offset: number) => {
    // Polish links with czternasto- and cztero-, where the dictionary has czternastu and cztery.
    const ending = text.endsWith('czter', offset) ? 'y' : 'u';
    return (linkingVowel && ending).padEnd(unit.length);
  });
}

function findNextWord(text: string, offset: number, findWord: WordFinder): AmountWord | null {
  const nextText = text.slice(offset, offset + MAX_CONJUNCTION_LENGTH);
  const conjunction = CONJUNCTION_PATTERN.exec(nextText)?.[0];
  const adjacentWord = findWord(nextText.startsWith(' ') ? offset + 1 : offset);
  if (!conjunction || (adjacentWord && isWordEnd(text, adjacentWord.end))) return adjacentWord;
  return findWord(offset + conjunction.length) ?? adjacentWord;
}

/** Returns the amount words that follow each other from `start`, up to the end of a word. */
function listAdjacentWords(text: string, start: number, findWord: WordFinder): AmountWord[] {
  const words: AmountWord[] = [];
  for (let word = findWord(start); word; word = findNextWord(text, word.end, findWord)) {
    words.push(word);
  }
  while (words.length > 0 && !isWordEnd(text, words[words.length - 1].end)) words.pop();
  return words;
}

/** Returns null if `word` cannot continue `amount`, as in "two three-month periods". */
function appendWord(
  amount: PartialAmount,
  word: AmountWord,
  hasConjunction: boolean,
): PartialAmount | null {
  const { total, belowScale } = amount;
  const number = word.numbers.at(0);
  if (number === undefined) {
    const scaled = scaleDecimal(belowScale || 1, word.exponents[0]);
    return { ...amount, total: total + scaled, belowScale: 0 };
  }
  if (number === HUNDRED && belowScale > 0 && belowScale < HUNDRED) {
    return { ...amount, belowScale: belowScale * HUNDRED };
  }
  // German, Dutch and Arabic name the ones before the tens.
  const isTensAfterOnes = hasConjunction && number % 10 === 0 && belowScale % HUNDRED < 10;
  const isAddend = isTensAfterOnes || number === HALF || canAppend(belowScale, number);
  return isAddend ? { ...amount, belowScale: belowScale + number } : null;
}

/** Returns the amount that each word ends, apart from the words that start one. */
function listCompounds(words: AmountWord[]): Value[] {
  const values: Value[] = [];
  let amount: PartialAmount | null = null;
  for (const [index, word] of words.entries()) {
    const hasConjunction = index > 0 && word.start - words[index - 1].end > 1;
    amount = amount && appendWord(amount, word, hasConjunction);
    if (amount) {
      const reading = createNumberReading([amount.total + amount.belowScale]);
      values.push({ ...reading, start: amount.start, end: word.end });
    }
    amount ??= appendWord({ start: word.start, total: 0, belowScale: 0 }, word, false);
  }
  return values;
}

function readSingleWord({ numbers, start, end }: AmountWord): Value {
  const percentages = numbers.includes(HALF) ? [HUNDRED * HALF] : [];
  return { ...createNumberReading([...numbers, ...percentages]), start, end };
}

/** Adjacent words may be one number or several, so each is listed both alone and in its compound. */
export function findNumberWords(foldedText: string, language: LanguageCode | null): Value[] {
  const text = splitCompounds(foldedText).replaceAll('-', ' ');
  const dictionary = getWordDictionary(language);
  const findWord: WordFinder = (start) => findAmountWord(text, start, dictionary);
  const values: Value[] = [];
  let previousEnd = 0;
  for (const { 0: letter, index } of text.matchAll(WORD_START_PATTERN)) {
    if (index < previousEnd) continue;
    let words = listAdjacentWords(text, index, findWord);
    if (words.length === 0 && ARABIC_PREFIXES.includes(letter)) {
      words = listAdjacentWords(text, index + 1, findWord);
    }
    if (words.length === 0) continue;
    const wholeWords = words.filter((word) => word.numbers.length > 0 && isWordEnd(text, word.end));
    for (const value of [...wholeWords.map(readSingleWord), ...listCompounds(words)])
      values.push(value);
    previousEnd = words[words.length - 1].end;
  }
  return values;
}
