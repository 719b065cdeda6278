import fc from 'fast-check';
import {DROP_POINT, FOLD_DURATION} from './foldMotion';
import {FOLD_SHAPES} from './foldShapes';
import {
  GLASS_THICKNESS,
  JAR_CORNER,
  JAR_HEIGHT,
  JAR_WIDTH,
  fillHeight,
} from './jar';
import {
  dropNote,
  isResting,
  poseOf,
  rattlePile,
  settledPile,
  stepPile,
  tiltPile,
} from './pile';
import {CIRCLE_RADIUS, STEP_SECONDS, WALL_GAP} from './pileSolver';

const looks = count => Array.from({length: count}, (_, i) => (i * 7) % 48);

/** How far past the inside of the glass the furthest corner of any shape would reach. */
function overhang(pile) {
  let furthest = -Infinity;
  pile.looks.forEach((look, note) => {
    const {x, y, cos, sin} = poseOf(pile, note);
    for (const [cornerX, cornerY] of FOLD_SHAPES[look % FOLD_SHAPES.length]
      .outline) {
      const outX =
        Math.abs(x + cornerX * cos - cornerY * sin - JAR_WIDTH / 2) -
        (JAR_WIDTH / 2 - JAR_CORNER);
      const outY =
        Math.abs(y + cornerX * sin + cornerY * cos - JAR_HEIGHT / 2) -
        (JAR_HEIGHT / 2 - JAR_CORNER);
      furthest = Math.max(
        furthest,
        Math.hypot(Math.max(outX, 0), Math.max(outY, 0)) - JAR_CORNER,
      );
    }
  });
  return furthest;
}

function runToRest(pile) {
  let steps = 0;
  for (; !isResting(pile); steps++) {
    stepPile(pile);
  }
  return steps;
}

test('no note leaves the jar under any input, and the pile then rests', () => {
  const force = fc.double({noNaN: true});
  const upset = fc.record({
    turn: fc.double({min: 0, max: 7, noNaN: true}),
    jolt: fc.record({x: force, y: force}),
    drops: fc.boolean(),
    steps: fc.integer({min: 1, max: 12}),
  });
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(100_000),
      fc.array(upset, {maxLength: 12}),
      (count, older, upsets) => {
        const pile = settledPile(looks(count), fillHeight(older));
        for (const {turn, jolt, drops, steps} of upsets) {
          if (drops) {
            dropNote(pile, 3, fillHeight(older));
          }
          tiltPile(pile, {x: Math.sin(turn), y: Math.cos(turn)});
          rattlePile(pile, jolt);
          for (let step = 0; step < steps; step++) {
            stepPile(pile);
            expect(overhang(pile)).toBeLessThanOrEqual(GLASS_THICKNESS);
          }
        }
        expect(pile.looks.length).toBeLessThanOrEqual(60);
        expect(runToRest(pile) * STEP_SECONDS).toBeLessThan(3.5);
      },
    ),
    {numRuns: 40},
  );
});

test('60 notes on the highest fill have room, upright and upside down', () => {
  const pile = settledPile(looks(60), fillHeight(1e9));
  expect(Math.min(...pile.y)).toBeGreaterThan(WALL_GAP + 2 * CIRCLE_RADIUS);
  tiltPile(pile, {x: 0, y: -1});
  runToRest(pile);
  expect(Math.max(...pile.y)).toBeLessThan(
    pile.floor - WALL_GAP - 2 * CIRCLE_RADIUS,
  );
});

test('a settled pile has no note in mid-air', () => {
  for (const count of [1, 2, 9, 33, 60]) {
    const {x, y, floor} = settledPile(looks(count), 10);
    const isHeld = i =>
      y[i] > floor - WALL_GAP - 1 ||
      x.some(
        (_, j) =>
          Math.floor(i / 2) !== Math.floor(j / 2) &&
          Math.hypot(x[i] - x[j], y[i] - y[j]) < 2 * CIRCLE_RADIUS + 1,
      );
    expect(
      looks(count).filter(
        (_, note) => !isHeld(2 * note) && !isHeld(2 * note + 1),
      ),
    ).toEqual([]);
  }
});

test('a kept note reaches the bottom of an empty jar within a second of Keep', () => {
  const pile = settledPile([], 0);
  dropNote(pile, 0, 0);
  expect(poseOf(pile, 0)).toMatchObject({
    x: expect.closeTo(DROP_POINT.x),
    y: expect.closeTo(DROP_POINT.y),
    sin: expect.closeTo(Math.sin(DROP_POINT.angle)),
  });
  let elapsed = FOLD_DURATION / 1000;
  for (
    ;
    Math.max(...pile.y) < JAR_HEIGHT - WALL_GAP - 0.5;
    elapsed += STEP_SECONDS
  ) {
    stepPile(pile);
  }
  expect(elapsed).toBeLessThan(1);
});
