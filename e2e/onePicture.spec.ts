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
import {squareOf, thumbnail} from './support/pixels';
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

/** Two for each font. They are kept from the field, with no marks. */
const WORDS_ALONE = [
  ['Tired.', '오랜만에 걸어서 도서관까지 다녀왔다'],
  ['ねこがひざの上で寝てしまった', `Ha. ${excerpt(PASSAGES.korean, 0, 150)}`],
  ['milk\neggs\nstamps', 'גשם היום'],
  [
    '今天吃了芒果冰',
    `あのちょっとコーヒー${excerpt(PASSAGES.japanese, 60, 90)}`,
  ],
  ['Found my hat!', '今日は駅でちょっとだけコーヒー'],
];

// Twice as sharp, so that a miniature's cells are many pixels wide.
const SHARPNESS = 2;
test.use({deviceScaleFactor: SHARPNESS, reducedMotion: 'reduce'});

const appearanceOf = async sheet => thumbnail(await squareOf(sheet), CELLS);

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
async function writeAndKeep(page, {text, fontId, paperColor, isAlone}, random) {
  const pick = list => list[Math.floor(random() * list.length)];
  const line = () =>
    Array.from({length: 3}, () => [0.1 + 0.8 * random(), 0.1 + 0.8 * random()]);
  const sheet = page.getByTestId('stage').getByTestId('sheet');
  await tap(page, 'new-note');
  await page.getByTestId('note-text').fill(text);
  await tap(page, `paper-${paperColor}`, `font-${fontId}`);
  if (!isAlone) {
    await tap(page, 'mode-sticker');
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
  }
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
    const notes = [...texts, ODD_SHAPES[fontId], ...WORDS_ALONE[fontId]].map(
      (text, place) => ({
        text,
        isAlone: WORDS_ALONE[fontId].includes(text),
        fontId,
        paperColor: (5 * fontId + place) % PAPERS.length,
      }),
    );
    await page.clock.setSystemTime(new Date('2024-06-10T10:00:00'));
    await openApp(page);
    await waitForFonts(page);
    for (const note of notes) {
      note.appearance = await writeAndKeep(page, note, random);
    }

    await tap(page, 'tab-calendar');
    const wall = page.getByTestId(/^wall-note-/);
    for (const note of notes) {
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
