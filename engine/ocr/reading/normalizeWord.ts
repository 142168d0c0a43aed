import type { Script } from '../../../src/domain/languages';

/** Characters that a model writes in place of the right ones. */
const REPLACEMENTS: Partial<Record<Script, [RegExp, string][]>> = {
  arabic: [[/(\p{Script=Arabic}),$/u, '$1،']],
  greek: [[/µ/g, 'μ']],
};

export function normalizeWord(text: string, script: Script): string {
  return (REPLACEMENTS[script] ?? []).reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFC'),
  );
}
