import {fakeLocales} from '../../__tests__/fakes/native';
import {systemLanguages} from './systemLanguages';

test('gives the tags in order, with script and country', () => {
  fakeLocales.set('zh-Hant-TW', 'ko-KR', 'ja');
  expect(systemLanguages()).toEqual(['zh-Hant-TW', 'ko-KR', 'ja-US']);
});

test('follows a change of the system’s language', () => {
  expect(systemLanguages()).toEqual(['en-US']);
  fakeLocales.set('ja-JP');
  expect(systemLanguages()).toEqual(['ja-JP']);
});
