import {createShakeDetector} from './shake';

/** The times at which these [time, g] samples make a shake. */
function shakesIn(...samples) {
  const isShake = createShakeDetector();
  return samples
    .filter(([time, y]) => isShake({x: 0, y, z: 0}, time))
    .map(([time]) => time);
}

test('two samples above 1.8 g within 300 ms make a shake', () => {
  expect(shakesIn([0, 1.81], [100, 1], [300, -1.81])).toEqual([300]);
  expect(shakesIn([0, 1.81], [301, 1.81])).toEqual([]);
  expect(shakesIn([0, 1.8], [33, 1.8], [66, 5])).toEqual([]);
});

test('the next shake has to wait 1.5 s', () => {
  const steady = Array.from({length: 40}, (_, i) => [i * 100, 2.5]);
  expect(shakesIn(...steady)).toEqual([100, 1700, 3300]);
});
