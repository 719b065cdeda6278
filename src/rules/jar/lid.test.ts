import {posed} from '../../../__tests__/support/piles';
import {JAR_WIDTH} from './jar';
import {HEADROOM, LID, SIDE_ROOM, lidPose} from './lid';

/** Round the lid's band, and the ellipses above and below it. */
function lidOutline(aside, lifted) {
  const {x, y, angle, size, underside} = lidPose(aside, lifted);
  const points = Array.from({length: 48}, (_, i) => {
    const turn = ((i + 0.5) / 24) * Math.PI;
    return [
      (Math.cos(turn) * LID.width) / 2,
      (Math.sign(Math.sin(turn)) * LID.height) / 2 + Math.sin(turn) * underside,
    ];
  });
  return posed(points, {
    x: LID.x + LID.width / 2 + x,
    y: LID.y + LID.height / 2 + y,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
    size,
  });
}

test('the lid never reaches the heading or the edge of the screen', () => {
  const points = Array.from({length: 101}, (_, step) =>
    [0, 1].flatMap(lifted => lidOutline(step / 100, lifted)),
  ).flat();
  expect(Math.min(...points.map(([, y]) => y))).toBeGreaterThan(
    LID.y - HEADROOM,
  );
  expect(Math.max(...points.map(([x]) => x))).toBeLessThan(
    JAR_WIDTH + SIDE_ROOM,
  );
});

test('aside, it leaves the way down clear for the widest shape', () => {
  expect(Math.min(...lidOutline(1, 0).map(([x]) => x))).toBeGreaterThan(
    JAR_WIDTH / 2 + 14,
  );
});
