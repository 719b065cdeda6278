import type {Point} from '../../types/note';
import type {FoldShape} from './foldShapes';
import {JAR_WIDTH} from './jar';
import {clamp, mix} from '../numbers';

export const FOLD_DURATION = 560;

/** Where the sheet starts, in jar units. */
export const FOLD_START = {x: JAR_WIDTH / 2, y: 26, side: 104};
/** Where the folded note is handed to the pile: inside the jar, under its mouth. */
export const DROP_POINT = {x: JAR_WIDTH / 2, y: 9, angle: 0.5};
const PEAK_Y = -26;
const FOLDED_SIDE = 44;

/** The fold lies still until here, so that the written sheet can fade into it. */
export const WRITING_FADES_BY = 0.1;
const HALVED_BY = 0.34;
const QUARTERED_BY = 0.56;
const SHAPED_BY = 0.82;

/** A sheet's top left corner and its side. */
export interface SheetPlace {
  x: number;
  y: number;
  side: number;
}

export interface FoldFrame extends FoldShape {
  /** How much of the fold shade lies on the flap. */
  shade: number;
}

function phase(progress: number, from: number, to: number): number {
  'worklet';
  const part = clamp((progress - from) / (to - from), 0, 1);
  return part * part * (3 - 2 * part);
}

function box(left: number, top: number, right: number, low: number): Point[] {
  'worklet';
  return [
    [left, top],
    [right, top],
    [right, low],
    [left, low],
  ];
}

function morph(from: Point[], to: Point[], amount: number): Point[] {
  'worklet';
  return from.map(([x, y], i) => [
    mix(x, to[i][0], amount),
    mix(y, to[i][1], amount),
  ]);
}

/** The paper around its own centre: halved, quartered, then tucked into its shape. */
function foldPaper(progress: number, shape: FoldShape): FoldFrame {
  'worklet';
  const shrunk = phase(progress, WRITING_FADES_BY, QUARTERED_BY);
  const half = mix(FOLD_START.side, FOLDED_SIDE, shrunk) / 2;
  const quarter = half / 2;
  if (progress < QUARTERED_BY) {
    const isFirst = progress < HALVED_BY;
    const turn = isFirst
      ? phase(progress, WRITING_FADES_BY, HALVED_BY)
      : phase(progress, HALVED_BY, QUARTERED_BY);
    const shade = Math.sin(Math.PI * turn);
    const crease = -quarter * turn;
    const tip = crease - half * Math.cos(Math.PI * turn);
    const flare = 1 + 0.14 * shade;
    if (isFirst) {
      const flap = box(-half, tip, half, crease);
      flap[0][0] *= flare;
      flap[1][0] *= flare;
      return {outline: box(-half, crease, half, crease + half), flap, shade};
    }
    const flap = box(tip, -quarter, crease, quarter);
    flap[0][1] *= flare;
    flap[3][1] *= flare;
    return {
      outline: box(crease, -quarter, crease + half, quarter),
      flap,
      shade,
    };
  }
  const shaped = phase(progress, QUARTERED_BY, SHAPED_BY);
  const square = box(-quarter, -quarter, quarter, quarter);
  const withMidpoints = square.flatMap((corner, i) => [
    corner,
    ...morph([corner], [square[(i + 1) % 4]], 0.5),
  ]);
  return {
    outline: morph(withMidpoints, shape.outline, shaped),
    flap: morph(square, shape.flap, shaped),
    shade: shaped,
  };
}

/** The folding note in jar units, from the flat sheet at 0 to its shape at the drop point at 1. */
export function foldFrame(progress: number, shape: FoldShape): FoldFrame {
  'worklet';
  const {outline, flap, shade} = foldPaper(progress, shape);
  const risen = phase(progress, WRITING_FADES_BY, SHAPED_BY);
  const fallen = clamp((progress - SHAPED_BY) / (1 - SHAPED_BY), 0, 1) ** 2;
  const centreY = mix(mix(FOLD_START.y, PEAK_Y, risen), DROP_POINT.y, fallen);
  const angle = DROP_POINT.angle * phase(progress, QUARTERED_BY, 1);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const place = ([x, y]: Point): Point => [
    DROP_POINT.x + x * cos - y * sin,
    centreY + x * sin + y * cos,
  ];
  return {outline: outline.map(place), flap: flap.map(place), shade};
}

/** From shut at 0 to wide open at 1, and shut again behind the note. */
export function lidOpening(progress: number): number {
  'worklet';
  return phase(progress, 0.3, 0.65) - phase(progress, 0.92, 1);
}
