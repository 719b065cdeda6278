import fc from 'fast-check';
import * as v from 'valibot';
import {stickersSchema} from './schemas';
import {STICKER_SIZE} from './sticker';
import {newSticker} from './stickerSpot';

const HALF = STICKER_SIZE / 2;

function placeMany(count, words) {
  const placed = [];
  while (placed.length < count) {
    placed.push(newSticker('cat', {stickers: placed, drawing: []}, words));
  }
  return placed;
}

const covers = ({x, y}, {left, top, right, bottom}) =>
  x + HALF > left && x - HALF < right && y + HALF > top && y - HALF < bottom;

test('where there is room, stickers land clear of the words and of each other', () => {
  const lineEnds = fc.array(fc.integer({min: 10, max: 93}), {maxLength: 5});
  fc.assert(
    fc.property(lineEnds, ends => {
      const words = ends.map((end, line) => ({
        left: 0.07,
        right: end / 100,
        top: 0.07 + 0.12 * line,
        bottom: 0.19 + 0.12 * line,
      }));
      const placed = placeMany(3, words);
      const boxes = placed.map(({x, y}) => ({
        left: x - HALF,
        right: x + HALF,
        top: y - HALF,
        bottom: y + HALF,
      }));
      placed.forEach((sticker, index) =>
        expect(
          [...words, ...boxes.slice(0, index)].filter(box =>
            covers(sticker, box),
          ),
        ).toEqual([]),
      );
    }),
  );
});

test('on a sheet full of words, all fifty are whole on the sheet and none hides another', () => {
  const placed = placeMany(50, [{left: 0, top: 0, right: 1, bottom: 1}]);
  expect(v.is(stickersSchema, placed)).toBe(true);
  expect(new Set(placed.map(({x, y}) => `${x} ${y}`)).size).toBe(50);
  expect(
    Math.max(...placed.flatMap(({x, y}) => [x, y, 1 - x, 1 - y])),
  ).toBeLessThan(1 - HALF);
});

test('a sticker leaves air beside the words of the last lines', () => {
  const words = [{left: 0.07, top: 0.07, right: 0.4, bottom: 0.98}];
  const {x} = newSticker('cat', {stickers: [], drawing: []}, words);
  expect(x - HALF).toBeGreaterThan(0.435);
});

test('a sticker keeps off a drawing', () => {
  const points = Array.from({length: 21}, (_, i) => [i / 20, 0.82]);
  const drawing = [{points, color: 0, width: 1, eraser: false}];
  const {y} = newSticker('cat', {stickers: [], drawing}, []);
  expect(Math.abs(y - 0.82)).toBeGreaterThan(HALF);
});
