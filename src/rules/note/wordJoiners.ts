import {collectGraphemes} from 'unicode-segmenter/grapheme';

const WORD_JOINER = '\u2060';
const HANGUL = /[\u1100-\u11ff\u3131-\u318e가-힣]/;
const KANA_OR_HAN = /[\u3041-\u30ff\u3400-\u9fff]/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const STARTS_NO_LINE =
  /[ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰ-ㇿーｧ-ｰ]/;

const belongTogether = (first: string, second: string): boolean =>
  STARTS_NO_LINE.test(second)
    ? first.trim() !== ''
    : HANGUL.test(first + second) &&
      LETTER_OR_DIGIT.test(first) &&
      LETTER_OR_DIGIT.test(second);

/** Forbids a break inside a Korean word, and before a small kana or ー. Only for what is shown: the joiners are never stored or typed. */
export const withJoiners = (text: string): string =>
  collectGraphemes(text)
    .map((character, i, all) =>
      belongTogether(all[i - 1] ?? '', character)
        ? WORD_JOINER + character
        : character,
    )
    .join('');

/** A field can keep Korean words whole only by a setting that would stop kana and Han from breaking too. */
export const canKeepAllWords = (text: string): boolean =>
  HANGUL.test(text) && !KANA_OR_HAN.test(text);
