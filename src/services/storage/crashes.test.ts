import {FAULTS, createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';

const all = makeDiary(750, {
  lastDay: '2024-07-01',
  days: 70,
  drawings: 0,
  stickers: 0,
});
const own = all.filter((_, i) => i % 3 !== 0);
// A third is new, and a third has the diary's ids with other words.
const file = all
  .filter((_, i) => i % 3 !== 1)
  .map(note => ({...note, text: 'from the file'}));
const merged = [
  ...own,
  ...file.filter(({id}) => !own.some(note => note.id === id)),
];

/** Breaks each write of a job in turn, and hands over the store as a restart finds it. */
async function afterEachBrokenWrite(start, fault, job, check) {
  const seeded = createMemoryStore();
  await diaryOn(seeded).merge(start, ignore);
  for (let write = 0; ; write++) {
    const store = createMemoryStore(seeded.snapshot());
    store.breakWrite(write, fault);
    const killed = new Promise(resolve => setTimeout(resolve));
    await Promise.race([job(diaryOn(store), store).catch(ignore), killed]);
    if (!store.faultWasHit) {
      return write;
    }
    store.kill();
    store.mend();
    await check(diaryOn(store), store);
  }
}

/** The notes, once the index agrees with a rebuild from them. */
async function soundNotes(diary, store) {
  await diary.sweep();
  const notes = await notesIn(diary);
  const rebuilt = createMemoryStore(store.snapshot());
  [...rebuilt.values.keys()]
    .filter(key => key.endsWith('catalogue'))
    .forEach(key => rebuilt.values.set(key, '?'));
  expect(await notesIn(diaryOn(rebuilt))).toEqual(notes);
  return notes;
}

describe.each(FAULTS)('when a write %s', fault => {
  test('a delete takes that one note or nothing', async () => {
    const writes = await afterEachBrokenWrite(
      own,
      fault,
      diary => diary.remove(entryOf(own[0])),
      async (diary, store) => {
        expect([byId(own), byId(own.slice(1))]).toContainEqual(
          await soundNotes(diary, store),
        );
      },
    );
    expect(writes).toBe(1);
  });

  test('a Merge loses nothing and can be run again', async () => {
    const writes = await afterEachBrokenWrite(
      own,
      fault,
      diary => diary.merge(file, ignore),
      async (diary, store) => {
        const found = new Map(
          (await soundNotes(diary, store)).map(note => [note.id, note]),
        );
        expect(own.map(({id}) => found.get(id))).toEqual(own);
        await diary.merge(file, ignore);
        expect(await notesIn(diary)).toEqual(byId(merged));
      },
    );
    expect(writes).toBeGreaterThan(2);
  });

  test.each([
    ['a diary', own],
    ['an empty diary', []],
  ])(
    'a Replace of %s leaves the whole old one or the whole new one',
    async (_name, start) => {
      const writes = await afterEachBrokenWrite(
        start,
        fault,
        diary => diary.replace(file, new Set(), ignore),
        async (diary, store) => {
          const notes = await soundNotes(diary, store);
          expect([byId(start), byId(file)]).toContainEqual(notes);
          expect(
            [...store.values.keys()].filter(key => key.includes('/note/')),
          ).toHaveLength(notes.length);
        },
      );
      expect(writes).toBeGreaterThan(6);
    },
  );

  test('a rebuild of the index starts again', async () => {
    const damageAndRead = (diary, store) => {
      store.values.set('g1/page/2', '[');
      return diary.loadIndex();
    };
    const writes = await afterEachBrokenWrite(
      own,
      fault,
      damageAndRead,
      async diary => {
        expect(await notesIn(diary)).toEqual(byId(own));
      },
    );
    expect(writes).toBeGreaterThan(2);
  });
});
