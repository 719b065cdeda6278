import {wcagContrast, wcagLuminance as luminance} from 'culori';
import {VISIONS, difference, nearestPaper} from '../__tests__/support/colours';
import {makeNote} from '../__tests__/support/diaries';
import {fixturePath} from '../__tests__/support/fixtures';
import {PAPERS} from '../src/theme/papers';
import {tokensFor} from '../src/theme/tokens';
import {
  chooseFile,
  dragOver,
  importNotes,
  openApp,
  tap,
} from './support/actions';
import {PHONE} from './support/chromium';
import {
  colourAt,
  meanColour,
  pictureOf,
  pixelsNear,
  squareOf,
} from './support/pixels';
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
            [0.5, 0.6, 0.7, 0.8].map(y => colourAt(sheet, 0.5, y)),
          ).toEqual(paper.inks);
          expect(nearestPaper(colourAt(sheet, 0.5, 0.3))).toBe(index);
        }).toPass({timeout: 15_000});
      }
    });

    test('each blank sheet keeps its colour and its contrasts, and its curl cuts no more than a round corner', async ({
      page,
    }) => {
      await openApp(page);
      await tap(page, 'new-note', 'mode-draw');
      const ground = tokensFor(colorScheme).background;
      for (const [index, paper] of PAPERS.entries()) {
        await tap(page, `paper-${index}`);
        await page.waitForTimeout(200);
        const sheet = await pictureOf(page.getByTestId('sheet'));
        expect(
          difference(
            meanColour(sheet, () => true),
            paper.sheet,
          ),
        ).toBeLessThan(2);

        // A band's mean leaves out the grain.
        const bands = Array.from({length: 12}, (_, band) =>
          meanColour(
            sheet,
            (x, y) =>
              x > 0.1 && x < 0.5 && Math.floor((y - 0.02) / 0.08) === band,
          ),
        );
        const worst = colour =>
          Math.min(...bands.map(band => wcagContrast(colour, band)));
        expect(worst(paper.text)).toBeGreaterThanOrEqual(7);
        expect(Math.min(...paper.inks.map(worst))).toBeGreaterThanOrEqual(3);
        expect(luminance(bands.at(-1))).toBeGreaterThan(
          luminance(bands[0]) + 0.04,
        );
        const specks = Array.from({length: 100}, (_, i) =>
          colourAt(sheet, 0.2 + i / 200, 0.3),
        );
        expect(new Set(specks).size).toBeGreaterThan(3);

        for (let angle = 0; angle < Math.PI / 2; angle += 0.1) {
          const [x, y] = [Math.cos(angle), Math.sin(angle)].map(
            way => 0.915 + 0.078 * way,
          );
          const colour = colourAt(sheet, x, y);
          expect(difference(colour, paper.fold)).toBeLessThan(
            difference(colour, ground) + 2,
          );
        }
        expect(
          difference(colourAt(sheet, 0.964, 0.964), paper.fold),
        ).toBeLessThan(3);
      }
    });

    test('each paper shows in the summary and the jar', async ({page}) => {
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
    });

    test('in the month picker each tiny sheet, rim and all, is nearest to its own in all four visions', async ({
      page,
    }) => {
      await page.clock.setSystemTime(new Date('2024-12-28T22:00:00'));
      await openApp(page);
      const days = PAPERS.map((_, paper) => `2024-12-${10 + paper}`);
      await importNotes(
        page,
        days.map((dayKey, paperColor) =>
          makeNote({id: dayKey, dayKey, paperColor}),
        ),
      );
      await tap(page, 'tab-calendar', 'month-title');
      await expect(page.getByTestId('month-2024-12')).toBeInViewport({
        ratio: 0.99,
      });
      for (const [index, day] of days.entries()) {
        const tiny = await squareOf(page.getByTestId(`tiny-sheet-${day}`));
        const mean = meanColour(tiny, (x, y) => x + y < 1.7);
        expect(
          Object.keys(VISIONS).map(vision => nearestPaper(mean, vision)),
        ).toEqual([index, index, index, index]);
      }
      await page.setViewportSize(PHONE);
      for (const month of ['01', '12']) {
        await expect(page.getByTestId(`month-2024-${month}`)).toBeInViewport({
          ratio: 0.99,
        });
      }
    });

    test('each dot is nearest to its own sheet in all four visions, and the note before peeks out', async ({
      page,
    }) => {
      await page.clock.setSystemTime(new Date('2024-06-28T22:00:00'));
      await openApp(page);
      const noteOn = (day, hour, paperColor) =>
        makeNote({
          id: `${day}-${hour}`,
          dayKey: `2024-06-${day}`,
          createdAt: `2024-06-${day}T${hour}:00:00+09:00`,
          paperColor,
        });
      await importNotes(page, [
        ...PAPERS.map((_, paper) => noteOn(10 + paper, 12, paper)),
        ...[6, 4, 2].map((paper, i) => noteOn(20, 12 + i, paper)),
      ]);
      await tap(page, 'tab-calendar', 'calendar-toggle');
      for (const [index, paper] of PAPERS.entries()) {
        const dot = await pictureOf(
          page.getByTestId(`dot-2024-06-${10 + index}`),
        );
        expect([colourAt(dot, 0.4, 0.4), colourAt(dot, 0.7, 0.7)]).toEqual([
          paper.sheet,
          paper.fold,
        ]);
        const withinRim = meanColour(
          dot,
          (x, y) => Math.hypot(x - 0.5, y - 0.5) < 0.42,
        );
        expect(
          Object.keys(VISIONS).map(vision => nearestPaper(withinRim, vision)),
        ).toEqual([index, index, index, index]);
      }
      await expect(page.getByTestId(/^second-dot-/)).toHaveCount(1);
      const pair = await pictureOf(page.getByTestId('second-dot-2024-06-20'));
      expect([colourAt(pair, 0.15, 0.3), colourAt(pair, 0.65, 0.25)]).toEqual([
        PAPERS[2].sheet,
        PAPERS[4].sheet,
      ]);
    });
  });
}
