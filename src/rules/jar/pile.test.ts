import fc from 'fast-check';
import {looseNotes, overhang} from '../../../__tests__/support/piles';
import {DROP_POINT} from './foldMotion';
import {FOLD_EDGE_WIDTH} from './foldShapes';
import {JAR_HEIGHT, fillHeight, floorAt} from './jar';
import {
  advancePile,
  dropNote,
  isResting,
  posesOf,
  rattlePile,
  stepPile,
  tiltPile,
} from './pile';
import {CIRCLE_RADIUS, STEP_SECONDS, WALL_GAP} from './pileSolver';
import {laidPile} from './restock';

const NEW_NOTE = {id: 'new', spriteIndex: 3};

function runToRest(pile) {
  let steps = 0;
  for (; !isResting(pile); steps++) {
    stepPile(pile);
  }
  return steps;
}

test('no note cuts into the glass under any input, and the pile then rests', () => {
  const force = fc.double({noNaN: true});
  const upset = fc.record({
    turn: fc.double({min: 0, max: 7, noNaN: true}),
    jolt: fc.record({x: force, y: force}),
    drops: fc.boolean(),
    frames: fc.integer({min: 1, max: 12}),
  });
  fc.assert(
    fc.property(
      fc.nat(60),
      fc.nat(100_000).map(fillHeight),
      fc.array(upset, {maxLength: 12}),
      (count, fill, upsets) => {
        const pile = laidPile(looseNotes(count), fill);
        for (const {turn, jolt, drops, frames} of upsets) {
          if (drops) {
            dropNote(pile, NEW_NOTE, fill);
          }
          tiltPile(pile, {x: Math.sin(turn), y: Math.cos(turn)});
          rattlePile(pile, jolt);
          for (let frame = 0; frame < frames; frame++) {
            advancePile(pile, 1 / 50);
            const overhangs = posesOf(pile).map((pose, n) =>
              overhang(pile.notes[n].spriteIndex, pose),
            );
            expect(Math.max(...overhangs)).toBeLessThan(-FOLD_EDGE_WIDTH / 2);
          }
        }
        expect(pile.notes.length).toBeLessThanOrEqual(60);
        expect(runToRest(pile) * STEP_SECONDS).toBeLessThan(3.5);
      },
    ),
    {numRuns: 40},
  );
});

test('60 notes on the highest fill have room, upright and upside down', () => {
  const pile = laidPile(looseNotes(60), fillHeight(1e9));
  expect(Math.min(...pile.y)).toBeGreaterThan(WALL_GAP + 2 * CIRCLE_RADIUS);
  tiltPile(pile, {x: 0, y: -1});
  runToRest(pile);
  const gaps = pile.y.map((y, i) => floorAt(pile.x[i], pile.fill) - y);
  expect(Math.min(...gaps)).toBeGreaterThan(WALL_GAP + 2 * CIRCLE_RADIUS);
});

test('a note goes on from the drop point, and crosses an empty jar in half a second', () => {
  const pile = laidPile([], 0);
  dropNote(pile, NEW_NOTE, 0);
  expect(posesOf(pile)).toMatchObject([
    {
      x: expect.closeTo(DROP_POINT.x),
      y: expect.closeTo(DROP_POINT.y),
      sin: expect.closeTo(Math.sin(DROP_POINT.angle)),
    },
  ]);
  for (let elapsed = 0; elapsed < 0.5; elapsed += STEP_SECONDS) {
    stepPile(pile);
  }
  expect(Math.max(...pile.y)).toBeGreaterThan(JAR_HEIGHT - WALL_GAP - 2);
});

test.each([60, 90, 120])(
  'at %i Hz a falling note moves evenly in every frame, though frames jitter',
  rate => {
    const pile = laidPile([], 0);
    dropNote(pile, NEW_NOTE, 0);
    const speeds = Array.from({length: Math.floor(rate / 4)}, (_, frame) => {
      const seconds = 1 / rate + 0.0006 * Math.sin(frame * 2.3);
      const [before] = posesOf(pile);
      advancePile(pile, seconds);
      return (posesOf(pile)[0].y - before.y) / seconds;
    });
    const changes = speeds.slice(1).map((speed, i) => speed / speeds[i]);
    expect(Math.min(...changes)).toBeGreaterThan(0.95);
    expect(Math.max(...changes)).toBeLessThan(1.05);
  },
);
