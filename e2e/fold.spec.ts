import {difference} from '../__tests__/support/colours';
import {makeDiary} from '../__tests__/support/diaries';
import {FOLD_DURATION} from '../src/rules/jar/foldMotion';
import {PAPERS} from '../src/theme/papers';
import {
  dragOver,
  importNotes,
  openApp,
  outwaitGuard,
  tap,
} from './support/actions';
import {allowHeldFrames, giveFrames, holdFrames} from './support/frames';
import {pictureOf, pixelsNear, thumbnail} from './support/pixels';
import {expect, test} from './support/test';

const PAPER = 4;
const {sheet, inks} = PAPERS[PAPER];

const pictureAt = (page, clip) =>
  pictureOf({screenshot: () => page.screenshot({clip})});

function furthestApart(before, after) {
  const [a, b] = [before, after].map(picture => thumbnail(picture, 16));
  return Math.max(...a.map((colour, i) => difference(colour, b[i])));
}

test('the written sheet folds where it lay, and its note is seen in every frame down into the jar', async ({
  page,
}) => {
  await allowHeldFrames(page);
  await openApp(page);
  const jar = await page.getByTestId('jar').boundingBox();
  await tap(page, 'new-note');
  await page.getByTestId('note-text').fill('Warm tea');
  await tap(page, `paper-${PAPER}`, 'mode-sticker', 'sticker-cloud');
  await tap(page, 'mode-draw', 'ink-1', 'width-2');
  await dragOver(page, page.getByTestId('sheet'), [
    [0.1, 0.25],
    [0.9, 0.25],
  ]);
  const place = await page.getByTestId('sheet').boundingBox();
  const top = {...place, height: 0.3 * place.height};
  await expect
    .poll(async () => pixelsNear(await pictureAt(page, top), inks[1]))
    .toBeGreaterThan(500);
  const [whole, words] = [
    await pictureAt(page, place),
    await pictureAt(page, top),
  ];

  await outwaitGuard(page);
  await holdFrames(page);
  await page.getByTestId('keep').dispatchEvent('click');
  await page.getByTestId('folding').waitFor();
  let time = 0;
  const runTo = async later => {
    await giveFrames(page, (later - time) / 16);
    time = later;
  };

  // A canvas draws only after the browser has measured it, which takes a real frame.
  await runTo(32);
  await page.screenshot();
  await runTo(96);
  await expect(page.getByTestId('jar')).toBeVisible();
  expect(furthestApart(whole, await pictureAt(page, place))).toBeLessThan(3);

  await runTo(368);
  expect(furthestApart(whole, await pictureAt(page, place))).toBeGreaterThan(
    20,
  );
  expect(furthestApart(words, await pictureAt(page, top))).toBeLessThan(3);

  await runTo(640);
  expect(pixelsNear(await pictureOf(page), inks[1])).toBe(0);

  const seen = [];
  for (let frame = 0; frame < 7; frame++) {
    await runTo(FOLD_DURATION + 16 * frame);
    seen.push(pixelsNear(await pictureOf(page), sheet));
  }
  expect(Math.min(...seen)).toBeGreaterThan(200);
  await runTo(2400);
  const foot = {
    ...jar,
    y: jar.y + 0.85 * jar.height,
    height: 0.15 * jar.height,
  };
  expect(pixelsNear(await pictureAt(page, foot), sheet)).toBeGreaterThan(200);
});

test('Keep starts no canvas, since the fold’s own is ready and stays', async ({
  page,
}) => {
  await openApp(page);
  for (const text of ['First', 'Second']) {
    await tap(page, 'new-note', 'mode-sticker', 'sticker-cloud', 'mode-text');
    await page.getByTestId('note-text').fill(text);
    await page.waitForTimeout(500);
    await page
      .locator('canvas')
      .evaluateAll(all => all.forEach(canvas => (canvas.dataset.old = '')));
    await tap(page, 'keep');
    await page.getByTestId('folding').waitFor();
    expect(await page.locator('canvas:not([data-old])').count()).toBe(0);
  }
});

test('the lid shows a press', async ({page}) => {
  await openApp(page);
  await outwaitGuard(page);
  const lid = page.getByTestId('lid');
  await page.waitForTimeout(500);
  const before = await pictureOf(lid);
  await lid.hover();
  await page.mouse.down();
  await expect
    .poll(async () => furthestApart(before, await pictureOf(lid)))
    .toBeGreaterThan(10);
});

test('the first fold of a launch compiles at most two shader programs', async ({
  page,
}) => {
  await openApp(page);
  await importNotes(page, makeDiary(100, {lastDay: '2026-06-28'}));
  await openApp(page);
  await tap(page, 'new-note');
  await page.getByTestId('note-text').pressSequentially('Warm tea, and rain', {
    delay: 150,
  });
  await page.evaluate(`{
    const gl = WebGL2RenderingContext.prototype;
    const link = gl.linkProgram;
    window.compiled = 0;
    gl.linkProgram = function (program) {
      compiled++;
      link.call(this, program);
    };
    undefined;
  }`);
  await tap(page, 'keep');
  await expect(page.getByTestId('jar')).toBeVisible();
  await page.waitForTimeout(FOLD_DURATION);
  await expect(page.getByTestId('folding')).toHaveCount(0);
  expect(await page.evaluate('compiled')).toBeLessThanOrEqual(2);
});
