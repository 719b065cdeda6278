import fc from 'fast-check';
import {createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {
  makeDiary,
  makeNote,
  seededRandom,
} from '../../../__tests__/support/diaries';
import {diaryOn, ignore} from '../../../__tests__/support/storage';
import {withRecent} from '../../rules/jar/rediscover';

const TODAY = '2024-07-17';

async function storeWith(notes) {
  const store = createMemoryStore();
  await diaryOn(store).merge(notes, ignore);
  store.keysRead = [];
  return store;
}

const on = (dayKey, count) =>
  Array.from({length: count}, (_, i) =>
    makeNote({id: `${dayKey}-${i}`, dayKey}),
  );

async function draws(notes, count, remember) {
  const diary = diaryOn(await storeWith(notes));
  const random = seededRandom(5);
  const drawn = [];
  let recent = [];
  while (drawn.length < count) {
    const {id} = await diary.randomOlder(TODAY, recent, random);
    drawn.push(id);
    recent = remember ? withRecent(recent, id) : [];
  }
  return drawn;
}

test('Rediscover is uniform over older notes, not over days or months', async () => {
  const older = [
    ...on('2021-01-01', 1),
    ...on('2024-06-03', 30),
    ...on('2024-06-04', 2),
    ...on('2024-07-16', 7),
  ];
  const drawn = await draws(
    [...older, ...on(TODAY, 9), ...on('2024-08-01', 3)],
    8000,
    false,
  );
  expect(new Set(drawn)).toEqual(new Set(older.map(({id}) => id)));
  const expected = drawn.length / older.length;
  const chiSquared = older.reduce(
    (total, {id}) =>
      total +
      (drawn.filter(each => each === id).length - expected) ** 2 / expected,
    0,
  );
  // The 99.9th percentile for 39 degrees of freedom.
  expect(chiSquared).toBeLessThan(72.1);
});

test('Rediscover leaves out the last five only when there are more than five', async () => {
  const repeats = drawn =>
    drawn.filter((id, i) => drawn.slice(Math.max(0, i - 5), i).includes(id))
      .length;
  expect(repeats(await draws(on('2024-07-01', 6), 200, true))).toBe(0);
  const ofFive = await draws(on('2024-07-01', 5), 200, true);
  expect(ofFive.some((id, i) => id === ofFive[i - 1])).toBe(true);
});

test('the jar, the dots and a keep read a few pages and no other note', async () => {
  const store = await storeWith(
    makeDiary(6000, {lastDay: TODAY, days: 730, drawings: 0}),
  );
  const diary = diaryOn(store);
  await diary.overview(TODAY);
  await diary.between('2023-03-01', '2023-03-31');
  await diary.add(makeNote({dayKey: TODAY}));
  expect(store.keysRead.filter(key => key.includes('/note/'))).toEqual([
    'g1/note/note',
  ]);
  expect(
    store.keysRead.filter(key => key.includes('/page/')).length,
  ).toBeLessThanOrEqual(3);
});

test('ranks follow day and time, also across pages that overlap', async () => {
  const store = createMemoryStore();
  const diary = diaryOn(store);
  // Merged in three goes, so that a month's pages cover the same days.
  for (const seed of [1, 2, 3]) {
    await diary.merge(
      makeDiary(500, {lastDay: TODAY, days: 20 * seed, seed, drawings: 0}),
      ignore,
    );
  }
  const all = await diary.allEntries();
  await fc.assert(
    fc.asyncProperty(
      fc.integer({min: -2, max: all.length + 1}),
      async first => {
        const {firstRank, entries} = await diary.ranked(first, first + 2);
        const days = new Set(entries.map(({dayKey}) => dayKey));
        expect(entries).toEqual(all.filter(({dayKey}) => days.has(dayKey)));
        for (const rank of [first, first + 1, first + 2].filter(r => all[r])) {
          expect(entries[rank - firstRank]).toEqual(all[rank]);
          expect(await diary.rankOf(all[rank].dayKey, all[rank].id)).toBe(rank);
        }
      },
    ),
    {examples: [[-2], [0], [all.length - 1], [all.length]]},
  );
});

test('the months come from the catalogue alone', async () => {
  const notes = makeDiary(900, {lastDay: TODAY, days: 70, drawings: 0});
  const store = await storeWith(notes);
  const months = await diaryOn(store).months();
  expect(months).toEqual(
    ['2024-05', '2024-06', '2024-07'].map(month => ({
      firstDay: `${month}-01`,
      papers: [0, 1, 2, 3, 4, 5, 6, 7].map(
        paper =>
          notes.filter(
            note => note.dayKey.startsWith(month) && note.paperColor === paper,
          ).length,
      ),
    })),
  );
  expect(store.keysRead).toEqual(['root', 'sweep', 'g1/catalogue']);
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
        const diary = diaryOn(createMemoryStore());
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
        const all = await diary.allEntries();
        expect((await diary.overview(TODAY)).previousDayEnd).toEqual(
          all.filter(({dayKey}) => dayKey < all.at(-1).dayKey).at(-1),
        );
      },
    ),
    {numRuns: 25},
  );
});
