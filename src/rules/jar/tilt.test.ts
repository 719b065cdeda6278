import {seededRandom} from '../../../__tests__/support/diaries';
import {createTiltReader} from './tilt';

test.each([
  ['upright', [0, -1, 0]],
  ['on a table', [0, 0, -1]],
  ['held above the face', [0.1, -0.2, 0.97]],
  ['tipped away until the pull is weak', [0, 0.3, -0.95]],
])('sensor noise wakes nothing with the phone %s', (_how, [x, y, z]) => {
  const random = seededRandom(3);
  const noise = () => (random() - 0.5) * 0.06;
  const read = createTiltReader();
  const readings = Array.from({length: 900}, (_, i) =>
    read({x: x + noise(), y: y + noise(), z: z + noise()}, i * 33),
  );
  expect(
    readings.slice(30).filter(({gravity, jolt}) => gravity || jolt),
  ).toEqual([]);
});

test('a sample that is no number is ignored', () => {
  const read = createTiltReader();
  expect(read({x: NaN, y: Infinity, z: 0}, 0)).toEqual({});
  expect(read({x: 1, y: 0, z: 0}, 33).gravity).toEqual({x: 1, y: 0});
});
