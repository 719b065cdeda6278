import {Platform} from 'react-native';
import Share from 'react-native-share';
import {fakeDisk, fakePicker, fakeShare} from '../../__tests__/fakes/native';
import {files} from './files';

afterEach(() => jest.restoreAllMocks());

describe.each(['ios', 'android'] as const)('on %s', platform => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('shares what was appended, file by file', async () => {
    await files.append('one.json', '비 오는 ');
    await files.append('two.json', '');
    await files.append('one.json', '날 ☔');
    await files.share(['one.json', 'two.json']);
    expect(fakeShare.files()).toEqual({
      'one.json': '비 오는 날 ☔',
      'two.json': '',
    });
  });

  test('a character that straddles two pieces stays whole', async () => {
    const text = '雨🌧'.repeat(400_000);
    await files.append('long.json', text);
    await files.share(['long.json']);
    expect(fakeShare.files()['long.json'] === text).toBe(true);
  });

  test('offers a single file as one, not as a list', async () => {
    const open = jest.spyOn(Share, 'open');
    await files.append('one.json', '{}');
    await files.share(['one.json']);
    expect(open.mock.calls[0][0]).not.toHaveProperty('urls');
  });

  test('a full disk rejects', async () => {
    fakeDisk.fill(1);
    await expect(files.append('one.json', '{}')).rejects.toThrow('ENOSPC');
  });

  test('closing the share sheet is no error, but its failure is', async () => {
    await files.append('one.json', '{}');
    fakeShare.answerNext('cancel', 'failure');
    await expect(files.share(['one.json'])).resolves.toBeUndefined();
    await expect(files.share(['one.json'])).rejects.toThrow('not_available');
  });

  test('a shared file stays for its receiver until it is cleared', async () => {
    await files.append('one.json', '{}');
    await files.share(['one.json']);
    expect(fakeDisk.files()).toHaveLength(1);
    await files.clear();
    expect(fakeDisk.files()).toEqual([]);
  });

  test('clearing nothing is no error', async () => {
    await expect(files.clear()).resolves.toBeUndefined();
  });

  test('clearing removes picked copies that were never released', async () => {
    fakePicker.pickNext('read');
    await (await files.pick())?.read(0, 99);
    fakePicker.pickNext('unread');
    await files.pick();
    expect(fakeDisk.files()).not.toEqual([]);
    await files.clear();
    expect(fakeDisk.files()).toEqual([]);
  });
});
