import {PAPERS} from '../src/theme/papers';
import {colourAt, pictureOf} from './support/pixels';
import {dragOver, exportNotes, keep, openApp, tap} from './support/actions';
import {countWork, workDuring} from './support/counters';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await countWork(page);
  await openApp(page);
  await tap(page, 'new-note');
});

test('with the room that a keyboard leaves on a small phone, sheet, papers and Keep are in reach', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 320});
  for (const testId of ['sheet', 'paper-0', 'paper-7', 'keep']) {
    await expect(page.getByTestId(testId)).toBeInViewport({ratio: 1});
  }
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

test('the eraser takes ink only', async ({page}) => {
  await page.keyboard.type('Words that stay');
  await tap(page, 'mode-draw', 'width-2', 'ink-1');
  const sheet = page.getByTestId('sheet');
  const clean = (await pictureOf(sheet)).data;
  const line = [
    [0.1, 0.13],
    [0.8, 0.13],
  ];
  await dragOver(page, sheet, line);
  await expect
    .poll(async () => colourAt(await pictureOf(sheet), 0.5, 0.13))
    .toBe(PAPERS[0].inks[1]);
  await tap(page, 'eraser');
  await dragOver(page, sheet, line);
  await expect
    .poll(async () => (await pictureOf(sheet)).data.equals(clean))
    .toBe(true);
});
