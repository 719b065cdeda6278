// Runs the whole app on the phone's code paths, with fakes in place of the native modules.
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import React from 'react';
import {AccessibilityInfo, AppState} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import App from '../../App';
import {phoneStore} from '../fakes/memoryStore';
import {fakePicker, fakeSensor, fakeShare} from '../fakes/native';
import {backupOf} from './diaries';
import {diaryOn, ignore, notesIn} from './storage';

export const TODAY = '2024-07-17';

const presenceListeners = new Set();
let isRunning = false;

beforeEach(() => {
  jest.useFakeTimers({now: new Date(`${TODAY}T10:00:00`)});
  phoneStore.reset();
  isRunning = false;
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  AppState.addEventListener.mockImplementation((_, listener) => {
    presenceListeners.add(listener);
    return {remove: () => presenceListeners.delete(listener)};
  });
});

/** Lets time pass in slices, with React rendering between them. */
export async function wait(milliseconds = 100) {
  const slices = 4;
  for (let slice = 0; slice < slices; slice++) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / slices));
  }
}

export function kill() {
  phoneStore.kill();
  if (isRunning) {
    screen.unmount();
  }
  isRunning = false;
}

/** Starts the app, killing any that runs, after adding these notes to its diary. */
export async function launch(notes = []) {
  kill();
  if (notes.length > 0) {
    await diaryOn(phoneStore).merge(notes, ignore);
  }
  render(<App />);
  isRunning = true;
  await wait(200);
}

export const storedNotes = () => notesIn(diaryOn(phoneStore));

/** As a person takes in a new screen or dialog before touching it. */
export async function outwaitGuard() {
  while (isShown('tap-guard')) {
    await act(() => jest.advanceTimersByTimeAsync(120));
  }
}

export async function tap(...testIds) {
  for (const testId of testIds) {
    await outwaitGuard();
    fireEvent.press(screen.getByTestId(testId));
    await wait();
  }
}

export async function type(text) {
  await outwaitGuard();
  fireEvent.changeText(screen.getByTestId('note-text'), text);
  await wait();
}

export async function writeNote(text, ...choices) {
  await tap('new-note');
  await type(text);
  await tap(...choices, 'keep');
  await wait(1500);
}

export async function setPresence(status) {
  await act(async () =>
    [...presenceListeners].forEach(listener => listener(status)),
  );
  await wait(0);
}

export async function leaveFor(milliseconds) {
  await setPresence('background');
  jest.setSystemTime(Date.now() + milliseconds);
  await setPresence('active');
  await wait();
}

/** Raw samples as [x, y, z], at about 30 Hz. */
export async function move(samples) {
  for (const [x, y, z] of samples) {
    await act(async () => {
      fakeSensor.emit({x, y, z});
      await jest.advanceTimersByTimeAsync(34);
    });
  }
  await wait();
}

export const shake = () =>
  move([
    [0, -1, 0],
    [2.4, -1, 0],
    [-2.4, -1, 0],
    [0, -1, 0],
  ]);

/** Begins on the first event and moves through the rest. */
export async function gesture(name, [first, ...rest], ending = State.END) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(name), [
      {...first, state: State.BEGAN},
      {...first, state: State.ACTIVE},
      ...rest,
      {...(rest.at(-1) ?? first), state: ending},
    ]),
  );
  await wait();
}

export async function chooseFile(content, options) {
  fakePicker.pickNext(content, options);
  await tap('tab-settings', 'import');
}

export async function importNotes(notes, how = 'merge') {
  await chooseFile(backupOf(notes));
  await tap(
    ...(how === 'merge' ? ['merge'] : ['replace', 'confirm']),
    'confirm',
  );
}

export async function exportFile() {
  await tap('tab-settings', 'export');
  return Object.values(fakeShare.files())[0];
}

export const enterPasscode = code =>
  tap(...[...code].map(digit => `key-${digit}`), 'key-ok');

export async function setPasscode(code) {
  await tap('tab-settings', 'lock-passcode', 'confirm');
  await enterPasscode(code);
  await enterPasscode(code);
}

export const isShown = testId => screen.queryByTestId(testId) !== null;

export async function switchBiometricOn() {
  fireEvent(screen.getByTestId('biometric'), 'valueChange', true);
  await wait();
}
