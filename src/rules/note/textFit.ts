import {WIDE_SCRIPTS} from './glyphWidths';
import {fitShortNote} from './shortNoteFit';
import {drawableText, paragraphsOf} from './text';
import {estimateFit} from './textEstimate';
import {
  LINE_HEIGHT,
  TEXT_MARGIN,
  TEXT_ROOM,
  measureParagraphs,
  wrapLines,
} from './textLines';
import type {Paragraph, TextFit, Writing} from './textLines';

const FROM_THE_TOP = {left: TEXT_MARGIN, top: TEXT_MARGIN};

/** A line is as wide as Chromium makes it on a sheet of 358 points, where it rounds the size down. */
const STEPS: TextFit[] = [
  {size: 0.092, lineWidth: 9.3527},
  {size: 0.078, lineWidth: 11.0337},
  {size: 0.066, lineWidth: 13.0419},
  {size: 0.057, lineWidth: 15.1007},
  {size: 0.05, lineWidth: 17.2109},
].map(step => ({...step, ...FROM_THE_TOP}));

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
  return {size: TEXT_ROOM / lineWidth, lineWidth, ...FROM_THE_TOP};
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
function largestFit({text, fontId, isAlone}: Writing): TextFit {
  const drawable = drawableText(text);
  const words = {text: drawable.trimEnd(), fontId, isAlone};
  const blankLines = paragraphsOf(drawable.slice(words.text.length)).length - 1;
  const large =
    isAlone && fitShortNote(measureParagraphs(words, 'drawn'), blankLines);
  if (large) {
    return large;
  }
  const seemsToFit = estimateFit(drawable);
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
export function fitText({text, fontId, isAlone}: Writing): TextFit {
  if (
    last?.text !== text ||
    last.fontId !== fontId ||
    last.isAlone !== isAlone
  ) {
    last = {text, fontId, isAlone, fit: largestFit({text, fontId, isAlone})};
  }
  return last.fit;
}
