// What each release stored and exported. Add a folder for a new release; never change an old one.
import {screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {phoneStore} from './fakes/memoryStore';
import {
  chooseFile,
  enterPasscode,
  exportFile,
  launch,
  storedNotes,
  tap,
} from './support/app';
import {fixturePath} from './support/fixtures';
import {byId} from './support/storage';

describe.each([
  'release-1.0.0',
  'release-1.1.0',
  'release-1.2.0',
  'release-1.3.0',
])('%s', release => {
  const [stored, backup] = ['storage', 'backup'].map(name =>
    readFileSync(fixturePath(`${release}/${name}.json`), 'utf8'),
  );
  const {notes} = JSON.parse(backup);

  test('its stored diary opens whole: lock, language, draft and notes', async () => {
    phoneStore.reset(JSON.parse(stored));
    await launch();
    // That launch has made the copy, which now has to serve.
    phoneStore.values.set('settings', '?');
    await launch();
    await enterPasscode('1234');
    expect(screen.getByTestId('jar')).toHaveAccessibleName(
      '쪽지 10장이 든 유리병',
    );
    expect(JSON.parse(await exportFile()).notes).toEqual(notes);
    await tap('tab-jar', 'new-note');
    expect(screen.getByTestId('note-text')).toHaveDisplayValue(
      'An unfinished note',
    );
    expect(screen.getByTestId('sheet')).toHaveAccessibleName(
      '라일락 종이. 그림. 고양이 스티커',
    );
  });

  test('its backup imports whole', async () => {
    await launch();
    await chooseFile(backup);
    await tap('merge');
    expect(await storedNotes()).toEqual(byId(notes));
  });
});
