import fc from 'fast-check';
import {byTime, dotsOf} from './dayIndex';

test('a dot has its day’s last two notes, in whatever order they are read', () => {
  const entry = fc.record({
    id: fc.uuid(),
    dayKey: fc.constantFrom('2024-06-01', '2024-06-02'),
    at: fc.nat(5),
  });
  fc.assert(
    fc.property(fc.uniqueArray(entry, {selector: ({id}) => id}), entries => {
      for (const [day, dot] of Object.entries(dotsOf(entries))) {
        const all = entries.filter(({dayKey}) => dayKey === day).sort(byTime);
        expect(dot).toEqual({
          count: all.length,
          latest: all.at(-1),
          previous: all.at(-2),
        });
      }
    }),
  );
});
