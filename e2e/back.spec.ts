import {importNotes, openApp, setPasscode, tap} from './support/actions';
import {makeNote} from '../__tests__/support/diaries';
import {expect, test} from './support/test';

async function goBack(page) {
  await page.waitForTimeout(300);
  await page.evaluate('setTimeout(() => history.back())');
}

test('the browser’s Back does what Android’s does, and the history tells nothing', async ({
  page,
}) => {
  await openApp(page);
  const address = page.url();
  await importNotes(page, [makeNote()]);
  await tap(page, 'lock-passcode');
  await goBack(page);
  await expect(page.getByTestId('export')).toBeVisible();

  await tap(page, 'tab-calendar', 'wall-note-note', 'delete-note');
  await page.waitForTimeout(300);
  expect([
    page.url(),
    await page.evaluate('history.state'),
    await page.title(),
  ]).toEqual([address, 3, 'Sticky Note Diary']);
  await goBack(page);
  await expect(page.getByTestId('confirm')).toHaveCount(0);
  await expect(page.getByTestId('day-viewer')).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('wall-note-note')).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('tab-jar')).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await tap(page, 'new-note');
  await page.getByTestId('note-text').fill('Half a thought');
  await goBack(page);
  await expect(page.getByRole('dialog')).toContainText('Discard');
  await goBack(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('note-text')).toHaveValue('Half a thought');
  await tap(page, 'cancel', 'confirm');
  await goBack(page);
  await expect(page).toHaveURL('about:blank');
});

test('after a reload, Back leaves at once, and Forward opens nothing', async ({
  page,
}) => {
  await openApp(page);
  await setPasscode(page, '1234');
  await page.waitForTimeout(300);
  await page.reload();
  await page.waitForTimeout(300);
  await page.evaluate('history.forward()');
  await expect(page.getByTestId('lock-screen')).toBeVisible();
  await goBack(page);
  await expect(page).toHaveURL('about:blank');
});
