import {PNG} from 'pngjs';
import {difference} from '../__tests__/support/colours';
import {seededRandom} from '../__tests__/support/diaries';
import {PASSAGES, excerpt} from '../__tests__/support/passages';
import STICKERS from '../src/assets/stickers.json';
import {FONTS} from '../src/theme/fonts';
import {PAPERS} from '../src/theme/papers';
import {
  dragOver,
  keep,
  openApp,
  outwaitGuard,
  tap,
  waitForFonts,
} from './support/actions';
import {layoutOf, sheetWith} from './support/lines';
import {pictureOf, thumbnail} from './support/pixels';
import {expect, test} from './support/test';

const CELLS = 16;
const LENGTHS = [6, 40, 90, 140, 200];
const numbered = (count, words) =>
  Array.from({length: count}, (_, place) => `${place + 1} ${words}`).join('\n');
/** One for each font. */
const ODD_SHAPES = [
  numbered(18, 'jam'),
  'היום ירד גשם!\nGood tea today!\n\n12:30 ...\nمطر، ثم شاي!',
  `Tea 🍵 with 👨‍👩‍👧‍👦\n${numbered(12, '우유')}${'\n'.repeat(9)}`,
  `${numbered(13, 'みそ')}\n${excerpt(PASSAGES.japanese, 0, 60)}`,
  `${'W'.repeat(70)}${'\n'.repeat(30)}\tthe end`,
];

// Twice as sharp, so that a miniature's cells are many pixels wide.
const SHARPNESS = 2;
test.use({deviceScaleFactor: SHARPNESS, reducedMotion: 'reduce'});

/** A screenshot reaches out to whole points, so the sheet is cut out of it. */
async function appearanceOf(sheet) {
  const picture = await pictureOf(sheet);
  const {x, y, width} = await sheet.boundingBox();
  const [left, top, side] = [x % 1, y % 1, width].map(points =>
    Math.floor(points * SHARPNESS + 0.25),
  );
  const exact = new PNG({width: side, height: side});
  PNG.bitblt(picture, exact, left, top, side, side);
  return thumbnail(exact, CELLS);
}

/** The outer cells hold the edge, whose width doesn't scale. */
const isInner = cell =>
  [cell % CELLS, Math.floor(cell / CELLS)].every(
    place => place > 0 && place < CELLS - 1,
  );

const distance = (one, other) =>
  Math.max(
    ...one.map((colour, cell) =>
      isInner(cell) ? difference(colour, other[cell]) : 0,
    ),
  );

/** Returns how the sheet looked when Keep was tapped. */
async function writeAndKeep(page, {text, fontId, paperColor}, random) {
  const pick = list => list[Math.floor(random() * list.length)];
  const line = () =>
    Array.from({length: 3}, () => [0.1 + 0.8 * random(), 0.1 + 0.8 * random()]);
  const sheet = page
    .getByTestId('sheet')
    .filter({has: page.getByTestId('note-text')});
  await tap(page, 'new-note');
  await page.getByTestId('note-text').fill(text);
  await tap(page, `paper-${paperColor}`, `font-${fontId}`, 'mode-sticker');
  await tap(page, `sticker-${pick(Object.keys(STICKERS))}`, 'placed-turn');
  await tap(
    page,
    'mode-draw',
    `width-${pick([1, 2])}`,
    `ink-${pick([0, 1, 2, 3])}`,
  );
  await dragOver(page, sheet, line(), 3);
  await tap(page, 'eraser');
  await dragOver(page, sheet, line(), 3);
  let appearance;
  await expect
    .poll(async () => {
      const earlier = appearance;
      appearance = await appearanceOf(sheet);
      return earlier && distance(earlier, appearance);
    })
    .toBe(0);
  await keep(page);
  return appearance;
}

async function expectAsWritten(within, {text, appearance}) {
  const sheet = sheetWith(within, text);
  await expect
    .poll(async () => distance(await appearanceOf(sheet), appearance), {
      message: text,
    })
    .toBeLessThan(4);
  const {size, lines} = await layoutOf(sheet);
  expect(lines.at(-1).middle + size / 2, text).toBeLessThan(1);
  return lines.map(line => line.text);
}

for (const [fontId, family] of FONTS.entries()) {
  test(`a note in ${family} is one picture in the editor, the wall, the Day viewer and Rediscover`, async ({
    page,
  }) => {
    test.slow();
    const random = seededRandom(fontId + 1);
    const texts = Object.values(PASSAGES).map((passage, script) =>
      excerpt(
        passage,
        Math.floor(random() * 200),
        LENGTHS[(script + fontId) % LENGTHS.length],
      ),
    );
    const notes = [...texts, ODD_SHAPES[fontId]].map((text, place) => ({
      text,
      fontId,
      paperColor: (5 * fontId + place) % PAPERS.length,
    }));
    await page.clock.setSystemTime(new Date('2024-06-10T10:00:00'));
    await openApp(page);
    await waitForFonts(page);
    for (const note of notes) {
      note.appearance = await writeAndKeep(page, note, random);
    }

    await tap(page, 'tab-calendar');
    const wall = page.getByTestId(/^wall-note-/);
    for (const note of [...notes].reverse()) {
      note.lines = await expectAsWritten(wall, note);
      await sheetWith(wall, note.text).click();
      expect(
        await expectAsWritten(page.getByTestId('day-viewer'), note),
      ).toEqual(note.lines);
      await tap(page, 'back');
      await outwaitGuard(page);
    }

    await page.clock.setSystemTime(new Date('2024-06-11T10:00:00'));
    await openApp(page);
    await tap(page, 'lid');
    const card = page.getByTestId('rediscover');
    const unseen = new Set(notes);
    while (unseen.size > 0) {
      const shown = await card.getByTestId('sheet').getAttribute('aria-label');
      const note = notes.find(({text}) =>
        shown.includes(`paper. ${text.trim()}`),
      );
      if (unseen.delete(note)) {
        expect(await expectAsWritten(card, note)).toEqual(note.lines);
      }
      await tap(page, 'another');
      await sheetWith(card, note.text).waitFor({state: 'detached'});
    }
  });
}
