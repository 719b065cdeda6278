import {nearestPaper} from '../__tests__/support/colours';
import {PAPERS} from '../src/theme/papers';
import {openApp, setPasscode, tap, writeNote} from './support/actions';
import {colourAt, pictureOf, pixelsNear} from './support/pixels';
import {expect, test} from './support/test';

test.use({reducedMotion: 'reduce'});
test.beforeEach(({page}) => openApp(page));

test('only the shown tab takes the focus', async ({page}) => {
  await tap(page, 'tab-calendar', 'tab-settings', 'tab-jar');
  const reached = new Set();
  for (let presses = 0; presses < 16; presses++) {
    await page.keyboard.press('Tab');
    reached.add(await page.evaluate('document.activeElement.dataset.testid'));
  }
  expect([...reached].filter(Boolean).sort()).toEqual([
    'first-note',
    'lid',
    'new-note',
    'tab-calendar',
    'tab-jar',
    'tab-settings',
  ]);
});

test('Space acts on papers, fonts, modes, chips and tabs, and a closed screen gives the focus back', async ({
  page,
}) => {
  const control = testId => page.getByTestId(testId);
  await writeNote(page, 'one');
  await control('new-note').press('Space');
  await control('note-text').fill('two');
  for (const choice of ['paper-5', 'font-2']) {
    await control(choice).press('Space');
    await expect(control(choice)).toBeChecked();
  }
  await control('mode-draw').press('Space');
  await control('eraser').press('Space');
  await expect(control('eraser')).toBeChecked();
  await control('mode-text').press('Space');
  await expect(control('note-text')).toHaveValue('two');
  await control('keep').press('Enter');
  await expect(control('new-note')).toBeFocused();

  await control('tab-calendar').press('Space');
  const note = control(/^wall-note-/).first();
  await note.press('Enter');
  await control('note-chip-1').press('Space');
  await expect(control('note-place')).toHaveText('2 / 2');
  await control('back').press('Enter');
  await expect(note).toBeFocused();
});

test('a passcode is typed, with Backspace and Enter', async ({page}) => {
  await setPasscode(page, '1234');
  await page.reload();
  await tap(page, 'key-1');
  await page.keyboard.type('2\n39');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('4\n');
  await expect(page.getByTestId('jar')).toBeVisible();
});

test('under forced colours, papers, inks and dots keep theirs, and what is chosen shows', async ({
  page,
}) => {
  await page.emulateMedia({forcedColors: 'active'});
  const picture = testId => pictureOf(page.getByTestId(testId));
  const middleOf = async testId => colourAt(await picture(testId), 0.45, 0.48);
  await tap(page, 'new-note', 'paper-5', 'mode-draw');
  expect(nearestPaper(await middleOf('sheet'))).toBe(5);
  expect([
    await middleOf('paper-2'),
    await middleOf('ink-1'),
    await middleOf('width-2'),
  ]).toEqual([PAPERS[2].sheet, PAPERS[5].inks[1], '#000000']);
  for (const [chosen, other] of [
    ['width-1', 'width-2'],
    ['mode-draw', 'mode-text'],
  ]) {
    const blank = async () => pixelsNear(await picture(chosen), '#ffffff');
    const whileChosen = await blank();
    await tap(page, other);
    expect((await blank()) - whileChosen).toBeGreaterThan(400);
  }
  await page.keyboard.type('tea');
  await tap(page, 'keep', 'tab-calendar');
  expect(await middleOf(/^dot-/)).toBe(PAPERS[5].sheet);
  await tap(page, 'month-title');
  expect(await middleOf(/^tiny-sheet-/)).toBe(PAPERS[5].sheet);
});
