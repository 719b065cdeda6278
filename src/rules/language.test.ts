import {chooseLanguage} from './language';

test.each([
  [['ko-KR'], 'ko'],
  [['ja-US'], 'ja'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-Hant-US'], 'zh-Hant'],
  [['zh-Hans-HK'], 'en'],
  [['zh-CN', 'fr-FR', 'ja-JP'], 'ja'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('the system languages %j give %s', (tags, language) => {
  expect(chooseLanguage('system', tags)).toBe(language);
});

test('a chosen language wins over the system', () => {
  expect(chooseLanguage('ko', ['ja-JP'])).toBe('ko');
});
