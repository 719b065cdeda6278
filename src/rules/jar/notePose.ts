import {FOLD_EDGE_WIDTH, FOLD_SHAPES} from './foldShapes';
import {JAR_CORNER, JAR_HEIGHT, JAR_WIDTH} from './jar';
import type {Vector} from './tilt';
import {clamp} from '../numbers';

/** Where a folded note is drawn, and how large. */
export interface Pose extends Vector {
  cos: number;
  sin: number;
  size: number;
}

/** No corner of any shape is further from its centre. */
const REACH = 10.5;
/** In the jar's round corners, a move away from one spot of the wall can meet another. */
const MOST_MOVES = 4;

/** The move that brings a point to at least `gap` from the inner wall, or null if it is. */
function wayIn(x: number, y: number, gap: number): Vector | null {
  'worklet';
  const outX = x - clamp(x, JAR_CORNER, JAR_WIDTH - JAR_CORNER);
  const outY = y - clamp(y, JAR_CORNER, JAR_HEIGHT - JAR_CORNER);
  const share = (JAR_CORNER - gap) / Math.sqrt(outX * outX + outY * outY) - 1;
  return share < -1e-4 ? {x: outX * share, y: outY * share} : null;
}

/** Moves a pose just enough that no corner of its shape cuts into the glass. */
export function keepInsideGlass(pose: Pose, spriteIndex: number): Pose {
  'worklet';
  const {outline} = FOLD_SHAPES[spriteIndex % FOLD_SHAPES.length];
  const cos = pose.cos * pose.size;
  const sin = pose.sin * pose.size;
  let isClear = !wayIn(pose.x, pose.y, REACH);
  for (let moves = 0; !isClear && moves < MOST_MOVES; moves++) {
    isClear = true;
    for (let i = 0; i < outline.length; i++) {
      const corner = outline[i];
      const move = wayIn(
        pose.x + corner[0] * cos - corner[1] * sin,
        pose.y + corner[0] * sin + corner[1] * cos,
        FOLD_EDGE_WIDTH,
      );
      if (move) {
        pose.x += move.x;
        pose.y += move.y;
        isClear = false;
      }
    }
  }
  return pose;
}
