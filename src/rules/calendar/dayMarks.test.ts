import fc from 'fast-check';
import {byTime, marksOf} from './dayIndex';

test('a mark has its day’s last two notes, in whatever order they are read', () => {
  const entry = fc.record({
    id: fc.uuid(),
    dayKey: fc.constantFrom('2024-06-01', '2024-06-02'),
    at: fc.nat(5),
  });
  fc.assert(
    fc.property(fc.uniqueArray(entry, {selector: ({id}) => id}), entries => {
      for (const [day, mark] of Object.entries(marksOf(entries))) {
        const all = entries.filter(({dayKey}) => dayKey === day).sort(byTime);
        expect(mark).toEqual({
          count: all.length,
          latest: all.at(-1),
          previous: all.at(-2),
        });
      }
    }),
  );
});
