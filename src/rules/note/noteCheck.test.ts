import {makeNote} from '../../../__tests__/support/diaries';
import {contentOf, noteFromDraft} from './note';
import {checkNote, storedNote} from './noteCheck';
import {limitPassedBySheet} from './noteLimits';

const stroke = {points: [[0.5, 0.5]], color: 0, width: 1, eraser: false};
const sticker = {stickerId: 'cat', x: 0.5, y: 0.5, scale: 1, rotation: 0};
const drawing = (...strokes) => ({drawing: JSON.stringify(strokes)});
const stickers = (...placed) => ({stickers: JSON.stringify(placed)});
const points = count => ({
  ...stroke,
  points: Array(count).fill([0.123, 0.456]),
});

test.each([
  ['id', {id: ''}],
  ['id', {id: 'x'.repeat(129)}],
  ['id', {id: 7}],
  ['paperColor', {paperColor: -1}],
  ['paperColor', {paperColor: 8}],
  ['paperColor', {paperColor: '3'}],
  ['text', {text: undefined}],
  ['foldSeed', {foldSeed: 0.5}],
  ['drawing', {drawing: []}],
  ['drawing', {drawing: '['.repeat(100_000) + ']'.repeat(100_000)}],
  ['drawing', drawing({...stroke, points: [[0.5, 1.001]]})],
  ['drawing', drawing({...stroke, points: [[0.5]]})],
  ['drawing', drawing({...stroke, width: 0})],
  ['drawing', drawing({...stroke, color: 4})],
  ['stickers', stickers({...sticker, scale: 2.01})],
  [
    'stickers',
    {stickers: '[{"stickerId":"cat","x":0,"y":0,"scale":1,"rotation":1e999}]'},
  ],
  ['empty', {text: '', ...drawing({...stroke, eraser: true})}],
  ['empty', {text: `${' '.repeat(200)}x`}],
  ['overLimit', drawing(points(20_000), stroke)],
  ['overLimit', stickers(...Array(51).fill(sticker))],
  ['overLimit', {text: `a${'\u0301'.repeat(500_000)}`}],
  ['overLimit', {text: `a${'\u0301'.repeat(2_000_000)}`}],
])('fault %s is found (case %#)', (fault, fields) => {
  expect(checkNote(makeNote(fields))).toEqual({fault});
});

test.each([
  {id: '😀'.repeat(128)},
  {foldSeed: -9e15},
  {text: '', ...drawing(stroke)},
  {
    ...drawing(points(20_000)),
    ...stickers(...Array(50).fill({...sticker, rotation: -7000})),
  },
])('a note at the limits is valid (case %#)', fields => {
  expect(checkNote({...makeNote(fields), unknown: 1})).toEqual({
    note: makeNote(fields),
    shortened: false,
  });
});

test('the editor and the import stop at the same size, under 1 MB', () => {
  const draftOf = dots => ({
    ...makeNote(),
    stickers: [],
    drawing: Array(dots).fill(points(1)),
  });
  let [fits, tooMany] = [0, 20_000];
  while (tooMany - fits > 1) {
    const middle = Math.floor((fits + tooMany) / 2);
    [fits, tooMany] = limitPassedBySheet(draftOf(middle))
      ? [fits, middle]
      : [middle, tooMany];
  }
  const [largest, beyond] = [fits, tooMany].map(dots =>
    noteFromDraft(draftOf(dots), 'id', {at: 0, offset: 0}),
  );
  expect(checkNote(largest)).toHaveProperty('note');
  expect(JSON.stringify(largest).length).toBeLessThan(1_000_000);
  expect(checkNote(beyond)).toEqual({fault: 'overLimit'});
});

test.each([
  {text: 'a'.repeat(201)},
  {text: `a${'\u0301'.repeat(500_000)}`},
  drawing(points(20_001)),
  stickers(...Array(51).fill(sticker)),
])(
  'a stored note is not judged by the limits for new ones (case %#)',
  fields => {
    expect(storedNote(JSON.stringify(makeNote(fields)))).toEqual(
      makeNote(fields),
    );
  },
);

test('a stored note opens at each end of the ranges of format 1', () => {
  const note = makeNote({
    id: 'x'.repeat(128),
    paperColor: 7,
    fontId: 4,
    ...drawing(
      {
        ...stroke,
        points: [
          [0, 1],
          [1, 0],
        ],
        color: 3,
        width: 2,
      },
      stroke,
    ),
    ...stickers(
      {...sticker, x: 0, y: 1, scale: 0.5},
      {...sticker, x: 1, y: 0, scale: 2},
    ),
  });
  expect(storedNote(JSON.stringify(note))).toEqual(note);
});

test('reading a stored note and drawing it parse its drawing once', () => {
  const note = makeNote(drawing(stroke));
  const parse = jest.spyOn(JSON, 'parse');
  const content = contentOf(storedNote(JSON.stringify(note)));
  const parses = parse.mock.calls.filter(([text]) => text === note.drawing);
  parse.mockRestore();
  expect([content.drawing, parses.length]).toEqual([[stroke], 1]);
});
