import {Platform} from 'react-native';
import {fakeDisk, fakePicker} from '../../__tests__/fakes/native';
import {deletePickedCopies, pickFile} from './pickedFile';

// Not valid UTF-8, which must arrive unrepaired.
const BYTES = Uint8Array.of(0xef, 0xbb, 0xbf, 0x7b, 0xff, 0x00);

async function picked(...file: Parameters<typeof fakePicker.pickNext>) {
  fakePicker.pickNext(...file);
  return (await pickFile())!;
}

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('closing the picker gives null, but its failure rejects', async () => {
    fakePicker.cancelNext();
    expect(await pickFile()).toBeNull();
    fakePicker.failNext();
    await expect(pickFile()).rejects.toThrow('UNABLE_TO_OPEN_FILE_TYPE');
  });

  test('a file of known size can be refused without a copy', async () => {
    const file = await picked(BYTES, {size: 4e9});
    expect(file.size).toBe(4e9);
    await file.release();
    expect(fakePicker.copiesMade()).toBe(0);
    expect(fakeDisk.files()).toEqual([]);
  });

  test('a file of unknown size is copied once and measured', async () => {
    const file = await picked(BYTES, {size: null});
    expect(file.size).toBe(BYTES.length);
    expect(await file.read(0, 99)).toEqual(BYTES);
    expect(fakePicker.copiesMade()).toBe(1);
  });

  test.each([2, 99])(
    'reads it whole if its size is given as %d',
    async size => {
      const file = await picked(BYTES, {size});
      expect(await file.read(0, 99)).toEqual(BYTES);
    },
  );

  test('reads piece by piece, and gives no bytes at the end', async () => {
    const file = await picked(BYTES);
    expect([
      await file.read(0, 4),
      await file.read(4, 4),
      await file.read(6, 4),
    ]).toEqual([BYTES.slice(0, 4), BYTES.slice(4), new Uint8Array()]);
  });

  test('an empty file reads as no bytes', async () => {
    expect(await (await picked('')).read(0, 99)).toHaveLength(0);
  });

  test('release deletes the copy, and may be repeated', async () => {
    const file = await picked(BYTES);
    await file.read(0, 99);
    await file.release();
    expect(fakeDisk.files()).toEqual([]);
    await expect(file.release()).resolves.toBeUndefined();
  });
});

test('a copy that fills the disk rejects, and its stump is cleared', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  fakeDisk.fill(2);
  await expect((await picked(BYTES)).read(0, 99)).rejects.toThrow('ENOSPC');
  await deletePickedCopies();
  expect(fakeDisk.files()).toEqual([]);
});
