import {clamp} from '../../rules/numbers';
import {TOUCH_TARGET} from '../../theme/tokens';

/** Above and below the sheet, which leaves room for its shadow. */
export const SHEET_WINDOW_PADDING = {top: 4, bottom: 8};
/** The caption, the papers and the modes, at the usual text size. */
export const CONTROLS_HEIGHT = 122;
/** The tallest tools, the stickers'. Every mode leaves this much, so that the sheet keeps its size. */
const TOOLS_HEIGHT = 4 * TOUCH_TARGET;
/** The tallest tools when the stickers are in one row that scrolls. */
const COMPACT_TOOLS_HEIGHT = 2 * TOUCH_TARGET + 8;
/** The tools turn compact if the full ones would leave the sheet less than this. */
const ROOMY_SIDE = 260;
const MOST_AIR = 14;
const MARGIN = 16;
const NARROWEST_ROW = 328;
const EIGHT_TARGETS = 8 * TOUCH_TARGET;
const CHIP = 32;
/** The tools scroll rather than squeeze the sheet below this. */
const SMALLEST_SIDE = 180;
const SMALLEST_TYPED_TEXT = 13;

interface Room {
  width: number;
  height: number;
  isSideBySide: boolean;
  isTyping: boolean;
  isKeyboardUp: boolean;
  /** As measured. */
  controlsHeight: number;
  /** In sheet sides. */
  textSize: number;
}

export interface EditorLayout {
  side: number;
  /** How much of the sheet's height shows. Where that is less than all, it scrolls. */
  shown: number;
  /** True when the sheet takes the tools' room. */
  isTight: boolean;
  hasCompactTools: boolean;
  /** Spare height, for each of the gaps round the controls. */
  air: number;
  rowWidth: number;
  /** For rows of eight, whose outer pictures line up with the other rows. */
  gridWidth: number;
}

function rowsFor(
  side: number,
  width: number,
): Pick<EditorLayout, 'rowWidth' | 'gridWidth'> {
  const rowWidth = Math.min(width - 2 * MARGIN, Math.max(side, NARROWEST_ROW));
  const gridWidth = clamp(
    ((rowWidth - CHIP) * 8) / 7,
    Math.min(width, EIGHT_TARGETS),
    width,
  );
  return {rowWidth, gridWidth: Math.floor(gridWidth)};
}

export function editorLayout(room: Room): EditorLayout {
  const {width, isTyping} = room;
  const height =
    room.height - SHEET_WINDOW_PADDING.top - SHEET_WINDOW_PADDING.bottom;
  const panelWidth = NARROWEST_ROW + 2 * MARGIN;
  const widest = Math.floor(
    (room.isSideBySide ? width - panelWidth : width) - 2 * MARGIN,
  );
  const free = height - (room.isSideBySide ? 0 : room.controlsHeight);
  // A browser reports no keyboard, so a low window counts as one.
  const isLow = height - CONTROLS_HEIGHT - COMPACT_TOOLS_HEIGHT < SMALLEST_SIDE;
  const isTight =
    !room.isSideBySide && isTyping && (room.isKeyboardUp || isLow);
  const hasCompactTools =
    !room.isSideBySide && free - TOOLS_HEIGHT < Math.min(widest, ROOMY_SIDE);
  const aboveTools =
    free - (hasCompactTools ? COMPACT_TOOLS_HEIGHT : TOOLS_HEIGHT);
  const tallest =
    isTight || room.isSideBySide
      ? free
      : Math.max(aboveTools, Math.min(free, SMALLEST_SIDE));
  const shown = Math.floor(clamp(tallest, TOUCH_TARGET, widest));
  const isTooSmall = isTight && shown * room.textSize < SMALLEST_TYPED_TEXT;
  const side = isTooSmall ? widest : shown;
  return {
    side,
    shown,
    isTight,
    hasCompactTools,
    air: isTight ? 0 : Math.floor(clamp((aboveTools - side) / 4, 0, MOST_AIR)),
    ...(room.isSideBySide ? rowsFor(0, panelWidth) : rowsFor(side, width)),
  };
}
