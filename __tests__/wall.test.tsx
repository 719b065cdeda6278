import {fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet, VirtualizedList} from 'react-native';
import {PAPERS} from '../src/theme/papers';
import {phoneStore} from './fakes/memoryStore';
import {fakeLocales} from './fakes/native';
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
const line = y =>
  JSON.stringify([
    {
      points: [
        [0.1, y],
        [0.9, y],
      ],
      color: 1,
      width: 2,
      eraser: false,
    },
  ]);
const headings = () =>
  screen.queryAllByRole('heading').map(heading => heading.props.children);

async function scrollWall(y, milliseconds = 400) {
  fireEvent(screen.getByTestId('wall'), 'contentSizeChange', 750, 600_000);
  fireEvent.scroll(screen.getByTestId('wall'), {
    nativeEvent: {
      contentOffset: {x: 0, y},
      contentSize: {width: 750, height: 600_000},
      layoutMeasurement: {width: 750, height: 1334},
    },
  });
  await wait(milliseconds);
}

const pictures = () =>
  screen
    .queryAllByTestId('still-marks', HIDDEN_TOO)
    .map(image => image.props.source.uri);

test('it runs from the period’s end back through the months, and a tap opens that very note', async () => {
  await launch([
    at('june', '2024-06-28T09:00'),
    at('last-week', '2024-07-13T09:00'),
    at('morning', '2024-07-15T08:05'),
    at('evening', '2024-07-15T20:00'),
    at('tuesday', '2024-07-16T07:00'),
  ]);
  await tap('tab-calendar');
  await scrollWall(0);
  const all = ['tuesday', 'morning', 'evening', 'last-week', 'june'];
  expect(onWall()).toEqual(all);
  expect(headings()).toEqual(['June 2024']);
  expect(screen.getByTestId('wall-note-evening')).toHaveTextContent(
    /^Mon, Jul 15 ?8:00 PM/,
  );
  expect(screen.getByTestId('wall-note-morning')).toHaveTextContent(
    /^Mon, Jul 15 ?8:05 AM/,
  );
  await tap('wall-note-evening');
  expect(screen.getByTestId('sheet')).toHaveTextContent('evening');
  expect(screen.getByTestId('note-place')).toHaveTextContent('2 / 2');
  await tap('back', 'previous-page');
  expect(onWall()).toEqual(['last-week', 'june']);
  await tap('previous-page');
  expect(screen.getByText('No notes this week')).toBeVisible();
  expect([onWall(), headings()]).toEqual([['june'], ['June 2024']]);
});

test('after reading on, the grid turns only for a note that is later than its period', async () => {
  await launch(
    ['2024-06-03', '2024-07-10', TODAY].map(day => at(day, `${day}T09:00`)),
  );
  await tap(
    'tab-calendar',
    'previous-page',
    'wall-note-2024-07-10',
    'previous-note',
    'back',
  );
  expect(isShown('day-2024-07-10')).toBe(true);
  await tap('wall-note-2024-07-10', 'next-note', 'back');
  expect(screen.getByTestId(`day-${TODAY}`)).toBeChecked();
});

test('it scrolls past its old end only once the new rows have their height, as Android needs', async () => {
  const later = Array.from({length: 30}, (_, i) =>
    at(`later-${10 + i}`, `${i > 0 ? TODAY : '2024-07-14'}T09:00`),
  );
  await launch([at('earlier', '2024-07-10T09:00'), ...later]);
  const setContentHeight = height =>
    fireEvent(screen.getByTestId('wall'), 'contentSizeChange', 750, height);
  const scrollTo = jest.spyOn(VirtualizedList.prototype, 'scrollToOffset');
  await tap('tab-calendar', 'previous-page');
  setContentHeight(600);
  await tap('wall-note-earlier', 'next-note');
  scrollTo.mockClear();
  await tap('back');
  expect(scrollTo).not.toHaveBeenCalled();
  setContentHeight(7000);
  expect(scrollTo.mock.calls[0][0].offset).toBeGreaterThan(600);
  scrollTo.mockRestore();
});

test('only a day’s first note has the dark tab', async () => {
  await launch([at('one', `${TODAY}T08:00`), at('two', `${TODAY}T09:00`)]);
  await tap('tab-calendar');
  expect(
    screen
      .getAllByText('Wed, Jul 17')
      .map(date => StyleSheet.flatten(date.props.style).backgroundColor),
  ).toEqual(['#616161', undefined]);
});

test('scrolling names the month in view, and leaves the grid’s page', async () => {
  await launch(
    makeDiary(2400, {lastDay: TODAY, days: 720, drawings: 0, stickers: 0}),
  );
  await tap('tab-calendar');
  await scrollWall(0);
  await scrollWall(200_000);
  expect(screen.getByTestId('wall-month')).toHaveTextContent(/2023/);
  expect(screen.getByTestId('month-title')).toHaveTextContent(/July 2024/);
});

test.each([
  ['en-US', 2],
  ['en-GB', 1],
])(
  'in %s the month picker has each day’s last paper in its column, and each month’s number',
  async (tag, column) => {
    fakeLocales.set(tag);
    await launch(
      [0, 0, 5].map((paperColor, i) =>
        at(`n${i}`, '2024-03-05T09:00', {paperColor}),
      ),
    );
    await tap('tab-calendar', 'month-title');
    expect(screen.getAllByTestId(/^speck-/)).toHaveLength(365);
    const sheet = screen.getByTestId('tiny-sheet-2024-03-05');
    const pitch = StyleSheet.flatten(sheet.props.style).top;
    expect(sheet).toHaveStyle({
      left: column * pitch,
      backgroundColor: PAPERS[5].sheet,
    });
    expect(screen.getByTestId('month-2024-03')).toHaveAccessibleName(
      'March 2024, 3 notes',
    );
    expect(screen.getByTestId('month-2024-04')).toHaveAccessibleName(
      'April 2024, 0 notes',
    );
  },
);

test.each([
  ['drawing', {drawing: line(0.2)}, {drawing: line(0.7)}],
  ['paper', {drawing: line(0.2)}, {drawing: line(0.2), paperColor: 2}],
  ['stickers', withSticker('cat'), withSticker('dog')],
])(
  'notes that differ only in their %s never share a picture',
  async (_, one, other) => {
    await launch([
      at('one', `${TODAY}T08:00`, one),
      at('other', '2024-07-01T08:00', other),
    ]);
    await tap('tab-calendar');
    await wait();
    const painted = pictures();
    await tap('previous-page');
    await wait();
    expect(new Set(painted).size).toBe(2);
    expect(pictures()).toEqual([painted[1]]);
    await tap('month-title', 'month-2024-02', 'go-today');
    await wait();
    expect(pictures()).toEqual(painted);
  },
);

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
    await scrollWall(y, 40);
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
