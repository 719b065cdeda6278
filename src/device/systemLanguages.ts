import {getLocales} from 'react-native-localize';

export function systemLanguages(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
