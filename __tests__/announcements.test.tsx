// What a phone's screen reader is told without being moved to it.
import {AccessibilityInfo} from 'react-native';
import {phoneStore} from './fakes/memoryStore';
import {TODAY, launch, tap, type, wait, writeNote} from './support/app';
import {makeNote} from './support/diaries';
import {guessWrong, launchWithPasscode} from './support/lock';
import {ioError} from './support/storage';

const said = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

test('each wrong code is spoken, and the countdown once', async () => {
  await launchWithPasscode();
  await launch();
  await guessWrong(4);
  expect(said()).toEqual(Array(4).fill('Wrong passcode'));
  await guessWrong(1);
  await wait(20_000);
  expect(said().filter(text => text !== 'Wrong passcode')).toEqual([
    'Too many attempts. Try again in 0:30.',
  ]);
});

test('a note’s place, an empty day, the month and the year are spoken when they change', async () => {
  await launch(['a', 'b'].map(id => makeNote({id, dayKey: TODAY})));
  await tap(
    'open-today',
    'next-note',
    'back',
    'tab-calendar',
    'day-2024-07-15',
  );
  await tap('calendar-toggle', 'previous-page', 'month-title', 'previous-year');
  await tap('dismiss', 'tab-jar');
  await writeNote('It turns the hidden grid');
  expect(said()).toEqual([
    '2 / 2',
    'No notes this day\nMonday, July 15, 2024',
    'June 2024',
    '2023',
  ]);
});

test('a failed read and a toast are spoken with their causes', async () => {
  await launch([makeNote()]);
  phoneStore.onRead = ioError;
  await tap('lid', 'dismiss', 'new-note');
  phoneStore.isFull = true;
  await type('a');
  expect(said()).toEqual([
    "Couldn't read your diary\ndisk I/O error",
    "Couldn't save your draft\nStorage is full. Free up some space.",
  ]);
});

test('an unreadable note is spoken when it is reached, and not while it waits beside the one in view', async () => {
  await launch(['a', 'b'].map(id => makeNote({id, dayKey: TODAY})));
  phoneStore.unreadable.add('g1/note/b');
  await tap('open-today');
  expect(said()).toEqual([]);
  await tap('next-note');
  expect(said()).toContainEqual(
    expect.stringMatching(/^Couldn't read this note/),
  );
});
