import fc from 'fast-check';
import {createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary, makeNote} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  entriesIn,
  idsIn,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';

const TODAY = '2024-07-17';

async function storeWith(notes) {
  const store = createMemoryStore();
  await diaryOn(store).merge(notes, ignore);
  store.keysRead = [];
  return store;
}

test('the jar and a keep read a few pages and no other note', async () => {
  const store = await storeWith(
    makeDiary(6000, {lastDay: TODAY, days: 730, drawings: 0}),
  );
  const diary = diaryOn(store);
  await diary.overview(TODAY);
  await diary.add(makeNote({dayKey: TODAY}));
  expect(store.keysRead.filter(key => key.includes('/note/'))).toEqual([
    'g1/note/note',
  ]);
  expect(
    store.keysRead.filter(key => key.includes('/page/')).length,
  ).toBeLessThanOrEqual(3);
});

test('entries follow day and time, also across pages that overlap', async () => {
  const store = createMemoryStore();
  const diary = diaryOn(store);
  // Merged in three goes, so that a month's pages cover the same days.
  const goes = [1, 2, 3].map(seed =>
    makeDiary(500, {lastDay: TODAY, days: 20 * seed, seed, drawings: 0}),
  );
  for (const notes of goes) {
    await diary.merge(notes, ignore);
  }
  const ids = goes
    .flat()
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(({id}) => id);
  expect([await idsIn(diary), await idsIn(diaryOn(store))]).toEqual([ids, ids]);
});

test.each([
  ['as it was before', true],
  ['as it is after', false],
])('a page that arrives late, %s a Keep, never undoes it', async (_, isOld) => {
  const notes = makeDiary(900, {lastDay: TODAY, days: 300, drawings: 0});
  const store = await storeWith(notes);
  const storage = store.connect();
  const diary = diaryOn({connect: () => storage});
  await diary.overview(TODAY);
  const {getMany} = storage;
  const late = makeNote({dayKey: notes[0].dayKey});
  storage.getMany = async keys => {
    storage.getMany = getMany;
    const before = await getMany(keys);
    await diary.add(late);
    return isOld ? before : getMany(keys);
  };
  store.listings = 0;
  await diary.loadIndex();
  await diary.add({...late, id: 'next'});
  const all = byId([...notes, late, {...late, id: 'next'}]);
  expect([await notesIn(diary), await notesIn(diaryOn(store))]).toEqual([
    all,
    all,
  ]);
  expect(store.listings).toBe(0);
});

test('once whole, the overview stays whole, also after a failed write', async () => {
  const store = await storeWith(
    makeDiary(900, {lastDay: TODAY, days: 300, drawings: 0}),
  );
  const diary = diaryOn(store);
  expect((await diary.overview(TODAY)).entries).toBeUndefined();
  await diary.loadIndex();
  store.breakWrite(0, 'fails');
  await expect(diary.add(makeNote())).rejects.toThrow('full');
  expect((await diary.overview(TODAY)).entries).toHaveLength(900);
});

test('the day before can end on a page that was begun earlier than its others', async () => {
  const diary = diaryOn(createMemoryStore());
  const at = (id, time, dayKey = '2024-07-01') =>
    makeNote({id, dayKey, createdAt: `${dayKey}T${time}Z`});
  const many = (name, count, ...when) =>
    Array.from({length: count}, (_, i) => at(name + i, ...when));
  await diary.merge([at('last', '23:00'), ...many('a', 249, '08:00')], ignore);
  await diary.merge(
    [at('noon', '12:00'), ...many('b', 70, '08:00', '2024-07-02')],
    ignore,
  );
  expect((await diary.overview(TODAY)).previousDayEnd.id).toBe('last');
});

test('the overview finds how the day before ended, under any number of newer notes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 700}),
      fc.integer({min: 1, max: 4}),
      fc.nat(),
      async (count, days, seed) => {
        const store = createMemoryStore();
        const diary = diaryOn(store);
        for (const go of [seed, seed + 1]) {
          await diary.merge(
            makeDiary(count, {
              lastDay: '2024-07-02',
              days,
              seed: go,
              drawings: 0,
            }),
            ignore,
          );
        }
        const all = await entriesIn(diary);
        expect((await diaryOn(store).overview(TODAY)).previousDayEnd).toEqual(
          all.filter(({dayKey}) => dayKey < all.at(-1).dayKey).at(-1),
        );
      },
    ),
    {numRuns: 25},
  );
});
