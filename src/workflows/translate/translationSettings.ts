import type { Schemas } from '../../api/apiClient';
import type { LanguageCode } from '../../domain/languages';
import { normalizeForSearch } from '../../domain/search';
import type { GlossaryEntry, TranslationMode } from '../../domain/translations';
import type { LanguagePair } from '../../domain/values/checkValues';
import type { TranslationRecord } from '../../storage/schema/translations';

/** The instructions and the glossary apply in the custom mode only. */
export interface TranslationSettings extends LanguagePair {
  mode: TranslationMode;
  customInstructions?: string | null;
  glossary?: { id: string; entries: GlossaryEntry[] } | null;
}

export type TranslationContent = Pick<
  Schemas['TranslationRequest'],
  'sourceLang' | 'targetLang' | 'mode' | 'customInstructions' | 'glossary' | 'blocks' | 'context'
>;

export const MAX_INSTRUCTIONS_LENGTH = 500;

export function getCustomInstructions(settings: TranslationSettings): string | null {
  return (settings.mode === 'custom' && settings.customInstructions?.trim()) || null;
}

export function getGlossary(settings: TranslationSettings): TranslationSettings['glossary'] {
  return settings.mode === 'custom' ? settings.glossary : null;
}

/** Paragraphs are reused only between translations with equal keys. */
export function getSettingsKey(settings: TranslationSettings): string {
  const { sourceLanguage, targetLanguage, mode } = settings;
  const terms = getGlossary(settings)?.entries.map(({ source, target }) => [source, target]) ?? [];
  return JSON.stringify([
    sourceLanguage,
    targetLanguage,
    mode,
    getCustomInstructions(settings),
    terms,
  ]);
}

export function getLanguagePair({ sourceLang, targetLang }: TranslationRecord): LanguagePair {
  const sourceLanguage: LanguageCode | null = sourceLang === 'auto' ? null : sourceLang;
  return { sourceLanguage, targetLanguage: targetLang };
}

/** Returns the request's fields for `settings`, with only the glossary terms in `sourceText`. */
export function getSettingsFields(
  settings: TranslationSettings,
  sourceText: string,
): Omit<TranslationContent, 'blocks'> {
  const searchText = normalizeForSearch(sourceText);
  const glossary = getGlossary(settings)?.entries.filter(({ source }) =>
    searchText.includes(normalizeForSearch(source)),
  );
  return {
    sourceLang: settings.sourceLanguage ?? 'auto',
    targetLang: settings.targetLanguage,
    mode: settings.mode,
    customInstructions: getCustomInstructions(settings),
    glossary: glossary?.length ? glossary : null,
  };
}
