import type {Note, Point} from '../../types/note';

/**
 * In jar units around the note's centre. An outline has eight corners and a
 * flap four, clockwise from the top left, so that a square can morph into them.
 */
export interface FoldShape {
  outline: Point[];
  flap: Point[];
}

// prettier-ignore
export const FOLD_SHAPES: FoldShape[] = [
  { // envelope
    outline: [[-8, -5], [0, -5], [8, -5], [8, 0], [8, 5], [0, 5], [-8, 5], [-8, 0]],
    flap: [[-8, -5], [8, -5], [0, 0.6], [0, 0.6]],
  },
  { // dog-ear
    outline: [[-7.4, -5.4], [1.8, -5.4], [4.6, -2.6], [7.4, 0.2], [7.4, 5.4], [0, 5.4], [-7.4, 5.4], [-7.4, 0]],
    flap: [[1.8, -5.4], [4.6, -2.6], [7.4, 0.2], [1.8, 0.2]],
  },
  { // boat
    outline: [[-4.6, -0.8], [0, -6.4], [4.6, -0.8], [10, -0.8], [5.6, 5.2], [-5.6, 5.2], [-10, -0.8], [-7, -0.8]],
    flap: [[0, -6.4], [4.6, -0.8], [0, -0.8], [-4.6, -0.8]],
  },
  { // knot
    outline: [[-3, -6], [3, -6], [9.8, 1.2], [5.2, 5.8], [0, 1.6], [-5.2, 5.8], [-9.8, 1.2], [-6.4, -2.4]],
    flap: [[-3, -6], [3, -6], [3.6, -2.4], [0, 1.6]],
  },
  { // pleat
    outline: [[-5.4, -5], [1, -4.9], [8.2, -4.7], [7, 0], [5.4, 5], [-1, 4.9], [-8.2, 4.7], [-7, 0]],
    flap: [[3.4, -4.83], [8.2, -4.7], [5.4, 5], [2.2, 4.95]],
  },
  { // heart
    outline: [[-4.2, -6], [0, -3], [4.2, -6], [8, -3.2], [7.4, 0.8], [0, 6.4], [-7.4, 0.8], [-8, -3.2]],
    flap: [[0, -3], [0, -3], [7.4, 0.8], [0, 6.4]],
  },
];

export const FOLD_EDGE_WIDTH = 0.38;

export const shapeIndexOf = (foldSeed: number): number =>
  Math.abs(foldSeed % FOLD_SHAPES.length);

/** One number for a paper and a fold shape. */
export const spriteIndexOf = (
  note: Pick<Note, 'paperColor' | 'foldSeed'>,
): number => note.paperColor * FOLD_SHAPES.length + shapeIndexOf(note.foldSeed);

export function polygonPath(corners: Point[]): string {
  'worklet';
  return `M${corners.map(corner => corner.join(' ')).join('L')}Z`;
}
