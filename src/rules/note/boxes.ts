import type {Stroke} from '../../types/note';
import {remembered} from '../remember';

/** In sheet sides. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = ({left, right}: Box): number => right - left;
export const heightOf = ({top, bottom}: Box): number => bottom - top;

export const sharedArea = (a: Box, b: Box): number =>
  Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)) *
  Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));

export const grown = (box: Box, by: number): Box => ({
  left: box.left - by,
  top: box.top - by,
  right: box.right + by,
  bottom: box.bottom + by,
});

export function boxRound(boxes: Box[]): Box {
  const round = {left: 1, top: 1, right: 0, bottom: 0};
  for (const {left, top, right, bottom} of boxes) {
    round.left = Math.min(round.left, left);
    round.top = Math.min(round.top, top);
    round.right = Math.max(round.right, right);
    round.bottom = Math.max(round.bottom, bottom);
  }
  return round;
}

/** Round its points, without the line's width. */
export const boxOfStroke = remembered(({points}: Stroke) =>
  boxRound(points.map(([x, y]) => ({left: x, top: y, right: x, bottom: y}))),
);
