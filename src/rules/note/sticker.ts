import type {PlacedSticker} from '../../types/note';
import {clamp, toThreeDecimals} from '../numbers';

export const MIN_STICKER_SCALE = 0.5;
export const MAX_STICKER_SCALE = 2;
/** In sheet sides, at scale 1. */
export const STICKER_SIZE = 0.2;
/** A centre stays this far in, so that there is always something to grab. */
const SHEET_MARGIN = 0.05;
const SMALLEST_REACH = 0.075;

export interface StickerChange {
  moveX?: number;
  moveY?: number;
  scaleBy?: number;
  turnBy?: number;
}

const onSheet = (position: number): number =>
  toThreeDecimals(clamp(position, SHEET_MARGIN, 1 - SHEET_MARGIN));

export const changeSticker = (
  sticker: PlacedSticker,
  {moveX = 0, moveY = 0, scaleBy = 1, turnBy = 0}: StickerChange,
): PlacedSticker => ({
  stickerId: sticker.stickerId,
  x: onSheet(sticker.x + moveX),
  y: onSheet(sticker.y + moveY),
  scale: toThreeDecimals(
    clamp(sticker.scale * scaleBy, MIN_STICKER_SCALE, MAX_STICKER_SCALE),
  ),
  rotation: toThreeDecimals((sticker.rotation + turnBy) % 360),
});

/** Half the side of the box in which a sticker takes a touch. */
export function reachOf({scale}: Pick<PlacedSticker, 'scale'>): number {
  'worklet';
  return Math.max(SMALLEST_REACH, 0.55 * STICKER_SIZE * scale);
}

/** The index of the topmost sticker whose box holds a point, or -1. */
export const stickerAt = (
  stickers: PlacedSticker[],
  x: number,
  y: number,
): number =>
  stickers
    .map(
      each =>
        Math.max(Math.abs(each.x - x), Math.abs(each.y - y)) <= reachOf(each),
    )
    .lastIndexOf(true);
