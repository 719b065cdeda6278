import fc from 'fast-check';
import {FAULTS, createMemoryStore} from '../../../__tests__/fakes/memoryStore';
import {makeDiary} from '../../../__tests__/support/diaries';
import {
  byId,
  diaryOn,
  dropCatalogueLine,
  entriesIn,
  ignore,
  notesIn,
} from '../../../__tests__/support/storage';
import {entryOf} from '../../rules/calendar/dayIndex';
import {dotOn, entriesOn} from '../../rules/calendar/readingOrder';

const TODAY = '2024-07-02';
// Dense enough to fill pages; every seventh note was written on another day than it is filed under.
const pool = makeDiary(900, {
  lastDay: '2024-07-05',
  days: 40,
  drawings: 0,
  stickers: 0,
}).map((note, i, all) =>
  i % 7 ? note : {...note, dayKey: all[(i * 31) % all.length].dayKey},
);

const someNotes = fc
  .tuple(
    fc.integer({min: 1, max: 40}),
    fc.nat(39),
    fc.constantFrom('one', 'other'),
  )
  .map(([every, from, text]) =>
    pool
      .filter((_, i) => i % every === from % every)
      .map(note => ({...note, text})),
  );

const step = fc.record({
  action: fc.oneof(
    fc.record({keep: fc.constantFrom(...pool)}),
    fc.record({remove: fc.nat()}),
    fc.record({merge: someNotes}),
    fc.record({replace: someNotes}),
  ),
  fault: fc.option(fc.tuple(fc.nat(5), fc.constantFrom(...FAULTS)), {freq: 2}),
  restarts: fc.boolean(),
  unreadable: fc.option(fc.nat(), {freq: 2}),
});

const adding = (list, notes) => {
  const ids = new Set(list.map(note => note.id));
  return [...list, ...notes.filter(({id}) => !ids.has(id))];
};

/** [the job on the diary, the plain list once it is done] */
function plan({keep, remove, merge, replace}, list) {
  if (replace) {
    return [diary => diary.replace(replace, new Set(), ignore), replace];
  }
  if (merge) {
    return [diary => diary.merge(merge, ignore), adding(list, merge)];
  }
  if (keep) {
    return [diary => diary.add(keep), adding(list, [keep])];
  }
  const doomed = list[remove % list.length] ?? pool[0];
  return [
    diary => diary.remove(entryOf(doomed)),
    list.filter(note => note !== doomed),
  ];
}

async function expectSame(diary, list) {
  const inTime = [...list].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  const today = inTime.filter(note => note.dayKey === TODAY);
  const days = list.map(note => note.dayKey).sort();
  const {tally, newest, todayCount} = await diary.overview(TODAY);
  expect(await notesIn(diary)).toEqual(byId(list));
  expect(newest.map(({id}) => id)).toEqual(inTime.slice(-60).map(({id}) => id));
  const entries = await entriesIn(diary);
  expect(entries.map(({dayKey}) => dayKey)).toEqual(days);
  expect(entriesOn(entries, TODAY).map(({id}) => id)).toEqual(
    today.map(({id}) => id),
  );
  expect(todayCount).toBe(today.length);
  expect(dotOn(entries, TODAY)?.latest.id).toBe(today.at(-1)?.id);
  expect(tally).toEqual({
    count: list.length,
    papers: Array.from(
      {length: 8},
      (_, paper) => list.filter(note => note.paperColor === paper).length,
    ),
    span: days.length > 0 ? {firstDay: days[0], lastDay: days.at(-1)} : null,
  });
}

test('through keeps, deletes, imports, failures and restarts, the diary is a plain list', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 6, maxLength: 14}),
      async steps => {
        const store = createMemoryStore();
        let diary = diaryOn(store);
        let list = [];
        for (const {action, fault, restarts, unreadable} of steps) {
          const [job, done] = plan(action, list);
          if (unreadable !== null && !action.merge) {
            const keys = [...store.values.keys()];
            const ofIndex = keys.filter(key => !key.includes('/note/'));
            const ofOthers = keys.filter(key => !key.endsWith(action.keep?.id));
            [ofIndex, ofOthers].forEach(some =>
              store.unreadable.add(some[unreadable % some.length]),
            );
            diary = diaryOn(store);
          }
          if (fault) {
            store.breakWrite(...fault);
          }
          const stopped = new Promise(resolve =>
            setTimeout(resolve, 0, 'stopped'),
          );
          const outcome = await Promise.race([
            job(diary).then(
              () => 'done',
              () => 'failed',
            ),
            stopped,
          ]);
          store.mend();
          if (outcome === 'stopped' || restarts) {
            store.kill();
            diary = diaryOn(store);
            await diary.sweep();
          }
          await diary.check();
          if (outcome !== 'done' && action.merge) {
            await job(diary);
          }
          const isUndone =
            outcome !== 'done' &&
            !action.merge &&
            JSON.stringify(await notesIn(diary)) === JSON.stringify(byId(list));
          list = isUndone ? list : done;
          await expectSame(diary, list);
        }
      },
    ),
    {numRuns: 40},
  );
});

test('keeps and deletes before a check all stand, and lost notes come back', async () => {
  const between = fc.option(
    fc.oneof(
      fc.record({keep: fc.constantFrom(...pool)}),
      fc.record({remove: fc.nat()}),
    ),
    {freq: 2},
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(between, {minLength: 4}),
      fc.nat(2),
      async (actions, lostLine) => {
        const store = createMemoryStore();
        let list = pool.filter((_, i) => i % 4);
        await diaryOn(store).merge(list, ignore);
        const [lostPage] = JSON.parse(store.values.get('g1/catalogue'))[
          lostLine
        ];
        const lost = store.values.get(`g1/page/${lostPage}`);
        dropCatalogueLine(store, lostLine);
        const diary = diaryOn(store);
        for (const action of actions) {
          if (action) {
            const isLost = ({id}) => lost.includes(id);
            const [job, done] = plan(
              action,
              list.filter(note => action.keep || !isLost(note)),
            );
            await job(diary);
            list = adding(done, list.filter(isLost));
          }
        }
        await diary.check();
        await expectSame(diary, list);
        await expectSame(diaryOn(store), list);
      },
    ),
    {numRuns: 30},
  );
});
