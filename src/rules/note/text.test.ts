import fc from 'fast-check';
import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {capText, countCharacters, drawableText, limitEdit} from './text';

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
      expect(limitEdit(previous, next, selection)).toEqual(
        next === expected
          ? null
          : {
              text: expected,
              caret: expected.length - (previous.length - selection.end),
            },
      );
    }),
  );
});

test('the limit holds even when the selection is stale', () => {
  fc.assert(
    fc.property(anyEdit, fc.nat(900), ({previous, next, expected}, caret) => {
      const limited =
        limitEdit(previous, next, {start: caret, end: caret})?.text ?? next;
      expect(countCharacters(limited)).toBe(countCharacters(expected));
    }),
  );
});

test("a paste in the middle spares the note's end without a selection", () => {
  const start = 'a'.repeat(190);
  expect(
    limitEdit(`${start}The end`, `${start}123456The end`, {start: 0, end: 0}),
  ).toEqual({text: `${start}123The end`, caret: 193});
});

test('the last Korean syllable can still be completed at the limit', () => {
  const start = '가'.repeat(199);
  expect(
    limitEdit(`${start}하`, `${start}한`, {start: 200, end: 200}),
  ).toBeNull();
});

test('real characters are drawn whole', () => {
  const longest = '👩🏽‍❤️‍💋‍👨🏻🏴󠁧󠁢󠁥󠁮󠁧󠁿क्ष्म्यཧྐྵྨླྺྼྻྂ'.repeat(20);
  expect(drawableText(longest)).toBe(longest);
});

test('no drawn character is long, however it was grown, and none is left in halves', () => {
  const piece = fc.constantFrom(
    'a',
    '\u0301',
    '👩\u200d',
    '\u200d',
    '\u1112',
    '\u0600',
    '🏽',
    'क्',
  );
  const runs = fc.array(fc.tuple(piece, fc.nat(150)), {maxLength: 8});
  fc.assert(
    fc.property(runs, list => {
      const drawn = drawableText(
        list.map(([text, count]) => text.repeat(count)).join(''),
      );
      expect(collectGraphemes(drawn).filter(({length}) => length > 64)).toEqual(
        [],
      );
      expect(drawn.isWellFormed()).toBe(true);
    }),
  );
});

test('marks piled on a letter stop at the cap, and the text after them stays', () => {
  const marks = count => '\u0301'.repeat(count);
  expect(
    limitEdit('tea time', `te${marks(100_000)}a time`, {start: 2, end: 2}),
  ).toEqual({
    text: `te${marks(63)}a time`,
    caret: 65,
  });
});
