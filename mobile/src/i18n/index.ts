// Hermes has no Intl.PluralRules, which i18next needs before it initializes.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { it } from './locales/it';

export const resources = { en, it };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string | undefined): code is Language {
  return code !== undefined && Object.keys(resources).includes(code);
}

/** Returns the first supported language among `languageTags` (BCP 47), or English. */
export function resolveLanguage(languageTags: readonly (string | null | undefined)[]): Language {
  return languageTags.map((tag) => tag?.split('-')[0]).find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text. Code that builds HTML escapes the translated string.
  interpolation: { escapeValue: false },
});
