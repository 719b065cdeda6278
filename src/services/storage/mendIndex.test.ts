import {FAULTS, createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary, makeNote} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  dropCatalogueLine,
  editStored,
  entriesIn,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';

const TODAY = '2024-07-17';
const all = makeDiary(600, {
  lastDay: TODAY,
  days: 400,
  drawings: 0,
  stickers: 0,
});
const keyOf = ({id}) => `g1/note/${id}`;
let sound;
let store;

beforeAll(async () => {
  const seeded = createMemoryStore();
  const diary = diaryOn(seeded);
  const deleted = makeNote({id: 'deleted', dayKey: '2020-01-01'});
  await diary.merge([deleted, ...all], ignore);
  await diary.remove(entryOf(deleted));
  sound = seeded.snapshot();
});
beforeEach(() => {
  store = createMemoryStore(sound);
});

const editLine = edit =>
  editStored(store, 'g1/catalogue', lines =>
    lines.flatMap((line, i) => (i === 4 ? edit(line) : [line])),
  );
const editFirstId = edit =>
  editStored(store, 'g1/page/3', ([[id, ...rest], ...rows]) => [
    [edit(id, rows), ...rest],
    ...rows,
  ]);

async function expectWhole(notes) {
  const diary = diaryOn(store);
  expect(await notesIn(diary)).toEqual(byId(notes));
  expect((await diary.overview(TODAY)).tally).toMatchObject({
    count: notes.length,
    span: {firstDay: all[0].dayKey},
  });
  const {writes} = store;
  expect([await diary.check(), store.writes]).toEqual([[], writes]);
}

test('a sound diary opens without listing keys, and its check writes nothing', async () => {
  await diaryOn(store).overview(TODAY);
  expect(store.listings).toBe(0);
  await expectWhole(all);
  expect(store.writes).toBe(0);
});

test.each([
  ['a lost first line', () => dropCatalogueLine(store, 0)],
  ['a lost last line', () => dropCatalogueLine(store, -1)],
  ['a line twice', () => editLine(line => [line, line])],
  [
    'a last day a year early',
    () => editLine(line => [line.with(2, line[2].replace('2023', '2022'))]),
  ],
  ['a last day that is no date', () => editLine(line => [line.with(2, 'x')])],
  [
    'a last day at the month’s start',
    () => editLine(line => [line.with(2, line[1])]),
  ],
  ['a wrong character in an id', () => editFirstId(id => `!${id.slice(1)}`)],
  [
    'an id that has become another’s',
    () => editFirstId((_, rows) => rows[0][0]),
  ],
  ['a page that is gone', () => store.values.delete('g1/page/3')],
  ...['root', 'sweep', 'g1/catalogue', 'g1/page/3'].map(key => [
    `an unreadable ${key}`,
    () => store.unreadable.add(key),
  ]),
])('it mends %s', async (_, damage) => {
  damage();
  expect(await diaryOn(store).check()).toEqual([]);
  await expectWhole(all);
});

test.each(['2022-10-31', 'x'])(
  'a last day of %s shows no wrong month or date, even before the check',
  async lastDay => {
    editLine(line => [line.with(2, lastDay)]);
    const diary = diaryOn(store);
    expect(await entriesIn(diary)).toHaveLength(all.length);
    expect((await diary.overview(TODAY)).tally.span.lastDay).toBe(
      all.at(-1).dayKey,
    );
  },
);

test('it finds the notes of a lost last line whose page a new month has taken', async () => {
  dropCatalogueLine(store, -1);
  const diary = diaryOn(store);
  const note = makeNote({dayKey: '2024-08-01'});
  await diary.add(note);
  await diary.check();
  await expectWhole([...all, note]);
});

test.each([
  ['is cut short', () => store.values.set(keyOf(all[9]), '{"id":'), 'damaged'],
  [
    'bears another’s id',
    () => editStored(store, keyOf(all[9]), note => ({...note, id: all[8].id})),
    'damaged',
  ],
  ['is unreadable', () => store.unreadable.add(keyOf(all[9])), 'unreadable'],
])(
  'a note that %s stays listed, and is still counted after a rebuild',
  async (_, damage, status) => {
    damage();
    const value = store.values.get(keyOf(all[9]));
    const diary = diaryOn(store);
    expect(await diary.check()).toEqual([]);
    expect(await diary.notes([all[8].id, all[9].id])).toMatchObject([
      {note: all[8]},
      {status},
    ]);
    store.values.set('g1/catalogue', '');
    const rebuilt = diaryOn(store);
    expect(await rebuilt.check()).toEqual([all[9].id]);
    expect(await notesIn(rebuilt)).toEqual(
      byId(all.filter((__, i) => i !== 9)),
    );
    expect(store.values.get(keyOf(all[9]))).toBe(value);
  },
);

test('a note that a rebuild could not read comes back once it reads', async () => {
  const odd = makeNote({id: 'a/b %2f; 한🍵'});
  await diaryOn(store).add(odd);
  store.unreadable.add([...store.values.keys()].find(key => key.includes('%')));
  store.values.set('g1/catalogue', '');
  expect(await diaryOn(store).check()).toEqual([odd.id]);
  store.mend();
  await diaryOn(store).check();
  await expectWhole([...all, odd]);
});

test('a key that the listing missed is read before it is unlisted', async () => {
  const connect = () => ({
    ...store.connect(),
    getAllKeys: async () =>
      [...store.values.keys()].filter(key => key !== keyOf(all[0])),
  });
  await diaryOn({connect}).check();
  await expectWhole(all);
});

test('a keep that is asked for during the check stands, and so does the mend', async () => {
  const diary = diaryOn(store);
  const note = makeNote({dayKey: TODAY});
  dropCatalogueLine(store, 0);
  await Promise.all([diary.check(), diary.add(note)]);
  expect(store.listings).toBe(1);
  await expectWhole([...all, note]);
});

test('what it finds on a full disk stays, through a keep that fails', async () => {
  dropCatalogueLine(store, -1);
  store.isFull = true;
  const diary = diaryOn(store);
  await diary.check();
  await expect(diary.add(makeNote())).rejects.toThrow('full');
  expect((await diary.overview(TODAY)).tally.count).toBe(all.length);
});

test.each(FAULTS)('it still finds lost notes after a write %s', async fault => {
  for (const write of [0, 1, 2]) {
    store = createMemoryStore(sound);
    dropCatalogueLine(store, -1);
    store.breakWrite(write, fault);
    diaryOn(store).check();
    await new Promise(resolve => setTimeout(resolve));
    expect(store.faultWasHit).toBe(true);
    store.mend();
    await diaryOn(store).check();
    await expectWhole(all);
  }
});
