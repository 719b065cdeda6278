import 'intl-pluralrules';
import {LANGUAGES} from '../types/settings';
import {textsIn} from './texts';

const en = textsIn('en');
const slotsOf = text => (text.match(/{{.+?}}/g) ?? []).sort();
const keys = Object.keys(en).filter(key => !key.endsWith('_one'));

describe.each(LANGUAGES.filter(language => language !== 'en'))('%s', name => {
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

test.each(LANGUAGES)(
  '%s has each plural form that it uses, for every count',
  language => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const forms = keys
      .filter(key => key.endsWith('_other'))
      .flatMap(key =>
        pluralCategories.map(form => key.replace(/other$/, form)),
      );
    expect(
      Object.keys(textsIn(language))
        .filter(key => key.includes('_'))
        .sort(),
    ).toEqual(forms.sort());
  },
);
