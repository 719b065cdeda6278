import type {Point} from '../../types/note';
import {creaseOf, foldOver} from './crease';
import type {Crease} from './crease';
import type {FoldShape} from './foldShapes';
import {JAR_WIDTH} from './jar';
import {clamp, mix} from '../numbers';

/** Times are in milliseconds from the keep. Until the first, the sheet lies still while the jar appears. */
export const STILL_UNTIL = 120;
export const HALVED_BY = 560;
const QUARTERED_BY = 830;
const SHAPED_BY = 1040;
export const FALLS_FROM = 1060;
export const FOLD_DURATION = 1280;

/** Where the folded note is handed to the pile: inside the jar, under its mouth. */
export const DROP_POINT = {x: JAR_WIDTH / 2, y: 9, angle: 0.5};
/** The note takes its shape above the mouth, drawn larger than the notes inside. */
const HOVER = {y: -25, size: 1.6};
/** The side, in jar units, of the square that is tucked into a shape. */
const PACKET = 13;
/** How far the first flap has turned when its tip is at the tip of the sheet's curl. */
const CURLED = 0.1;

/** A sheet's top left corner and its side. */
export interface SheetPlace {
  x: number;
  y: number;
  side: number;
}

export interface FoldFrame extends FoldShape {
  /** Across a turning flap, from its crease to its tip. */
  bend: Point[];
  /** How much that flap is curved, from 0 to 1. */
  curl: number;
  /** How much of the fold shade lies on the last flap. */
  shade: number;
}

function phase(time: number, from: number, to: number): number {
  'worklet';
  const part = clamp((time - from) / (to - from), 0, 1);
  return part * part * (3 - 2 * part);
}

function box([halfWidth, halfHeight]: Point): Point[] {
  'worklet';
  return [
    [-halfWidth, -halfHeight],
    [halfWidth, -halfHeight],
    [halfWidth, halfHeight],
    [-halfWidth, halfHeight],
  ];
}

function morph(from: Point[], to: Point[], amount: number): Point[] {
  'worklet';
  return from.map(([x, y], i) => [
    mix(x, to[i][0] / PACKET, amount),
    mix(y, to[i][1] / PACKET, amount),
  ]);
}

function halve(size: Point, crease: Crease, turn: number): FoldFrame {
  'worklet';
  const {outline, flap} = foldOver(box(size), crease);
  const [cos, sin] = [Math.cos(crease.angle), Math.sin(crease.angle)];
  const tip = Math.min(...flap.map(([x, y]) => x * cos + y * sin));
  const bend = [crease.offset, tip].map((at): Point => [at * cos, at * sin]);
  return {
    outline,
    flap,
    bend,
    curl: Math.min(1, 12 * turn, 4 * (1 - turn)),
    shade: 0,
  };
}

function firstTurn(time: number): number {
  'worklet';
  return time > STILL_UNTIL
    ? mix(CURLED, 1, phase(time, STILL_UNTIL, HALVED_BY))
    : 0;
}

/** The bottom comes up first, so that the first words are the last to go. In half sides from the sheet's centre. */
export function firstCrease(time: number): Crease {
  'worklet';
  return creaseOf([1, 1], Math.PI / 2, firstTurn(time));
}

/** In half sides of the sheet, round the middle of what was left by the fold before. */
function foldPaper(time: number, shape: FoldShape): FoldFrame {
  'worklet';
  if (time < HALVED_BY) {
    return halve([1, 1], firstCrease(time), firstTurn(time));
  }
  if (time < QUARTERED_BY) {
    const turn = phase(time, HALVED_BY, QUARTERED_BY);
    return halve([1, 0.5], creaseOf([1, 0.5], Math.PI, turn), turn);
  }
  const shaped = phase(time, QUARTERED_BY, SHAPED_BY);
  const square = box([0.5, 0.5]);
  const withMidpoints = square.flatMap(([x, y], i): Point[] => [
    [x, y],
    [(x + square[(i + 1) % 4][0]) / 2, (y + square[(i + 1) % 4][1]) / 2],
  ]);
  return {
    outline: morph(withMidpoints, shape.outline, shaped),
    flap: morph(square, shape.flap, shaped),
    bend: square.slice(0, 2),
    curl: 0,
    shade: shaped,
  };
}

/** The folding note in jar units, from the flat sheet at `start` to its shape at the drop point. */
export function foldFrame(
  time: number,
  shape: FoldShape,
  start: SheetPlace,
): FoldFrame {
  'worklet';
  const paper = foldPaper(time, shape);
  const carried = phase(time, HALVED_BY, SHAPED_BY);
  const fallen =
    clamp((time - FALLS_FROM) / (FOLD_DURATION - FALLS_FROM), 0, 1) ** 2;
  // The point of the paper that is carried: the middle of the top half, then of its right half.
  const heldX =
    time < QUARTERED_BY ? phase(time, HALVED_BY, QUARTERED_BY) / 2 : 0;
  const heldY = time < HALVED_BY ? -0.5 : 0;
  const half = start.side / 2;
  const scale = mix(half, PACKET * mix(HOVER.size, 1, fallen), carried);
  const atX = mix(start.x + half, DROP_POINT.x, carried);
  const atY = mix(
    start.y + half / 2,
    mix(HOVER.y, DROP_POINT.y, fallen),
    carried,
  );
  const angle = mix(-0.14 * carried, DROP_POINT.angle, fallen);
  const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  const place = ([x, y]: Point): Point => [
    atX + (x - heldX) * cos - (y - heldY) * sin,
    atY + (x - heldX) * sin + (y - heldY) * cos,
  ];
  return {
    ...paper,
    outline: paper.outline.map(place),
    flap: paper.flap.map(place),
    bend: paper.bend.map(place),
  };
}
