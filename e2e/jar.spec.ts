import {makeDiary, makeNote} from '../__tests__/support/diaries';
import {PAPERS} from '../src/theme/papers';
import {importNotes, move, openApp, tap, writeNote} from './support/actions';
import {countWork, workDuring} from './support/counters';
import {pictureOf, pixelsNear} from './support/pixels';
import {expect, test} from './support/test';

const steady = (count, pull) => Array(count).fill(pull);

/** How much of a paper lies in the left and the right half of the jar. */
async function halves(page, paper) {
  const {x, y, width, height} = await page.getByTestId('jar').boundingBox();
  const half = left => ({
    screenshot: () =>
      page.screenshot({clip: {x: left, y, width: width / 2, height}}),
  });
  return [
    pixelsNear(await pictureOf(half(x)), paper.sheet),
    pixelsNear(await pictureOf(half(x + width / 2)), paper.sheet),
  ];
}

test('a kept note stays in the jar and slides with the tilt', async ({
  page,
}) => {
  await openApp(page);
  await writeNote(page, 'rolling', 'paper-4');
  await expect(page.getByTestId('folding')).toHaveCount(0);
  await move(page, steady(30, [0.8, -0.6, 0]));
  await expect
    .poll(async () =>
      (await halves(page, PAPERS[4])).map(pixels => pixels > 200),
    )
    .toEqual([false, true]);
  await move(
    page,
    [0.6, 0.3, 0, -0.3, -0.6].flatMap(x => steady(6, [x, -0.7, 0])),
  );
  await expect
    .poll(async () =>
      (await halves(page, PAPERS[4])).map(pixels => pixels > 200),
    )
    .toEqual([true, false]);
});

test('the notes move with no React render, and at rest no frame is asked for', async ({
  page,
}) => {
  await countWork(page);
  await openApp(page);
  await importNotes(page, makeDiary(200, {lastDay: '2024-06-01'}));
  await tap(page, 'tab-jar');
  await page.waitForTimeout(1500);
  const moving = await workDuring(page, () =>
    move(page, steady(30, [0.7, -0.7, 0])),
  );
  expect(moving.commits).toBe(0);
  expect(moving.frames).toBeGreaterThan(3);
  const noise = Array.from({length: 30}, (_, i) => [
    0.7 + 0.02 * Math.sin(i * 7),
    -0.7 + 0.02 * Math.cos(i * 3),
    0,
  ]);
  await expect
    .poll(() => workDuring(page, () => move(page, noise)), {timeout: 40_000})
    .toEqual({commits: 0, frames: 0});
});

test('the jar and the sheets still draw after many canvases have come and gone', async ({
  page,
}) => {
  const drawing = JSON.stringify([
    {
      points: [
        [0.1, 0.6],
        [0.9, 0.6],
      ],
      color: 1,
      width: 2,
      eraser: false,
    },
  ]);
  await page.clock.setSystemTime(new Date('2024-06-01T22:00:00'));
  await openApp(page);
  await importNotes(
    page,
    Array.from({length: 25}, (_, i) => makeNote({id: `note-${i}`, drawing})),
  );
  await tap(page, 'tab-calendar', 'day-2024-06-01');
  for (let place = 2; place <= 25; place++) {
    await tap(page, 'next-note');
    await expect(page.getByTestId('note-place')).toHaveText(`${place} / 25`);
  }
  await expect
    .poll(async () =>
      pixelsNear(
        await pictureOf(page.getByTestId('note-pager')),
        PAPERS[0].inks[1],
      ),
    )
    .toBeGreaterThan(1000);
  await tap(page, 'back', 'tab-jar');
  await expect
    .poll(async () =>
      pixelsNear(await pictureOf(page.getByTestId('jar')), PAPERS[0].sheet),
    )
    .toBeGreaterThan(5000);
});
