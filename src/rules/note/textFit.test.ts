import fc from 'fast-check';
import {WIDE_PASSAGES, excerpt} from '../../../__tests__/support/passages';
import {pinned} from '../../../__tests__/support/pinnedLines';
import FONT_WIDTHS from '../../assets/fontWidths.json';
import {fitText} from './textFit';
import {caretHeight, wordBoxes} from './wordBoxes';

const list = count => Array(count).fill('tea').join('\n');
const sizeOf = (text, fontId = 0) => fitText({text, fontId}).size;

test('notes take the sizes of earlier releases, and their boxes count the lines', () => {
  for (const {fontId, size, lines} of pinned) {
    const writing = {text: lines.join(''), fontId};
    expect(fitText(writing).size).toBe(size);
    expect(wordBoxes(writing)).toHaveLength(
      lines.filter(line => line.trim()).length,
    );
  }
});

test('text goes below the last step only when a word would pass the bottom edge', () => {
  expect(sizeOf(list(14))).toBe(0.05);
  expect(sizeOf(`${list(14)}\n \n\n`)).toBe(0.05);
  expect(sizeOf(list(15))).toBeLessThan(0.05);
  expect(sizeOf(`${'\n'.repeat(14)}tea`)).toBeLessThan(0.05);
});

test("the font's own widths decide whether a line wraps off the sheet", () => {
  const text = `${list(13)}\n${'語'.repeat(18)}`;
  expect(sizeOf(text, 0)).toBe(0.05);
  expect(sizeOf(text, 3)).toBeLessThan(0.05);
});

test('kerning counts towards a line', () => {
  const widthOf = text => wordBoxes({text, fontId: 0})[0].right - 0.07;
  const [change, pairs] = Object.entries(FONT_WIDTHS[0].kerning).sort(
    ([a], [b]) => a - b,
  )[0];
  expect(widthOf(pairs.slice(0, 2))).toBeCloseTo(
    widthOf(pairs[0]) + widthOf(pairs[1]) + (0.092 * change) / 1000,
    5,
  );
  expect(Number(change)).toBeLessThan(-50);
});

test('Malayalam shrinks only once it would run off the sheet', () => {
  const words = count => Array(count).fill('കൂട്ടുകാരോടൊപ്പം').join(' ');
  expect(sizeOf(words(3))).toBe(0.092);
  expect(sizeOf(words(8))).toBeLessThan(0.092);
});

test('Tamil that runs off the sheet only by a hair of its measured widths keeps its size', () => {
  expect(sizeOf(excerpt(WIDE_PASSAGES.tamil, 22, 88))).toBe(0.092);
});

test('whatever is written, its words lie on the sheet', () => {
  const piece = fc.constantFrom(
    'W',
    'i',
    ' ',
    '\n',
    '\r\n',
    '\t',
    '한',
    '語',
    '。',
    '🍵',
    'ש',
    '﷽',
    '\u2028',
  );
  const anyText = fc
    .array(fc.tuple(piece, fc.nat(40)), {size: 'medium'})
    .map(runs =>
      runs
        .flatMap(([text, count]) => Array(count).fill(text))
        .slice(0, 200)
        .join(''),
    );
  fc.assert(
    fc.property(anyText, fc.nat(4), (text, fontId) => {
      const outside = wordBoxes({text, fontId}).filter(
        ({left, right, bottom}) => left < 0 || right > 1 || bottom > 1,
      );
      expect(outside).toEqual([]);
      expect(fitText({text, fontId}).size).toBeGreaterThan(0.003);
    }),
  );
});

test('a line that runs right to left has its box on the right', () => {
  const [hebrew, english] = wordBoxes({text: '1. גשם!\nTea!', fontId: 0});
  expect(hebrew.left).toBeGreaterThan(0.5);
  expect(english.right).toBeLessThan(0.5);
});

test('the caret stands in the middle of its line', () => {
  const writing = {text: 'one\n\nthree', fontId: 0};
  const {top, bottom} = wordBoxes(writing)[1];
  expect(caretHeight(writing, 7)).toBeCloseTo((top + bottom) / 2);
  expect(caretHeight(writing, 4)).toBeCloseTo(top - (bottom - top) / 2);
});
