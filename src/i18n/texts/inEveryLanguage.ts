import type {Language} from '../../types/settings';

type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many';
type Counted<Key> = Key extends `${infer Stem}_other` ? Stem : never;

/** Each language has the plural forms that it needs. A test checks which those are. */
type Translation<English> = Record<
  Exclude<keyof English, `${string}_one`>,
  string
> &
  Partial<Record<`${Counted<keyof English>}_${PluralForm}`, string>>;

type Texts<English> = {
  [Each in Language]: Each extends 'en' ? English : Translation<English>;
};

/** One subject's texts. A key that a language lacks fails `tsc`. */
export const inEveryLanguage = <English>(
  texts: {en: English} & NoInfer<Texts<English>>,
): Texts<English> => texts;
