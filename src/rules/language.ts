import {LANGUAGES} from '../types/settings';
import type {Language, Settings} from '../types/settings';

function languageOf(tag: string): Language | null {
  const [language, ...rest] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') {
    return LANGUAGES.find(own => own === language) ?? null;
  }
  // A script comes first in a tag, so zh-Hans-HK stays Simplified.
  return ['hant', 'tw', 'hk', 'mo'].includes(rest[0]) ? 'zh-Hant' : null;
}

export const chooseLanguage = (
  setting: Settings['language'],
  systemTags: string[],
): Language =>
  setting === 'system'
    ? systemTags.map(languageOf).find(language => language !== null) ?? 'en'
    : setting;
