import fc from 'fast-check';
import {looseNotes, pastWall} from '../../../__tests__/support/piles';
import {JAR_CORNER, JAR_HEIGHT, JAR_NOTES, fillHeight, floorAt} from './jar';
import {isResting, posesOf, stepPile, tiltPile} from './pile';
import {CIRCLE_RADIUS, WALL_GAP} from './pileSolver';
import {laidPile, restock} from './restock';

const placesOf = pile =>
  new Map(posesOf(pile).map((pose, n) => [pile.notes[n].id, pose]));

function notesInMidAir({notes, x, y, fill}) {
  const isHeld = i =>
    y[i] > floorAt(x[i], fill) - WALL_GAP - 1 ||
    (y[i] > JAR_HEIGHT - JAR_CORNER &&
      pastWall([x[i], y[i]]) > -WALL_GAP - 1) ||
    x.some(
      (_, j) =>
        Math.floor(i / 2) !== Math.floor(j / 2) &&
        Math.hypot(x[i] - x[j], y[i] - y[j]) < 2 * CIRCLE_RADIUS + 1,
    );
  return notes.filter((_, n) => !isHeld(2 * n) && !isHeld(2 * n + 1));
}

/** How far each note that stays is moved by a change of notes. */
function movesBy(pile, notes, fill) {
  const before = placesOf(pile);
  restock(pile, notes, fill);
  return [...placesOf(pile)]
    .filter(([id]) => before.has(id))
    .map(([id, {x, y}]) => ({
      across: Math.abs(x - before.get(id).x),
      down: y - before.get(id).y,
    }));
}

/** As it lies after use, so that laying it afresh would show. */
function tiltedPile(notes, fill) {
  const pile = laidPile(notes, fill);
  for (const x of [0.8, 0]) {
    tiltPile(pile, {x, y: 1 - x / 2});
    while (!isResting(pile)) {
      stepPile(pile);
    }
  }
  return pile;
}

test('a laid pile has no note in mid-air', () => {
  for (let count = 1; count <= JAR_NOTES; count++) {
    expect(notesInMidAir(laidPile(looseNotes(count), 0))).toEqual([]);
  }
  expect(notesInMidAir(laidPile(looseNotes(60), 20))).toEqual([]);
});

test('after a delete from a full jar, a note from the fill takes the gap and no other moves', () => {
  const pile = tiltedPile(looseNotes(60, 1), fillHeight(500));
  const notes = looseNotes(61).filter(({id}) => id !== 'note-30');
  const gap = placesOf(pile).get('note-30');
  const moves = movesBy(pile, notes, fillHeight(499));
  expect(moves).toHaveLength(59);
  expect(
    Math.max(...moves.map(({across, down}) => Math.hypot(across, down))),
  ).toBeLessThan(0.1);
  const {x, y} = placesOf(pile).get('note-0');
  expect(Math.hypot(x - gap.x, y - gap.y)).toBeLessThan(2.5);
});

test('after a delete from a jar with room, the others only settle', () => {
  fc.assert(
    fc.property(fc.integer({min: 2, max: 60}), fc.nat(), (count, pick) => {
      const notes = looseNotes(count);
      const pile = tiltedPile(notes, 0);
      const left = notes.filter((_, n) => n !== pick % count);
      const moves = movesBy(pile, left, 0);
      expect(Math.max(...moves.map(move => move.across))).toBeLessThan(6);
      expect(Math.min(...moves.map(move => move.down))).toBeGreaterThan(-3);
      expect(notesInMidAir(pile)).toEqual([]);
    }),
    {numRuns: 15},
  );
});

test('whatever it held, the pile then holds just the notes given, above the fill', () => {
  const stock = fc.tuple(
    fc.subarray(looseNotes(70), {maxLength: JAR_NOTES}),
    fc.constantFrom(0, 0.5, 9, 38),
  );
  fc.assert(
    fc.property(stock, stock, (first, [notes, fill]) => {
      const pile = laidPile(...first);
      restock(pile, notes, fill);
      expect(pile.notes).toEqual(notes);
      expect(pile.y.map((y, i) => y < floorAt(pile.x[i], fill) - 4)).toEqual(
        Array(2 * notes.length).fill(true),
      );
    }),
    {numRuns: 60},
  );
});
