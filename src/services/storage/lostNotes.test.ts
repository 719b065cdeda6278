import {FAULTS, createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary, makeNote} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  dropCatalogueLine,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';

const TODAY = '2024-07-17';

describe.each([
  ['small', 60],
  ['large', 600],
])('a %s diary', (size, count) => {
  const all = makeDiary(count, {
    lastDay: TODAY,
    days: 400,
    drawings: 0,
    stickers: 0,
  });
  // Its last page is emptied by a delete, and so is one in the middle.
  const deleted = ['2020-01-01', '2030-01-01'].map(dayKey =>
    makeNote({id: dayKey, dayKey}),
  );
  const [early, late] = [all.slice(0, count / 2), all.slice(count / 2)];
  let sound;
  let store;

  beforeAll(async () => {
    const seeded = createMemoryStore();
    const diary = diaryOn(seeded);
    for (const notes of [early, [deleted[0]], late, [deleted[1]]]) {
      await diary.merge(notes, ignore);
    }
    for (const note of deleted) {
      await diary.remove(entryOf(note));
    }
    sound = seeded.snapshot();
  });
  beforeEach(() => {
    store = createMemoryStore(sound);
  });

  test('that is sound opens without listing keys, and its blanked notes are not lost', async () => {
    const diary = diaryOn(store);
    await diary.overview(TODAY);
    expect(store.listings).toBe(0);
    expect(await diary.recover()).toBe(false);
    expect(store.writes).toBe(0);
  });

  test.each([0, 5, -1])(
    'gets back the notes of catalogue line %i',
    async line => {
      dropCatalogueLine(store, line);
      const diary = diaryOn(store);
      expect(await diary.mayHaveLostNotes()).toBe(true);
      expect(await diary.recover()).toBe(true);
      expect(await notesIn(diaryOn(store))).toEqual(byId(all));
      expect(await diaryOn(store).recover()).toBe(false);
    },
  );

  test('gets back the notes of a page that is gone with its line', async () => {
    dropCatalogueLine(store, 0);
    store.values.delete('g1/page/1');
    const diary = diaryOn(store);
    expect(await diary.mayHaveLostNotes()).toBe(true);
    await diary.recover();
    expect(await notesIn(diary)).toEqual(byId(all));
  });

  test('holds on to them on a full disk, through a keep that fails', async () => {
    dropCatalogueLine(store, -1);
    store.isFull = true;
    const diary = diaryOn(store);
    await diary.recover();
    await expect(diary.add(makeNote())).rejects.toThrow('full');
    expect((await diary.overview(TODAY)).tally.count).toBe(count);
  });

  if (size === 'small') {
    test.each(FAULTS)('still finds them after a write %s', async fault => {
      for (const write of [0, 1, 2]) {
        store = createMemoryStore(sound);
        dropCatalogueLine(store, -1);
        store.breakWrite(write, fault);
        diaryOn(store).recover();
        await new Promise(resolve => setTimeout(resolve));
        expect(store.faultWasHit).toBe(true);
        store.mend();
        const diary = diaryOn(store);
        await diary.recover();
        expect(await notesIn(diary)).toEqual(byId(all));
      }
    });
  } else {
    test.each([
      ['sound', ignore],
      ['rebuilt', () => store.values.set('g1/catalogue', '[]')],
    ])(
      'that is %s is cleared by a look at its emptied pages alone',
      async (_, damage) => {
        damage();
        await diaryOn(store).overview(TODAY);
        const diary = diaryOn(store);
        await diary.overview(TODAY);
        Object.assign(store, {keysRead: [], listings: 0});
        expect(await diary.mayHaveLostNotes()).toBe(false);
        expect(store.listings).toBe(0);
        expect(store.keysRead.length).toBeLessThanOrEqual(4);
      },
    );
  }
});
