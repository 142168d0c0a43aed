import type { LanguageCode } from '../../src/domain/languages';

/** Model-written translations of the sample documents, keyed by plain source text. */
export const sampleTranslations: Record<string, Partial<Record<LanguageCode, string>>> = {};
