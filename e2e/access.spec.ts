import AxeBuilder from '@axe-core/playwright';
import {
  enterPasscode,
  openApp,
  outwaitGuard,
  setLanguage,
  tap,
} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {simulateLargeText} from './support/largeText';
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

const FULL_DISK = () => {
  IDBObjectStore.prototype.put = () => {
    throw new DOMException('The disk is full', 'QuotaExceededError');
  };
};

async function expectWhole(...parts) {
  for (const part of parts) {
    await expect(part).toBeInViewport({ratio: 0.98});
  }
}

test.describe('at 200%', () => {
  test.beforeEach(async ({page}) => {
    await simulateLargeText(page);
    await openApp(page);
  });

  for (const language of ['en', 'ja']) {
    test(`in ${language}, the Calendar tab and the words over the pad are whole, and a mismatch moves no key`, async ({
      page,
    }) => {
      await setLanguage(page, language);
      const label = page
        .getByTestId('tab-calendar')
        .getByText(/Calendar|カレンダー/);
      expect(
        await label.evaluate(text => text.scrollWidth - text.clientWidth),
      ).toBe(0);

      await tap(page, 'lock-passcode', 'confirm');
      await enterPasscode(page, '1234');
      const [problem, ok] = ['code-problem', 'key-ok'].map(id =>
        page.getByTestId(id),
      );
      const title = page.getByRole('heading').last();
      const keyBefore = await ok.boundingBox();
      await enterPasscode(page, '1235');
      await expect(problem).toContainText(/match|一致/);
      await expectWhole(title, problem, ok);
      expect(await ok.boundingBox()).toEqual(keyBefore);

      await enterPasscode(page, '1234');
      await enterPasscode(page, '1234');
      await page.getByTestId('change-code').waitFor();
      await page.reload();
      await page.evaluate(FULL_DISK);
      await enterPasscode(page, '1234');
      await expect(problem).toContainText('10');
      await expectWhole(title, problem);
    });
  }

  test('a toast leaves a dialog’s buttons clear, and a double tap on it only clears it', async ({
    page,
  }) => {
    await tap(page, 'new-note');
    await page.getByTestId('note-text').fill('Precious');
    await page.evaluate(FULL_DISK);
    await tap(page, 'keep', 'cancel');
    const toast = await page.getByTestId('toast').boundingBox();
    for (const button of ['confirm', 'dismiss']) {
      expect((await page.getByTestId(button).boundingBox()).y).toBeGreaterThan(
        toast.y + toast.height,
      );
    }
    await outwaitGuard(page);
    await page.mouse.dblclick(toast.x + 40, toast.y + 10, {delay: 60});
    await expect(page.getByTestId('toast')).toHaveCount(0);
    await expect(page.getByTestId('confirm')).toBeVisible();
  });
});
