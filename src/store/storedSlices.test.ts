import fc from 'fast-check';
import {DEFAULT_SETTINGS} from '../rules/settings';
import {storedDraft, storedSettings} from './storedSlices';

const settingsIn = value => storedSettings([value, null]);

const lock = {
  lockType: 'passcode',
  lockHash: 'a1'.repeat(32),
  lockSalt: 'salt',
};
const others = {
  biometricEnabled: true,
  failedAttempts: 6,
  lockoutUntil: '2024-07-17T10:00:00.000Z',
  language: 'ja',
  lastRediscoveredIds: ['one'],
};
const draft = {
  noteId: 'id',
  paperColor: 5,
  fontId: 3,
  text: 'unfinished',
  drawing: [],
  stickers: [],
  foldSeed: 9,
  schemaVersion: 1,
  updatedAt: '2024-07-17T10:00:00.000Z',
};
const DAMAGE = [undefined, '', '{"cut', '{}', '-1.5', '[7]'];

const stored = (fields, damage = {}) =>
  JSON.stringify({
    ...Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    ),
    ...damage,
  });

test.each(Object.keys(others))(
  'a missing or damaged %s takes its default, and the rest stay',
  name => {
    for (const damage of DAMAGE) {
      expect(
        settingsIn(stored({...lock, ...others}, {[name]: damage})),
      ).toEqual({
        ...lock,
        ...others,
        [name]: DEFAULT_SETTINGS[name],
      });
    }
  },
);

test.each(Object.keys(lock))('a lock with a damaged %s is refused', name => {
  for (const damage of [...DAMAGE, '""']) {
    expect(() =>
      settingsIn(stored({...lock, ...others}, {[name]: damage})),
    ).toThrow('damagedSettings');
  }
});

test('a lock that is off needs nothing else', () => {
  expect(
    settingsIn(stored({lockType: 'off'}, {lockHash: '7', lockSalt: '{'})),
  ).toEqual(DEFAULT_SETTINGS);
});

test('no edit of the stored text turns a lock off', () => {
  const text = stored({...lock, ...others});
  const lockTypeOf = value => {
    try {
      return settingsIn(value).lockType;
    } catch (error) {
      return error.known;
    }
  };
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(40),
      fc.string({maxLength: 2}),
      (at, cut, inserted) => {
        expect(['passcode', 'damagedSettings']).toContain(
          lockTypeOf(text.slice(0, at) + inserted + text.slice(at + cut)),
        );
      },
    ),
    {numRuns: 500},
  );
});

test.each([
  'noteId',
  'paperColor',
  'fontId',
  'foldSeed',
  'schemaVersion',
  'updatedAt',
])("a draft's words outlast a damaged %s", name => {
  for (const damage of DAMAGE) {
    expect(storedDraft(stored(draft, {[name]: damage})).draft).toMatchObject({
      text: 'unfinished',
    });
  }
});

test('a whole copy of another lock never serves in place of a sound one', () => {
  const first = stored({...lock, ...others}, {language: '7'});
  expect(storedSettings([first, stored(DEFAULT_SETTINGS)])).toMatchObject(lock);
});
