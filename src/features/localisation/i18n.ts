import 'intl-pluralrules';

import {createInstance, type i18n} from 'i18next';

import type {Locale} from '../../shared/dependencies/deviceServices';
import {RESOURCES} from './resources';

export type Language = keyof typeof RESOURCES;

export const LANGUAGES = Object.keys(RESOURCES) as Language[];

export const resolveLanguage = (preference: Language | 'system', locale: Locale): Language => {
  if (preference !== 'system') {
    return preference;
  }
  return locale.listLanguageCodes().find(code => code === 'de' || code === 'en') ?? 'en';
};

export const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  void instance.init({
    resources: RESOURCES,
    lng: language,
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as native text, never as HTML.
    interpolation: {escapeValue: false},
  });
  return instance;
};
