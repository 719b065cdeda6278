import type {TextStyle} from 'react-native';
import {
  LINE_HEIGHT,
  TEXT_MARGIN,
  fittedTextSize,
} from '../../rules/note/textFit';
import {FONTS} from '../../theme/fonts';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';

const SMALLEST_READABLE = 11;

/** Shared by the editor's field and a kept note's text, so that both break their lines alike. */
export const SHEET_TEXT_PROPS = {
  allowFontScaling: false,
  textBreakStrategy: 'simple',
} as const;

export function sheetTextStyle(
  {text, fontId, paperColor}: SheetContent,
  side: number,
): TextStyle {
  const fontSize = Math.max(SMALLEST_READABLE, fittedTextSize(text) * side);
  return {
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    fontFamily: FONTS[fontId],
    color: PAPERS[paperColor].text,
    padding: TEXT_MARGIN * side,
    // An iOS field ignores `padding` at the top.
    paddingTop: TEXT_MARGIN * side,
    includeFontPadding: false,
    textAlignVertical: 'top',
  };
}
