import { matchLanguageTag, type LanguageCode } from './languages';
import type { TranslationMode } from './translations';

export const INTERFACE_LANGUAGES = ['en', 'es', 'ar', 'he', 'fa', 'ur'] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export type Appearance = 'system' | 'light' | 'dark';

export type LibrarySort = 'date' | 'name';

export interface Preferences {
  /** Null follows the device. */
  interfaceLanguage: InterfaceLanguage | null;
  appearance: Appearance;
  sourceLanguage: LanguageCode | 'auto';
  /** Null follows the device. */
  targetLanguage: LanguageCode | null;
  /** The most recent first. */
  recentLanguages: LanguageCode[];
  translationMode: TranslationMode;
  /** The last choices of the custom mode. */
  customInstructions: string;
  glossaryId: string | null;
  librarySort: LibrarySort;
  isAutoCaptureEnabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  interfaceLanguage: null,
  appearance: 'system',
  sourceLanguage: 'auto',
  targetLanguage: null,
  recentLanguages: [],
  translationMode: 'standard',
  customInstructions: '',
  glossaryId: null,
  librarySort: 'date',
  isAutoCaptureEnabled: true,
};

/** `deviceLanguageTags` are the user's languages, the preferred one first. */
export function getInterfaceLanguage(
  preferences: Preferences,
  deviceLanguageTags: string[],
): InterfaceLanguage {
  const deviceLanguage = deviceLanguageTags
    .map((tag) => INTERFACE_LANGUAGES.find((language) => language === matchLanguageTag(tag)))
    .find(Boolean);
  return preferences.interfaceLanguage ?? deviceLanguage ?? 'en';
}

export function getTargetLanguage(
  preferences: Preferences,
  deviceLanguageTags: string[],
): LanguageCode {
  return (
    preferences.targetLanguage ?? deviceLanguageTags.map(matchLanguageTag).find(Boolean) ?? 'en'
  );
}
