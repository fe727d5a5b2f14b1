// Hermes has no Intl.PluralRules, which i18next needs at initialisation.
import 'intl-pluralrules';

import dayjs from 'dayjs';
import germanDates from 'dayjs/locale/de';
import spanishDates from 'dayjs/locale/es';
import frenchDates from 'dayjs/locale/fr';
import hindiDates from 'dayjs/locale/hi';
import chineseDates from 'dayjs/locale/zh-cn';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/domain/settings';

import english from './locales/en.json';

const LOCALES = {
  en: { dateLocale: 'en', loadStrings: async () => ({ default: english }) },
  de: { dateLocale: germanDates, loadStrings: () => import('./locales/de.json') },
  es: { dateLocale: spanishDates, loadStrings: () => import('./locales/es.json') },
  fr: { dateLocale: frenchDates, loadStrings: () => import('./locales/fr.json') },
  hi: { dateLocale: hindiDates, loadStrings: () => import('./locales/hi.json') },
  zh: { dateLocale: chineseDates, loadStrings: () => import('./locales/zh.json') },
} satisfies Record<Language, unknown>;

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt interpolated values.
  interpolation: { escapeValue: false },
});

export async function changeLanguage(language: Language): Promise<void> {
  const { dateLocale, loadStrings } = LOCALES[language];
  if (!i18next.hasResourceBundle(language, 'translation')) {
    i18next.addResourceBundle(language, 'translation', (await loadStrings()).default);
  }
  dayjs.locale(dateLocale);
  await i18next.changeLanguage(language);
}
