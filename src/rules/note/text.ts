import {
  collectGraphemes,
  countGraphemes,
  splitGraphemes,
} from 'unicode-segmenter/grapheme';

export const MAX_CHARACTERS = 200;
/** In UTF-16 units. The longest emoji has 15. */
const MAX_CHARACTER_UNITS = 64;
const HALF_A_PAIR = /[\ud800-\udbff]$/;

export interface TextRange {
  start: number;
  end: number;
}

export interface CutEdit {
  text: string;
  /** After what was let in. */
  caret: number;
}

export const countCharacters = countGraphemes;

export const paragraphsOf = (text: string): string[] => text.split(/\r\n?|\n/);

/** Cuts the characters that have grown past any real one: shaping their marks takes quadratic time. */
export function drawableText(text: string): string {
  if (text.length <= MAX_CHARACTER_UNITS) {
    return text;
  }
  const cut = collectGraphemes(text)
    .map(character =>
      character.length > MAX_CHARACTER_UNITS
        ? character.slice(0, MAX_CHARACTER_UNITS).replace(HALF_A_PAIR, '')
        : character,
    )
    .join('');
  // A cut character can join the next one.
  return cut === text ? text : drawableText(cut);
}

export function capText(text: string, limit = MAX_CHARACTERS): string {
  if (text.length <= limit) {
    return text;
  }
  let count = 0;
  let end = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ >= limit) {
      break;
    }
    end += character.length;
  }
  return text.slice(0, end);
}

/** The text before and after what an edit inserted. */
function surroundings(
  previous: string,
  next: string,
  selection: TextRange,
): [head: string, tail: string] {
  const head = previous.slice(0, selection.start);
  const tail = previous.slice(selection.end);
  if (next.startsWith(head) && next.slice(head.length).endsWith(tail)) {
    return [head, tail];
  }
  // The selection was reported late, or an input method rewrote text beside it.
  const before = collectGraphemes(previous);
  let start = 0;
  let from = 0;
  while (start < before.length && next.startsWith(before[start], from)) {
    from += before[start++].length;
  }
  let end = before.length;
  let to = next.length;
  while (end > start && next.slice(from, to).endsWith(before[end - 1])) {
    to -= before[--end].length;
  }
  return [next.slice(0, from), next.slice(to)];
}

const isWithinLimits = (text: string): boolean =>
  drawableText(capText(text)) === text;

/** Null for an edit within the limits. One past them loses the end of what it inserted. */
export function limitEdit(
  previous: string,
  next: string,
  selection: TextRange,
): CutEdit | null {
  if (isWithinLimits(next)) {
    return null;
  }
  const [head, tail] = surroundings(previous, next, selection);
  const room = MAX_CHARACTERS - countCharacters(tail);
  const start = drawableText(
    capText(next.slice(0, next.length - tail.length), room),
  );
  // Characters can join or part at the cut, which changes their number.
  const text =
    start.startsWith(head) && isWithinLimits(start + tail)
      ? start + tail
      : previous;
  return {text, caret: text.length - tail.length};
}
