import fc from 'fast-check';
import {
  DROP_POINT,
  FALLS_FROM,
  FOLD_DURATION,
  STILL_UNTIL,
  foldFrame,
} from './foldMotion';
import {FOLD_SHAPES, shapeIndexOf} from './foldShapes';
import {MOUTH_Y} from './jar';

const START = {x: -5, y: -44, side: 110};

function bounds({outline, flap}) {
  const [xs, ys] = [0, 1].map(axis =>
    [...outline, ...flap].map(corner => corner[axis]),
  );
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

test('any integer picks one of at least five shapes', () => {
  expect(
    new Set([0, 1, 2, 3, 4].map(seed => FOLD_SHAPES[shapeIndexOf(seed)])).size,
  ).toBe(5);
  fc.assert(
    fc.property(
      fc.oneof(fc.maxSafeInteger(), fc.constantFrom(1e300, -1e300)),
      seed => {
        expect(FOLD_SHAPES[shapeIndexOf(seed)]).toBeDefined();
      },
    ),
  );
});

describe.each(FOLD_SHAPES.map((shape, index) => [index, shape]))(
  'the fold into shape %i',
  (_index, shape) => {
    test('starts as the whole sheet, where that was', () => {
      const {x, y, side} = START;
      expect(bounds(foldFrame(0, shape, START))).toEqual(
        [x, y, x + side, y + side].map(edge => expect.closeTo(edge)),
      );
    });

    test('peels on from the tip of the curl', () => {
      const {x, y, side} = START;
      const {flap} = foldFrame(STILL_UNTIL + 1, shape, START);
      const [tipX, tipY] = flap.reduce((a, b) =>
        a[0] + a[1] < b[0] + b[1] ? a : b,
      );
      expect(
        Math.hypot((tipX - x) / side - 0.9, (tipY - y) / side - 0.9),
      ).toBeLessThan(0.02);
    });

    test('ends as exactly that shape at the drop point', () => {
      const {x, y, angle} = DROP_POINT;
      const placed = corners =>
        corners.map(([a, b]) => [
          expect.closeTo(x + a * Math.cos(angle) - b * Math.sin(angle)),
          expect.closeTo(y + a * Math.sin(angle) + b * Math.cos(angle)),
        ]);
      expect(foldFrame(FOLD_DURATION, shape, START)).toMatchObject({
        outline: placed(shape.outline),
        flap: placed(shape.flap),
        shade: 1,
      });
    });

    test('is folded above the mouth before it falls', () => {
      const [left, , right, bottom] = bounds(
        foldFrame(FALLS_FROM, shape, START),
      );
      expect(bottom).toBeLessThan(MOUTH_Y);
      expect(right - left).toBeLessThan(33);
    });

    test('never jumps', () => {
      const frames = Array.from({length: FOLD_DURATION + 1}, (_, i) =>
        bounds(foldFrame(i, shape, START)),
      );
      const moves = frames
        .slice(1)
        .flatMap((frame, i) =>
          frame.map((edge, side) => Math.abs(edge - frames[i][side])),
        );
      expect(Math.max(...moves)).toBeLessThan(1.5);
    });
  },
);
