export const WALL_MARGIN = 10;
const COLUMN_GAP = 12;
const ROW_GAP = 14;
const LARGEST_ON_ONE_LINE = 1.1;

/** Worked out and never measured, so that the wall knows the place of rows that it hasn't drawn. */
export interface WallSizes {
  side: number;
  /** Large text puts a note's day and time on two lines. */
  hasTwoLines: boolean;
  caption: number;
  row: number;
  heading: number;
}

export function wallSizes(width: number, fontScale: number): WallSizes {
  const side = Math.floor((width - 2 * WALL_MARGIN - COLUMN_GAP) / 2);
  const hasTwoLines = fontScale > LARGEST_ON_ONE_LINE;
  const caption = Math.ceil(10 + 18 * fontScale * (hasTwoLines ? 2 : 1));
  return {
    side,
    hasTwoLines,
    caption,
    row: caption + side + ROW_GAP,
    heading: Math.ceil(16 + 26 * fontScale),
  };
}
