import {sum} from '../numbers';
import {LINE_HEIGHT, TEXT_ROOM, wrapLines} from './textLines';
import type {Line, Paragraph, TextFit} from './textLines';

/** In sheet sides: for at most one line, two, three and four. */
const SIZES = [0.22, 0.17, 0.14, 0.115];
/** A block looks centred when it is a little above the middle. */
const MIDDLE = 0.47;
/** In ems: beyond the longest line, for a device that sets it a little wider. */
const LEAST_SLACK = 0.15;

/** The lines' room ends at the sheet's margin, so words that a device sets otherwise wrap and are never cut. */
function centred(lines: Line[], size: number): TextFit {
  const room = TEXT_ROOM / size;
  const ways = new Set(
    lines.filter(({width}) => width > 0).map(({direction}) => direction),
  );
  const block =
    ways.size > 1 ? room : Math.max(...lines.map(({width}) => width));
  const slack = Math.max(LEAST_SLACK, (room - block) / 2);
  return {
    size,
    lineWidth: block + slack,
    left: (1 - block * size) / 2 - (ways.has('ltr') ? 0 : slack * size),
    top: MIDDLE - (lines.length * size * LINE_HEIGHT) / 2,
  };
}

/**
 * A few words, as large as they go with none split. Undefined for more than a few.
 * Blank lines after them aren't centred, but stay on the sheet for the caret.
 */
export function fitShortNote(
  paragraphs: Paragraph[],
  blankLines: number,
): TextFit | undefined {
  const widestWord = Math.max(
    ...paragraphs.flatMap(({words}) =>
      words.map(({advances}) => sum(advances)),
    ),
  );
  for (const [step, size] of SIZES.entries()) {
    const lines = wrapLines(paragraphs, TEXT_ROOM / size);
    const fit = centred(lines, size);
    if (
      lines.length <= step + 1 &&
      widestWord * size <= TEXT_ROOM &&
      fit.top + (lines.length + blankLines) * size * LINE_HEIGHT <= 1
    ) {
      return fit;
    }
  }
}
