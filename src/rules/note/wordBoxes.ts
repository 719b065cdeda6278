import {widthOf} from './boxes';
import type {Box} from './boxes';
import {drawableText} from './text';
import {fitText} from './textFit';
import {LINE_HEIGHT, measureParagraphs, wrapLines} from './textLines';
import type {Writing} from './textLines';

/** Its box is as high as its line. */
export interface Letter extends Box {
  character: string;
}

/** The lines that the text fills up to `end`, blank ones too. */
function linesOn(
  writing: Writing,
  end?: number,
): {box: Box; letters: Letter[]}[] {
  const {size, lineWidth, left, top} = fitText(writing);
  const text = drawableText(writing.text.slice(0, end));
  const paragraphs = measureParagraphs({...writing, text}, 'drawn');
  return wrapLines(paragraphs, lineWidth).map(
    ({width, letters, direction}, row) => {
      const boxOf = (from: number, to: number): Box => ({
        left: left + (direction === 'rtl' ? lineWidth - to : from) * size,
        right: left + (direction === 'rtl' ? lineWidth - from : to) * size,
        top: top + row * size * LINE_HEIGHT,
        bottom: top + (row + 1) * size * LINE_HEIGHT,
      });
      return {
        box: boxOf(0, width),
        letters: letters.map(({character, from, to}) => ({
          character,
          ...boxOf(from, to),
        })),
      };
    },
  );
}

/** The paper that the words cover, a box for each line. */
export const wordBoxes = (writing: Writing): Box[] =>
  linesOn(writing)
    .map(({box}) => box)
    .filter(box => widthOf(box) > 0);

export const lettersOf = (writing: Writing): Letter[] =>
  linesOn(writing).flatMap(({letters}) => letters);

/** How far down the sheet a caret stands, in sheet sides. */
export function caretHeight(writing: Writing, caret: number): number {
  const {top, bottom} = linesOn(writing, caret).at(-1)!.box;
  return Math.min(1, (top + bottom) / 2);
}
