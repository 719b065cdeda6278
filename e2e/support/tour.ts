import {makeDiary} from '../../__tests__/support/diaries';
import {fixturePath} from '../../__tests__/support/fixtures';
import {
  chooseFile,
  dragOver,
  enterPasscode,
  importNotes,
  keep,
  openApp,
  setLanguage,
  setPasscode,
  tap,
} from './actions';

export const TOUR_DAY = '2024-06-26';

/** Goes to every screen and dialog, and calls `visit` with its name. */
export async function tour(page, visit, {language = 'en', notes = 140} = {}) {
  const stopAt = async (name, ...testIds) => {
    await tap(page, ...testIds);
    await page.waitForTimeout(400);
    await visit(name);
  };
  await page.clock.setSystemTime(new Date(`${TOUR_DAY}T20:30:00`));
  await openApp(page);
  await setLanguage(page, language);
  await stopAt('empty-jar', 'tab-jar');
  await stopAt('nothing-old', 'lid');
  await stopAt('empty-calendar', 'dismiss', 'tab-calendar');
  await importNotes(
    page,
    makeDiary(notes, {lastDay: '2024-06-25', days: 120, seed: 11}),
  );
  await stopAt('editor', 'tab-jar', 'new-note');
  await page.getByTestId('note-text').fill('Rain all day, warm tea.');
  await tap(page, 'paper-5', 'font-0', 'mode-draw', 'ink-2');
  for (const x of [0.2, 0.29, 0.38]) {
    await dragOver(page, page.getByTestId('sheet'), [
      [x + 0.03, 0.66],
      [x, 0.8],
    ]);
  }
  await stopAt('pen');
  await tap(
    page,
    'mode-sticker',
    'sticker-cloud',
    'placed-larger',
    'placed-larger',
    ...Array(3).fill('placed-right'),
    ...Array(7).fill('placed-up'),
  );
  await stopAt('stickers', 'sticker-coffee', 'placed-larger');
  await stopAt('discard', 'cancel');
  await tap(page, 'dismiss');
  await keep(page);
  await page.getByTestId('folding').waitFor({state: 'detached'});
  await page.waitForTimeout(2500);
  await stopAt('jar');
  await stopAt('rediscover', 'lid');
  await stopAt('week', 'dismiss', 'tab-calendar');
  await stopAt('month', 'calendar-toggle');
  await stopAt('jump', 'month-title');
  await stopAt('day', 'dismiss', `day-${TOUR_DAY}`);
  await stopAt('delete', 'delete-note');
  await stopAt('settings', 'dismiss', 'back', 'tab-settings');
  await chooseFile(page, fixturePath('backups/partly-damaged.json'));
  await page.getByTestId('merge').waitFor();
  await stopAt('import');
  await stopAt('replace', 'replace');
  await stopAt('language', 'dismiss', 'dismiss', 'language');
  await stopAt('about', 'dismiss', 'about');
  await stopAt('warning', 'dismiss', 'lock-pattern');
  await stopAt('pattern', 'confirm', 'pattern-0', 'pattern-2');
  await tap(page, 'back');
  await setPasscode(page, '1234');
  await page.reload();
  await enterPasscode(page, '4321');
  await stopAt('lock');
}
