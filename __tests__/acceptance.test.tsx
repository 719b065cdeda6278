import {screen} from '@testing-library/react-native';
import {PAPERS} from '../src/theme/papers';
import {phoneStore} from './fakes/memoryStore';
import {fakeBiometrics} from './fakes/native';
import {
  TODAY,
  chooseFile,
  enterPasscode,
  exportFile,
  importNotes,
  isShown,
  kill,
  launch,
  leaveFor,
  setPasscode,
  shake,
  storedNotes,
  switchBiometricOn,
  tap,
  type,
  wait,
  writeNote,
} from './support/app';
import {makeDiary, makeNote} from './support/diaries';
import {backupBytes} from './support/fixtures';
import {byId} from './support/storage';

const HIDDEN_TOO = {includeHiddenElements: true};

test('1. a fresh install shows an empty jar, the hint and no dots', async () => {
  await launch();
  expect(screen.getByTestId('jar')).toHaveAccessibleName('Jar with 0 notes');
  expect(screen.getByText('Write your first note')).toBeVisible();
  await tap('tab-calendar', 'calendar-toggle');
  expect(screen.getAllByTestId(/^day-\d/)).toHaveLength(31);
  expect(screen.queryAllByTestId(/^dot-/)).toEqual([]);
});

test('2. Keep is disabled until something is entered', async () => {
  await launch();
  await tap('new-note');
  expect(screen.getByTestId('keep')).toBeDisabled();
  await type(' \n\u3000');
  expect(screen.getByTestId('keep')).toBeDisabled();
  await type('hi');
  expect(screen.getByTestId('keep')).toBeEnabled();
});

test('3. a decorated note folds into the jar and marks today', async () => {
  await launch();
  await tap('new-note');
  await type('Warm tea');
  await tap('paper-5', 'font-3', 'mode-sticker', 'sticker-cloud', 'keep');
  expect(screen.getByTestId('folding', HIDDEN_TOO)).toHaveTextContent(
    'Warm tea',
  );
  await wait(1500);
  expect(screen.queryByTestId('folding', HIDDEN_TOO)).toBeNull();
  expect(screen.getByTestId('jar')).toHaveAccessibleName('Jar with 1 note');
  await tap('tab-calendar');
  expect(screen.getByTestId(`dot-${TODAY}`)).toHaveStyle({
    backgroundColor: PAPERS[5].sheet,
  });
  expect(await storedNotes()).toMatchObject([
    {
      text: 'Warm tea',
      paperColor: 5,
      fontId: 3,
      stickers: expect.stringContaining('"cloud"'),
    },
  ]);
});

test('4. three notes show in time order after a restart', async () => {
  await launch();
  for (const text of ['first', 'second', 'third']) {
    await writeNote(text);
    jest.setSystemTime(Date.now() + 3_600_000);
  }
  await launch();
  await tap('tab-calendar', `day-${TODAY}`);
  for (const [place, text, time] of [
    ['1 / 3', 'first', '10:00 AM'],
    ['2 / 3', 'second', '11:00 AM'],
    ['3 / 3', 'third', '12:00 PM'],
  ]) {
    expect(screen.getByTestId('note-place')).toHaveTextContent(place);
    expect(screen.getByTestId('sheet')).toHaveTextContent(text);
    expect(screen.getByTestId('note-time')).toHaveTextContent(time);
    await tap('next-note');
    await wait(400);
  }
});

test('5. a kept note can be deleted, after confirming, but not edited', async () => {
  await launch();
  await writeNote('one');
  await writeNote('two');
  await tap('tab-calendar', `day-${TODAY}`);
  expect(isShown('note-text')).toBe(false);
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Back', 'Delete note', 'Previous note', 'Next note']);
  await tap('delete-note', 'dismiss');
  expect(await storedNotes()).toHaveLength(2);
  await tap('delete-note', 'confirm');
  expect(screen.getByTestId('note-place')).toHaveTextContent('1 / 1');
  expect(screen.getByTestId('sheet')).toHaveTextContent('two');
  await tap('back', 'tab-jar');
  expect(screen.getByTestId('today-count')).toHaveTextContent('1 note today');
});

test('6. a shake finds nothing old, and then an imported note', async () => {
  await launch();
  await writeNote('from today');
  await shake();
  expect(
    screen.getByText('Nothing old yet — come back tomorrow'),
  ).toBeVisible();
  await tap('dismiss');
  await importNotes([
    makeNote({dayKey: '2024-06-15', text: 'from last month'}),
  ]);
  await tap('tab-jar');
  await shake();
  expect(screen.getByText('from last month')).toBeVisible();
  expect(screen.getByText('A month ago')).toBeVisible();
  expect(screen.getByText('Saturday, June 15, 2024')).toBeVisible();
});

test('7. a 201st character is refused', async () => {
  const full = `${'한'.repeat(199)}👨‍👩‍👧‍👦`;
  await launch();
  await tap('new-note');
  await type(full);
  await type(`${full}!`);
  expect(screen.getByTestId('note-text')).toHaveDisplayValue(full);
  expect(screen.getByTestId('char-count')).toHaveTextContent('200/200');
});

test('8. two minutes away lock the diary, and five wrong codes pause it for 30 s', async () => {
  await launch();
  await setPasscode('1234');
  await leaveFor(120_000);
  expect(isShown('lock-screen')).toBe(true);
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPasscode('9999');
  }
  expect(
    screen.getByText('Too many attempts. Try again in 0:30.'),
  ).toBeVisible();
  await wait(28_000);
  await enterPasscode('1234');
  expect(isShown('lock-screen')).toBe(true);
  await wait(2000);
  await enterPasscode('1234');
  expect(isShown('jar')).toBe(true);
});

test('9. a cancelled biometric prompt falls back to the code', async () => {
  fakeBiometrics.setEnrolled(true);
  await launch();
  await setPasscode('1234');
  await switchBiometricOn();
  fakeBiometrics.answerNext('cancel');
  await launch();
  expect(fakeBiometrics.prompts()).toMatchObject([
    {title: 'Unlock your diary', cancel: 'Cancel'},
  ]);
  expect(isShown('lock-screen')).toBe(true);
  await enterPasscode('1234');
  expect(isShown('jar')).toBe(true);
});

test('10. ten notes come back the same after export, reinstall and Replace', async () => {
  const notes = makeDiary(10, {lastDay: TODAY, days: 90});
  await launch(notes);
  const file = await exportFile();
  kill();
  phoneStore.reset();
  await launch();
  await chooseFile(file);
  expect(
    screen.getByText(`10 notes, ${notes[0].dayKey} to ${notes[9].dayKey}`),
  ).toBeVisible();
  await tap('replace', 'confirm');
  expect(screen.getByTestId('import-done')).toHaveTextContent(
    /10 notes imported/,
  );
  expect(await storedNotes()).toEqual(byId(notes));
});

test('11. another JSON file is refused and changes nothing', async () => {
  await launch([makeNote()]);
  const before = phoneStore.snapshot();
  await chooseFile(backupBytes('another-app.json'));
  expect(screen.getByText("This file isn't a diary backup")).toBeVisible();
  expect(phoneStore.snapshot()).toEqual(before);
});

test('12. Japanese changes every label and date, with no network', async () => {
  const network = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
    name => (global[name] = jest.fn()),
  );
  await launch();
  await tap('tab-calendar', 'tab-settings', 'language', 'language-ja');
  expect(screen.getByText('バックアップを書き出す')).toBeVisible();
  await tap('tab-jar');
  await writeNote('こんにちは');
  expect(screen.getByText('7月17日 水曜日')).toBeVisible();
  await tap('tab-calendar');
  expect(screen.getByTestId('month-title')).toHaveTextContent(/^2024年7月/);
  expect(screen.getByText('水', HIDDEN_TOO)).toBeOnTheScreen();
  expect(screen.getByTestId(`day-${TODAY}`)).toHaveAccessibleName(
    '今日, 2024年7月17日 水曜日, ふせん1枚, 最新はレモンの紙',
  );
  expect(await exportFile()).toContain('こんにちは');

  const wording = screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(({props}) => [
      props.children,
      props.accessibilityLabel,
      props['aria-label'],
    ])
    .filter(text => typeof text === 'string');
  expect(wording.length).toBeGreaterThan(50);
  expect(
    wording.filter(text => /[a-z]{3}/.test(text.replace('Android', ''))),
  ).toEqual([]);
  network.forEach(call => expect(call).not.toHaveBeenCalled());
});
