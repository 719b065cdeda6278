import type {Stroke} from '../../types/note';
import {mix} from '../numbers';
import {remembered} from '../remember';
import {lineWidthOf} from './stroke';

/** Strokes touch where they share a cell of a grid with so many to a side. */
const CELLS = 100;

const cellAt = (place: number): number => Math.floor(place * CELLS);

const cellsUnder = remembered((stroke: Stroke): number[] => {
  const cells = new Set<number>();
  const reach = lineWidthOf(stroke) / 2;
  function dab(x: number, y: number): void {
    for (let row = cellAt(y - reach); row <= cellAt(y + reach); row++) {
      for (let cell = cellAt(x - reach); cell <= cellAt(x + reach); cell++) {
        // A line at the edge reaches past it, so rows are numbered well apart.
        cells.add(2 * CELLS * row + cell);
      }
    }
  }
  stroke.points.forEach(([x, y], i, points) => {
    const [lastX, lastY] = points[Math.max(0, i - 1)];
    const dabs = Math.hypot(x - lastX, y - lastY) / reach || 1;
    for (let done = 0; done < dabs; done++) {
      dab(mix(x, lastX, done / dabs), mix(y, lastY, done / dabs));
    }
  });
  return [...cells];
});

/** The ink strokes that touch one another, by their places in the drawing. */
export function inkGroups(drawing: Stroke[]): number[][] {
  const strokesIn = new Map<number, number[]>();
  const ungrouped = new Set<number>();
  drawing.forEach((stroke, index) => {
    for (const cell of stroke.eraser ? [] : cellsUnder(stroke)) {
      strokesIn.get(cell)?.push(index) ?? strokesIn.set(cell, [index]);
      ungrouped.add(index);
    }
  });
  const groups: number[][] = [];
  for (const first of ungrouped) {
    // The loop also visits what is added to the group on the way.
    const group = new Set([first]);
    for (const index of group) {
      ungrouped.delete(index);
      for (const cell of cellsUnder(drawing[index])) {
        strokesIn.get(cell)?.forEach(other => group.add(other));
        strokesIn.delete(cell);
      }
    }
    groups.push([...group]);
  }
  return groups;
}

const erasedCells = remembered(
  (drawing: Stroke[]) =>
    new Set(drawing.filter(({eraser}) => eraser).flatMap(cellsUnder)),
);

export function touchEraser(strokes: Stroke[], drawing: Stroke[]): boolean {
  const erased = erasedCells(drawing);
  return strokes.flatMap(cellsUnder).some(cell => erased.has(cell));
}
