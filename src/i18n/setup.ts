// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { InterfaceLanguage } from '../domain/preferences';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { es } from './locales/es';
import { fa } from './locales/fa';
import { he } from './locales/he';
import { ur } from './locales/ur';

type Messages = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

/** Every locale must have each English key. It adds the plural forms that its language has. */
export const LOCALES: Record<InterfaceLanguage, Messages> = { en, es, ar, he, fa, ur };

export function setUpI18n(language: InterfaceLanguage): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, translation]) => [code, { translation }]),
    ),
    interpolation: { escapeValue: false },
  });
  // `{{title, isolate}}` keeps a user's text from reordering the sentence around it.
  i18next.services.formatter?.add('isolate', (value) => `\u2068${value}\u2069`);
}
