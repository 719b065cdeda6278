import type {PlacedSticker, SheetContent, Stroke} from '../../types/note';
import {sum, toThreeDecimals} from '../numbers';
import {reachOf} from './sticker';
import type {WordBox} from './wordBoxes';

type Spot = Pick<PlacedSticker, 'x' | 'y'>;

/** All lengths are in sheet sides. */
const FIRST_CHOICE = {x: 0.18, y: 0.82};
const AIR_ROUND_WORDS = 0.03;
/** Words that come later fill the sheet from the top, so a step up counts for more than one across. */
const RISE_WEIGHT = 4;
/** Where a centre can be with the whole sticker on the sheet. */
const PLACES = Array.from({length: 39}, (_, i) =>
  toThreeDecimals(0.12 + 0.02 * i),
);
/** However full the sheet, a sticker keeps this far from the centre of another. */
const LEAST_APART = 0.03;
/** Covering words costs more than covering ink or a sticker, since they become unreadable. */
const WORDS_WEIGHT = 3;

const INK_GRID = 10;

const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

function boxOf({x, y, scale}: Spot & {scale: number}, air = 0): WordBox {
  const reach = reachOf({scale}) + air;
  return {left: x - reach, top: y - reach, right: x + reach, bottom: y + reach};
}

/** The squares of a coarse grid that a line passes through. */
function inkBoxes(drawing: Stroke[]): WordBox[] {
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
}

const overlap = (a: WordBox, b: WordBox): number =>
  Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)) *
  Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));

/** A sticker on the free paper nearest to the lower left, or else where it covers least. */
export function newSticker(
  stickerId: string,
  {stickers: placed, drawing}: Pick<SheetContent, 'stickers' | 'drawing'>,
  words: WordBox[],
): PlacedSticker {
  const taken = [...placed.map(each => boxOf(each)), ...inkBoxes(drawing)];
  let best = {spot: FIRST_CHOICE, covered: Infinity, distance: 0};
  for (const spot of PLACES.flatMap(y => PLACES.map(x => ({x, y})))) {
    const distance = Math.hypot(
      spot.x - FIRST_CHOICE.x,
      RISE_WEIGHT * (spot.y - FIRST_CHOICE.y),
    );
    if (best.covered === 0 && distance >= best.distance) {
      continue;
    }
    const areaOver = (boxes: WordBox[], air = 0): number => {
      const box = boxOf({...spot, scale: 1}, air);
      return sum(boxes.map(other => overlap(box, other)));
    };
    const covered = toThreeDecimals(
      100 * (WORDS_WEIGHT * areaOver(words, AIR_ROUND_WORDS) + areaOver(taken)),
    );
    const isBetter =
      covered < best.covered ||
      (covered === best.covered && distance < best.distance);
    if (isBetter && placed.every(other => apart(spot, other) >= LEAST_APART)) {
      best = {spot, covered, distance};
    }
  }
  return {stickerId, ...best.spot, scale: 1, rotation: 0};
}
