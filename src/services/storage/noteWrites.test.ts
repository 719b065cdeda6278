import {createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary, makeNote} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  ignore,
  ioError,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';
import {UnconfirmedWriteError} from './confirmedWrite';

const [one, two, three] = ['1', '2', '3'].map(id => makeNote({id}));
let store;
let diary;

beforeEach(async () => {
  store = createMemoryStore();
  diary = diaryOn(store);
  await diary.add(one);
});

async function expectNotes(notes) {
  expect(await notesIn(diary)).toEqual(byId(notes));
  expect(await notesIn(diaryOn(store))).toEqual(byId(notes));
}

test('changes that are asked for at once land in order', async () => {
  await Promise.all([
    diary.add(two),
    diary.add(three),
    diary.remove(entryOf(two)),
  ]);
  await expectNotes([one, three]);
});

test('a keep that landed but reported failure is not unlisted by the next', async () => {
  store.breakWrite(0, 'fails though written');
  await expect(diary.add(two)).rejects.toThrow();
  await diary.add(three);
  await expectNotes([one, two, three]);
});

test.each(['2024-06-01', '2024-07-01'])(
  'a keep on %s takes the place of failed ones in a single write',
  async dayKey => {
    const retry = makeNote({id: 'retry', dayKey});
    const {writes} = store;
    await diary.add(retry, [one, two].map(entryOf));
    expect(store.writes).toBe(writes + 1);
    await expectNotes([retry]);
  },
);

test('a delete that landed succeeds, whatever its write reported', async () => {
  store.breakWrite(0, 'fails though written');
  await diary.remove(entryOf(one));
  await expectNotes([]);
});

test("a delete that didn't land fails", async () => {
  store.breakWrite(0, 'fails');
  await expect(diary.remove(entryOf(one))).rejects.toThrow('full');
  await expectNotes([one]);
});

describe("when Replace's last write reports failure", () => {
  const file = makeDiary(3, {lastDay: '2024-07-01'});

  function replaceWith(fault, onRead = null) {
    store.onWrite = keys => {
      if (keys.includes('g2/catalogue')) {
        store.breakWrite(0, fault);
        store.onRead = onRead;
      }
    };
    return diary.replace(file, new Set(), ignore);
  }

  test('it succeeds if that landed', async () => {
    await replaceWith('fails though written');
    await expectNotes(file);
  });

  test("it fails with the cause if that didn't", async () => {
    await expect(replaceWith('fails')).rejects.toThrow('full');
    await expectNotes([one]);
  });

  test.each([
    ['fails', [one]],
    ['fails though written', file],
  ])("it says so if it can't be told whether that %s", async (fault, notes) => {
    await expect(replaceWith(fault, ioError)).rejects.toThrow(
      UnconfirmedWriteError,
    );
    store.mend();
    await expectNotes(notes);
  });
});
