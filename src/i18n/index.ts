// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {LANGUAGES} from '../types/settings';
import type {Language} from '../types/settings';
import {textsIn} from './texts';
import type {English} from './texts';

/** Each in its own words, so that anyone can find their way back. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  'zh-Hant': '繁體中文',
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  fallbackLng: false,
  load: 'currentOnly',
  initAsync: false,
  keySeparator: false,
  interpolation: {escapeValue: false},
  resources: Object.fromEntries(
    LANGUAGES.map(language => [language, {translation: textsIn(language)}]),
  ),
});

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: {translation: English};
  }
}
