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

function getStopWordShare(words: string[], stopWords: string[]): number {
  const stopWordSet = new Set(stopWords);
  return words.filter((word) => stopWordSet.has(word)).length / words.length;
}

/** Returns null for a text that is too short to tell. */
export function detectLatinScriptLanguage(text: string): LanguageCode | null {
  const words = text.toLowerCase().match(/\p{L}{2,}/gu);
  if (!words) return null;
  const [best] = francAll(text, { only: Object.keys(CANDIDATES) })
    .filter(([code]) => code in CANDIDATES)
    .map(([code, trigramScore]) => ({
      language: CANDIDATES[code].language,
      score: trigramScore + STOP_WORD_WEIGHT * getStopWordShare(words, CANDIDATES[code].stopWords),
    }))
    .sort((first, second) => second.score - first.score);
  return best?.language ?? null;
}
