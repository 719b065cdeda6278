import {openApp, tap} from './support/actions';
import {PHONE, SMALL_PHONE} from './support/chromium';
import {expect, test} from './support/test';

/** What a keyboard leaves of a small phone. */
const ABOVE_KEYBOARD = {width: 360, height: 320};
const CONTROLS = [
  'keep',
  'paper-0',
  'paper-7',
  'char-count',
  'mode-text',
  'mode-sticker',
];
const TOOLS = {
  text: ['font-0', 'font-4'],
  draw: ['ink-0', 'undo'],
  sticker: ['sticker-cloud', 'sticker-rabbit', 'placed-delete'],
};

const boxOf = (page, testId) => page.getByTestId(testId).boundingBox();

async function expectInView(page, testIds) {
  for (const testId of testIds) {
    await expect(page.getByTestId(testId)).toBeInViewport({ratio: 1});
  }
}

async function openEditor(page, size) {
  await page.setViewportSize(size);
  await openApp(page);
  await tap(page, 'new-note');
}

test('above a keyboard, sheet, papers, modes and Keep are in reach, and long text scrolls the whole sheet', async ({
  page,
}) => {
  await openEditor(page, ABOVE_KEYBOARD);
  await expectInView(page, ['sheet', ...CONTROLS]);
  await page.getByTestId('note-text').fill('line\n'.repeat(11));
  await page.keyboard.type('last');
  await expect.poll(async () => (await boxOf(page, 'sheet')).width).toBe(328);
  await expectInView(page, CONTROLS);
  const stage = await boxOf(page, 'stage');
  await expect
    .poll(async () => (await boxOf(page, 'sheet')).y + 0.88 * 328)
    .toBeLessThan(stage.y + stage.height);
  await tap(page, 'mode-draw');
  await expectInView(page, ['sheet']);
});

for (const size of [SMALL_PHONE, {width: 900, height: 380}]) {
  test(`at ${size.width}×${size.height}, the sheet and every tool show without scrolling`, async ({
    page,
  }) => {
    await openEditor(page, size);
    for (const [mode, tools] of Object.entries(TOOLS)) {
      await tap(page, `mode-${mode}`);
      await expectInView(page, ['sheet', ...CONTROLS, ...tools]);
      expect((await boxOf(page, 'sheet')).width).toBeGreaterThan(260);
    }
  });
}

test('where room is short the tray is one row, cut mid-sticker, that scrolls to the last', async ({
  page,
}) => {
  await openEditor(page, {width: 360, height: 640 - 93});
  await tap(page, 'mode-sticker');
  expect((await boxOf(page, 'sheet')).width).toBeGreaterThanOrEqual(260);
  const [tray, eighth] = [
    await boxOf(page, 'tray'),
    await page
      .getByTestId(/^sticker-/)
      .nth(7)
      .boundingBox(),
  ];
  expect((tray.x + tray.width - eighth.x) / eighth.width).toBeCloseTo(0.5, 1);
  await tap(page, 'sticker-rabbit');
  await expectInView(page, ['sheet', ...CONTROLS, 'placed-delete']);
  await expect(page.getByTestId('placed-0')).toHaveAccessibleName(
    'Rabbit sticker',
  );
});

test('the rows line up with the sheet', async ({page}) => {
  await openEditor(page, PHONE);
  const sheet = await boxOf(page, 'sheet');
  async function expectFlush(first, last) {
    const [left, right] = [await boxOf(page, first), await boxOf(page, last)];
    expect(Math.abs(left.x - sheet.x)).toBeLessThan(1.5);
    expect(
      Math.abs(right.x + right.width - sheet.x - sheet.width),
    ).toBeLessThan(1.5);
  }
  await expectFlush('paper-name', 'char-count');
  await expectFlush('mode-text', 'mode-sticker');
  await expectFlush('font-0', 'font-4');
  await tap(page, 'mode-draw');
  await expectFlush('ink-0', 'undo');
});

test("a toast leaves the note's first line clear", async ({page}) => {
  await openEditor(page, SMALL_PHONE);
  await page.getByTestId('note-text').fill('First line');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  for (const size of [SMALL_PHONE, ABOVE_KEYBOARD]) {
    await page.setViewportSize(size);
    await tap(page, 'keep');
    // One toast can replace another while it is being measured.
    await expect(async () => {
      const sheet = await boxOf(page, 'sheet');
      expect((await boxOf(page, 'toast')).y).toBeGreaterThan(
        sheet.y + 0.2 * sheet.height,
      );
    }).toPass({timeout: 15_000});
  }
});
