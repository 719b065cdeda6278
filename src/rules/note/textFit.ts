import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {drawableText, paragraphsOf} from './text';
import {LINE_HEIGHT, TEXT_ROOM} from './textLines';
import type {Writing} from './textLines';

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

/** In ems, a little over the widest of the five fonts, so that estimates err small. */
function widthOf(character: string): number {
  if (character > '\u036f') {
    return /^[\u2600-\u27bf\ud800-\udbff]/.test(character) ? 1.3 : 0.98;
  }
  if (/[ ijl.,:;!']/.test(character)) {
    return 0.33;
  }
  if (/[MW@%&]/.test(character)) {
    return 0.82;
  }
  return /[A-Zmw]/.test(character) ? 0.63 : 0.5;
}

/** The widths of the runs that stay on one line where they can. */
function wordWidths(paragraph: string): number[] {
  const widths: number[] = [];
  let mayBreak = true;
  for (const character of collectGraphemes(paragraph)) {
    const standsAlone = character >= '\u2e80' && !/[가-힣]/.test(character);
    if (mayBreak || standsAlone) {
      widths.push(0);
    }
    widths[widths.length - 1] += widthOf(character);
    mayBreak = standsAlone || character === ' ';
  }
  return widths;
}

function countLines(paragraphs: number[][], lineWidth: number): number {
  let lines = 0;
  for (const words of paragraphs) {
    let used = 0;
    lines++;
    for (const width of words) {
      if (used > 0 && used + width > lineWidth) {
        lines++;
        used = 0;
      }
      for (used += width; used > lineWidth; used -= lineWidth) {
        lines++;
      }
    }
  }
  return lines;
}

/**
 * The largest step at which the text fits.
 * It is estimated rather than measured, so every screen picks the same step.
 */
export function fitText({text}: Writing): TextFit {
  const paragraphs = paragraphsOf(drawableText(text)).map(wordWidths);
  const fits = ({size}: TextFit): boolean =>
    countLines(paragraphs, TEXT_ROOM / size) * size * LINE_HEIGHT <= TEXT_ROOM;
  return STEPS.find(fits) ?? STEPS[STEPS.length - 1];
}

/** In sheet sides. */
export const fittedTextSize = (writing: Writing): number =>
  fitText(writing).size;
