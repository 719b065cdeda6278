import type {Point, Stroke} from '../../types/note';
import {clamp, toThreeDecimals} from '../numbers';

export type Pen = Omit<Stroke, 'points'>;

export const INK_COUNT = 4;
export const PEN_WIDTHS: readonly number[] = [1, 2];

/** All lengths are in sheet sides. */
const LINE_WIDTHS = [0.009, 0.022];
const ERASER_WIDTHS = [0.045, 0.1];
const SMALLEST_STEP = 0.003;
const LONGEST_STRAIGHT = 0.04;
const STRAIGHT_TOLERANCE = 0.0002;

export const lineWidthOf = ({
  width,
  eraser,
}: Pick<Stroke, 'width' | 'eraser'>): number =>
  (eraser ? ERASER_WIDTHS : LINE_WIDTHS)[width - 1];

/** Whether the middle point lies on the short straight way between the others. */
function addsNothing(from: Point, middle: Point, to: Point): boolean {
  'worklet';
  const [ax, ay] = [middle[0] - from[0], middle[1] - from[1]];
  const [bx, by] = [to[0] - middle[0], to[1] - middle[1]];
  const length = Math.hypot(ax + bx, ay + by);
  return (
    length <= LONGEST_STRAIGHT &&
    ax * bx + ay * by > 0 &&
    Math.abs(ax * by - ay * bx) <= STRAIGHT_TOLERANCE * length
  );
}

/** Extends a line in place, to at most `room` points. */
export function extendLine(
  points: Point[],
  x: number,
  y: number,
  room: number,
): void {
  'worklet';
  const point: Point = [
    toThreeDecimals(clamp(x, 0, 1)),
    toThreeDecimals(clamp(y, 0, 1)),
  ];
  const last = points[points.length - 1];
  if (
    last &&
    Math.hypot(point[0] - last[0], point[1] - last[1]) < SMALLEST_STEP
  ) {
    return;
  }
  if (
    points.length > 1 &&
    addsNothing(points[points.length - 2], last, point)
  ) {
    points[points.length - 1] = point;
  } else if (points.length < room) {
    points.push(point);
  }
}

/** Skia's path verbs, by their SVG letters. */
const VERBS = 'MLQ';
const [MOVE, LINE, CURVE] = [0, 1, 2];

/** The line as Skia's path commands, curved through the midpoints. One point makes a dot. */
export function smoothCommands(points: Point[]): number[][] {
  'worklet';
  if (points.length === 0) {
    return [[MOVE, 0, 0]];
  }
  const commands = [[MOVE, points[0][0], points[0][1]]];
  for (let i = 1; i < points.length - 1; i++) {
    const x = points[i][0];
    const y = points[i][1];
    const next = points[i + 1];
    commands.push([CURVE, x, y, (x + next[0]) / 2, (y + next[1]) / 2]);
  }
  const last = points[points.length - 1];
  commands.push([LINE, last[0], last[1]]);
  return commands;
}

/** The same line as an SVG path. */
export function smoothPath(points: Point[]): string {
  'worklet';
  return smoothCommands(points)
    .map(command => VERBS[command[0]] + command.slice(1).join(' '))
    .join('');
}
