import {createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';

const [deleted, ...notes] = makeDiary(40, {lastDay: '2024-07-01', days: 90});
let store;

beforeEach(async () => {
  store = createMemoryStore();
  const diary = diaryOn(store);
  await diary.merge(makeDiary(5, {lastDay: '2020-01-01', seed: 9}), ignore);
  await diary.replace([deleted, ...notes], new Set(), ignore);
  await diary.remove(entryOf(deleted));
});

describe.each(['root', 'g2/catalogue', 'g2/page/2'])('with %s', key => {
  test.each(['{"cut', 'null', '[[1]]', '[]', '', undefined])(
    'damaged to %j, every note is found and no deleted one',
    async value => {
      expect(store.values.has(key)).toBe(true);
      value === undefined
        ? store.values.delete(key)
        : store.values.set(key, value);
      expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
    },
  );
});

test('a page that has lost an entry is rebuilt', async () => {
  store.values.set(
    'g2/page/2',
    JSON.stringify(JSON.parse(store.values.get('g2/page/2')).slice(1)),
  );
  expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
});

test('a damaged note hides no other, and a Merge mends it', async () => {
  store.values.set(`g2/note/${notes[3].id}`, '{"id":');
  const diary = diaryOn(store);
  expect(await diary.notes([notes[2].id, notes[3].id])).toEqual([
    {status: 'whole', note: notes[2]},
    {status: 'damaged'},
  ]);
  expect(await diary.merge(notes, ignore)).toBe(1);
  expect(await notesIn(diary)).toEqual(byId(notes));
});

test('a read tells a deleted note from one that never was', async () => {
  expect(await diaryOn(store).notes([deleted.id, 'never'])).toEqual([
    {status: 'deleted'},
    {status: 'missing'},
  ]);
});

test('a failed read is no empty diary, and nothing is written', async () => {
  const before = store.snapshot();
  store.onRead = () => Promise.reject(new Error('disk I/O error'));
  await expect(diaryOn(store).overview('2024-07-01')).rejects.toThrow(
    'disk I/O error',
  );
  await expect(diaryOn(store).add(deleted)).rejects.toThrow('disk I/O error');
  expect(store.snapshot()).toEqual(before);
});

test('where every stored key is unreadable, the read has failed', async () => {
  const before = store.snapshot();
  store.unreadable = new Set(store.values.keys());
  await expect(diaryOn(store).add(deleted)).rejects.toThrow('Failed to read');
  expect(store.snapshot()).toEqual(before);
});

test('a diary of a later format is left alone', async () => {
  store.values.set('root', '{"format":2}');
  const before = store.snapshot();
  await expect(diaryOn(store).add(deleted)).rejects.toThrow('newerDiary');
  expect(store.snapshot()).toEqual(before);
});

test.each([0, 7, -1])(
  'a root that names generation %i, which has no keys, loses nothing to the sweep',
  async generation => {
    store.values.set('root', JSON.stringify({format: 1, generation}));
    store.values.set('sweep', '1');
    store.values.set('g1/catalogue', '[]');
    await diaryOn(store).sweep();
    expect(store.values.has('g1/catalogue')).toBe(false);
    expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
  },
);

test('a root that names the diary before a Replace loses nothing to the sweep', async () => {
  const file = makeDiary(5, {lastDay: '2021-01-01', seed: 4});
  store.onWrite = keys =>
    keys.includes('g3/catalogue') && store.breakWrite(0, 'stops after it');
  diaryOn(store).replace(file, new Set(), ignore);
  await new Promise(resolve => setTimeout(resolve));
  store.values.set('root', '{"format":1,"generation":2}');
  const diary = diaryOn(store);
  expect(await notesIn(diary)).toEqual(byId(file));
  await diary.sweep();
  expect(await notesIn(diaryOn(store))).toEqual(byId(file));
});

test('an unreadable root over keys that are unknown is no empty diary', async () => {
  store.reset({root: '{"format":2}', 'later/key': '1'});
  store.unreadable.add('root');
  await expect(diaryOn(store).add(deleted)).rejects.toThrow('Failed to read');
  expect(store.values.size).toBe(2);
});

test('Replace stops if a note that it would spare is unreadable', async () => {
  store.unreadable.add(`g2/note/${notes[0].id}`);
  await expect(
    diaryOn(store).replace([deleted], new Set([notes[0].id]), ignore),
  ).rejects.toThrow('Failed to read');
  store.mend();
  expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
});

test.each(['?', '{"format":1,"generation":9}'])(
  'a root of %s never leads to an unfinished Replace',
  async root => {
    const file = makeDiary(5, {lastDay: '2021-01-01', seed: 4});
    store.onWrite = keys => keys.includes('g3/catalogue') && store.kill();
    diaryOn(store).replace(file, new Set(), ignore);
    await new Promise(resolve => setTimeout(resolve));
    expect(store.values.has(`g3/note/${file[0].id}`)).toBe(true);
    store.values.set('root', root);
    await diaryOn(store).sweep();
    expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
  },
);

test('a rebuild that finds no room is stored before the next keep', async () => {
  store.values.set('g2/page/2', '[');
  store.isFull = true;
  const diary = diaryOn(store);
  expect(await notesIn(diary)).toEqual(byId(notes));
  store.mend();
  await diary.add(deleted);
  store.listings = 0;
  expect(await notesIn(diaryOn(store))).toEqual(byId([deleted, ...notes]));
  expect(store.listings).toBe(0);
});

test.each([
  ['drawing', '[{"points":[[0.1,'],
  ['drawing', '[{"points":7}]'],
  ['stickers', '[null]'],
])('a note whose %s is %s counts as damaged', async (field, value) => {
  const {id} = notes[0];
  store.values.set(
    `g2/note/${id}`,
    JSON.stringify({...notes[0], [field]: value}),
  );
  expect(await diaryOn(store).notes([id])).toEqual([{status: 'damaged'}]);
});
