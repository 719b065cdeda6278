import fc from 'fast-check';
import {sum} from '../numbers';
import {addDays} from './days';
import {layOutWall} from './wallLayout';

const [ROW, HEADING] = [200, 40];

test('rows hold every note once, the days newest first and each from morning to night, each month under its heading and with no gap', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(9), {minLength: 1, size: 'medium'}),
      fc.integer({min: -1, max: 9}),
      fc.boolean(),
      (days, cut, isPeriodEmpty) => {
        const dayKeyOf = day => addDays('2024-01-01', 11 * day);
        const entries = [...days]
          .sort()
          .map((day, at) => ({id: `${at}`, at, dayKey: dayKeyOf(day)}));
        const lastDay = dayKeyOf(cut);
        const wall = layOutWall(
          {entries, lastDay, isPeriodEmpty},
          ROW,
          HEADING,
        );
        const rows = Array.from({length: wall.rowCount}, (_, i) =>
          wall.rowAt(i),
        );

        expect(rows.flatMap(row => row.notes)).toEqual(
          entries
            .filter(({dayKey}) => dayKey <= lastDay)
            .sort((a, b) => b.dayKey.localeCompare(a.dayKey))
            .map((entry, i, all) => ({
              entry,
              opensDay: all[i - 1]?.dayKey !== entry.dayKey,
            })),
        );
        expect(wall.height).toBe(sum(rows.map(({height}) => height)));
        rows.forEach((row, index) => {
          const above = rows[index - 1];
          const hasHeading = above ? above.month !== row.month : isPeriodEmpty;
          expect(row).toMatchObject({
            index,
            hasHeading,
            top: above ? above.top + above.height : 0,
            height: hasHeading ? ROW + HEADING : ROW,
          });
          expect(wall.rowAtHeight(row.top)).toEqual(row);
          expect(wall.rowAtHeight(row.top + row.height - 1)).toEqual(row);
          for (const {entry} of row.notes) {
            expect(`${entry.dayKey.slice(0, 7)}-01`).toBe(row.month);
            expect(wall.rowOf(entry)).toEqual(row);
          }
        });
        if (rows.length > 0) {
          expect([
            wall.rowAtHeight(-500),
            wall.rowOf(
              entries.find(({dayKey}) => dayKey > lastDay) ??
                rows[0].notes[0].entry,
            ),
          ]).toEqual([rows[0], rows[0]]);
          expect(wall.rowAtHeight(1e6)).toEqual(rows.at(-1));
        }
      },
    ),
  );
});
