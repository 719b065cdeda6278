import type {Point} from '../../types/note';
import {clamp} from '../numbers';
import {FOLD_SHAPES} from './foldShapes';
import {posesOf} from './pile';
import type {LooseNote, Pile} from './pile';

/** How far a point is from a polygon; 0 inside it. */
function distanceTo(corners: Point[], [x, y]: Point): number {
  let isInside = false;
  const distances = corners.map(([fromX, fromY], i) => {
    const [toX, toY] = corners[(i + 1) % corners.length];
    const [dx, dy] = [toX - fromX, toY - fromY];
    if (fromY > y !== toY > y && x < fromX + ((y - fromY) / dy) * dx) {
      isInside = !isInside;
    }
    const along = ((x - fromX) * dx + (y - fromY) * dy) / (dx * dx + dy * dy);
    const share = clamp(along, 0, 1);
    return Math.hypot(x - fromX - share * dx, y - fromY - share * dy);
  });
  return isInside ? 0 : Math.min(...distances);
}

/** The topmost loose note under a point of the jar, or else the nearest within `reach`. */
export function touchedNote(
  pile: Pile,
  [x, y]: Point,
  reach: number,
): LooseNote | undefined {
  const distances = posesOf(pile).map((pose, n) => {
    const {outline} =
      FOLD_SHAPES[pile.notes[n].spriteIndex % FOLD_SHAPES.length];
    const [dx, dy] = [x - pose.x, y - pose.y];
    return distanceTo(outline, [
      dx * pose.cos + dy * pose.sin,
      dy * pose.cos - dx * pose.sin,
    ]);
  });
  const nearest = Math.min(...distances);
  // Later notes are drawn on top.
  return nearest <= reach
    ? pile.notes[distances.lastIndexOf(nearest)]
    : undefined;
}
