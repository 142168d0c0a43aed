import type { LanguageCode } from '../../domain/languages';
import type { Preferences } from '../../domain/preferences';
import type { TranslationRange } from '../../domain/segments/requestPlan';
import type { TranslationMode } from '../../domain/translations';
import type { TranslationRecord } from '../../storage/schema/translations';

export interface SetupValues {
  /** Null uses the detected language. */
  sourceLanguage: LanguageCode | null;
  /** Null until the user chooses one. */
  targetLanguage: LanguageCode | null;
  mode: TranslationMode;
  customInstructions: string;
  glossaryId: string | null;
  /** Null is the whole document. */
  range: TranslationRange | null;
  usesExactLayout: boolean;
}

interface SetupDefaults {
  preferences: Preferences;
  deviceLanguage: LanguageCode;
  detectedLanguage: LanguageCode | null;
  latestTranslation: TranslationRecord | undefined;
}

const MAX_RECENT_LANGUAGE_COUNT = 4;

/** A document's latest translation is continued; a new document gets the last choices. */
export function getInitialValues(defaults: SetupDefaults): SetupValues {
  const { preferences, deviceLanguage, detectedLanguage, latestTranslation } = defaults;
  const sourceTag = latestTranslation?.sourceLang ?? preferences.sourceLanguage;
  const sourceLanguage = sourceTag === 'auto' || sourceTag === detectedLanguage ? null : sourceTag;
  const targetCandidates = [
    latestTranslation?.targetLang,
    preferences.targetLanguage,
    ...preferences.recentLanguages,
    deviceLanguage,
  ];
  const isCustom = latestTranslation?.mode === 'custom';
  return {
    sourceLanguage,
    targetLanguage:
      targetCandidates.find((code) => code && code !== (sourceLanguage ?? detectedLanguage)) ??
      null,
    mode: latestTranslation?.mode ?? preferences.translationMode,
    customInstructions: (isCustom ? latestTranslation : preferences).customInstructions ?? '',
    glossaryId: (isCustom ? latestTranslation : preferences).glossaryId,
    range: null,
    usesExactLayout: latestTranslation?.usesExactLayout ?? false,
  };
}

export function getRememberedChoices(
  values: SetupValues,
  preferences: Preferences,
): Partial<Preferences> {
  const { targetLanguage, mode, customInstructions, glossaryId } = values;
  const languages = [...(targetLanguage ? [targetLanguage] : []), ...preferences.recentLanguages];
  const recentLanguages = [...new Set(languages)].slice(0, MAX_RECENT_LANGUAGE_COUNT);
  return { recentLanguages, translationMode: mode, customInstructions, glossaryId };
}

/** A first tap selects one page; a second tap extends the range to another. */
export function selectPage(
  range: TranslationRange | null,
  pageIndex: number,
): TranslationRange | null {
  if (!range || range.firstPageIndex !== range.lastPageIndex) {
    return { firstPageIndex: pageIndex, lastPageIndex: pageIndex };
  }
  if (range.firstPageIndex === pageIndex) return null;
  return {
    firstPageIndex: Math.min(range.firstPageIndex, pageIndex),
    lastPageIndex: Math.max(range.firstPageIndex, pageIndex),
  };
}
