import type { Language } from '@arribo/core';
import { getLocales, useLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function isSupportedLanguage(languageCode: string | null): languageCode is Language {
  return languageCode === 'en' || languageCode === 'es';
}

/** Returns the first of the phone's preferred languages that the app supports. */
function selectLanguage(locales: Locale[]): Language {
  return locales.map(({ languageCode }) => languageCode).find(isSupportedLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: selectLanguage(getLocales()),
  initAsync: false,
  // React Native renders plain text, not HTML.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return isSupportedLanguage(i18n.language) ? i18n.language : 'en';
}

/** Follows the phone's language, which Android can change while the app is running. */
export function usePhoneLanguage() {
  const language = selectLanguage(useLocales());
  useEffect(() => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);
}
