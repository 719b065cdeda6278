import {strokeOf} from '../__tests__/support/annotations';
import {makeNote} from '../__tests__/support/diaries';
import {PASSAGES, WIDE_PASSAGES, excerpt} from '../__tests__/support/passages';
import {pinned} from '../__tests__/support/pinnedLines';
import {capText} from '../src/rules/note/text';
import {wordBoxes} from '../src/rules/note/wordBoxes';
import {importNotes, openApp, setLanguage, tap} from './support/actions';
import {PHONE} from './support/chromium';
import {layoutOf, readThrough} from './support/lines';
import {expect, test} from './support/test';

const NARROW_PHONE = {width: 320, height: 640};

/** Only a note with marks keeps its layout. */
const DOT = JSON.stringify([strokeOf([[0.98, 0.02]])]);

const notes = pinned.map(({fontId, lines}, place) =>
  makeNote({
    id: `${place}`,
    dayKey: '2024-06-10',
    createdAt: new Date(Date.UTC(2024, 5, 10, 1, place)).toISOString(),
    fontId,
    text: lines.join(''),
    drawing: DOT,
  }),
);

const farthest = lines => Math.max(...lines.map(line => line.right));

for (const [viewport, language] of [
  [PHONE, 'zh-Hant'],
  [NARROW_PHONE, 'ja'],
]) {
  test(`notes keep the text size and line breaks of earlier releases, ${viewport.width} wide in ${language}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.clock.setSystemTime(new Date('2024-06-10T20:00:00'));
    await openApp(page);
    await setLanguage(page, language);
    await importNotes(page, notes);
    await tap(page, 'tab-calendar', 'day-2024-06-10');
    await readThrough(page, notes, async (sheet, note) => {
      const {size, lines} = await layoutOf(sheet);
      expect
        .soft(lines.map(line => line.text).join('|'))
        .toBe(pinned[note.id].lines.join('|').replace(/[|\s]+$/, ''));
      const boxes = wordBoxes(note);
      const {top, bottom} = boxes.at(-1);
      expect.soft((top + bottom) / 2).toBeCloseTo(lines.at(-1).middle, 2);
      expect.soft(farthest(boxes)).toBeCloseTo(farthest(lines), 1);
      expect.soft(size).toBeCloseTo(pinned[note.id].size, 4);
    });
  });
}

async function openDay(page, texts) {
  const day = texts.map((text, i) => makeNote({id: `${10 + i}`, text}));
  await openApp(page);
  await importNotes(page, day);
  await tap(page, 'tab-calendar', `wall-note-${day[0].id}`);
  return day;
}

test('Tamil and Malayalam end on the sheet', async ({page}) => {
  const day = await openDay(
    page,
    Object.values(WIDE_PASSAGES).flatMap(passage =>
      [60, 110, 200].map(count =>
        capText(`${count} ${excerpt(passage, 0, 600)}`, count).trim(),
      ),
    ),
  );
  await readThrough(page, day, async sheet => {
    const {size, lines} = await layoutOf(sheet);
    expect(lines.at(-1).middle + size / 2).toBeLessThan(1);
    expect(lines.at(-1).middle).toBeGreaterThan(0.6);
  });
});

test('words that a device sets wider than expected are given again as plain text', async ({
  page,
}) => {
  await openDay(page, [excerpt(PASSAGES.latin, 0, 110)]);
  await expect(page.getByTestId('plain-text')).toHaveCount(0);
  await page.addStyleTag({
    content: '[data-testid=kept-text] * {letter-spacing: 0.5em}',
  });
  await expect(page.getByTestId('plain-text')).toBeVisible();
  await tap(page, 'back', 'tab-jar', 'lid');
  await expect(
    page.getByTestId('rediscover').getByTestId('plain-text'),
  ).toBeVisible();
});
