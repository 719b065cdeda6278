import {backupBytes, backupNotes} from '../support/fixtures';
import {hasHermes, runOnHermes} from '../support/hermes';

const FAMILY = '👨‍👩‍👧‍👦';
const drawing = [
  {
    points: [
      [0.1, 0.625],
      [1, 0],
    ],
    color: 2,
    width: 1,
    eraser: false,
  },
];
const stickers = [
  {stickerId: 'cloud', x: 0.7, y: 0.2, scale: 1.5, rotation: -10},
];
const draftOf = text => ({
  paperColor: 5,
  fontId: 3,
  text,
  drawing,
  stickers,
  foldSeed: 4,
});
const NEW_YEAR = Date.UTC(2024, 0, 1, 2, 30);
const WRITTEN = [
  // Decomposed Hangul, a flag and a combining accent.
  ['\u1112\u1161\u11ab🇰🇷e\u0301"\\\n雨', {at: NEW_YEAR, offset: 345}],
  [FAMILY.repeat(201), {at: NEW_YEAR + 1, offset: -210}],
  ['Leap day', {at: Date.UTC(2024, 1, 28, 15), offset: 540}],
];

const onHermes = hasHermes ? describe : describe.skip;

onHermes('on the Hermes VM, where it is built for this system', () => {
  let trip;
  beforeAll(() => {
    trip = runOnHermes(require.resolve('./roundTrip'), {
      drafts: WRITTEN.map(([text]) => draftOf(text)),
      moments: WRITTEN.map(([, moment]) => moment),
      strangeFiles: [
        'saved-on-windows.txt',
        'not-utf8.json',
        'cut-short.json',
      ].map(name => [...backupBytes(name)]),
    }).result;
  });

  test('a character is a grapheme, and a note holds 200', () => {
    expect(trip.characters).toEqual([7, 200, 8]);
    expect(trip.notes.map(note => note.text)).toEqual([
      WRITTEN[0][0],
      FAMILY.repeat(200),
      'Leap day',
    ]);
  });

  test("notes are dated by the writer's clock", () => {
    expect(trip.notes.map(note => [note.dayKey, note.createdAt])).toEqual([
      ['2024-01-01', '2024-01-01T08:15:00.000+05:45'],
      ['2023-12-31', '2023-12-31T23:00:00.001-03:30'],
      ['2024-02-29', '2024-02-29T00:00:00.000+09:00'],
    ]);
    expect(trip.order).toEqual(['note-1', 'note-0', 'note-2']);
  });

  test('kept notes come back whole from their export', () => {
    const [first, second, third] = trip.notes;
    expect(trip.names).toEqual(['sticky-note-diary-2024-01-01.json']);
    expect(JSON.parse(trip.file).notes).toStrictEqual([second, first, third]);
    expect(first).toMatchObject({
      ...draftOf(WRITTEN[0][0]),
      drawing: JSON.stringify(drawing),
      stickers: JSON.stringify(stickers),
    });
  });

  test('a byte-order mark is dropped, and broken files are refused', () => {
    expect(trip.verdicts).toEqual([
      backupNotes('eight-papers.json'),
      'cutShort',
      'cutShort',
    ]);
  });
});
