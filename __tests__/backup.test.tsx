import {screen, within} from '@testing-library/react-native';
import {phoneStore} from './fakes/memoryStore';
import {fakeDisk, fakePicker, fakeShare} from './fakes/native';
import {
  chooseFile,
  exportFile,
  isShown,
  launch,
  storedNotes,
  tap,
} from './support/app';
import {backupOf, makeNote} from './support/diaries';
import {backupBytes, backupNotes} from './support/fixtures';
import {ioError} from './support/storage';

const eight = backupNotes('eight-papers.json');
const summary = () => within(screen.getByTestId('import-summary'));

async function importAndExport() {
  await tap('merge', 'confirm');
  return JSON.parse(await exportFile()).notes;
}

test.each(['eight-papers.json', 'saved-on-windows.txt'])(
  '%s gives one note on each paper, field for field',
  async name => {
    await launch();
    await chooseFile(backupBytes(name), {name});
    expect(
      summary().getByText('8 notes, 2024-06-01 to 2024-06-08'),
    ).toBeVisible();
    expect(summary().getAllByLabelText(/: 1 note$/)).toHaveLength(8);
    expect(await importAndExport()).toEqual(eight);
    expect(
      within(screen.getByTestId('export')).getAllByLabelText(/: 1 note$/),
    ).toHaveLength(8);
  },
);

test("the spec's example is imported although its id is no UUID", async () => {
  await launch();
  await chooseFile(backupBytes('spec-example.json'), {size: null});
  expect(await importAndExport()).toEqual(backupNotes('spec-example.json'));
});

test('a partly damaged file names what it skips and keeps the rest', async () => {
  await launch();
  await chooseFile(backupBytes('partly-damaged.json'));
  for (const line of [
    '3 notes, 2024-06-01 to 2024-06-03',
    'Repeated in the file: 1',
    'Skipped as invalid: 9',
    'Shortened to 200 characters: 1',
    'Unknown paper colour (2)',
  ]) {
    expect(summary().getByText(line)).toBeVisible();
  }
  expect(await importAndExport()).toMatchObject([
    {text: 'Note 1'},
    {text: `${'a'.repeat(199)}👨‍👩‍👧‍👦`},
    {stickers: expect.stringContaining('from-a-later-set')},
  ]);
});

test.each([
  ['newer-version.json', /newer version/],
  ['another-app.json', /another kind of file/],
  ['cut-short.json', /cut short or damaged/],
  ['not-utf8.json', /not readable as JSON/],
])('%s is refused with its cause', async (name, cause) => {
  await launch(eight);
  const before = phoneStore.snapshot();
  await chooseFile(backupBytes(name));
  expect(screen.getByText("This file isn't a diary backup")).toBeVisible();
  expect(screen.getByText(cause)).toBeVisible();
  expect([phoneStore.snapshot(), fakeDisk.files()]).toEqual([before, []]);
});

test('a file over 150 MB is refused unread', async () => {
  await launch();
  await chooseFile(backupOf(eight), {size: 150_000_001});
  expect(screen.getByText('It is larger than 150 MB.')).toBeVisible();
  expect([fakePicker.copiesMade(), fakeDisk.files()]).toEqual([0, []]);
});

test('a backup without notes can neither merge nor replace', async () => {
  await launch(eight);
  await chooseFile(backupBytes('no-notes.json'));
  expect(screen.getByTestId('merge')).toBeDisabled();
  expect(screen.getByTestId('replace')).toBeDisabled();
});

test('Merge skips the ids that are here', async () => {
  const mine = {...eight[0], text: 'my own words'};
  await launch([mine]);
  await chooseFile(backupOf(eight));
  expect(summary().getByText('Already in your diary: 1')).toBeVisible();
  await tap('merge');
  expect(screen.getByText('7 notes imported')).toBeVisible();
  expect(await storedNotes()).toEqual([mine, ...eight.slice(1)]);
});

test('Replace says what it deletes, and spares good copies, settings and the draft', async () => {
  await launch(eight);
  const {settings, draft} = phoneStore.snapshot();
  const rewritten = {...eight[0], text: "the file's words"};
  await chooseFile(
    backupOf([rewritten, {...eight[1], paperColor: 9}, makeNote()]),
  );
  await tap('replace');
  expect(
    screen.getByText(
      "6 notes in your diary are not in this file and will be deleted. 1 note in your diary will be overwritten by this file's.",
    ),
  ).toBeVisible();
  await tap('dismiss');
  expect(await storedNotes()).toEqual(eight);
  await tap('replace', 'confirm', 'confirm', 'tab-jar');
  expect(await storedNotes()).toEqual([rewritten, eight[1], makeNote()]);
  expect(phoneStore.snapshot()).toMatchObject({settings, draft});
  expect(screen.getByTestId('jar')).toHaveAccessibleName('Jar with 3 notes');
});

test('a Replace on a full disk gives the cause and leaves the diary', async () => {
  await launch(eight);
  await chooseFile(backupOf([makeNote()]));
  phoneStore.breakWrite(1, 'fails from then on');
  await tap('replace', 'confirm');
  expect(screen.getByText(/Storage is full/)).toBeVisible();
  expect(await storedNotes()).toEqual(eight);
});

test('closing the picker or the share sheet is no error', async () => {
  await launch(eight);
  fakeShare.answerNext('cancel');
  await tap('tab-settings', 'import', 'export');
  expect([
    fakeShare.timesOpened(),
    isShown('toast'),
    isShown('confirm'),
  ]).toEqual([1, false, false]);
});

test('an empty diary has nothing to export', async () => {
  await launch();
  await tap('tab-settings');
  expect(screen.getByTestId('export')).toBeDisabled();
  expect(screen.getByText('Nothing to back up yet')).toBeVisible();
});

test('an export that cannot be written shows a toast and leaves nothing behind', async () => {
  await launch(eight);
  const before = phoneStore.snapshot();
  fakeDisk.fill(100);
  await exportFile();
  expect(screen.getByTestId('toast')).toHaveTextContent(
    /Couldn't export your backup.*Storage is full/,
  );
  expect([
    fakeShare.timesOpened(),
    fakeDisk.files(),
    phoneStore.snapshot(),
  ]).toEqual([0, [], before]);
});

test('the toast of a failed export goes when the next one succeeds', async () => {
  await launch(eight);
  fakeDisk.fill(100);
  await exportFile();
  expect(screen.getByTestId('toast')).toBeVisible();
  fakeDisk.fill(Infinity);
  expect(JSON.parse(await exportFile()).notes).toEqual(eight);
  expect(screen.queryAllByTestId('toast')).toHaveLength(0);
});

test('an export counts the notes that it cannot read, and the next launch deletes its file', async () => {
  await launch(eight);
  phoneStore.values.set(`g1/note/${eight[0].id}`, '{}');
  expect(JSON.parse(await exportFile()).notes).toEqual(eight.slice(1));
  expect(
    screen.getByText("1 note couldn't be read and is not in the backup."),
  ).toBeVisible();
  await launch();
  expect(fakeDisk.files()).toEqual([]);
});

test('a note that is damaged in the diary counts as new, and Merge mends it', async () => {
  await launch(eight);
  phoneStore.values.set(`g1/note/${eight[0].id}`, '{}');
  await chooseFile(backupOf(eight));
  expect(summary().getByText('Already in your diary: 7')).toBeVisible();
  await tap('merge');
  expect(screen.getByText('1 note imported')).toBeVisible();
  expect(await storedNotes()).toEqual(eight);
});

test('notes of one day name that day once', async () => {
  await launch();
  await chooseFile(backupBytes('travelled.json'));
  expect(summary().getByText('3 notes, 2024-06-10')).toBeVisible();
});

test('a file of countless entries is refused with the limit', async () => {
  await launch();
  await chooseFile('['.repeat(1_000_001));
  expect(screen.getByText('It has more than 1,000,000 entries.')).toBeVisible();
});

describe('a note that the index has lost while the app is open', () => {
  const lost = makeNote({id: 'lost'});
  beforeEach(async () => {
    await launch(eight);
    phoneStore.values.set('g1/note/lost', JSON.stringify(lost));
  });

  test('is exported', async () => {
    expect(JSON.parse(await exportFile()).notes).toContainEqual(lost);
  });

  test('is counted before Replace deletes it', async () => {
    await chooseFile(backupOf(eight));
    await tap('replace');
    expect(screen.getByText(/^1 note in your diary is not/)).toBeVisible();
  });
});

test.each([
  [
    'Import',
    () => chooseFile(backupOf(eight)),
    () => isShown('import-summary'),
  ],
  ['Export', exportFile, () => fakeShare.timesOpened() === 1],
])(
  '%s says so where the diary can’t be read, and Retry carries on',
  async (_, start, isDone) => {
    await launch(eight);
    phoneStore.onRead = ioError;
    await start();
    await tap('retry');
    expect(screen.getByText("Couldn't read your diary")).toBeVisible();
    expect(isDone()).toBe(false);
    phoneStore.mend();
    await tap('retry');
    expect(isDone()).toBe(true);
  },
);
