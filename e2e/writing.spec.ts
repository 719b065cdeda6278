import {dragOver, exportNotes, keep, openApp, tap} from './support/actions';
import {countWork, workDuring} from './support/counters';
import {expect, test} from './support/test';

const field = page => page.getByTestId('note-text');

test.beforeEach(async ({page}) => {
  await countWork(page);
  await openApp(page);
  await tap(page, 'new-note');
});

/** Types as an input method does: each step is shown underlined, then the last is committed. */
async function compose(page, steps) {
  const browser = await page.context().newCDPSession(page);
  for (const text of steps) {
    await browser.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    expect(await field(page).inputValue()).toContain(text);
  }
  await browser.send('Input.insertText', {text: steps.at(-1)});
}

test('Korean composes up to the limit, and a syllable past it is refused', async ({
  page,
}) => {
  const start = '가'.repeat(198);
  await field(page).fill(start);
  await compose(page, ['ㅎ', '하', '한']);
  await compose(page, ['ㄱ', '그', '글']);
  await expect(field(page)).toHaveValue(`${start}한글`);
  await compose(page, ['ㄴ', '나', '날']);
  await expect(field(page)).toHaveValue(`${start}한글`);
  await expect(page.getByTestId('char-count')).toHaveText('200/200');
});

test('Japanese kana may pass the limit on their way to kanji that fit', async ({
  page,
}) => {
  const start = 'あ'.repeat(196);
  await field(page).fill(`${start}。`);
  await page.keyboard.press('ArrowLeft');
  await compose(page, [
    'と',
    'とう',
    'とうき',
    'とうきょ',
    'とうきょう',
    '東京',
  ]);
  await expect(field(page)).toHaveValue(`${start}東京。`);
  await compose(page, ['え', 'えき', 'えきま', 'えきまえ', '駅前']);
  await expect(field(page)).toHaveValue(`${start}東京駅。`);
});

test('200 characters of any script and font fit the sheet, and more lines scroll', async ({
  page,
}) => {
  const hidden = () =>
    field(page).evaluate(node => node.scrollHeight - node.clientHeight);
  const texts = [
    'We walked home the long way, and Mum was waiting. ',
    'WOW WHAT A DAY ',
    '오늘은 바람이 참 좋았다. ',
    '帰り道、きれいな夕焼けを見た。',
    '今天和朋友去喝了珍珠奶茶',
  ];
  for (const font of [0, 1, 2, 3, 4]) {
    await tap(page, `font-${font}`);
    await page.evaluate(() => document.fonts.ready);
    for (const text of texts) {
      for (const length of [50, 90, 140, 200]) {
        await field(page).fill(text.repeat(20).slice(0, length));
        expect(
          await hidden(),
          `${length} of "${text}" in font ${font}`,
        ).toBeLessThanOrEqual(1);
      }
    }
  }
  await field(page).fill(`${'a\n'.repeat(40)}the end`);
  await keep(page);
  await tap(page, 'tab-calendar', 'open-day');
  const words = page.getByTestId('day-viewer').getByText('the end');
  const box = await page
    .getByTestId('day-viewer')
    .getByTestId('sheet')
    .boundingBox();
  await page.mouse.move(box.x + 100, box.y + 100);
  await page.mouse.wheel(0, 2000);
  await expect
    .poll(async () =>
      words.evaluate(node => node.getBoundingClientRect().bottom),
    )
    .toBeLessThanOrEqual(box.y + box.height + 1);
});

test('with the room that a keyboard leaves on a small phone, sheet, papers and Keep are in reach', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 320});
  for (const testId of ['sheet', 'paper-0', 'paper-7', 'keep']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ratio: 1});
  }
});

test('the draft survives a reload', async ({page}) => {
  await page.keyboard.type('half a thought');
  await tap(page, 'paper-4');
  await page.waitForTimeout(500);
  await openApp(page);
  await tap(page, 'new-note');
  await expect(field(page)).toHaveValue('half a thought');
  await expect(page.getByTestId('paper-4')).toBeChecked();
});

test('the pen follows the mouse with no React render, and a click is a dot', async ({
  page,
}) => {
  await tap(page, 'mode-draw');
  const {x, y} = await page.getByTestId('sheet').boundingBox();
  await page.mouse.click(x + 179, y + 179);
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.waitForTimeout(500);
  expect(
    await workDuring(page, () =>
      page.mouse.move(x + 300, y + 500, {steps: 40}),
    ),
  ).toMatchObject({commits: 0});
  await page.mouse.up();
  await keep(page);
  const [dot, line] = JSON.parse((await exportNotes(page))[0].drawing);
  expect(dot.points).toEqual([[0.5, 0.5]]);
  expect(line.points.at(-1)).toEqual([0.838, 1]);
});

test('stickers take a drag, two fingers and a long press, in their own mode only', async ({
  page,
}) => {
  const sheet = page.getByTestId('sheet');
  await tap(page, 'mode-sticker', 'sticker-cat');
  await page.getByTestId('placed-0').click({delay: 1200});
  await expect(page.getByTestId('keep')).toBeDisabled();
  await tap(page, 'sticker-dog', 'mode-text');
  await dragOver(page, sheet, [
    [0.5, 0.6],
    [0.9, 0.9],
  ]);
  await tap(page, 'mode-sticker');
  await dragOver(
    page,
    sheet,
    [
      [0.5, 0.6],
      [0.5, -0.1],
    ],
    3,
  );

  const browser = await page.context().newCDPSession(page);
  const {x, y} = await sheet.boundingBox();
  const fingers = (type, reach, angle) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [1, -1].map((side, id) => ({
        id,
        x: x + 180 + side * reach * Math.cos(angle),
        y: y + 220 + side * reach * Math.sin(angle),
      })),
    });
  await fingers('touchStart', 25, 0);
  for (let step = 1; step <= 20; step++) {
    await fingers('touchMove', 25 + 5 * step, step * 0.05);
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await keep(page);
  const [sticker] = JSON.parse((await exportNotes(page))[0].stickers);
  expect(sticker).toMatchObject({stickerId: 'dog', x: 0.5, y: 0.05, scale: 2});
  expect(sticker.rotation).toBeGreaterThan(35);
  expect(sticker.rotation).toBeLessThan(60);
});
