import {phoneStore} from '../../../__tests__/fakes/memoryStore';
import {makeNote, seededRandom} from '../../../__tests__/support/diaries';
import {ignore} from '../../../__tests__/support/storage';
import {createDiaryStore} from '..';
import {createDevice} from '../../device';
import {settingsChanged} from '../slices/settings';
import {drawOldNote} from './keptNotes';
import {completeIndex} from './noteIndex';

const TODAY = '2024-07-17';

const on = (dayKey, count) =>
  Array.from({length: count}, (_, i) =>
    makeNote({id: `${dayKey}-${i}`, dayKey}),
  );

async function draws(notes, count, remembers) {
  jest.useFakeTimers({now: new Date(`${TODAY}T10:00:00`)});
  phoneStore.reset();
  const {dispatch, services} = createDiaryStore(createDevice());
  await services.noteStorage.merge(notes, ignore);
  await dispatch(completeIndex());
  const random = jest.spyOn(Math, 'random').mockImplementation(seededRandom(5));
  const drawn = [];
  while (drawn.length < count) {
    drawn.push((await dispatch(drawOldNote())).id);
    remembers || dispatch(settingsChanged({lastRediscoveredIds: []}));
  }
  random.mockRestore();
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
