// Ink that a writer puts on words.
import {boxRound} from '../../src/rules/note/boxes';
import {lettersOf} from '../../src/rules/note/wordBoxes';

/** Where the first copy of these words lies, or a later one. */
export function boxOfWords(writing, words, copy = 0) {
  const letters = lettersOf(writing);
  const parts = letters
    .map(({character}) => character)
    .join('')
    .split(words);
  const start = parts.slice(0, copy + 1).join(words).length;
  return boxRound(letters.slice(start, start + words.length));
}

export const strokeOf = (points, fields) => ({
  points: points.map(point =>
    point.map(
      share => Math.round(Math.min(1, Math.max(0, share)) * 1000) / 1000,
    ),
  ),
  color: 1,
  width: 1,
  eraser: false,
  ...fields,
});

export const ringRound = ({left, top, right, bottom}, air = 0.015) =>
  strokeOf(
    Array.from({length: 25}, (_, i) => [
      (left + right) / 2 +
        ((right - left) / 2 + air) * Math.cos((i * Math.PI) / 12),
      (top + bottom) / 2 + ((bottom - top) / 2) * Math.sin((i * Math.PI) / 12),
    ]),
  );

/** `depth` is how far down the words' line it runs: 0.5 strikes them out, and 0.9 underlines them. */
export const lineAcross = ({left, top, right, bottom}, depth) =>
  strokeOf([left, right].map(x => [x, top + depth * (bottom - top)]));
