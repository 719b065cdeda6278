import {Buffer} from 'node:buffer';
import {backupOf, makeNote} from '../__tests__/support/diaries';
import {
  chooseFile,
  exportNotes,
  importNotes,
  openApp,
  outwaitGuard,
  tap,
} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {expect, test} from './support/test';

test.use({viewport: SMALL_PHONE});

async function middleOf(page, testId) {
  const {x, y, width, height} = await page.getByTestId(testId).boundingBox();
  return [x + width / 2, y + height / 2];
}

/** The page's timers stand still between the taps, so that a busy computer can't part them. */
async function doubleTap(page, first, {opens, second = first}) {
  await page.getByTestId(first).waitFor();
  await outwaitGuard(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  const point = await middleOf(page, first);
  await page.mouse.click(...point);
  await page.getByTestId(opens).waitFor();
  await page.clock.runFor(150);
  await page.mouse.click(
    ...(second === first ? point : await middleOf(page, second)),
  );
  await page.clock.resume();
  await outwaitGuard(page);
}

test('a double tap acts once', async ({page}) => {
  await page.clock.install();
  await openApp(page);
  await importNotes(page, [makeNote({id: 'mine'})]);
  await chooseFile(page, Buffer.from(backupOf([makeNote({id: 'other'})])));
  await doubleTap(page, 'replace', {opens: 'confirm', second: 'confirm'});
  await tap(page, 'dismiss', 'dismiss');
  expect(await exportNotes(page)).toMatchObject([{id: 'mine'}]);

  await tap(page, 'tab-jar', 'new-note');
  await page.getByTestId('note-text').fill('maybe');
  await doubleTap(page, 'cancel', {opens: 'confirm'});
  await tap(page, 'confirm', 'tab-settings', 'lock-passcode');
  await doubleTap(page, 'confirm', {opens: 'key-5', second: 'key-5'});
  await expect(page.getByLabel('Digits entered: 0')).toBeVisible();
});

test('a dialog covers the tabs, keeps the focus, and hands it back on Escape', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'tab-settings', 'language');
  const dialog = page.getByRole('dialog', {name: 'Language'});
  await expect(dialog).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab']) {
    const reached = new Set();
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press(key);
      reached.add(await dialog.locator(':focus').getAttribute('data-testid'));
    }
    expect(reached.size).toBe(6);
  }
  await page.keyboard.press('Escape');
  await expect(page.getByTestId('language')).toBeFocused();

  await tap(page, 'language');
  await outwaitGuard(page);
  await page.mouse.click(...(await middleOf(page, 'tab-jar')));
  await expect(dialog).toBeHidden();
  await expect(page.getByTestId('language')).toBeVisible();
});
