import {difference} from '../__tests__/support/colours';
import {makeNote} from '../__tests__/support/diaries';
import {fixturePath} from '../__tests__/support/fixtures';
import {PAPERS} from '../src/theme/papers';
import {
  chooseFile,
  dragOver,
  importNotes,
  keep,
  openApp,
  tap,
} from './support/actions';
import {colourAt, pictureOf, pixelsNear, thumbnail} from './support/pixels';
import {expect, test} from './support/test';

const centreOf = async locator => colourAt(await pictureOf(locator), 0.5, 0.5);

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({
      colorScheme,
      viewport: {width: 360, height: 640},
      deviceScaleFactor: 2,
    });

    test('each paper shows in the editor, and retunes the ink already drawn', async ({
      page,
    }) => {
      await openApp(page);
      await tap(page, 'new-note', 'mode-draw', 'width-2');
      for (const ink of [0, 1, 2, 3]) {
        await tap(page, `ink-${ink}`);
        await dragOver(page, page.getByTestId('sheet'), [
          [0.2, 0.5 + ink / 10],
          [0.8, 0.5 + ink / 10],
        ]);
      }
      for (const [index, paper] of PAPERS.entries()) {
        const swatch = page.getByTestId(`paper-${index}`);
        const {width, height} = await swatch.boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
        await swatch.click();
        expect(
          pixelsNear(await pictureOf(swatch), paper.sheet),
        ).toBeGreaterThan(2000);
        await expect(async () => {
          const sheet = await pictureOf(page.getByTestId('sheet'));
          expect(
            [0.3, 0.5, 0.6, 0.7, 0.8].map(y => colourAt(sheet, 0.5, y)),
          ).toEqual([paper.sheet, ...paper.inks]);
          expect(colourAt(sheet, 0.95, 0.95)).toBe(paper.fold);
        }).toPass({timeout: 15_000});
      }
    });

    test('each paper shows in the summary, the jar and the dots', async ({
      page,
    }) => {
      await page.clock.setSystemTime(new Date('2024-06-08T22:00:00'));
      await openApp(page);
      await chooseFile(page, fixturePath('backups/eight-papers.json'));
      for (const [index, paper] of PAPERS.entries()) {
        expect(await centreOf(page.getByTestId(`import-paper-${index}`))).toBe(
          paper.sheet,
        );
      }
      await tap(page, 'merge', 'confirm', 'tab-jar');
      await expect(async () => {
        const jar = await pictureOf(page.getByTestId('jar'));
        expect(
          PAPERS.filter(paper => pixelsNear(jar, paper.sheet) < 300).map(
            paper => paper.name,
          ),
        ).toEqual([]);
      }).toPass({timeout: 30_000});

      // The eighth is today and selected; the first is in the month only.
      await tap(page, 'tab-calendar');
      for (const first of [1, 0]) {
        for (let index = first; index < PAPERS.length; index++) {
          expect(
            await centreOf(page.getByTestId(`dot-2024-06-0${index + 1}`)),
          ).toBe(PAPERS[index].dot);
        }
        await tap(page, 'calendar-toggle');
      }
    });
  });
}

test('the eraser takes ink only', async ({page}) => {
  await openApp(page);
  await tap(page, 'new-note');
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

test('a note looks the same in the editor, the Day viewer and Rediscover, on every paper', async ({
  page,
}) => {
  test.slow();
  await openApp(page);
  const looksLike = (locator, written) =>
    expect
      .poll(async () => {
        const shown = thumbnail(await pictureOf(locator), 12);
        // The outer cells hold the edge, whose width doesn't scale.
        const isInner = cell =>
          [cell % 12, Math.floor(cell / 12)].every(
            place => place > 0 && place < 11,
          );
        return Math.max(
          ...shown.map((colour, cell) =>
            isInner(cell) ? difference(colour, written[cell]) : 0,
          ),
        );
      })
      .toBeLessThan(4);

  for (const index of PAPERS.keys()) {
    await page.clock.setSystemTime(new Date('2024-06-10T10:00:00'));
    await importNotes(page, [makeNote({dayKey: '2030-01-01'})], 'replace');
    await tap(page, 'tab-jar', 'new-note');
    await page
      .getByTestId('note-text')
      .fill('Rain all day, and warm tea by the window. 비 오는 날');
    await tap(
      page,
      `paper-${index}`,
      `font-${index % 5}`,
      'mode-sticker',
      'sticker-moon',
      'placed-turn',
      'mode-draw',
      'width-2',
      'ink-2',
    );
    const sheet = page.getByTestId('sheet');
    await dragOver(page, sheet, [
      [0.1, 0.9],
      [0.4, 0.7],
      [0.9, 0.8],
    ]);
    await tap(page, 'eraser');
    await dragOver(page, sheet, [
      [0.7, 0.6],
      [0.7, 0.95],
    ]);
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(500);
    const written = thumbnail(await pictureOf(sheet), 12);
    await keep(page);

    await tap(page, 'tab-calendar', 'day-2024-06-10');
    await looksLike(
      page.getByTestId('day-viewer').getByTestId('sheet'),
      written,
    );
    await page.clock.setSystemTime(new Date('2024-06-11T10:00:00'));
    await tap(page, 'back', 'tab-jar', 'lid');
    await looksLike(
      page.getByTestId('rediscover').getByTestId('sheet'),
      written,
    );
    await tap(page, 'dismiss');
  }
});
