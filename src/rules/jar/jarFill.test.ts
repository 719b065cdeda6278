import fc from 'fast-check';
import {overhang} from '../../../__tests__/support/piles';
import {fillHeight} from './jar';
import {fillPieces} from './jarFill';
import {sum} from '../numbers';

test('the fill starts from nothing and rises with every note', () => {
  expect(fillHeight(0)).toBe(0);
  fc.assert(
    fc.property(fc.nat(1e6), notes => {
      expect(fillHeight(notes + 1)).toBeGreaterThan(fillHeight(notes));
    }),
  );
});

test('one more older note changes little of the fill', () => {
  const papers = [90, 40, 70, 10, 60, 80, 30, 50];
  const before = new Set(
    fillPieces(papers).map(
      ({spriteIndex, pose}) => `${spriteIndex} ${pose.cos}`,
    ),
  );
  const changed = fillPieces([91, ...papers.slice(1)]).filter(
    ({spriteIndex, pose}) => !before.has(`${spriteIndex} ${pose.cos}`),
  );
  expect(changed.length).toBeLessThan(9);
});

test('the fill shows the papers in proportion, inside the glass', () => {
  fc.assert(
    fc.property(
      fc
        .array(fc.nat(4000), {minLength: 8, maxLength: 8})
        .filter(papers => sum(papers) > 0),
      papers => {
        const pieces = fillPieces(papers);
        expect(pieces.length).toBeGreaterThan(0);
        expect(
          Math.max(
            ...pieces.map(({spriteIndex, pose}) => overhang(spriteIndex, pose)),
          ),
        ).toBeLessThan(0);
        papers.forEach((count, paper) => {
          const shown = pieces.filter(
            piece => Math.floor(piece.spriteIndex / 6) === paper,
          ).length;
          expect(
            Math.abs(shown - (count / sum(papers)) * pieces.length),
          ).toBeLessThan(1);
        });
      },
    ),
  );
});
