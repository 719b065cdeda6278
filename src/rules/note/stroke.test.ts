import fc from 'fast-check';
import {extendLine} from './stroke';

function lineThrough(touches, room = Infinity) {
  const points = [];
  touches.forEach(([x, y]) => extendLine(points, x, y, room));
  return points;
}

test('points are on the sheet, have three decimals and stay within the room left', () => {
  const place = fc.double({min: -2, max: 3, noNaN: true});
  fc.assert(
    fc.property(
      fc.array(fc.tuple(place, place)),
      fc.nat(8),
      (touches, room) => {
        const points = lineThrough(touches, room);
        expect(points.length).toBeLessThanOrEqual(room);
        points
          .flat()
          .forEach(value =>
            expect(String(value)).toMatch(/^(1|0(\.\d{1,3})?)$/),
          );
      },
    ),
  );
});

test('points that add nothing are dropped, but a turn is not', () => {
  expect(lineThrough(Array(50).fill([0.5, 0.5]))).toEqual([[0.5, 0.5]]);
  const straight = lineThrough(
    Array.from({length: 101}, (_, i) => [i * 0.004, 0.5]),
  );
  expect(straight.length).toBeLessThan(15);
  expect(straight.at(-1)).toEqual([0.4, 0.5]);
  const thereAndBack = [
    [0.1, 0.5],
    [0.12, 0.5],
    [0.11, 0.5],
  ];
  expect(lineThrough(thereAndBack)).toEqual(thereAndBack);
});
