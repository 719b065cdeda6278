import fc from 'fast-check';
import {PASSAGES, excerpt} from '../../../__tests__/support/passages';
import {textsIn} from '../../i18n/texts';
import {LANGUAGES} from '../../types/settings';
import {boxRound} from './boxes';
import {fitText} from './textFit';
import {caretHeight, lettersOf, wordBoxes} from './wordBoxes';

const alone = (text, fontId = 2) => ({text, fontId, isAlone: true});

function linesOf(writing) {
  const lines = new Map();
  for (const {top, character} of lettersOf(writing)) {
    lines.set(top, (lines.get(top) ?? '') + character);
  }
  return [...lines.values()].map(line => line.trim().replaceAll('\u2060', ''));
}

const anyOf = (...passages) =>
  fc
    .tuple(
      fc.constantFrom(...passages),
      fc.nat(),
      fc.oneof(fc.nat(30), fc.nat(199)),
      fc.nat(4),
    )
    .map(([passage, start, length, fontId]) =>
      alone(excerpt(passage, start, 1 + length).trim(), fontId),
    );

test.each([
  ['Tired.', 0.22],
  ['Found my hat!', 0.17],
  ['milk\neggs\nstamps', 0.14],
  ['Cleaned the whole kitchen instead of doing my taxes.', 0.115],
  ['Congratulations', 0.14],
  ['Donaudampfschifffahrtsgesellschaft', 0.092],
  ['a\nb\nc\nd\ne', 0.092],
])('%j alone is set at %d, and under marks as ever', (text, size) => {
  expect(fitText(alone(text)).size).toBe(size);
  expect(fitText({text, fontId: 2})).toEqual({
    size: 0.092,
    lineWidth: 9.3527,
    left: 0.07,
    top: 0.07,
  });
});

test('large words are a block in the middle, longer text starts at the top, and all of it is on the sheet', () => {
  fc.assert(
    fc.property(anyOf(...Object.values(PASSAGES), 'היום ירד גשם'), writing => {
      const {left, top, right, bottom} = boxRound(wordBoxes(writing));
      const fit = fitText(writing);
      if (fit.size > 0.092) {
        expect([left + right, top + bottom]).toEqual([
          expect.closeTo(1),
          expect.closeTo(0.94),
        ]);
      } else {
        expect(top).toBe(0.07);
      }
      expect(
        Math.max(bottom, 1 - fit.left, fit.left + fit.lineWidth * fit.size),
      ).toBeLessThanOrEqual(1);
    }),
    {numRuns: 300},
  );
});

test('Korean breaks at spaces', () => {
  fc.assert(
    fc.property(anyOf(PASSAGES.korean), writing => {
      expect(linesOf(writing).join(' ')).toBe(writing.text);
    }),
  );
});

test('no line starts with a small kana or ー', () => {
  fc.assert(
    fc.property(anyOf(PASSAGES.japanese), writing => {
      expect(linesOf(writing).join('\n')).not.toMatch(/\n[っょー]/);
    }),
  );
});

test('the caret stays on the sheet, however often Return follows a word', () => {
  for (let returns = 1; returns < 9; returns++) {
    const text = `Tired.${'\n'.repeat(returns)}`;
    expect(
      caretHeight(alone(text), text.length) + 0.65 * fitText(alone(text)).size,
    ).toBeLessThanOrEqual(1);
  }
});

test.each(LANGUAGES)(
  'the prompt in %s is large, with no character alone on a line',
  language => {
    for (const fontId of [0, 1, 2, 3, 4]) {
      const prompt = alone(textsIn(language)['editor.placeholder'], fontId);
      expect(fitText(prompt).size).toBeGreaterThan(0.1);
      expect(linesOf(prompt).filter(line => line.length < 4)).toEqual([]);
    }
  },
);
