import {emptyPile} from './pile';
import type {LooseNote, Pile} from './pile';
import {CIRCLE_RADIUS, solveStep} from './pileSolver';
import {bareSkyline, lowPlace, raiseSkyline, roomUnder} from './skyline';
import type {Ends} from './skyline';

/** Stacked notes need only be eased together; simulating their fall would take frames. */
const EASING_STEPS = 8;
/** Closer than touching, so that easing spreads the notes into the gaps that stacking leaves. */
const STACKED_APART = 1.55 * CIRCLE_RADIUS;
/** A fill that changes by more than this follows an import, and the pile is then laid afresh. */
const SAME_FILL = 2;

type Place = Ends | undefined;

function placesIn({notes, x, y}: Pile, rise: number): Ends[] {
  'worklet';
  return notes.map((_, n) => [
    x[2 * n],
    y[2 * n] - rise,
    x[2 * n + 1],
    y[2 * n + 1] - rise,
  ]);
}

/** Where each note lies now. After a delete, an older note comes loose and is put where the deleted one was. */
function placesKept(pile: Pile, notes: LooseNote[], rise: number): Place[] {
  'worklet';
  const free: Place[] = placesIn(pile, rise);
  const ids = pile.notes.map(note => note.id);
  const places = notes.map(({id}) => {
    const n = ids.indexOf(id);
    return n < 0 ? undefined : free.splice(n, 1, undefined)[0];
  });
  const vacated = free.filter(Boolean);
  const firstStaying = places.findIndex(Boolean);
  return places.map((place, n) => (n < firstStaying ? vacated.pop() : place));
}

/** Lets the placed notes down into any gaps, and stacks the others on top. */
function stack(places: Place[], fill: number): Ends[] {
  'worklet';
  const skyline = bareSkyline(fill);
  places
    .filter(ends => ends !== undefined)
    .sort((a, b) => b[1] + b[3] - a[1] - a[3])
    .forEach(ends => {
      const fall = Math.max(0, roomUnder(skyline, ends));
      ends[1] += fall;
      ends[3] += fall;
      raiseSkyline(skyline, ends, 2 * CIRCLE_RADIUS);
    });
  return places.map((place, n) => {
    const ends = place ?? lowPlace(skyline, n);
    raiseSkyline(skyline, ends, STACKED_APART);
    return ends;
  });
}

function putAt(pile: Pile, places: Ends[]): void {
  'worklet';
  pile.x = places.flatMap(ends => [ends[0], ends[2]]);
  pile.y = places.flatMap(ends => [ends[1], ends[3]]);
  pile.lastX = pile.x.slice();
  pile.lastY = pile.y.slice();
  pile.fromX = pile.x.slice();
  pile.fromY = pile.y.slice();
}

/** Makes the pile hold these notes, oldest first, and leaves in place those that it has. */
export function restock(pile: Pile, notes: LooseNote[], fill: number): void {
  'worklet';
  const rise = fill - pile.fill;
  const isSameFill = Math.abs(rise) < SAME_FILL;
  const isSameCount = notes.length === pile.notes.length;
  const hasSameNotes =
    isSameCount && notes.every(({id}, n) => id === pile.notes[n].id);
  const kept = isSameFill
    ? placesKept(pile, notes, rise)
    : notes.map(() => undefined);
  pile.notes = notes.slice();
  pile.fill = fill;
  if (hasSameNotes && rise === 0) {
    return;
  }
  if (isSameCount && kept.every(ends => ends !== undefined)) {
    return putAt(pile, kept);
  }
  putAt(pile, stack(kept, fill));
  for (let step = 0; step < EASING_STEPS; step++) {
    solveStep(pile, 0.9);
  }
  // Easing can squeeze a note up into the air.
  putAt(pile, stack(placesIn(pile, 0), fill));
}

/** The notes at rest on a fill of the given height, the oldest lowest. */
export function laidPile(notes: LooseNote[], fill: number): Pile {
  const pile = emptyPile();
  restock(pile, notes, fill);
  return pile;
}
