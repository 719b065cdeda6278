import fc from 'fast-check';
import {dayInMonth} from './days';
import {layOutWall} from './wallLayout';

const [ROW, HEADING] = [200, 40];

test('rows hold every note once, newest first, each month under its heading and with no gap', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 1, max: 9}), {minLength: 1}),
      fc.nat(),
      fc.boolean(),
      (counts, cut, isPeriodEmpty) => {
        const months = counts.map((count, i) => ({
          firstDay: dayInMonth(24_000 + 2 * i, 1),
          papers: [count - 1, 1],
        }));
        const monthOfRank = months.flatMap(({firstDay}, i) =>
          Array(counts[i]).fill(firstDay),
        );
        const noteCount = cut % (monthOfRank.length + 1);
        const wall = layOutWall(
          {months, noteCount, isPeriodEmpty},
          ROW,
          HEADING,
        );
        const rows = Array.from({length: wall.rowCount}, (_, i) =>
          wall.rowAt(i),
        );

        expect(rows.flatMap(row => row.ranks)).toEqual(
          [...Array(noteCount).keys()].reverse(),
        );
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
          for (const rank of row.ranks) {
            expect(monthOfRank[rank]).toBe(row.month);
            expect(wall.rowOfRank(rank)).toEqual(row);
          }
        });
        if (rows.length > 0) {
          expect([wall.rowAtHeight(-500), wall.rowOfRank(1e6)]).toEqual([
            rows[0],
            rows[0],
          ]);
          expect([wall.rowAtHeight(1e6), wall.rowOfRank(-1)]).toEqual([
            rows.at(-1),
            rows.at(-1),
          ]);
        }
      },
    ),
  );
});
