import type {Marks, PlacedSticker, Stroke} from '../../types/note';
import {clamp, distance, sum, toThreeDecimals} from '../numbers';
import type {Spot} from '../numbers';
import {remembered} from '../remember';
import {grown, sharedArea} from './boxes';
import type {Box} from './boxes';
import {hasMarks} from './note';
import {STICKER_SIZE, reachOf} from './sticker';

/** All lengths are in sheet sides. */
const MIDDLE = {x: 0.5, y: 0.5};
const LOWER_LEFT = {x: 0.18, y: 0.82};
const AIR_ROUND_WORDS = 0.03;
/** Words that come later fill the sheet from the top, so a step up counts for more than one across. */
const RISE_WEIGHT = 4;
/** Where a centre can be with a whole new sticker on the sheet. */
const PLACES = Array.from({length: 39}, (_, i) =>
  toThreeDecimals(0.12 + 0.02 * i),
);
const SPOTS = PLACES.flatMap(y => PLACES.map(x => ({x, y})));
/** However full the sheet, a sticker keeps this far from the centre of another. */
const LEAST_APART = 0.03;
/** Covering words costs more than covering ink or a sticker, since they become unreadable. */
const WORDS_WEIGHT = 3;
/** How far a picture hides letters, at scale 1. Neither fills the corners of its box. */
const HIDING_REACH = 0.4 * STICKER_SIZE;

const INK_GRID = 10;

const boxAt = ({x, y}: Spot, reach: number): Box =>
  grown({left: x, top: y, right: x, bottom: y}, reach);

/** The squares of a coarse grid that a line passes through. */
const inkBoxes = remembered((drawing: Stroke[]): Box[] => {
  const cellOf = (place: number): number =>
    Math.min(INK_GRID - 1, Math.floor(place * INK_GRID));
  const cells = new Set(
    drawing
      .filter(({eraser}) => !eraser)
      .flatMap(({points}) =>
        points.map(([x, y]) => cellOf(y) * INK_GRID + cellOf(x)),
      ),
  );
  return [...cells].map(cell => {
    const left = (cell % INK_GRID) / INK_GRID;
    const top = Math.floor(cell / INK_GRID) / INK_GRID;
    return {left, top, right: left + 1 / INK_GRID, bottom: top + 1 / INK_GRID};
  });
});

const boxesOf = ({stickers, drawing}: Marks): Box[] => [
  ...stickers.map(each => boxAt(each, reachOf(each))),
  ...inkBoxes(drawing),
];

export const coversWords = (sticker: PlacedSticker, words: Box[]): boolean =>
  words.some(
    line => sharedArea(boxAt(sticker, HIDING_REACH * sticker.scale), line) > 0,
  );

/** In the middle of a blank sheet. Otherwise on the free paper nearest to the lower left, or else where it covers least. */
export function newSticker(
  stickerId: string,
  marks: Marks,
  words: Box[],
): PlacedSticker {
  const taken = boxesOf(marks);
  const wanted = words.length > 0 || hasMarks(marks) ? LOWER_LEFT : MIDDLE;
  let best = {spot: wanted, covered: Infinity, detour: 0};
  for (const spot of SPOTS) {
    const detour = Math.hypot(
      spot.x - wanted.x,
      RISE_WEIGHT * (spot.y - wanted.y),
    );
    if (best.covered === 0 && detour >= best.detour) {
      continue;
    }
    const areaOver = (boxes: Box[], air = 0): number => {
      const box = boxAt(spot, reachOf({scale: 1}) + air);
      return sum(boxes.map(other => sharedArea(box, other)));
    };
    const covered = toThreeDecimals(
      100 * (WORDS_WEIGHT * areaOver(words, AIR_ROUND_WORDS) + areaOver(taken)),
    );
    const isBetter =
      covered < best.covered ||
      (covered === best.covered && detour < best.detour);
    if (
      isBetter &&
      marks.stickers.every(other => distance(spot, other) >= LEAST_APART)
    ) {
      best = {spot, covered, detour};
    }
  }
  return {stickerId, ...best.spot, scale: 1, rotation: 0};
}

/** The sticker on the nearest free paper. Undefined where there is none. */
export function steppedAside(
  sticker: PlacedSticker,
  others: Marks,
  words: Box[],
): PlacedSticker | undefined {
  const reach = reachOf(sticker);
  // Where its centre can't be.
  const barred = [
    ...words.map(box => grown(box, reach + AIR_ROUND_WORDS)),
    ...boxesOf(others).map(box => grown(box, reach)),
  ];
  const isOnSheet = (place: number): boolean =>
    Math.min(place, 1 - place) >= (STICKER_SIZE * sticker.scale) / 2;
  const free = PLACES.filter(isOnSheet).flatMap(y => {
    const inRow = barred.filter(({top, bottom}) => y > top && y < bottom);
    function pushed(x: number, way: 'left' | 'right'): Spot {
      const box = inRow.find(({left, right}) => x > left && x < right);
      return box ? pushed(box[way], way) : {x: toThreeDecimals(x), y};
    }
    const from = clamp(sticker.x, reach, 1 - reach);
    return [pushed(from, 'left'), pushed(from, 'right')].filter(({x}) =>
      isOnSheet(x),
    );
  });
  const [nearest] = free.sort(
    (a, b) => distance(a, sticker) - distance(b, sticker),
  );
  return nearest && {...sticker, ...nearest};
}
