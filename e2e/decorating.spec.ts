import {difference} from '../__tests__/support/colours';
import {PAPERS} from '../src/theme/papers';
import {colourAt, pictureOf} from './support/pixels';
import {dragOver, exportNotes, keep, openApp, tap} from './support/actions';
import {countWork, workDuring} from './support/counters';
import {fingersOn} from './support/fingers';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await countWork(page);
  await openApp(page);
  await tap(page, 'new-note');
});

const offPaper = async (sheet, x, y) =>
  difference(colourAt(await pictureOf(sheet), x, y), PAPERS[0].sheet);

async function keptMarks(page) {
  await keep(page);
  const [{drawing, stickers}] = await exportNotes(page);
  return {drawing: JSON.parse(drawing), stickers: JSON.parse(stickers)};
}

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
  const [dot, line] = (await keptMarks(page)).drawing;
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
    [0.5, 0.5],
    [0.9, 0.9],
  ]);
  await tap(page, 'mode-sticker');
  await dragOver(
    page,
    sheet,
    [
      [0.5, 0.5],
      [0.5, -0.1],
    ],
    3,
  );

  const fingers = await fingersOn(page, sheet);
  const spread = (reach, angle) => {
    const [x, y] = [reach * Math.cos(angle), reach * Math.sin(angle)];
    return {thumb: [0.5 + x, 0.6 + y], finger: [0.5 - x, 0.6 - y]};
  };
  await fingers.land(spread(0.07, 0));
  for (let step = 1; step <= 20; step++) {
    await fingers.move(spread(0.07 + 0.003 * step, step * 0.05));
  }
  await fingers.lift('thumb', 'finger');
  const [sticker] = (await keptMarks(page)).stickers;
  expect(sticker).toMatchObject({
    stickerId: 'dog',
    x: expect.closeTo(0.5),
    y: 0.05,
  });
  expect(sticker.scale).toBeCloseTo(0.13 / 0.07, 1);
  expect(sticker.rotation).toBeGreaterThan(54);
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

test('a palm, landing before a line or during it, neither ends it nor marks', async ({
  page,
}) => {
  await tap(page, 'mode-draw');
  const hand = await fingersOn(page, page.getByTestId('sheet'));
  await hand.land({finger: [0.1, 0.2]});
  await hand.move({finger: [0.3, 0.3]});
  await hand.land({palm: [0.8, 0.8]});
  await hand.move({finger: [0.5, 0.2], palm: [0.82, 0.82]});
  await hand.lift('palm');
  await hand.move({finger: [0.7, 0.3]});
  await hand.lift('finger');

  await hand.land({palm: [0.8, 0.8]});
  await hand.move({palm: [0.84, 0.8]});
  await hand.land({finger: [0.1, 0.5]});
  await hand.move({finger: [0.3, 0.6], palm: [0.805, 0.8]});
  await hand.move({finger: [0.5, 0.5]});
  await hand.lift('finger');
  await hand.lift('palm');
  expect(
    (await keptMarks(page)).drawing.map(({points}) => points.join(' ')),
  ).toEqual(['0.1,0.2 0.3,0.3 0.5,0.2 0.7,0.3', '0.1,0.5 0.3,0.6 0.5,0.5']);
});

test('a sticker nudged slowly moves, and a drag needs no React render', async ({
  page,
}) => {
  await tap(page, 'mode-sticker', 'sticker-cat');
  const sheet = page.getByTestId('sheet');
  const {x, y, width} = await sheet.boundingBox();
  const [startX, startY] = [x + 0.5 * width, y + 0.5 * width];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  // One step, so that a slow machine can't stretch the start of the nudge into a long press.
  await page.mouse.move(startX + 5, startY);
  await page.waitForTimeout(1000);
  await expect(page.getByTestId('placed-0')).toBeVisible();
  expect(
    await workDuring(page, () =>
      page.mouse.move(startX, y + 0.2 * width, {steps: 10}),
    ),
  ).toMatchObject({commits: 0});
  await expect.poll(() => offPaper(sheet, 0.5, 0.5)).toBeLessThan(4);
  expect(await offPaper(sheet, 0.5, 0.2)).toBeGreaterThan(8);
  await page.mouse.up();
  expect((await keptMarks(page)).stickers[0].y).toBeCloseTo(0.2, 1);
});

test('a pinch changes the selected sticker, though a finger lands on another', async ({
  page,
}) => {
  await tap(page, 'mode-sticker', 'sticker-cat', 'sticker-dog');
  const hand = await fingersOn(page, page.getByTestId('sheet'));
  await hand.land({thumb: [0.5, 0.5]});
  await hand.move({thumb: [0.5, 0.515]});
  await hand.land({finger: [0.5, 0.63]});
  for (let step = 1; step <= 10; step++) {
    await hand.move({thumb: [0.5, 0.515 - 0.04 * step]});
  }
  await hand.lift('thumb', 'finger');
  await expect(page.getByTestId('placed-1')).toBeChecked();
  const [cat, dog] = (await keptMarks(page)).stickers;
  expect(cat).toMatchObject({x: 0.5, y: 0.5, scale: 1});
  expect(dog.scale).toBeGreaterThan(1.5);
});

test('a press that pauses dims its sticker, and a drag beside a resting hand then moves it', async ({
  page,
}) => {
  await tap(page, 'mode-sticker', 'sticker-heart');
  const sheet = page.getByTestId('sheet');
  await expect.poll(() => offPaper(sheet, 0.5, 0.5)).toBeGreaterThan(30);
  const bright = await offPaper(sheet, 0.5, 0.5);
  const hand = await fingersOn(page, sheet);
  await hand.land({palm: [0.9, 0.9]});
  await hand.move({palm: [0.915, 0.89]});
  await page.waitForTimeout(400);
  await hand.land({finger: [0.5, 0.5]});
  await expect.poll(() => offPaper(sheet, 0.5, 0.5)).toBeLessThan(0.6 * bright);
  await hand.move({finger: [0.4, 0.4]});
  await hand.lift('finger');
  await hand.lift('palm');
  expect((await keptMarks(page)).stickers).toMatchObject([
    {x: expect.closeTo(0.4), y: expect.closeTo(0.4), scale: 1, rotation: 0},
  ]);
});

test('the tray shows a press', async ({page}) => {
  await tap(page, 'mode-sticker');
  const cell = page.getByTestId('sticker-moon');
  await cell.hover();
  await expect(cell).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await page.mouse.down();
  await expect(cell).toHaveCSS('background-color', 'rgb(224, 224, 224)');
});

test('after the system cancels a stroke, the pen and Keep still work', async ({
  page,
}) => {
  await tap(page, 'mode-draw');
  const hand = await fingersOn(page, page.getByTestId('sheet'));
  for (const [y, end] of [
    [0.2, hand.cancel],
    [0.6, () => hand.lift('finger')],
  ]) {
    await hand.land({finger: [0.1, y]});
    await hand.move({finger: [0.5, y]});
    await end();
  }
  expect((await keptMarks(page)).drawing).toHaveLength(2);
});
