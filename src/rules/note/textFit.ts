import {WIDE_SCRIPTS} from './glyphWidths';
import {drawableText} from './text';
import {estimateFit} from './textEstimate';
import {
  LINE_HEIGHT,
  TEXT_MARGIN,
  TEXT_ROOM,
  measureParagraphs,
  wrapLines,
} from './textLines';
import type {Paragraph, Writing} from './textLines';

export interface TextFit {
  /** In sheet sides. */
  size: number;
  /** In ems. */
  lineWidth: number;
}

/** A line is as wide as Chromium makes it on a sheet of 358 points, where it rounds the size down. */
const STEPS: TextFit[] = [
  {size: 0.092, lineWidth: 9.3527},
  {size: 0.078, lineWidth: 11.0337},
  {size: 0.066, lineWidth: 13.0419},
  {size: 0.057, lineWidth: 15.1007},
  {size: 0.05, lineWidth: 17.2109},
];

const LAST_STEP = STEPS[STEPS.length - 1];

/** Measured widths can be this much too great. A kept note shrinks only if it runs off the sheet even so. */
const WIDTH_ERROR_ALLOWANCE = 1.003;

/** The largest size below the steps at which every line lies between the margins. */
function shrunkToFit(paragraphs: Paragraph[]): TextFit {
  let rows = Math.max(
    paragraphs.length,
    Math.ceil(TEXT_ROOM / LAST_STEP.size / LINE_HEIGHT),
  );
  // The room is square: a line is as wide as its rows are high.
  while (wrapLines(paragraphs, rows * LINE_HEIGHT).length > rows) {
    rows++;
  }
  const lineWidth = rows * LINE_HEIGHT;
  return {size: TEXT_ROOM / lineWidth, lineWidth};
}

const isInSight = (
  paragraphs: Paragraph[],
  {size, lineWidth}: TextFit,
): boolean =>
  TEXT_MARGIN + wrapLines(paragraphs, lineWidth).length * size * LINE_HEIGHT <=
  1;

const firstInSight = (paragraphs: Paragraph[], steps: TextFit[]): TextFit =>
  steps.find(step => isInSight(paragraphs, step)) ?? shrunkToFit(paragraphs);

/**
 * The largest step that the estimate allows and at which no word passes the
 * sheet's bottom edge. Nothing is measured on screen, so every screen agrees.
 */
function largestFit({text, fontId}: Writing): TextFit {
  const drawable = drawableText(text);
  const seemsToFit = estimateFit(drawable);
  const words = {text: drawable.trimEnd(), fontId};
  const fit = firstInSight(
    measureParagraphs(words, 'stored'),
    STEPS.filter(step => step === LAST_STEP || seemsToFit(step.size)),
  );
  if (!WIDE_SCRIPTS.test(text)) {
    return fit;
  }
  const paragraphs = measureParagraphs(words, 'drawn');
  return isInSight(paragraphs, {
    ...fit,
    lineWidth: WIDTH_ERROR_ALLOWANCE * fit.lineWidth,
  })
    ? fit
    : firstInSight(
        paragraphs,
        STEPS.filter(({size}) => size < fit.size),
      );
}

let last: (Writing & {fit: TextFit}) | undefined;

/** Remembered, since the editor's layout, sheet and caret all ask about each new letter. */
export function fitText({text, fontId}: Writing): TextFit {
  if (last?.text !== text || last.fontId !== fontId) {
    last = {text, fontId, fit: largestFit({text, fontId})};
  }
  return last.fit;
}

/** In sheet sides. */
export const fittedTextSize = (writing: Writing): number =>
  fitText(writing).size;
