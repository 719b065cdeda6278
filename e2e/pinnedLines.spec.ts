import pinned from '../__tests__/fixtures/release-1.0.0/lines.json';
import {makeNote} from '../__tests__/support/diaries';
import {wordBoxes} from '../src/rules/note/wordBoxes';
import {importNotes, openApp, tap} from './support/actions';
import {PHONE} from './support/chromium';
import {layoutOf, readThrough} from './support/lines';
import {expect, test} from './support/test';

const NARROW_PHONE = {width: 320, height: 640};

// Ink lies on words, so what release 1.0.0 showed at side 358 is part of the stored format.
const notes = pinned.map(({fontId, lines}, place) =>
  makeNote({
    id: `${place}`,
    dayKey: '2024-06-10',
    createdAt: new Date(Date.UTC(2024, 5, 10, 1, place)).toISOString(),
    fontId,
    text: lines.join(''),
  }),
);

const farthest = lines => Math.max(...lines.map(line => line.right));

for (const viewport of [PHONE, NARROW_PHONE]) {
  test(`notes keep the text size and line breaks of release 1.0.0, ${viewport.width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.clock.setSystemTime(new Date('2024-06-10T20:00:00'));
    await openApp(page);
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
