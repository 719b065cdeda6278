import fc from 'fast-check';
import {Buffer} from 'node:buffer';
import {createMemoryStore} from '../../__tests__/fakes/memoryStore';
import {fakeShare} from '../../__tests__/fakes/native';
import {anyDiary} from '../../__tests__/support/arbitraries';
import {backupOf, makeDiary} from '../../__tests__/support/diaries';
import {fileOf} from '../../__tests__/support/files';
import {
  byId,
  diaryOn,
  idsIn,
  ignore,
  notesIn,
} from '../../__tests__/support/storage';
import {files} from '../device/files';
import {readBackup} from './backupReader';
import {writeBackup} from './backupWriter';

const read = content => readBackup(fileOf(Buffer.from(content)), ignore);

async function exported(notes, maxBytes) {
  const diary = diaryOn(createMemoryStore());
  await diary.merge(notes, ignore);
  const {names} = await writeBackup(
    diary,
    await idsIn(diary),
    files,
    {at: Date.UTC(2024, 6, 1, 20), offset: 0},
    ignore,
    maxBytes,
  );
  await files.share(names);
  return fakeShare.files();
}

test('any diary comes back field for field', async () => {
  await fc.assert(
    fc.asyncProperty(anyDiary({minLength: 1}), async notes => {
      const file = (await exported(notes))['sticky-note-diary-2024-07-01.json'];
      const backup = await read(file);
      const fresh = diaryOn(createMemoryStore());
      await fresh.replace(backup.notes, backup.damagedIds, ignore);
      expect(await notesIn(fresh)).toEqual(byId(notes));
    }),
  );
});

test("the file has exactly the spec's fields", async () => {
  const notes = makeDiary(3, {lastDay: '2024-06-30'});
  expect(
    Object.values(await exported(notes)).map(file => JSON.parse(file)),
  ).toEqual([
    {
      format: 'jar-diary-backup',
      version: 1,
      exportedAt: '2024-07-01T20:00:00.000Z',
      notes,
    },
  ]);
});

test('a large diary goes into numbered files, each a whole backup within the limit', async () => {
  const notes = makeDiary(450, {lastDay: '2024-06-30'});
  const parts = Object.entries(await exported(notes, 200_000));
  expect(parts.length).toBeGreaterThan(2);
  const found = [];
  for (const [index, [name, file]] of parts.entries()) {
    expect(name).toBe(
      `sticky-note-diary-2024-07-01-${index + 1}-of-${parts.length}.json`,
    );
    expect(Buffer.byteLength(file)).toBeLessThanOrEqual(200_000);
    found.push(...(await read(file)).notes);
  }
  expect(found).toEqual(notes);
});

const isIndex = (value, count) =>
  Number.isInteger(value) && value >= 0 && value < count;

test('a damaged file is refused, or gives only valid notes that it holds', async () => {
  const damage = fc.tuple(
    fc.nat(),
    fc.nat(3),
    fc.oneof(
      fc.uint8Array({maxLength: 2}),
      fc.constantFrom('9', '-', '"', '.5').map(text => Buffer.from(text)),
    ),
  );
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(
      anyDiary({minLength: 2, maxLength: 4}),
      fc.array(damage, {minLength: 1, maxLength: 2}),
      async (notes, damages) => {
        const bytes = damages.reduce((file, [place, removed, added]) => {
          const at = place % file.length;
          return Buffer.concat([
            file.subarray(0, at),
            added,
            file.subarray(at + removed),
          ]);
        }, Buffer.from(backupOf(notes)));
        const backup = await read(bytes);
        outcomes.add(
          typeof backup === 'string'
            ? 'refused'
            : backup.notes.length < notes.length
            ? 'skipped'
            : 'whole',
        );
        for (const note of backup.notes ?? []) {
          expect(JSON.parse(bytes.toString()).notes).toContainEqual(
            expect.objectContaining(note),
          );
          expect(isIndex(note.paperColor, 8) && isIndex(note.fontId, 5)).toBe(
            true,
          );
          expect(new Date(note.dayKey).toISOString().slice(0, 10)).toBe(
            note.dayKey,
          );
          expect(
            JSON.parse(note.drawing)
              .flatMap(stroke => stroke.points.flat())
              .filter(value => !(value >= 0 && value <= 1)),
          ).toEqual([]);
        }
      },
    ),
    {numRuns: 300},
  );
  expect(outcomes).toEqual(new Set(['refused', 'skipped', 'whole']));
});

test.each([
  ['', 'notJson'],
  ['['.repeat(100_000), 'notJson'],
  ['['.repeat(100_000) + ']'.repeat(100_000), 'otherKind'],
  ['{"notes":[{"foldSeed":1},{', 'cutShort'],
  ['{"app":"another","notes":[{', 'notJson'],
  ['null', 'otherKind'],
  ['{"format":"jar-diary-backup","version":"1","notes":[]}', 'otherKind'],
  ['{"format":"jar-diary-backup","version":1}', 'otherKind'],
  ['{"format":"jar-diary-backup","version":2}', 'newerVersion'],
])('file %# is refused with its cause', async (content, refusal) => {
  expect(await read(content)).toBe(refusal);
});

test('of a damaged and a valid note with one id, the valid one is taken', async () => {
  const [note] = makeDiary(1, {lastDay: '2024-06-30'});
  expect(await read(backupOf([{...note, paperColor: 8}, note]))).toMatchObject({
    notes: [note],
    repeated: 0,
    skipped: {paperColor: 1},
  });
});
