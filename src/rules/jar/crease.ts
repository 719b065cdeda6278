import type {Point} from '../../types/note';

/** The line `offset` from the origin in the direction `angle`. What lies beyond it is folded back. */
export interface Crease {
  angle: number;
  offset: number;
}

export interface Folded {
  outline: Point[];
  flap: Point[];
}

/**
 * A hand halves a rectangle round the origin by pulling the side in the direction `angle`
 * over, a corner first. `turn` runs from flat at 0 to halved at 1.
 */
export function creaseOf(
  [halfWidth, halfHeight]: Point,
  angle: number,
  turn: number,
): Crease {
  'worklet';
  // Short of flat, so that there is always a flap to draw.
  const left = Math.min(1 - turn, 0.9999);
  const leaning = angle - (Math.PI / 4) * left ** 1.4;
  const toCorner =
    halfWidth * Math.abs(Math.cos(leaning)) +
    halfHeight * Math.abs(Math.sin(leaning));
  return {angle: leaning, offset: toCorner * left};
}

/** What stays of a convex paper, and the rest of it mirrored in the crease. */
export function foldOver(corners: Point[], {angle, offset}: Crease): Folded {
  'worklet';
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const outline: Point[] = [];
  const flap: Point[] = [];
  corners.forEach(([x, y], i) => {
    const [nextX, nextY] = corners[(i + 1) % corners.length];
    const past = x * cos + y * sin - offset;
    const nextPast = nextX * cos + nextY * sin - offset;
    if (past > 0) {
      flap.push([x - 2 * past * cos, y - 2 * past * sin]);
    } else {
      outline.push([x, y]);
    }
    if (past > 0 !== nextPast > 0) {
      const share = past / (past - nextPast);
      const onCrease: Point = [
        x + (nextX - x) * share,
        y + (nextY - y) * share,
      ];
      outline.push(onCrease);
      flap.push(onCrease);
    }
  });
  return {outline, flap};
}
