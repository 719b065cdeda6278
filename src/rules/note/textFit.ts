import {collectGraphemes} from 'unicode-segmenter/grapheme';

/** All in sheet sides, so that a note looks the same at any size. */
export const TEXT_MARGIN = 0.07;
const TEXT_SIZES = [0.092, 0.078, 0.066, 0.057, 0.05];
const TEXT_ROOM = 1 - 2 * TEXT_MARGIN;
export const LINE_HEIGHT = 1.3;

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
 * The largest step at which the text fits, as a share of the sheet's side.
 * It is estimated rather than measured, so every screen picks the same step.
 */
export function fittedTextSize(text: string): number {
  const paragraphs = text.split(/\r\n?|\n/).map(wordWidths);
  const fits = (size: number): boolean =>
    countLines(paragraphs, TEXT_ROOM / size) * size * LINE_HEIGHT <= TEXT_ROOM;
  return TEXT_SIZES.find(fits) ?? TEXT_SIZES[TEXT_SIZES.length - 1];
}
