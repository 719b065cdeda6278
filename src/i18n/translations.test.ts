import {textsIn} from './texts';

const en = textsIn('en');
const slotsOf = text => (text.match(/{{.+?}}/g) ?? []).sort();
const keys = Object.keys(en).filter(key => !key.endsWith('_one'));

describe.each(['ko', 'ja', 'zh-Hant'])('%s', name => {
  const texts = textsIn(name);

  test('has every text, with the same slots as English', () => {
    const slotsIn = language =>
      Object.keys(language)
        .filter(key => keys.includes(key))
        .map(key => [key, slotsOf(language[key])]);
    expect(slotsIn(texts)).toEqual(slotsIn(en));
  });

  test('leaves nothing in English', () => {
    expect(keys.filter(key => texts[key] === en[key] && key !== 'ok')).toEqual(
      [],
    );
  });
});
