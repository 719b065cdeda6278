import fc from 'fast-check';
import {landTouch, liftTouch, moveTouch} from './penTouches';

test('whatever other touches do during a line, that line is the only mark', () => {
  const place = fc.double({min: 0, max: 1, noNaN: true});
  const stray = fc.record({
    id: fc.integer({min: 1, max: 3}),
    x: place,
    y: place,
    lifts: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(stray), strays => {
      const [contacts, down, marks] = [[], new Set(), []];
      landTouch(contacts, {id: 0, x: 0.1, y: 0.1}, 99, 0);
      moveTouch(contacts, {id: 0, x: 0.5, y: 0.9}, 99);
      for (const {lifts, ...touch} of strays) {
        if (!down.has(touch.id)) {
          landTouch(contacts, touch, 99, 0);
          down.add(touch.id);
        } else if (lifts) {
          marks.push(liftTouch(contacts, touch, 99, 0));
          down.delete(touch.id);
        } else {
          moveTouch(contacts, touch, 99);
        }
      }
      marks.push(liftTouch(contacts, {id: 0, x: 0.9, y: 0.1}, 99, 0));
      down.forEach(id =>
        marks.push(liftTouch(contacts, {id, x: 1, y: 1}, 99, 0)),
      );
      expect(marks.filter(Boolean)).toEqual([
        [
          [0.1, 0.1],
          [0.5, 0.9],
          [0.9, 0.1],
        ],
      ]);
      expect(contacts).toEqual([]);
    }),
  );
});
