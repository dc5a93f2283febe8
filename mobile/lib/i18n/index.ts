import { spokenLanguage } from '@perron/domain/language';
import { getLocales, useLocales, type Locale } from 'expo-localization';
import { createInstance } from 'i18next';
import { useEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import en from './en';
import nl from './nl';

const languageOf = (locales: Locale[]) => spokenLanguage(locales.map(({ languageTag }) => languageTag));

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, nl: { translation: nl } },
  lng: languageOf(getLocales()),
  fallbackLng: 'en',
  showSupportNotice: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** Android changes an app's language without restarting it. */
export function useSystemLanguage(): void {
  const language = languageOf(useLocales());
  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
