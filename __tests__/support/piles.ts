import {FOLD_SHAPES} from '../../src/rules/jar/foldShapes';
import {JAR_CORNER, JAR_HEIGHT, JAR_WIDTH} from '../../src/rules/jar/jar';

export const looseNotes = (count, first = 0) =>
  Array.from({length: count}, (_, i) => ({
    id: `note-${first + i}`,
    spriteIndex: ((first + i) * 7) % 48,
  }));

/** Points of a shape, placed in the jar. */
export const posed = (points, {x, y, cos, sin, size}) =>
  points.map(([a, b]) => [
    x + size * (a * cos - b * sin),
    y + size * (a * sin + b * cos),
  ]);

export const shapeOf = spriteIndex =>
  FOLD_SHAPES[spriteIndex % FOLD_SHAPES.length];

/** How far a point is past the glass's inner wall; negative inside. */
export function pastWall([x, y]) {
  const outX = Math.abs(x - JAR_WIDTH / 2) - (JAR_WIDTH / 2 - JAR_CORNER);
  const outY = Math.abs(y - JAR_HEIGHT / 2) - (JAR_HEIGHT / 2 - JAR_CORNER);
  return Math.hypot(Math.max(outX, 0), Math.max(outY, 0)) - JAR_CORNER;
}

export const overhang = (spriteIndex, pose) =>
  Math.max(...posed(shapeOf(spriteIndex).outline, pose).map(pastWall));
