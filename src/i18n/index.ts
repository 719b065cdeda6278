// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import type {Language} from '../types/settings';
import {en} from './en';
import {ja} from './ja';
import {ko} from './ko';
import {zhHant} from './zh-Hant';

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
  resources: {
    en: {translation: en},
    ko: {translation: ko},
    ja: {translation: ja},
    'zh-Hant': {translation: zhHant},
  },
});

declare module 'i18next' {
  interface CustomTypeOptions {
    keySeparator: false;
    resources: {translation: typeof en};
  }
}
