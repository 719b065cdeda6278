import {fireEvent, screen} from '@testing-library/react-native';
import {phoneStore} from './fakes/memoryStore';
import {TODAY, importNotes, isShown, launch, tap, wait} from './support/app';
import {makeDiary, makeNote} from './support/diaries';

const HIDDEN_TOO = {includeHiddenElements: true};
const onWall = () =>
  screen
    .queryAllByTestId(/^wall-note-/)
    .map(note => note.props.testID.slice(10));
const at = (id, time, fields) =>
  makeNote({
    id,
    text: id,
    dayKey: time.slice(0, 10),
    createdAt: `${time}:00Z`,
    ...fields,
  });
const withSticker = stickerId => ({
  stickers: JSON.stringify([
    {stickerId, x: 0.5, y: 0.5, scale: 1, rotation: 0},
  ]),
});
const pictures = () =>
  screen
    .queryAllByTestId('still-marks', HIDDEN_TOO)
    .map(image => image.props.source.uri);

test('it has the page’s notes, newest first, and a tap opens that very note', async () => {
  await launch([
    at('june', '2024-06-30T09:00'),
    at('last-week', '2024-07-13T09:00'),
    at('morning', '2024-07-15T08:05'),
    at('evening', '2024-07-15T20:00'),
    at('tuesday', '2024-07-16T07:00'),
  ]);
  await tap('tab-calendar');
  expect(onWall()).toEqual(['tuesday', 'evening', 'morning']);
  expect(screen.getByTestId('wall-note-morning')).toHaveTextContent(
    /Mon, Jul 15 ?8:05 AM$/,
  );
  await tap('wall-note-evening');
  expect(screen.getByTestId('sheet')).toHaveTextContent('evening');
  expect(screen.getByTestId('note-place')).toHaveTextContent('2 / 2');
  await tap('back', 'calendar-toggle');
  expect(onWall()).toEqual(['tuesday', 'evening', 'morning', 'last-week']);
  await tap('previous-page');
  expect(onWall()).toEqual(['june']);
});

test('an empty page says so, and an empty day only while it is on the page', async () => {
  await launch();
  await tap('tab-calendar');
  expect(screen.getByText('No notes this week')).toBeVisible();
  await tap('calendar-toggle', 'day-2024-07-06');
  expect(screen.getByText('No notes this month')).toBeVisible();
  expect(screen.getByTestId('empty-day')).toHaveTextContent(
    /Saturday, July 6, 2024/,
  );
  await tap('month-title', 'previous-year', 'month-2023-07');
  expect(isShown('empty-day')).toBe(false);
});

test('of 300 notes it reads only the first few, and paints them after a fling', async () => {
  await launch(
    makeDiary(300, {lastDay: TODAY, days: 3, drawings: 0, stickers: 1}),
  );
  phoneStore.keysRead = [];
  let release;
  phoneStore.onRead = () => new Promise(resolve => (release = resolve));
  await tap('tab-calendar');
  phoneStore.mend();
  release();
  for (let y = 100; y < 900; y += 100) {
    fireEvent.scroll(screen.getByTestId('wall'), {
      nativeEvent: {
        contentOffset: {x: 0, y},
        contentSize: {width: 750, height: 60_000},
        layoutMeasurement: {width: 750, height: 1334},
      },
    });
    await wait(40);
  }
  expect(screen.getAllByTestId('sheet').length).toBeGreaterThan(1);
  expect(pictures()).toEqual([]);
  await wait(1000);
  expect(pictures()).toHaveLength(onWall().length);
  expect(phoneStore.keysRead.length).toBeLessThan(40);
});

test('a note that fails to load gives the cause and Retry', async () => {
  await launch([at('one', `${TODAY}T08:00`), at('two', `${TODAY}T09:00`)]);
  phoneStore.onRead = () => Promise.reject(new Error('disk I/O error'));
  await tap('tab-calendar');
  expect(screen.getByText('disk I/O error')).toBeVisible();
  phoneStore.mend();
  await tap('retry');
  expect(screen.getAllByTestId('sheet')).toHaveLength(2);
  expect(isShown('retry')).toBe(false);
});

test('a damaged note says so beside the others', async () => {
  await launch([at('one', `${TODAY}T08:00`), at('two', `${TODAY}T09:00`)]);
  phoneStore.values.set('g1/note/one', '{');
  await tap('tab-calendar');
  expect(screen.getByTestId('wall-note-one')).toHaveTextContent(/damaged/);
  expect(screen.getByTestId('sheet')).toHaveTextContent('two');
});

test('a Replace with another note under the same id changes words and picture', async () => {
  await launch([at('same', `${TODAY}T08:00`, withSticker('cat'))]);
  await tap('tab-calendar');
  await wait();
  const [cat] = pictures();
  await importNotes(
    [at('same', `${TODAY}T08:00`, {...withSticker('dog'), text: 'new words'})],
    'replace',
  );
  await tap('tab-calendar');
  await wait();
  expect(screen.getByTestId('sheet')).toHaveTextContent('new words');
  expect([cat, ...pictures()]).toEqual(
    Array(2).fill(expect.stringMatching(/^data:image/)),
  );
  expect(pictures()).not.toContain(cat);
});
