import {makeDiary, makeNote} from '../__tests__/support/diaries';
import {fixturePath} from '../__tests__/support/fixtures';
import {
  chooseFile,
  dragOver,
  enterPasscode,
  exportFile,
  exportNotes,
  importFile,
  importNotes,
  keep,
  openApp,
  setHidden,
  setLanguage,
  setPasscode,
  shake,
  tap,
  waitForFonts,
  writeNote,
} from './support/actions';
import {expect, test} from './support/test';

const TODAY = '2024-07-17';
const shownSheet = page => page.getByTestId('day-viewer').getByRole('img');

test.beforeEach(async ({page}) => {
  await page.clock.setSystemTime(new Date(`${TODAY}T10:00:00`));
  await openApp(page);
});

test('1. a fresh install shows an empty jar, the hint and no dots', async ({
  page,
}) => {
  await expect(page.getByTestId('jar')).toHaveAccessibleName(
    'Jar with 0 notes',
  );
  await expect(page.getByText('Write your first note')).toBeVisible();
  await tap(page, 'tab-calendar', 'calendar-toggle');
  await expect(page.getByTestId(/^day-\d/)).toHaveCount(31);
  await expect(page.getByTestId(/^dot-/)).toHaveCount(0);
});

test('2. Keep is disabled until something is entered', async ({page}) => {
  await tap(page, 'new-note');
  await expect(page.getByTestId('keep')).toBeDisabled();
  await page.keyboard.type('hi');
  await expect(page.getByTestId('keep')).toBeEnabled();
});

test('3. a decorated note folds into the jar and marks today', async ({
  page,
}) => {
  await tap(page, 'new-note');
  await page.keyboard.type('Warm tea');
  await tap(page, 'paper-5', 'font-3', 'mode-sticker', 'sticker-cloud');
  await page.evaluate(() =>
    new MutationObserver(() => {
      window.folded ??= document.querySelector(
        '[data-testid=folding]',
      )?.textContent;
    }).observe(document.body, {childList: true, subtree: true}),
  );
  await keep(page);
  await expect.poll(() => page.evaluate('window.folded')).toBe('Warm tea');
  await expect(page.getByTestId('folding')).toHaveCount(0);
  await expect(page.getByTestId('jar')).toHaveAccessibleName('Jar with 1 note');
  await tap(page, 'tab-calendar');
  await expect(page.getByTestId(`dot-${TODAY}`)).toBeVisible();
  expect(await exportNotes(page)).toMatchObject([{paperColor: 5, fontId: 3}]);
});

test('4. three notes show in time order after a restart', async ({page}) => {
  const texts = ['first', 'second', 'third'];
  for (const text of texts) {
    await writeNote(page, text);
  }
  await openApp(page);
  await tap(page, 'tab-calendar', `day-${TODAY}`);
  for (const [index, text] of texts.entries()) {
    await expect(page.getByTestId('note-place')).toHaveText(`${index + 1} / 3`);
    await expect(shownSheet(page)).toHaveText(text);
    await dragOver(page, page.getByTestId('note-pager'), [
      [0.9, 0.5],
      [0.1, 0.5],
    ]);
  }
});

test('5. a kept note can be deleted, after confirming, but not edited', async ({
  page,
}) => {
  await writeNote(page, 'one');
  await writeNote(page, 'two');
  await tap(page, 'tab-calendar', `day-${TODAY}`);
  await expect(shownSheet(page)).toHaveText('one');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', {name: /edit/i})).toHaveCount(0);
  await tap(page, 'delete-note', 'confirm');
  await expect(shownSheet(page)).toHaveText('two');
  await tap(page, 'back', 'tab-jar');
  await expect(page.getByTestId('today-count')).toHaveText('1 note today');
});

test('6. a shake finds nothing old, and then an imported note', async ({
  page,
}) => {
  await writeNote(page, 'from today');
  await shake(page);
  await expect(page.getByTestId('rediscover')).toContainText('Nothing old yet');
  await tap(page, 'dismiss');
  await importNotes(page, [
    makeNote({dayKey: '2024-06-15', text: 'from last month'}),
  ]);
  await tap(page, 'tab-jar');
  await shake(page);
  await expect(page.getByTestId('rediscover')).toContainText('from last month');
});

test('7. a 201st character is refused', async ({page}) => {
  await tap(page, 'new-note');
  await page.getByTestId('note-text').fill('a'.repeat(199));
  await page.keyboard.type('bc');
  await expect(page.getByTestId('note-text')).toHaveValue(
    `${'a'.repeat(199)}b`,
  );
  await expect(page.getByTestId('char-count')).toHaveText('200/200');
});

test('8. two minutes away lock the diary, and five wrong codes pause it for 30 s', async ({
  page,
}) => {
  await setPasscode(page, '1234');
  await setHidden(page, true);
  await expect(page.locator('html')).toHaveCSS('filter', /blur/);
  await page.clock.fastForward(120_000);
  await setHidden(page, false);
  await expect(page.getByTestId('lock-screen')).toBeVisible();
  await expect(page.getByTestId('jar')).toHaveCount(0);
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPasscode(page, '9999');
  }
  await expect(page.getByTestId('code-problem')).toHaveText(
    /Try again in 0:(30|2\d)/,
  );
  await page.reload();
  await expect(page.getByTestId('key-1')).toBeDisabled();
  await page.clock.fastForward(30_000);
  await enterPasscode(page, '1234');
  await expect(page.getByTestId('jar')).toBeVisible();
});

test('10. ten notes come back the same after export, reinstall and Replace', async ({
  page,
  browser,
}) => {
  const notes = makeDiary(10, {lastDay: TODAY, days: 90});
  await importNotes(page, notes);
  const fresh = await browser.newPage();
  await openApp(fresh);
  await importFile(fresh, await exportFile(page), 'replace');
  expect(await exportNotes(fresh)).toEqual(notes);
  await fresh.close();
});

test('11. another JSON file is refused and changes nothing', async ({page}) => {
  await writeNote(page, 'mine');
  const before = await exportNotes(page);
  await chooseFile(page, fixturePath('backups/another-app.json'));
  await expect(page.getByText("This file isn't a diary backup")).toBeVisible();
  await openApp(page);
  expect(await exportNotes(page)).toEqual(before);
});

test('12. Japanese changes every label and date, and all works offline', async ({
  page,
  context,
}) => {
  await waitForFonts(page);
  await context.setOffline(true);
  await tap(page, 'tab-calendar');
  await setLanguage(page, 'ja');
  await writeNote(page, 'こんにちは', 'font-2', 'mode-sticker', 'sticker-cat');
  await importNotes(page, [makeNote({text: 'むかし'})]);
  expect(await exportNotes(page)).toHaveLength(2);
  await tap(page, 'tab-jar', 'lid');
  await expect(page.getByTestId('rediscover')).toContainText('1か月前');
  await tap(page, 'dismiss', 'tab-calendar');
  await expect(page.getByTestId('month-title')).toContainText('2024年7月');
  const wording = await page.evaluate(() =>
    [
      document.getElementById('root').textContent,
      ...[...document.querySelectorAll('[aria-label]')].map(
        node => node.ariaLabel,
      ),
    ].join(),
  );
  expect([...new Set(wording.match(/[A-Za-z]{3,}/g))]).toEqual([]);
  expect(
    await page.evaluate(
      () => [...document.fonts].filter(font => font.status === 'error').length,
    ),
  ).toBe(0);
});
