import type { LanguageCode } from '../../../src/domain/languages';

type Replacement = [RegExp, string];

const ARABIC_COMMA: Replacement = [/(\p{Script=Arabic}),$/u, '$1،'];
const PERSIAN_LETTERS: Replacement[] = [
  [/[يى]/g, 'ی'],
  [/ك/g, 'ک'],
];

/** Characters that a model writes in place of the identical ones that the language uses. */
const REPLACEMENTS: Partial<Record<LanguageCode, Replacement[]>> = {
  ar: [ARABIC_COMMA],
  fa: [ARABIC_COMMA, ...PERSIAN_LETTERS],
  ur: [ARABIC_COMMA, ...PERSIAN_LETTERS],
  // The Greek model mixes ancient accents into modern text, which has only the acute.
  el: [
    [/µ/g, 'μ'],
    [/\u0375/g, ','],
    [/[\u0300\u0301\u0313\u0314\u0342]+/g, '\u0301'],
    [/^(και)\u0301/i, '$1'],
  ],
};

export function normalizeWord(text: string, language: LanguageCode): string {
  const replaced = (REPLACEMENTS[language] ?? []).reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    language === 'el' ? text.normalize('NFD') : text,
  );
  return replaced.normalize('NFC');
}
