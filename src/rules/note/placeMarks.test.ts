import fc from 'fast-check';
import {
  boxOfWords,
  lineAcross,
  ringRound,
  strokeOf,
} from '../../../__tests__/support/annotations';
import {
  makeNote,
  scribble,
  seededRandom,
} from '../../../__tests__/support/diaries';
import {PASSAGES, excerpt} from '../../../__tests__/support/passages';
import {boxOfStroke} from './boxes';
import {storedContent} from './note';
import {checkNote} from './noteCheck';
import {placeMarks} from './placeMarks';
import {coversWords} from './stickerSpot';
import {lettersOf, wordBoxes} from './wordBoxes';

const sheetOf = (text, marks) => ({
  text,
  fontId: 0,
  paperColor: 0,
  drawing: [],
  stickers: [],
  ...marks,
});
const stickerAt = (x, y, scale = 1) => ({
  stickerId: 'cat',
  x,
  y,
  scale,
  rotation: 5,
});

/** Each edit is a text or a font. */
const edited = (start, ...edits) =>
  edits.reduce((shown, edit) => {
    const now = {
      ...shown,
      [typeof edit === 'string' ? 'text' : 'fontId']: edit,
    };
    return {...now, ...placeMarks(start, now)};
  }, start);

const ringed = (text, words, copy) =>
  sheetOf(text, {drawing: [ringRound(boxOfWords(sheetOf(text), words, copy))]});

function expectNear(stroke, expected) {
  expect(boxOfStroke(stroke)).toEqual(
    Object.fromEntries(
      Object.entries(boxOfStroke(expected)).map(([edge, at]) => [
        edge,
        expect.closeTo(at, 1.7),
      ]),
    ),
  );
}

test.each([
  ['a ring', ringRound],
  ['an underline', box => lineAcross(box, 0.9)],
  ['a line through them', box => lineAcross(box, 0.5)],
])('%s moves and scales with its words', (_, mark) => {
  const words = sheetOf('Rain and tea\nall afternoon');
  const start = {...words, drawing: [mark(boxOfWords(words, 'tea'))]};
  const now = edited(start, `${'one\n'.repeat(8)}So: ${start.text} long`, 4);
  expectNear(now.drawing[0], mark(boxOfWords(now, 'tea')));
});

test.each([
  ['I had warm tea', 'tea', 0, 'I had warm tasty tea', 'tea', 0],
  ['tea', 'tea', 0, 'team tea', 'tea', 1],
  ['tea', 'tea', 0, 'green tea\ntea', 'tea', 1],
  ['ha ha ha', 'ha', 1, 'Oh\nha ha ha', 'ha', 1],
  ['a cat sat', 'cat', 0, 'Oh\na bat sat', 'bat', 0],
  ['my warm tea', 'warm tea', 0, 'my warm red tea', 'warm red tea', 0],
  ['도서관 가는 길', '도서관', 0, '오늘\n도서관에 가는 길', '도서관', 0],
  ['今日は東京へ', '東京', 0, '今日は東の東京へ', '東京', 0],
  ['היום ירד גשם', 'גשם', 0, 'אה\nהיום לא ירד גשם', 'גשם', 0],
])(
  'in %j a ring round %j (copy %i) finds its words in %j',
  (text, words, copy, next, ...found) => {
    const now = edited(ringed(text, words, copy), next);
    expectNear(now.drawing[0], ringRound(boxOfWords(now, ...found)));
  },
);

test('a ring that takes in a letter of the word before goes with its own word', () => {
  const words = sheetOf('so warm tea');
  const start = {...words, drawing: [ringRound(boxOfWords(words, 'm tea'))]};
  const now = edited(start, 'so warm\nis my tea');
  expect(boxOfStroke(now.drawing[0]).top).toBeCloseTo(
    boxOfWords(now, 'tea').top,
  );
});

test('strokes that touch go together, and a drawing on free paper stays', () => {
  const words = sheetOf('Rain and tea');
  const {points} = ringRound(boxOfWords(words, 'tea'));
  const halves = [points.slice(0, 7), points.slice(6)].map(half =>
    strokeOf(half),
  );
  const drawings = [
    ringRound({left: 0.1, top: 0.2, right: 0.25, bottom: 0.3}),
    ringRound({left: 0.3, top: 0.6, right: 0.6, bottom: 0.9}),
    strokeOf([
      [0.02, 0.98],
      [0.02, 0.02],
      [0.98, 0.02],
    ]),
  ];
  const now = edited(
    {...words, drawing: [...halves, ...drawings]},
    `Oh\n${words.text}`,
  );
  expect(now.drawing.slice(2)).toEqual(drawings);
  expect(now.drawing[0].points.at(-1)).toEqual(now.drawing[1].points[0]);
  expectNear(now.drawing[1], ringRound(boxOfWords(now, 'tea')));
});

test('a stroke that lands just after Text mode began is left alone', () => {
  const start = ringed('tea', 'tea');
  const late = strokeOf([[0.5, 0.5]]);
  const now = {...start, text: 'Oh\ntea', drawing: [...start.drawing, late]};
  expect(placeMarks(start, now).drawing).toEqual([
    ...edited(start, now.text).drawing,
    late,
  ]);
});

describe('a group stays where it last showed', () => {
  const start = ringed('my warm tea, warm tea', 'warm tea');
  const lower = `Oh\n${start.text}`;

  test.each([
    ['its words are deleted, though their twin stays', 'Oh\nOh\nmy , warm tea'],
    ['its words give way to others', 'Oh\nOh\nmy cold coffee, warm tea'],
    ['its words span two lines', 'Oh\nOh\nmy warm\ntea, warm tea'],
  ])('when %s', (_, text) => {
    const {drawing} = edited(start, lower);
    expect(drawing).not.toEqual(start.drawing);
    expect(edited(start, lower, text).drawing).toEqual(drawing);
  });

  test('when its word is deleted and a twin stays on the line', () => {
    const twins = ringed('a tea or tea', 'tea');
    expect(edited(twins, 'a or tea').drawing).toBe(twins.drawing);
  });

  test('when it would leave the sheet', () => {
    const words = sheetOf('my     afternoon');
    const drawing = [ringRound(boxOfWords(words, 'afternoon'), 0.09)];
    expect(edited({...words, drawing}, 'my  afternoon').drawing).not.toEqual(
      drawing,
    );
    expect(edited({...words, drawing}, 'afternoon').drawing).toBe(drawing);
  });

  test('when it rings two lines', () => {
    const drawing = [
      ringRound({left: 0.06, top: 0.07, right: 0.22, bottom: 0.31}),
    ];
    expect(edited(sheetOf('tea\njam', {drawing}), 'Oh\ntea\njam').drawing).toBe(
      drawing,
    );
  });

  test.each([
    ['before', start],
    ['after', edited(start, `Oh\n${lower}`)],
  ])('when an eraser stroke touches it %s the move', (_, touched) => {
    const eraser = strokeOf([touched.drawing[0].points[0]], {eraser: true});
    const drawing = [...start.drawing, eraser];
    expect(edited({...start, drawing}, `Oh\n${lower}`).drawing).toBe(drawing);
  });
});

describe('a sticker', () => {
  const lines = count => Array(count).fill('Warm tea and more rain').join('\n');

  test('steps aside from new words, clear of the other stickers', () => {
    const stickers = [stickerAt(0.5, 0.5), stickerAt(0.5, 0.74)];
    const now = edited(sheetOf('', {stickers}), lines(4));
    const [moved, other] = now.stickers;
    expect([coversWords(moved, wordBoxes(now)), other]).toEqual([
      false,
      stickers[1],
    ]);
    expect(Math.abs(moved.x - other.x)).toBeGreaterThan(0.2);
  });

  test.each([
    ['she put it on words herself', lines(1), stickerAt(0.3, 0.13), lines(3)],
    ['there is no free paper', '', stickerAt(0.5, 0.5, 2), lines(6)],
  ])('stays where %s', (_, text, sticker, next) => {
    expect(edited(sheetOf(text, {stickers: [sticker]}), next).stickers).toEqual(
      [sticker],
    );
  });
});

describe('on any sheet', () => {
  const anyText = fc
    .tuple(
      fc.constantFrom(...Object.values(PASSAGES)),
      fc.nat(),
      fc.integer({min: 1, max: 70}),
    )
    .map(parts => excerpt(...parts));
  const anySheet = fc
    .tuple(anyText, fc.nat(4), fc.nat())
    .map(([text, fontId, seed]) => {
      const random = seededRandom(seed);
      const letters = lettersOf({text, fontId});
      const anyLetter = () => letters[Math.floor(random() * letters.length)];
      const share = () => Math.round(random() * 1000) / 1000;
      return sheetOf(text, {
        fontId,
        drawing: [
          ringRound(anyLetter()),
          lineAcross(anyLetter(), random()),
          {...scribble(random, 30), eraser: random() < 0.5},
        ],
        stickers: [1, 2, 3].map(() =>
          stickerAt(share(), share(), 0.5 + share()),
        ),
      });
    });
  const anyEdits = fc.array(
    fc.oneof(
      fc.nat(4),
      fc.tuple(fc.nat(12), fc.nat(6), fc.oneof(anyText, fc.constant('\n'))),
    ),
    {minLength: 1, maxLength: 5},
  );

  function afterEdits(start, edits) {
    let {text} = start;
    const applied = ([at, cut, added]) =>
      (text = (text.slice(0, at) + added + text.slice(at + cut)).slice(0, 200));
    return edited(
      start,
      ...edits.map(edit => (Array.isArray(edit) ? applied(edit) : edit)),
    );
  }

  test('no edit is no change', () => {
    fc.assert(
      fc.property(anySheet, start => {
        const {drawing, stickers} = edited(start, start.text);
        expect(drawing).toBe(start.drawing);
        expect(stickers).toBe(start.stickers);
      }),
    );
  });

  test('no mark is lost or leaves the sheet, the note can be imported, and taking the edits back restores it', () => {
    const unplaced = ({drawing, stickers}) => [
      drawing.map(stroke => ({...stroke, points: stroke.points.length})),
      stickers.map(sticker => ({...sticker, x: 0, y: 0})),
    ];
    const moved = {drawing: 0, stickers: 0};
    fc.assert(
      fc.property(anySheet, anyEdits, (start, edits) => {
        const now = afterEdits(start, edits);
        const note = makeNote(storedContent(now));
        expect(unplaced(now)).toEqual(unplaced(start));
        expect(checkNote(note)).toEqual({note, shortened: false});
        const back = {...now, text: start.text, fontId: start.fontId};
        expect({...back, ...placeMarks(start, back)}).toEqual(start);
        Object.keys(moved).forEach(
          kind => (moved[kind] += now[kind] !== start[kind]),
        );
      }),
      {numRuns: 200},
    );
    expect(Math.min(moved.drawing, moved.stickers)).toBeGreaterThan(20);
  });
});
