import {Buffer} from 'node:buffer';
import {backupOf, makeNote} from '../../__tests__/support/diaries';
import {fileOf} from '../../__tests__/support/files';
import {ignore} from '../../__tests__/support/storage';
import {backupEnvelope} from '../rules/backup/backupFile';
import {readBackup} from './backupReader';

/** A file that begins with `head` and repeats `body` without end. */
function endlessFile(head, body, size) {
  const piece = Buffer.from(body.repeat(Math.ceil(200_000 / body.length)));
  const file = {
    size,
    bytesRead: 0,
    async read(start) {
      const bytes = start === 0 ? Buffer.from(head) : piece;
      file.bytesRead += bytes.length;
      return bytes;
    },
    release: jest.fn(async () => {}),
  };
  return file;
}

test.each([1, 2, 3, 5])(
  'characters and a byte-order mark survive pieces of %d bytes',
  async most => {
    const note = makeNote({text: '\ufeffé 비 雨 👨‍👩‍👧‍👦 "\\'});
    const bytes = Buffer.from(`\ufeff${backupOf([note])}`);
    expect((await readBackup(fileOf(bytes, most), ignore)).notes).toEqual([
      note,
    ]);
  },
);

test('a file that ends inside a character is refused', async () => {
  const bytes = Buffer.from(`${backupOf([makeNote()])}雨`).subarray(0, -1);
  expect(await readBackup(fileOf(bytes), ignore)).toBe('cutShort');
});

const {head} = backupEnvelope(0);

test.each([
  ['empty notes', head, '{},', 4],
  ['lists as notes', head, '[],', 4],
  ['numbers as notes', head, '0,', 3],
  ['texts as notes', head, '"a",', 5],
  ['brackets that never close', head, '[', 2],
  ['one note of countless fields', `${head}{`, '"a":0,', 7],
  ['objects in an unknown field', '{"more":{"list":[', '{},', 4],
  ['many short lists', '{"more":{"list":[', `[${'0,'.repeat(99)}0],`, 25],
])('149 MB of %s are refused early', async (_, start, body, megabytes) => {
  const file = endlessFile(start, body, 149e6);
  expect(await readBackup(file, ignore)).toBe('tooManyEntries');
  expect(file.bytesRead).toBeLessThan(megabytes * 1e6);
  expect(file.release).toHaveBeenCalled();
});

test('a file that understates its size is refused once it passes 150 MB', async () => {
  const file = endlessFile(head, `"${'a'.repeat(9999)}",`, 10);
  expect(await readBackup(file, ignore)).toBe('tooLarge');
  expect(file.bytesRead).toBeLessThan(151e6);
});

test('reading stops, and the file is released, when the progress report throws', async () => {
  const file = endlessFile(head, ' ', 149e6);
  const stop = () => {
    throw new Error('Cancelled');
  };
  await expect(readBackup(file, stop)).rejects.toThrow('Cancelled');
  expect(file.bytesRead).toBe(head.length);
  expect(file.release).toHaveBeenCalled();
});
