import AxeBuilder from '@axe-core/playwright';
import {enterPasscode, openApp, setLanguage, tap} from './support/actions';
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

/** A browser has no setting for it, so every text is doubled where it stands. */
const doubleText = locator =>
  locator.evaluateAll(texts =>
    texts
      .map(text => [text, parseFloat(getComputedStyle(text).fontSize)])
      .forEach(([text, size]) => (text.style.fontSize = `${2 * size}px`)),
  );

test('at 200% in Japanese, the Calendar tab is whole and a mismatch hides no key', async ({
  page,
}) => {
  await openApp(page);
  await setLanguage(page, 'ja');
  const label = page.getByTestId('tab-calendar').getByText('カレンダー');
  await doubleText(label);
  expect(
    await label.evaluate(text => text.scrollWidth - text.clientWidth),
  ).toBe(0);

  await tap(page, 'lock-passcode', 'confirm');
  await enterPasscode(page, '1234');
  const problem = page.getByTestId('code-problem');
  await doubleText(page.getByRole('heading').or(problem));
  const keyBefore = await page.getByTestId('key-ok').boundingBox();
  await enterPasscode(page, '1235');
  await expect(problem).toContainText('一致しません');
  for (const shown of [problem, page.getByTestId('key-ok')]) {
    await expect(shown).toBeInViewport({ratio: 0.98});
  }
  expect(await page.getByTestId('key-ok').boundingBox()).toEqual(keyBefore);
});
