import {drawableText} from './text';
import {fitText} from './textFit';
import {LINE_HEIGHT, measureParagraphs, wrapLines} from './textLines';
import type {Writing} from './textLines';

/** In sheet sides. */
export interface WordBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The boxes of the lines that the text fills up to `end`, blank ones too. */
function lineBoxes(writing: Writing, end?: number): WordBox[] {
  const {size, lineWidth, ...start} = fitText(writing);
  const text = drawableText(writing.text.slice(0, end));
  const paragraphs = measureParagraphs({...writing, text}, 'drawn');
  return wrapLines(paragraphs, lineWidth).map(({width, direction}, row) => {
    const left =
      start.left + (direction === 'rtl' ? lineWidth - width : 0) * size;
    const top = start.top + row * size * LINE_HEIGHT;
    return {
      left,
      top,
      right: left + width * size,
      bottom: top + size * LINE_HEIGHT,
    };
  });
}

/** The paper that the words cover, a box for each line. */
export const wordBoxes = (writing: Writing): WordBox[] =>
  lineBoxes(writing).filter(({left, right}) => right > left);

/** How far down the sheet a caret stands, in sheet sides. */
export function caretHeight(writing: Writing, caret: number): number {
  const boxes = lineBoxes(writing, caret);
  const {top, bottom} = boxes[boxes.length - 1];
  return Math.min(1, (top + bottom) / 2);
}
