import type {TextStyle} from 'react-native';
import {LINE_HEIGHT} from '../../rules/note/textLines';
import {FONTS} from '../../theme/fonts';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';

/**
 * Words are always laid out at this size and then scaled, so their lines break
 * alike on every sheet. It gives whole pixels at Android's densities.
 */
export const LAYOUT_FONT_SIZE = 32;
export const LAYOUT_LINE_HEIGHT = LAYOUT_FONT_SIZE * LINE_HEIGHT;

/** Shared by the editor's field and a kept note's text, so that both break their lines alike. */
export const SHEET_TEXT_PROPS = {
  allowFontScaling: false,
  textBreakStrategy: 'simple',
} as const;

/** A browser scrolls what is merely hidden to the caret, and the words would leave their ink. */
export const UNSCROLLED = {overflow: 'clip'};

export const sheetTextStyle = (
  {fontId, paperColor}: SheetContent,
  zoom = 1,
): TextStyle => ({
  fontSize: zoom * LAYOUT_FONT_SIZE,
  lineHeight: zoom * LAYOUT_LINE_HEIGHT,
  fontFamily: FONTS[fontId],
  color: PAPERS[paperColor].text,
  includeFontPadding: false,
  textAlignVertical: 'top',
});
