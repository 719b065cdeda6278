import {DROP_POINT} from './foldMotion';
import {dropNote, emptyPile} from './pile';
import {touchedNote} from './touchedNote';

const {x, y, angle} = DROP_POINT;
/** So far from the middle of an envelope, along its length. Its end is at 8. */
const along = distance => [
  x + distance * Math.cos(angle),
  y + distance * Math.sin(angle),
];

test('a tap takes the topmost note under it, or else one within reach', () => {
  const pile = emptyPile();
  expect(touchedNote(pile, along(0), 4)).toBeUndefined();
  dropNote(pile, {id: 'under', spriteIndex: 0}, 0);
  dropNote(pile, {id: 'shorter, on top', spriteIndex: 1}, 0);
  expect(
    [0, -7.8, -11.5, -12.5].map(
      distance => touchedNote(pile, along(distance), 4)?.id,
    ),
  ).toEqual(['shorter, on top', 'under', 'under', undefined]);
});
