/** A passcode is its digits; a pattern is its dots, numbered 0 to 8 by rows. */
export const SHORTEST_CODE = 4;
export const LONGEST_PASSCODE = 6;
export const PATTERN_SIDE = 3;

export const rowOf = (dot: number): number => Math.floor(dot / PATTERN_SIDE);
export const columnOf = (dot: number): number => dot % PATTERN_SIDE;

/** Adds a dot to a pattern, after any unused dot that the line crosses on its way. */
export function extendPattern(pattern: number[], dot: number): number[] {
  if (pattern.includes(dot)) {
    return pattern;
  }
  const last = pattern[pattern.length - 1] ?? dot;
  const rows = rowOf(last) + rowOf(dot);
  const columns = columnOf(last) + columnOf(dot);
  const middle = (last + dot) / 2;
  const crosses = last !== dot && rows % 2 === 0 && columns % 2 === 0;
  return crosses && !pattern.includes(middle)
    ? [...pattern, middle, dot]
    : [...pattern, dot];
}

/** The dot near a point of the grid, whose side is 1; null between dots. */
export function dotAt(x: number, y: number): number | null {
  const column = Math.floor(x * PATTERN_SIDE);
  const row = Math.floor(y * PATTERN_SIDE);
  const isInside = Math.min(x, y) >= 0 && Math.max(x, y) < 1;
  const offCentre = Math.hypot(
    x * PATTERN_SIDE - column - 0.5,
    y * PATTERN_SIDE - row - 0.5,
  );
  return isInside && offCentre <= 0.33 ? row * PATTERN_SIDE + column : null;
}
