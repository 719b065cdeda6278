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

test('a keep that landed succeeds, whatever its write reported, and is not unlisted by the next', async () => {
  store.breakWrite(0, 'fails though written');
  expect(await diary.add(two)).toEqual({status: 'whole', note: two});
  await diary.add(three);
  await expectNotes([one, two, three]);
});

test('a keep never writes over a note, even an unreadable one', async () => {
  store.unreadable.add('g1/note/1');
  expect(await diary.add({...one, text: 'other'})).toMatchObject({
    status: 'unreadable',
  });
  store.mend();
  await expectNotes([one]);
});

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
