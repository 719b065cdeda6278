export const WALL_MARGIN = 10;
const COLUMN_GAP = 12;
const ROW_GAP = 14;
/** In points at the usual text size. Korean has the widest of both. */
const WIDEST_DATE = 98;
const WIDEST_DATE_AND_TIME = 160;

/** Worked out and never measured, so that the wall knows the place of rows that it hasn't drawn. */
export interface WallSizes {
  side: number;
  /** Where room is short, the time goes under the date, and then the date takes two lines. */
  captionLines: number;
  caption: number;
  row: number;
  heading: number;
}

export function wallSizes(width: number, fontScale: number): WallSizes {
  const side = Math.floor((width - 2 * WALL_MARGIN - COLUMN_GAP) / 2);
  const room = side / fontScale;
  const captionLines =
    room >= WIDEST_DATE_AND_TIME ? 1 : room >= WIDEST_DATE ? 2 : 3;
  const caption = Math.ceil(10 + 18 * fontScale * captionLines);
  return {
    side,
    captionLines,
    caption,
    row: caption + side + ROW_GAP,
    heading: Math.ceil(16 + 26 * fontScale),
  };
}
