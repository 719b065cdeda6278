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

/** New stickers spiral out from below the middle, so that they don't hide each other. */
export function newSticker(stickerId: string, placed: number): PlacedSticker {
  const distance = 0.16 * Math.sqrt(placed % 8);
  const angle = placed * 2.4;
  return changeSticker(
    {stickerId, x: 0.5, y: 0.6, scale: 1, rotation: 0},
    {
      moveX: distance * Math.cos(angle),
      moveY: 0.7 * distance * Math.sin(angle),
    },
  );
}

/** How far from its centre a sticker takes a touch. */
export const reachOf = (sticker: PlacedSticker): number =>
  Math.max(SMALLEST_REACH, 0.55 * STICKER_SIZE * sticker.scale);

/** The index of the topmost sticker under a point, or -1. */
export const stickerAt = (
  stickers: PlacedSticker[],
  x: number,
  y: number,
): number =>
  stickers
    .map(each => Math.hypot(each.x - x, each.y - y) <= reachOf(each))
    .lastIndexOf(true);
