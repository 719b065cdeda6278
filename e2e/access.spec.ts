import AxeBuilder from '@axe-core/playwright';
import {openApp} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {expect, test} from './support/test';
import {tour} from './support/tour';

test.use({viewport: SMALL_PHONE});

for (const [colorScheme, language] of [
  ['light', 'en'],
  ['dark', 'ko'],
]) {
  test(`axe finds nothing on any screen: ${colorScheme}, ${language}`, async ({
    page,
  }) => {
    test.slow();
    await page.emulateMedia({colorScheme});
    const found = [];
    const visit = async screen => {
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      found.push(
        ...violations.flatMap(({id, nodes}) =>
          nodes.map(
            ({html}) =>
              `${screen}: ${id} ${html
                .replace(/ (class|style)="[^"]*"/g, '')
                .slice(0, 150)}`,
          ),
        ),
      );
    };
    await tour(page, visit, {language});
    expect(found).toEqual([]);
  });
}

test('a note is written, found and deleted with the keyboard alone', async ({
  page,
}) => {
  const focused = () =>
    page.evaluate(() => document.activeElement.dataset.testid);
  async function press(...testIds) {
    for (const testId of testIds) {
      await page.getByTestId(testId).waitFor();
      for (let tabs = 0; tabs < 80 && (await focused()) !== testId; tabs++) {
        await page.keyboard.press('Tab');
      }
      expect(await focused()).toBe(testId);
      await page.keyboard.press('Enter');
    }
  }
  await page.clock.setSystemTime(new Date('2024-06-26T20:30:00'));
  await openApp(page);
  await press('new-note');
  await expect(page.getByTestId('note-text')).toBeFocused();
  await page.keyboard.type('No mouse');
  await press(
    'paper-6',
    'font-1',
    'mode-sticker',
    'sticker-star',
    'placed-larger',
    'keep',
    'lid',
  );
  await expect(page.getByTestId('rediscover')).toBeVisible();
  await page.keyboard.press('Escape');
  await press('tab-calendar', 'calendar-toggle', 'day-2024-06-26');
  await expect(
    page.getByTestId('day-viewer').getByRole('img'),
  ).toHaveAccessibleName('Mint paper. No mouse. Star sticker');
  await press('delete-note', 'confirm');
  await expect(page.getByText('No notes this day')).toBeVisible();
  const pattern = ['pattern-0', 'pattern-2', 'pattern-5', 'key-ok'];
  await press(
    'tab-settings',
    'lock-pattern',
    'confirm',
    ...pattern,
    ...pattern,
  );
  await expect(page.getByTestId('lock-pattern')).toBeChecked();
});
