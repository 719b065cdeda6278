import {difference} from '../__tests__/support/colours';
import {makeNote} from '../__tests__/support/diaries';
import {PAPERS} from '../src/theme/papers';
import {dragOver, importNotes, keep, openApp, tap} from './support/actions';
import {pictureOf, thumbnail} from './support/pixels';
import {expect, test} from './support/test';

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
