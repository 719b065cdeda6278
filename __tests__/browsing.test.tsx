import {screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {phoneStore} from './fakes/memoryStore';
import {fakeLocales} from './fakes/native';
import {
  TODAY,
  gesture,
  isShown,
  launch,
  leaveFor,
  tap,
  wait,
  writeNote,
} from './support/app';
import {DAY, makeDiary, makeNote} from './support/diaries';
import {backupNotes} from './support/fixtures';

const swipe = (translationX, ending) =>
  gesture('calendar-swipe', [{translationX: 0}, {translationX}], ending);
const shownDays = () =>
  screen.getAllByTestId(/^day-\d/).map(day => day.props.testID.slice(4));

async function openDay(dayKey, notes) {
  await launch(notes);
  await tap(
    'tab-calendar',
    'month-title',
    `month-${dayKey.slice(0, 7)}`,
    `day-${dayKey}`,
  );
}

test('the week strip swipes by weeks, expands, and swipes by months up to today', async () => {
  await launch();
  await tap('tab-calendar');
  expect(shownDays()).toEqual(
    [14, 15, 16, 17, 18, 19, 20].map(day => `2024-07-${day}`),
  );
  await swipe(90, State.CANCELLED);
  await swipe(90);
  expect(shownDays()[0]).toBe('2024-07-07');
  await tap('calendar-toggle');
  await swipe(90);
  expect([shownDays()[0], shownDays().at(-1)]).toEqual([
    '2024-06-01',
    '2024-06-30',
  ]);
  await swipe(-90);
  await swipe(-90);
  expect(screen.getByText('July 2024')).toBeVisible();
  expect(screen.getByTestId('next-page')).toBeDisabled();
});

test('the month title jumps to a year and month', async () => {
  await launch();
  await tap('tab-calendar', 'month-title');
  expect(screen.getByTestId('month-2024-08')).toBeDisabled();
  await tap(
    'previous-year',
    'previous-year',
    'previous-year',
    'previous-year',
    'month-2020-02',
  );
  expect(shownDays().at(-1)).toBe('2020-02-29');
});

test('an empty day says so, and a future day opens only if it has notes', async () => {
  await launch([
    makeNote({dayKey: '2024-07-19', text: 'across the date line'}),
  ]);
  await tap('tab-calendar', 'day-2024-07-15');
  expect(screen.getByText('Monday, July 15, 2024')).toBeVisible();
  expect(screen.getByText('No notes this day')).toBeVisible();
  expect(screen.getByTestId('day-2024-07-18')).toBeDisabled();
  await tap('day-2024-07-19');
  expect(screen.getByText('across the date line')).toBeVisible();
});

test("notes sort by instant and show the writer's clock; the dot follows deletes", async () => {
  await openDay('2024-06-10', backupNotes('travelled.json'));
  for (const [text, time] of [
    ['first', '3:30 PM'],
    ['second', '6:00 PM'],
    ['third', '9:00 AM'],
  ]) {
    expect(screen.getByTestId('sheet')).toHaveTextContent(text);
    expect(screen.getByTestId('note-time')).toHaveTextContent(time);
    await tap('next-note');
    await wait(400);
  }
  await tap('back');
  expect(screen.getByTestId('day-2024-06-10')).toHaveAccessibleName(
    /3 notes, latest on Mint paper/,
  );
  await tap(
    'wall-note-' +
      backupNotes('travelled.json').find(note => note.text === 'third').id,
    'delete-note',
    'confirm',
  );
  await wait(400);
  expect(screen.getByTestId('note-place')).toHaveTextContent('2 / 2');
  expect(screen.getByTestId('sheet')).toHaveTextContent('second');
  await tap('back');
  expect(screen.getByTestId('day-2024-06-10')).toHaveAccessibleName(
    'Monday, June 10, 2024, 2 notes, latest on Coral paper',
  );
  await tap(
    'day-2024-06-10',
    'delete-note',
    'confirm',
    'delete-note',
    'confirm',
  );
  expect([isShown('day-viewer'), isShown('dot-2024-06-10')]).toEqual([
    false,
    false,
  ]);
  expect(screen.getByText('No notes this day')).toBeVisible();
});

test('a day with 1,000 notes reads only the ones in view', async () => {
  await launch(makeDiary(1000, {lastDay: TODAY, days: 1, drawings: 0}));
  await tap('tab-calendar');
  phoneStore.keysRead = [];
  await tap(`day-${TODAY}`);
  expect(screen.getByTestId('note-place')).toHaveTextContent('1 / 1000');
  expect(phoneStore.keysRead.length).toBeLessThanOrEqual(3);
});

test('a sheet reads out its paper, words and stickers, with markup as typed', async () => {
  const text = '<b>{{count}}</b> $t(cancel)';
  const stickers = JSON.stringify(
    ['cat', 'constructor'].map(stickerId => ({
      stickerId,
      x: 0,
      y: 0,
      scale: 1,
      rotation: 0,
    })),
  );
  await openDay('2024-06-01', [makeNote({text, stickers, paperColor: 4})]);
  expect(screen.getByText(text)).toBeVisible();
  expect(screen.getByTestId('sheet')).toHaveAccessibleName(
    `Lilac paper. ${text}. Cat sticker`,
  );
});

test('a damaged note says so, and the next one still opens', async () => {
  await launch([makeNote({id: 'a'}), makeNote({id: 'b', text: 'whole'})]);
  phoneStore.values.set('g1/note/a', '\0');
  await openDay('2024-06-01');
  expect(screen.getByText(/This note is damaged/)).toBeVisible();
  await tap('next-note');
  await wait(400);
  expect(screen.getByText('whole')).toBeVisible();
});

test('today and the system language move on a return to the foreground', async () => {
  await launch([makeNote({dayKey: TODAY})]);
  fakeLocales.set('zh-HK');
  await leaveFor(DAY);
  expect(screen.getByText('7月18日 星期四')).toBeVisible();
  expect(screen.getByTestId('today-count')).toHaveTextContent(
    '今天 0 張便利貼',
  );
});

test.each([
  ['today', '2024-07-20'],
  ['an empty day', '2024-07-19'],
])(
  'a week that was left on %s moves on with today on Sunday',
  async (_, dayKey) => {
    jest.setSystemTime(new Date('2024-07-20T10:00:00'));
    await launch([makeNote({dayKey: '2024-07-20'})]);
    await tap('tab-calendar', `day-${dayKey}`);
    isShown('back') && (await tap('back'));
    await leaveFor(DAY);
    expect(screen.getByTestId('day-2024-07-21')).toBeChecked();
  },
);

test('this month, picked, opens on the week that holds today', async () => {
  await launch();
  await tap('tab-calendar', 'month-title', 'month-2024-07', 'calendar-toggle');
  expect([shownDays().length, shownDays()[3]]).toEqual([7, TODAY]);
});

test.each([
  ['the week after', ['previous-page', 'previous-page']],
  ['the week before', [...Array(3).fill('previous-page'), 'next-page']],
])('a week in two months is the same when reached from %s', async (_, taps) => {
  await launch();
  await tap('tab-calendar', ...taps);
  expect(screen.getByText('Jun 2024 – Jul 2024')).toBeVisible();
  await tap('calendar-toggle');
  expect(screen.getByText('July 2024')).toBeVisible();
});

describe('the way back to today', () => {
  beforeEach(async () => {
    await launch();
    await tap('tab-calendar');
    expect(isShown('go-today')).toBe(false);
    await tap('month-title', 'month-2024-02');
  });

  test.each([
    ['the Today button', () => tap('go-today')],
    ['the Calendar tab, tapped again', () => tap('tab-calendar')],
    [
      'keeping a note',
      async () => {
        await tap('tab-jar');
        await writeNote('Back to now');
        await tap('tab-calendar');
      },
    ],
  ])('is %s', async (_, act) => {
    await act();
    expect(shownDays()).toContain(TODAY);
    expect(isShown('go-today')).toBe(false);
  });

  test('is neither midnight nor a visit to another tab', async () => {
    await leaveFor(DAY);
    await tap('tab-jar', 'tab-calendar');
    expect(shownDays()[0]).toBe('2024-02-01');
    await tap('go-today');
    await leaveFor(20 * DAY);
    expect(shownDays()).toContain('2024-08-07');
  });
});

test.each([
  ['en-US', false, '2024-07-14', 'Sun', '9:40 PM'],
  ['en-GB', true, '2024-07-15', 'Mon', '21:40'],
  ['en-EG', false, '2024-07-13', 'Sat', '9:40 PM'],
  ['ko-KR', true, '2024-07-14', '일', '21:40'],
  ['ja-JP', false, '2024-07-14', '日', '午後9:40'],
  ['zh-Hant-DE', false, '2024-07-15', '一', '晚上9:40'],
])(
  'in %s the week and the clock are the phone’s',
  async (tag, has24Hours, firstDay, weekday, time) => {
    fakeLocales.set(tag);
    has24Hours && fakeLocales.set24HourClock();
    await launch([makeNote({dayKey: TODAY, createdAt: `${TODAY}T21:40:00Z`})]);
    await tap('tab-calendar');
    expect(shownDays()[0]).toBe(firstDay);
    expect(screen.getByTestId('day-grid')).toHaveTextContent(
      new RegExp(`^${weekday}`),
    );
    await tap('wall-note-note');
    expect(screen.getByTestId('note-time')).toHaveTextContent(time);
  },
);

test.each([
  ['0024-05-01', 'Wednesday, May 1, 0024'],
  ['0000-01-01', 'Saturday, January 1, 0000'],
  ['0999-12-31', 'Tuesday, December 31, 0999'],
  ['9999-12-31', 'Friday, December 31, 9999'],
])(
  'a note dated %s shows under that date, and can be deleted',
  async (dayKey, title) => {
    await launch([makeNote({id: 'far', dayKey}), makeNote({dayKey: TODAY})]);
    await tap(
      'tab-calendar',
      `day-${TODAY}`,
      dayKey < TODAY ? 'previous-note' : 'next-note',
    );
    expect(screen.getByText(title)).toBeVisible();
    await tap('back');
    expect(isShown(`dot-${dayKey}`)).toBe(true);
    expect(new Set(shownDays()).size).toBe(shownDays().length);
    await tap('calendar-toggle');
    expect(shownDays()).toHaveLength(31);
    await tap(`day-${dayKey}`, 'delete-note', 'confirm');
    expect([isShown(`day-${dayKey}`), isShown(`dot-${dayKey}`)]).toEqual([
      true,
      false,
    ]);
  },
);
