import {boxRound, heightOf, widthOf} from './boxes';
import type {Box} from './boxes';
import type {TextRange} from './text';
import {SPACE} from './textLines';
import type {Letter} from './wordBoxes';

// All lengths are in line heights.
/** How far the middle of a mark can be above that of its words, and below, as a second underline is. */
const HIGHEST = 0.3;
const LOWEST = 0.95;
/** A mark that misses the middle of its words must be flat, and one that holds it no more than a generous ring. */
const TALLEST_LINE = 0.6;
const TALLEST_RING = 3;
/** A mark can be twice as wide as its words, and this much more. */
const OVERHANG = 1;

const middleOf = ({top, bottom}: Box): number => (top + bottom) / 2;

/** A ring often takes in a letter of the next word, so words that are mostly outside it are left out. */
function wholeWordsOf(marked: Letter[], letters: Letter[]): Letter[] {
  const words: Letter[][] = [];
  letters.forEach(letter =>
    letter.character === SPACE ? words.push([]) : words.at(-1)!.push(letter),
  );
  const whole = words.flatMap(word => {
    const inside = word.filter(letter => marked.includes(letter));
    return inside.length > word.length / 2 ? inside : [];
  });
  return whole.length > 0 ? whole : marked;
}

/** The letters of one line that ink in this box rings, underlines or strikes out. Undefined for a drawing. */
export function markedWords(
  ink: Box,
  letters: Letter[],
): TextRange | undefined {
  const line = heightOf(letters[0]);
  const across = letters.filter(({character, left, right}) => {
    const centre = (left + right) / 2;
    return character !== SPACE && centre > ink.left && centre < ink.right;
  });
  const held = across.filter(
    each => middleOf(each) > ink.top && middleOf(each) < ink.bottom,
  );
  const near = (held.length > 0 ? held : across).filter(letter => {
    const below = (middleOf(ink) - middleOf(letter)) / line;
    return below > -(held.length > 0 ? LOWEST : HIGHEST) && below < LOWEST;
  });
  const marked = near.filter(({top}) => top === near.at(-1)!.top);
  const isAnnotation =
    marked.length > 0 &&
    marked.length >= held.length &&
    heightOf(ink) <= line * (held.length > 0 ? TALLEST_RING : TALLEST_LINE) &&
    widthOf(ink) <= 2 * widthOf(boxRound(marked)) + line * OVERHANG;
  if (isAnnotation) {
    const words = wholeWordsOf(marked, letters);
    return {
      start: letters.indexOf(words[0]),
      end: letters.indexOf(words.at(-1)!) + 1,
    };
  }
}
