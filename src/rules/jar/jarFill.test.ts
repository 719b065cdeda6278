import fc from 'fast-check';
import {fillHeight} from './jar';
import {fillPieces} from './jarFill';
import {sum} from '../numbers';

test('the fill starts at nothing, grows with every older note and levels off', () => {
  expect(fillHeight(0)).toBe(0);
  expect(fillHeight(1e9) - fillHeight(50_000)).toBeLessThan(1);
  fc.assert(
    fc.property(
      fc.nat(100_000),
      older => fillHeight(older + 1) > fillHeight(older),
    ),
  );
});

test('the fill shows the papers in proportion', () => {
  fc.assert(
    fc.property(
      fc
        .array(fc.nat(4000), {minLength: 8, maxLength: 8})
        .filter(papers => sum(papers) > 0),
      papers => {
        const pieces = fillPieces(papers);
        expect(pieces.length).toBeGreaterThan(0);
        papers.forEach((count, paper) => {
          const shown = pieces.filter(
            piece => piece.paperColor === paper,
          ).length;
          expect(
            Math.abs(shown - (count / sum(papers)) * pieces.length),
          ).toBeLessThan(1);
        });
      },
    ),
  );
});
