import fc from 'fast-check';
import {capText, countCharacters, limitEdit} from './text';

const character = fc.constantFrom(
  'a',
  'b',
  ' ',
  '한',
  '語',
  '👨‍👩‍👧‍👦',
  '🇰🇷',
  'e\u0301',
  '\u1112\u1161\u11ab',
);
const characters = limits => fc.array(character, {...limits, size: 'max'});

test('a character is a grapheme', () => {
  fc.assert(
    fc.property(characters({maxLength: 260}), list => {
      expect(countCharacters(list.join(''))).toBe(list.length);
      expect(capText(list.join(''))).toBe(list.slice(0, 200).join(''));
    }),
  );
});

const anyEdit = fc
  .tuple(
    characters({minLength: 150, maxLength: 200}),
    fc.nat(),
    fc.nat(5),
    characters({maxLength: 90}),
  )
  .map(([text, place, replaced, inserted]) => {
    const start = place % (text.length + 1);
    const [head, tail] = [text.slice(0, start), text.slice(start + replaced)];
    const previous = text.join('');
    return {
      previous,
      next: [...head, ...inserted, ...tail].join(''),
      selection: {
        start: head.join('').length,
        end: previous.length - tail.join('').length,
      },
      expected: [
        ...head,
        ...inserted.slice(0, 200 - head.length - tail.length),
        ...tail,
      ].join(''),
    };
  });

test('past the limit only the inserted text is cut', () => {
  fc.assert(
    fc.property(anyEdit, ({previous, next, selection, expected}) => {
      expect(limitEdit(previous, next, selection)).toBe(expected);
    }),
  );
});

test('the limit holds even when the selection is stale', () => {
  fc.assert(
    fc.property(anyEdit, fc.nat(900), ({previous, next, expected}, caret) => {
      const limited = limitEdit(previous, next, {start: caret, end: caret});
      expect(countCharacters(limited)).toBe(countCharacters(expected));
    }),
  );
});

test("a paste in the middle spares the note's end without a selection", () => {
  const start = 'a'.repeat(190);
  expect(
    limitEdit(`${start}The end`, `${start}123456The end`, {start: 0, end: 0}),
  ).toBe(`${start}123The end`);
});

test('the last Korean syllable can still be completed at the limit', () => {
  const start = '가'.repeat(199);
  expect(limitEdit(`${start}하`, `${start}한`, {start: 200, end: 200})).toBe(
    `${start}한`,
  );
});
