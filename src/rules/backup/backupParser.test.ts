import fc from 'fast-check';
import {makeNote} from '../../../__tests__/support/diaries';
import {parseJson} from '../json';
import {checkNote} from '../note/noteCheck';
import {MAX_IMPORT_BYTES, backupEnvelope, openBackup} from './backupFile';
import {MAX_NOTES, createBackupParser} from './backupParser';

const {head, tail} = backupEnvelope(0);

function parsedInPieces(text, length) {
  const parser = createBackupParser();
  for (let at = 0; at < text.length; at += length) {
    const refusal = parser.take(text.slice(at, at + length));
    if (refusal) {
      return refusal;
    }
  }
  return parser.finish();
}

function parsedWhole(text) {
  const file = parseJson(text);
  return file === undefined ? 'notJson' : openBackup(file);
}

const syntax = fc.constantFrom(...'{}[],:"\\ \n0');
const anyValue = fc.letrec(tie => ({
  value: fc.oneof(
    {maxDepth: 3},
    fc.string({unit: syntax}),
    fc.constantFrom(0, null),
    fc.array(tie('value'), {maxLength: 3}),
    fc.dictionary(fc.constantFrom('notes', '],'), tie('value')),
  ),
})).value;

const anyFile = fc
  .tuple(anyValue, fc.array(anyValue), anyValue, fc.constantFrom(0, 1, '\t'))
  .map(([before, notes, after, indent]) =>
    JSON.stringify(
      {before, notes, format: 'jar-diary-backup', version: 1, after},
      null,
      indent,
    ),
  );
const anyLength = fc.integer({min: 1, max: 40});

test('a file gives the notes that JSON.parse finds, wherever it is cut', () => {
  fc.assert(
    fc.property(anyFile, anyLength, (text, length) => {
      expect(parsedInPieces(text, length)).toEqual(JSON.parse(text).notes);
    }),
    {numRuns: 500},
  );
});

test('a damaged file is judged as JSON.parse judges it', () => {
  fc.assert(
    fc.property(
      anyFile,
      anyLength,
      fc.nat(),
      fc.nat(2),
      fc.string({unit: syntax, maxLength: 2}),
      (whole, length, place, removed, added) => {
        const at = place % whole.length;
        const text = whole.slice(0, at) + added + whole.slice(at + removed);
        expect(parsedInPieces(text, length)).toEqual(parsedWhole(text));
      },
    ),
    {numRuns: 3000},
  );
});

test.each([
  `${head} \n]}`,
  `${head}\u00a0]}`,
  `${head},]}`,
  `${head}1,]}`,
  `${head}1,,2]}`,
  `${head}1}}`,
  `${head}1`,
  `${head}1],"notes":[2]}`,
  `${head}1],"n\\u006ftes":[2]}`,
  `${head}1],"notes":0}`,
  `[${head}1]}]`,
  `]${head}1]}[`,
])('%j is judged as JSON.parse judges it', text => {
  for (const length of [1, 7, text.length]) {
    expect(parsedInPieces(text, length)).toEqual(parsedWhole(text));
  }
});

describe('the limit on entries', () => {
  const shortest = makeNote({
    id: 'a',
    createdAt: '2024-06-01T12:00',
    text: 'a',
  });

  test('is out of reach of valid notes in a file of accepted size', () => {
    expect(checkNote(shortest)).toHaveProperty('note');
    expect(JSON.stringify(shortest).length * MAX_NOTES).toBeGreaterThan(
      MAX_IMPORT_BYTES,
    );
  });

  test('takes no account of what is inside texts', () => {
    const text = '{"[,'.repeat(MAX_NOTES + 1);
    expect(parsedInPieces(head + JSON.stringify(text) + tail, 1e6)).toEqual([
      text,
    ]);
  });
});
