import fc from 'fast-check';
import {directionOf, textBlocks} from './textBlocks';

test.each([
  ['היום ירד גשם!', 'rtl'],
  ['12:30 🍵 مطر and tea', 'rtl'],
  ['\u200fTea', 'rtl'],
  ['Tea, גשם', 'ltr'],
  ['비 גשם', 'ltr'],
  ['١٢ !', 'ltr'],
  ['', 'ltr'],
])('"%s" runs %s', (paragraph, direction) => {
  expect(directionOf(paragraph)).toBe(direction);
});

test('blocks hold every paragraph in order, each with its own direction, 14 at most', () => {
  const paragraphs = fc.array(fc.constantFrom('tea', 'tea', 'גשם', ''), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(paragraphs, list => {
      const written = [...list, 'end'];
      const blocks = textBlocks(`${written.join('\n')}\n\n`).map(
        ({text, direction}) =>
          text.split('\n').map(line => [line.trim(), direction]),
      );
      expect(blocks.flat()).toEqual(
        written.map(line => [line, line === 'גשם' ? 'rtl' : 'ltr']),
      );
      expect(
        Math.max(...blocks.map(block => block.length)),
      ).toBeLessThanOrEqual(14);
    }),
  );
});
