import fc from 'fast-check';
import {tallyOf} from './dayIndex';
import {byDayThenTime, dotOn, placeOf, withChange} from './readingOrder';

const DAYS = ['2024-05-31', '2024-06-01', '2024-06-02', '2024-06-09'];
const sorted = entries => [...entries].sort(byDayThenTime);
const anyEntries = fc.uniqueArray(
  fc.record({id: fc.uuid(), dayKey: fc.constantFrom(...DAYS), at: fc.nat(5)}),
  {selector: ({id}) => id, minLength: 1},
);

test('a dot has its day’s last two notes', () => {
  fc.assert(
    fc.property(anyEntries.map(sorted), entries => {
      for (const day of DAYS) {
        const all = entries.filter(({dayKey}) => dayKey === day);
        expect(dotOn(entries, day)).toEqual(
          all[0] && {
            count: all.length,
            latest: all.at(-1),
            previous: all.at(-2),
          },
        );
      }
    }),
  );
});

test('a change gives the list that sorting it all would, and leaves the old one alone', () => {
  fc.assert(
    fc.property(anyEntries, all => {
      const [come, gone, staying] = [0, 1, 2].map(part =>
        all.filter((_, i) => i % 3 === part),
      );
      const before = Object.freeze(sorted([...gone, ...staying]));
      const {span} = tallyOf([...gone, ...come]);
      expect(withChange(before, gone, come, span)).toEqual(
        sorted([...staying, ...come]),
      );
    }),
  );
});

test('a note is found by its id, and one that has gone leads to a neighbour, of its own day if any', () => {
  fc.assert(
    fc.property(anyEntries.map(sorted), entries =>
      entries.forEach((entry, place) => {
        expect(placeOf(entries, entry)).toBe(place);
        expect(placeOf(entries, {...entry, dayKey: DAYS[1]})).toBe(place);
        const rest = entries.filter(each => each !== entry);
        const neighbours = [entries[place + 1], entries[place - 1]];
        expect(rest[placeOf(rest, entry)]).toBe(
          neighbours.find(each => each?.dayKey === entry.dayKey) ??
            neighbours.find(Boolean),
        );
      }),
    ),
  );
});
