import {drawableText, paragraphsOf} from './text';

export type Direction = 'ltr' | 'rtl';

export interface TextBlock {
  text: string;
  direction: Direction;
}

/** As many as a sheet holds at the last step. iOS can't hold the bitmap of a far taller block. */
const MOST_PARAGRAPHS = 14;
const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200e\u200f\u061c]/u;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** A paragraph runs the way of its first letter, as text fields have it. */
export function directionOf(paragraph: string): Direction {
  const [first = ''] = LETTER_OR_DIRECTION_MARK.exec(paragraph) ?? [];
  return RIGHT_TO_LEFT.test(first) ? 'rtl' : 'ltr';
}

/** What a sheet shows of a text, as runs of paragraphs that have one direction. */
export function textBlocks(text: string): TextBlock[] {
  const runs: {paragraphs: string[]; direction: Direction}[] = [];
  for (const paragraph of paragraphsOf(drawableText(text).trimEnd())) {
    const direction = directionOf(paragraph);
    const last = runs[runs.length - 1];
    if (
      last?.direction === direction &&
      last.paragraphs.length < MOST_PARAGRAPHS
    ) {
      last.paragraphs.push(paragraph);
    } else {
      runs.push({paragraphs: [paragraph], direction});
    }
  }
  return runs.map(({paragraphs, direction}) => ({
    // Browsers give an empty last line no height.
    text:
      paragraphs.join('\n') + (paragraphs[paragraphs.length - 1] ? '' : ' '),
    direction,
  }));
}
