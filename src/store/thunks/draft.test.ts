// The orders of events that take too many restarts to play through the screens.
import fc from 'fast-check';
import {FAULTS, phoneStore} from '../../../__tests__/fakes/memoryStore';
import {makeNote} from '../../../__tests__/support/diaries';
import {
  damageFields,
  diaryOn,
  ignore,
  ioError,
  leaveNextChangeUnconfirmed,
  notesIn,
} from '../../../__tests__/support/storage';
import {createDiaryStore} from '..';
import {createDevice} from '../../device';
import {discardDraft, editDraft, openDraft} from './draft';
import {keepDraft} from './keep';
import {deleteNote} from './keptNotes';
import {openDiary} from './launch';
import {syncIndexOrShut} from './noteIndex';

const HOUR = 3_600_000;
let store;

async function run(thunk) {
  store.dispatch(thunk);
  await jest.advanceTimersByTimeAsync(50);
}
async function restart({mends = true} = {}) {
  phoneStore.kill();
  mends && phoneStore.mend();
  store = createDiaryStore(createDevice());
  await run(openDiary(store));
}
async function write(text) {
  await run(openDraft());
  await run(editDraft(() => ({text})));
}
async function keepBreaking(fault) {
  phoneStore.breakWrite(0, fault);
  await run(keepDraft());
}
const deleteNewest = () =>
  run(deleteNote(store.getState().index.newest.at(-1)));
const refuseDraftWrites = () =>
  (phoneStore.onWrite = keys => keys.includes('draft') && ioError());
const found = async () => ({
  notes: (await notesIn(diaryOn(phoneStore))).map(({text}) => text).sort(),
  draft: store.getState().draft.text,
});

const lastNotice = () => store.getState().notice.waiting.at(-1)?.text;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date('2024-07-17T10:00:00')});
  phoneStore.reset();
  await restart();
});

describe('a draft that was kept but not closed is dropped at launch', () => {
  test('though the clock was set back before Keep', async () => {
    await write('dear');
    jest.setSystemTime(Date.now() - HOUR);
    await keepBreaking('stops after it');
    await restart();
    expect(await found()).toEqual({notes: ['dear'], draft: ''});
  });

  test('though its last words were never stored', async () => {
    await write('dear');
    refuseDraftWrites();
    await write('dear diary');
    await run(keepDraft());
    await restart();
    expect(await found()).toEqual({notes: ['dear diary'], draft: ''});
  });

  test('though its note has since been deleted', async () => {
    await write('regret');
    refuseDraftWrites();
    await run(keepDraft());
    await deleteNewest();
    await restart();
    expect(await found()).toEqual({notes: [], draft: ''});
  });

  test('though it was stored before an earlier Keep that failed', async () => {
    await write('dear');
    refuseDraftWrites();
    await keepBreaking('fails');
    await write('dear diary');
    await run(keepDraft());
    await restart();
    expect(await found()).toEqual({notes: ['dear diary'], draft: ''});
  });
});

test('a Keep that landed closes the draft, whatever its write reported', async () => {
  await write('first');
  await keepBreaking('fails though written');
  expect(await found()).toEqual({notes: ['first'], draft: ''});
});

describe('after a Keep that landed and could not be read back', () => {
  beforeEach(async () => {
    await write('first');
    jest.setSystemTime(Date.now() + 60_000);
    leaveNextChangeUnconfirmed(phoneStore);
    await run(keepDraft());
  });

  test('a restart finds the note alone', async () => {
    await restart();
    expect(await found()).toEqual({notes: ['first'], draft: ''});
  });

  test('another Keep makes no second note', async () => {
    await run(keepDraft());
    expect(await found()).toEqual({notes: ['first'], draft: ''});
  });

  describe.each([
    ['at once', () => {}],
    ['after a restart', () => restart({mends: false})],
  ])('while its key refuses to read, %s', (_, meanwhile) => {
    beforeEach(async () => {
      phoneStore.unreadable.add(`g1/note/${store.getState().draft.noteId}`);
      await meanwhile();
    });

    test('another Keep says again that it can’t be told, also after an edit that is taken back', async () => {
      await write('first!');
      await write('first');
      await run(keepDraft());
      expect(lastNotice()).toBe('keep.unconfirmed');
      phoneStore.mend();
      await run(keepDraft());
      expect(await found()).toEqual({notes: ['first'], draft: ''});
      await write('first');
      await run(keepDraft());
      expect(await found()).toEqual({notes: ['first', 'first'], draft: ''});
    });

    test('an edited draft is kept beside it', async () => {
      await write('second');
      await run(keepDraft());
      phoneStore.mend();
      expect(await found()).toEqual({notes: ['first', 'second'], draft: ''});
    });
  });

  test('new words outlast a clock set back, and are kept beside the note', async () => {
    jest.setSystemTime(Date.now() - HOUR);
    await write('second');
    await restart();
    await run(keepDraft());
    expect(await found()).toEqual({notes: ['first', 'second'], draft: ''});
  });

  test('new words outlast a delete of the note', async () => {
    await write('second');
    await run(syncIndexOrShut());
    await deleteNewest();
    await restart();
    expect(await found()).toEqual({notes: [], draft: 'second'});
  });

  test('after Discard the jar shows the note, and the next draft leaves it alone', async () => {
    await run(discardDraft());
    expect(store.getState().index.todayCount).toBe(1);
    await write('unrelated');
    await run(keepDraft());
    expect(await found()).toEqual({notes: ['first', 'unrelated'], draft: ''});
  });

  test("new words stored under the note's id, as release 1.0.0 did, outlast its deletion", async () => {
    damageFields(phoneStore, 'draft', {
      text: '"second"',
      updatedAt: JSON.stringify(new Date(Date.now() + HOUR)),
    });
    await restart();
    await deleteNewest();
    await restart();
    expect(await found()).toEqual({notes: [], draft: 'second'});
  });
});

test('where no note’s key reads, Keep says that it failed and the draft stays', async () => {
  await write('dear');
  const onRead = jest.fn(
    keys => keys.some(key => key.includes('/note/')) && ioError(),
  );
  phoneStore.onRead = keys =>
    onRead.mock.calls.length < 50 ? onRead(keys) : phoneStore.kill();
  await run(keepDraft());
  expect(lastNotice()).toBe('keep.failed');
  phoneStore.mend();
  expect(await found()).toEqual({notes: [], draft: 'dear'});
});

test('through broken writes, refused reads and kills, each draft becomes one note', async () => {
  const attempt = fc.record({
    write: fc.option(
      fc.tuple(fc.nat(1), fc.constantFrom(...FAULTS, 'fails though written')),
    ),
    refusedReads: fc.uniqueArray(fc.nat(6), {maxLength: 4}),
    refusesOwnKey: fc.boolean(),
    restarts: fc.boolean(),
  });
  const told = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(attempt, {maxLength: 4}), {minLength: 1, maxLength: 3}),
      async drafts => {
        phoneStore.reset();
        await restart();
        const texts = drafts.map((_, i) => `note ${i}`);
        for (const [i, attempts] of drafts.entries()) {
          await write(texts[i]);
          const key = `g1/note/${store.getState().draft.noteId}`;
          for (const {
            write: fault,
            refusedReads,
            refusesOwnKey,
            restarts,
          } of attempts) {
            let reads = 0;
            phoneStore.mend();
            fault && phoneStore.breakWrite(...fault);
            phoneStore.onRead = keys =>
              (refusedReads.includes(reads++) ||
                (refusesOwnKey &&
                  keys.includes(key) &&
                  phoneStore.values.has(key))) &&
              ioError();
            const {waiting} = store.getState().notice;
            await run(keepDraft());
            if (store.getState().notice.waiting !== waiting) {
              told.add(lastNotice());
              expect([lastNotice(), phoneStore.values.has(key)]).not.toEqual([
                'keep.failed',
                true,
              ]);
            }
            if (restarts || fault?.[1].startsWith('stops')) {
              await restart({mends: false});
              store.getState().session.phase === 'ready' || (await restart());
            }
          }
          await restart();
          await run(keepDraft());
          expect(await found()).toEqual({
            notes: texts.slice(0, i + 1),
            draft: '',
          });
        }
      },
    ),
    {numRuns: 120},
  );
  expect([...told]).toEqual(
    expect.arrayContaining(['keep.failed', 'keep.unconfirmed']),
  );
});

test('a draft whose id an import has taken is kept beside that note', async () => {
  await write('mine');
  await store.services.noteStorage.merge(
    [makeNote({id: store.getState().draft.noteId, text: 'imported'})],
    ignore,
  );
  await run(keepDraft());
  expect(await found()).toEqual({notes: ['imported', 'mine'], draft: ''});
});

test('a kill during Keep leaves the last letters in the draft', async () => {
  await write('before');
  await keepBreaking('fails');
  store.dispatch(editDraft(() => ({text: 'after'})));
  phoneStore.onWrite = keys => keys.includes('root') && phoneStore.kill();
  await run(keepDraft());
  await restart();
  expect(await found()).toEqual({notes: [], draft: 'after'});
});

test('while Keep is saving, neither an edit nor Discard touches the draft', async () => {
  await write('dear');
  phoneStore.onWrite = keys => keys.includes('root') && new Promise(ignore);
  await run(keepDraft());
  expect(store.dispatch(editDraft(() => ({text: 'late'})))).toBe(false);
  await run(discardDraft());
  expect(await found()).toEqual({notes: [], draft: 'dear'});
});

test('a discarded draft stays away, even if the app is killed at once', async () => {
  await write('regret');
  store.dispatch(discardDraft());
  await jest.advanceTimersByTimeAsync(0);
  await restart();
  expect(await found()).toEqual({notes: [], draft: ''});
});

test('going back to what was stored undoes a write that only seemed to fail', async () => {
  phoneStore.onWrite = () => phoneStore.breakWrite(0, 'fails though written');
  await write('regret');
  phoneStore.mend();
  await run(discardDraft());
  await restart();
  expect(await found()).toEqual({notes: [], draft: ''});
});

test("the error screen's Retry leaves an unsaved draft as it is", async () => {
  phoneStore.isFull = true;
  await write('unsaved');
  await run(openDiary(store));
  expect(await found()).toEqual({notes: [], draft: 'unsaved'});
});

test('words written after the note that took their id outlast a restart', async () => {
  await write('mine');
  const {noteId: id, updatedAt} = store.getState().draft;
  const createdAt = new Date(Date.parse(updatedAt) + HOUR).toISOString();
  await store.services.noteStorage.merge(
    [makeNote({id, createdAt, text: 'imported'})],
    ignore,
  );
  jest.setSystemTime(Date.now() + 2 * HOUR);
  await write('mine, later');
  await restart();
  expect(await found()).toEqual({notes: ['imported'], draft: 'mine, later'});
});

test('a second Keep, while the first is saving, does nothing', async () => {
  await write('once');
  const add = jest.spyOn(store.services.noteStorage, 'add');
  store.dispatch(keepDraft());
  await run(keepDraft());
  expect(add).toHaveBeenCalledTimes(1);
});

test('a draft of only spaces is not kept', async () => {
  await write('  ');
  await run(keepDraft());
  expect(await found()).toEqual({notes: [], draft: '  '});
});
