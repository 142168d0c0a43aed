/** Replaces words by real words of the target language, and keeps everything else. */
import { LANGUAGES, type LanguageCode } from '../../src/domain/languages';
import { VOCABULARY } from './vocabulary';
import { translateWrittenDate, WRITTEN_DATE_SOURCE } from './writtenDates';

const EXPANSION_RATIO = 1.3;
/** A word may overshoot the remaining width by this many columns. */
const WIDTH_TOLERANCE = 1;
const UNSPACED_SCRIPTS = ['han', 'japanese', 'thai'];

const WIDE_CHARACTER_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const WORD_SOURCE = String.raw`\p{L}[\p{L}\p{M}\u200c]*`;
const PHRASE_PATTERN = new RegExp(`${WORD_SOURCE}(?:[ '’]${WORD_SOURCE})*`, 'gu');
const KEPT_TEXT_PATTERN = new RegExp(
  `(${[
    WRITTEN_DATE_SOURCE,
    String.raw`<\/?g\d+>|<x\d+\/>|&(?:amp|lt|gt);`,
    String.raw`(?:https?:\/\/|www\.)[^\s<]+|\b[\w.+-]{1,64}@[\w.-]+`,
    // Identifiers such as A4 and DE89.
    String.raw`\b[A-Z]+\d[A-Z\d]*\b`,
  ].join('|')})`,
  'u',
);
const WRITTEN_DATE_PATTERN = new RegExp(`^${WRITTEN_DATE_SOURCE}$`, 'u');

/** Returns the width in columns: a Chinese, Japanese or Korean character takes two. */
function measureWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0);
}

/** FNV-1a. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 8;
}

function selectWord(words: string[], remainingWidth: number, seed: number): string {
  const shortestWidth = Math.min(...words.map(measureWidth));
  const maxWidth = Math.max(shortestWidth, remainingWidth + WIDTH_TOLERANCE);
  const candidates = words.filter((word) => measureWidth(word) <= maxWidth);
  return candidates[seed % candidates.length];
}

function matchCase(source: string, translation: string, language: LanguageCode): string {
  if (/^\p{Lu}{2}[^\p{Ll}]*$/u.test(source)) return translation.toLocaleUpperCase(language);
  if (!/^\p{Lu}/u.test(source)) return translation;
  return translation[0].toLocaleUpperCase(language) + translation.slice(1);
}

function translatePhrase(phrase: string, words: string[], language: LanguageCode): string {
  const separator = UNSPACED_SCRIPTS.includes(LANGUAGES[language].script) ? '' : ' ';
  let remainingWidth = measureWidth(phrase) * EXPANSION_RATIO;
  let seed = hashText(phrase);
  const selectedWords: string[] = [];
  do {
    const unrepeatedWords = words.filter((word) => word !== selectedWords.at(-1));
    const word = selectWord(unrepeatedWords, remainingWidth, seed);
    selectedWords.push(word);
    remainingWidth -= measureWidth(word) + separator.length;
    seed = hashText(`${seed}${selectedWords.length}`);
  } while (remainingWidth > WIDTH_TOLERANCE);
  return matchCase(phrase, selectedWords.join(separator), language);
}

/** Returns the vocabulary without the words of `markup`, as long as two remain to alternate. */
function listVocabulary(markup: string, language: LanguageCode): string[] {
  const sourceWords = new Set(markup.toLowerCase().match(new RegExp(WORD_SOURCE, 'gu')));
  const words = VOCABULARY[language].split(' ');
  const newWords = words.filter((word) => !sourceWords.has(word.toLowerCase()));
  return newWords.length >= 2 ? newWords : words;
}

export function pseudoTranslateMarkup(markup: string, language: LanguageCode): string {
  const words = listVocabulary(markup, language);

  function translateText(text: string): string {
    return text.replace(PHRASE_PATTERN, (phrase) => translatePhrase(phrase, words, language));
  }

  function translatePart(part: string, index: number): string {
    const isKept = index % 2 === 1;
    if (!isKept) return translateText(part);
    if (!WRITTEN_DATE_PATTERN.test(part)) return part;
    return translateWrittenDate(part, language) ?? translateText(part);
  }

  return markup.split(KEPT_TEXT_PATTERN).map(translatePart).join('');
}
