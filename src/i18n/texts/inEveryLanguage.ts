import type {Language} from '../../types/settings';

/** The other languages have no singular. */
type Translation<English> = Record<
  Exclude<keyof English, `${string}_one`>,
  string
>;

type Texts<English> = {
  [Each in Language]: Each extends 'en' ? English : Translation<English>;
};

/** One subject's texts. A key that a language lacks fails `tsc`. */
export const inEveryLanguage = <English>(
  texts: {en: English} & NoInfer<Texts<English>>,
): Texts<English> => texts;
