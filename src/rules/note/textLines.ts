import {LineBreaker} from 'css-line-break';
import {collectGraphemes} from 'unicode-segmenter/grapheme';
import type {SheetContent} from '../../types/note';
import {sum} from '../numbers';
import {advanceOf} from './glyphWidths';
import type {Widths} from './glyphWidths';
import {paragraphsOf} from './text';
import {directionOf} from './textBlocks';
import type {Direction} from './textBlocks';
import {withJoiners} from './wordJoiners';

export interface Writing extends Pick<SheetContent, 'text' | 'fontId'> {
  /** Words with no marks are set to suit themselves. Under marks, their layout is part of the stored format. */
  isAlone?: boolean;
}

/** How a text lies on the sheet. Its `lineWidth` is in ems, and the rest in sheet sides. */
export interface TextFit {
  size: number;
  lineWidth: number;
  left: number;
  top: number;
}

/** In sheet sides, so that a note looks the same at any size. */
export const TEXT_MARGIN = 0.07;
export const TEXT_ROOM = 1 - 2 * TEXT_MARGIN;
export const LINE_HEIGHT = 1.3;
export const SPACE = ' ';

/** What lies between two chances to break a line. Lengths are in ems. */
interface Word {
  characters: string[];
  advances: number[];
  /** The blanks after it, which may hang over a line's end. */
  gap: number;
  endsLine: boolean;
}

export interface Paragraph {
  words: Word[];
  direction: Direction;
}

export interface Line {
  /** In ems; 0 for a blank line. */
  width: number;
  /** Where each starts and ends along the line. A space with no width stands round each word. */
  letters: {character: string; from: number; to: number}[];
  direction: Direction;
}

function measureWords(
  paragraph: string,
  fontId: number,
  widths: Widths,
): Word[] {
  const words: Word[] = [];
  // Chromium starts no line with a wave dash. The breaker would, but not with a middle dot.
  const breaker = LineBreaker(
    widths === 'drawn' ? paragraph.replace(/〜/g, '・') : paragraph,
  );
  let start = 0;
  let previous = '';
  const measure = (characters: string[]): number[] =>
    characters.map(character => {
      const advance = advanceOf(character, previous, fontId, widths);
      previous = character;
      return advance;
    });
  for (let next = breaker.next(); !next.done; next = breaker.next()) {
    const run = paragraph.slice(start, (start += next.value.slice().length));
    const word = run.trimEnd();
    const characters = collectGraphemes(word);
    words.push({
      characters,
      advances: measure(characters),
      gap: sum(measure(collectGraphemes(run.slice(word.length)))),
      endsLine: next.value.required && word !== run,
    });
  }
  return words;
}

export const measureParagraphs = (
  {text, fontId, isAlone}: Writing,
  widths: Widths,
): Paragraph[] =>
  paragraphsOf(isAlone ? withJoiners(text) : text).map(paragraph => ({
    words: measureWords(paragraph, fontId, widths),
    direction: directionOf(paragraph),
  }));

/** Fills each line in turn, as browsers and phones do. A word wider than a line is split. */
export function wrapLines(paragraphs: Paragraph[], lineWidth: number): Line[] {
  const lines: Line[] = [];
  for (const {words, direction} of paragraphs) {
    let used = 0;
    const startLine = (): void => {
      lines.push({width: 0, letters: [], direction});
      used = 0;
    };
    const put = (character: string, advance = 0): void => {
      const from = used;
      used += advance;
      lines[lines.length - 1].letters.push({character, from, to: used});
    };
    startLine();
    put(SPACE);
    for (const {characters, advances, gap, endsLine} of words) {
      if (used > 0 && used + sum(advances) > lineWidth) {
        startLine();
      }
      for (const [i, advance] of advances.entries()) {
        if (used > 0 && used + advance > lineWidth) {
          startLine();
        }
        put(characters[i], advance);
        lines[lines.length - 1].width = used;
      }
      if (gap > 0) {
        put(SPACE);
      }
      used = endsLine ? Infinity : used + gap;
    }
    put(SPACE);
  }
  return lines;
}
