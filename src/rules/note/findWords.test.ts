import fc from 'fast-check';
import {PASSAGES} from '../../../__tests__/support/passages';
import {findWords} from './findWords';

const inWords = {
  latin: PASSAGES.latin.match(/\S+ /g),
  korean: PASSAGES.korean.match(/\S+ /g),
  japanese: PASSAGES.japanese.match(/../g),
  chinese: PASSAGES.chinese.match(/../g),
};

test.each(Object.entries(inWords))(
  'a word of %s is found again after others are added and removed on both sides',
  (_, words) => {
    const anyEdit = fc.tuple(
      fc.nat(8),
      fc.nat(2),
      fc.array(fc.constantFrom(...words), {maxLength: 3}),
    );
    fc.assert(
      fc.property(fc.nat(20), anyEdit, anyEdit, (first, headEdit, tailEdit) => {
        const [head, tail] = [first, first + 9].map(at =>
          words.slice(at, at + 8),
        );
        const word = words[first + 8];
        fc.pre(
          ![headEdit, tailEdit].some(edit =>
            edit[2].join('').includes(word.trim()),
          ),
        );
        const written = () => [
          [...head.join(''), ...word, ...tail.join('')],
          {
            start: head.join('').length,
            end: head.join('').length + word.trim().length,
          },
        ];
        const [old, range] = written();
        head.splice(...headEdit.flat());
        tail.splice(...tailEdit.flat());
        const [next, expected] = written();
        expect(findWords(old, range, next)).toEqual(expected);
      }),
      {numRuns: 400},
    );
  },
);
