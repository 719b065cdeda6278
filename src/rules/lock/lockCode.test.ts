import fc from 'fast-check';
import {extendPattern} from './lockCode';

const patternOf = dots => dots.reduce(extendPattern, []);

test.each([
  ['02', '012'],
  ['08', '048'],
  ['62', '642'],
  ['17', '147'],
  ['102', '102'],
  ['05', '05'],
  ['24', '24'],
  ['0110', '01'],
])('touching %s draws %s', (touched, drawn) => {
  expect(patternOf([...touched].map(Number)).join('')).toBe(drawn);
});

test('a pattern has no dot twice, and drawing it dot by dot gives it again', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8)), touched => {
      const pattern = patternOf(touched);
      expect(new Set(pattern).size).toBe(pattern.length);
      expect(patternOf(pattern)).toEqual(pattern);
    }),
  );
});
