import { francAll } from 'franc-min';
import { deu, eng, fra, ind, ita, nld, pol, por, spa, tur, vie } from 'stopword';

import type { LanguageCode } from './languages';

/** By the ISO 639-3 code that franc returns. */
const CANDIDATES: Record<string, { language: LanguageCode; stopWords: string[] }> = {
  deu: { language: 'de', stopWords: deu },
  eng: { language: 'en', stopWords: eng },
  fra: { language: 'fr', stopWords: fra },
  ind: { language: 'id', stopWords: ind },
  ita: { language: 'it', stopWords: ita },
  nld: { language: 'nl', stopWords: nld },
  pol: { language: 'pl', stopWords: pol },
  por: { language: 'pt', stopWords: por },
  spa: { language: 'es', stopWords: spa },
  tur: { language: 'tr', stopWords: tur },
  vie: { language: 'vi', stopWords: vie },
};

/** Trigram scores run from 0 to 1, and nearly tie on a single sentence or a table of names. */
const STOP_WORD_WEIGHT = 0.5;

/** For one word without accents. Like the noise of the scores, it falls with more words. */
const ENGLISH_PRIOR = 0.3;

function getStopWordShare(words: string[], stopWords: string[]): number {
  const stopWordSet = new Set(stopWords);
  return words.filter((word) => stopWordSet.has(word)).length / words.length;
}

/** Returns null for a text that gives too little evidence. */
export function detectLatinScriptLanguage(text: string): LanguageCode | null {
  const words = text.toLowerCase().match(/\p{L}{2,}/gu);
  if (!words) return null;
  const isAscii = words.every((word) => /^[a-z]+$/.test(word));
  const englishPrior = isAscii ? ENGLISH_PRIOR / Math.sqrt(words.length) : 0;
  const [best] = francAll(text, { only: Object.keys(CANDIDATES) })
    .filter(([code]) => code in CANDIDATES)
    .map(([code, trigramScore]) => {
      const { language, stopWords } = CANDIDATES[code];
      const stopWordShare = getStopWordShare(words, stopWords);
      const prior = language === 'en' ? englishPrior : 0;
      return {
        language,
        stopWordShare,
        score: trigramScore + STOP_WORD_WEIGHT * stopWordShare + prior,
      };
    })
    .sort((first, second) => second.score - first.score);
  if (!best) return null;
  // By their trigrams alone, English labels such as "Signature" and "Date" are French.
  const isGuess = isAscii && best.stopWordShare === 0 && best.language !== 'en';
  return isGuess ? null : best.language;
}
