// Which step a note takes is part of the stored format, so nothing here may change.
import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {paragraphsOf} from './text';
import {LINE_HEIGHT, TEXT_ROOM} from './textLines';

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

/** Whether a text seems to fit between the margins at a size, whatever its font. */
export function estimateFit(text: string): (size: number) => boolean {
  const paragraphs = paragraphsOf(text).map(wordWidths);
  return size =>
    countLines(paragraphs, TEXT_ROOM / size) * size * LINE_HEIGHT <= TEXT_ROOM;
}
