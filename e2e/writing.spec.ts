import {ringRound} from '../__tests__/support/annotations';
import {makeNote} from '../__tests__/support/diaries';
import {PAPERS} from '../src/theme/papers';
import {
  dragOver,
  exportNotes,
  importNotes,
  keep,
  openApp,
  setLanguage,
  tap,
} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {colourAt, pictureOf} from './support/pixels';
import {expect, test} from './support/test';

const field = page => page.getByTestId('note-text');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await tap(page, 'new-note');
});

/** Types as an input method does: each step is shown underlined, then the last is committed. */
async function compose(page, steps) {
  const browser = await page.context().newCDPSession(page);
  for (const text of steps) {
    await browser.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    expect(await field(page).inputValue()).toContain(text);
  }
  await browser.send('Input.insertText', {text: steps.at(-1)});
}

test('Korean composes up to the limit, and a syllable past it is refused', async ({
  page,
}) => {
  const start = '가'.repeat(198);
  await field(page).fill(start);
  await compose(page, ['ㅎ', '하', '한']);
  await compose(page, ['ㄱ', '그', '글']);
  await expect(field(page)).toHaveValue(`${start}한글`);
  await compose(page, ['ㄴ', '나', '날']);
  await expect(field(page)).toHaveValue(`${start}한글`);
  await expect(page.getByTestId('char-count')).toHaveText('200/200');
});

test('Japanese kana may pass the limit on their way to kanji that fit', async ({
  page,
}) => {
  const start = 'あ'.repeat(196);
  await field(page).fill(`${start}。`);
  await page.keyboard.press('ArrowLeft');
  await compose(page, [
    'と',
    'とう',
    'とうき',
    'とうきょ',
    'とうきょう',
    '東京',
  ]);
  await expect(field(page)).toHaveValue(`${start}東京。`);
  await compose(page, ['え', 'えき', 'えきま', 'えきまえ', '駅前']);
  await expect(field(page)).toHaveValue(`${start}東京駅。`);
});

const select = (page, start, end = start) =>
  field(page).evaluate(
    (node, range) => node.setSelectionRange(...range),
    [start, end],
  );

async function paste(page, text) {
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(copied => navigator.clipboard.writeText(copied), text);
  await page.keyboard.press('ControlOrMeta+V');
}

test('at 200/200, Backspace after a refused letter or syllable takes the character before the caret', async ({
  page,
}) => {
  const tail = 'z'.repeat(197);
  for (const refused of [
    () => page.keyboard.type('x'),
    () => compose(page, ['ㄴ', '나']),
  ]) {
    await field(page).fill(`abc${tail}`);
    await select(page, 2);
    await refused();
    await page.keyboard.press('Backspace');
    await expect(field(page)).toHaveValue(`ac${tail}`);
  }
});

test('undo brings back the words that a long paste replaced', async ({
  page,
}) => {
  await page.keyboard.type('Made plum jam today');
  await select(page, 5, 13);
  await paste(page, 'x'.repeat(250));
  await expect(field(page)).toHaveValue(`Made ${'x'.repeat(189)} today`);
  await page.keyboard.press('ControlOrMeta+Z');
  await expect(field(page)).toHaveValue('Made plum jam today');
});

test('undo brings back the words that a long composition replaced', async ({
  page,
}) => {
  const start = 'あ'.repeat(198);
  await field(page).fill(`${start}梅。`);
  await select(page, 198, 199);
  await compose(page, ['え', 'えきまえ', '駅前']);
  await expect(field(page)).toHaveValue(`${start}駅。`);
  await page.keyboard.press('ControlOrMeta+Z');
  await expect(field(page)).toHaveValue(`${start}梅。`);
});

test('leaving the field in a composition past the limit keeps what fits', async ({
  page,
}) => {
  const start = 'あ'.repeat(195);
  await field(page).fill(start);
  await page.keyboard.type('abc');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.imeSetComposition', {
    text: 'えきまえ',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await tap(page, 'paper-2');
  await expect(field(page)).toHaveValue(`${start}abcえき`);
  await expect(page.getByTestId('char-count')).toHaveText('200/200');
});

test('a letter with 100,000 marks never reaches the page, and an imported one stays whole', async ({
  page,
}) => {
  const letter = marks => `e${'\u0301'.repeat(marks)}`;
  await field(page).evaluate(node =>
    node.addEventListener(
      'input',
      () => (window.longest = Math.max(window.longest ?? 0, node.value.length)),
    ),
  );
  await paste(page, letter(100_000));
  await expect(field(page)).toHaveValue(letter(63));
  expect(await page.evaluate(() => window.longest)).toBe(64);
  await keep(page);

  const note = makeNote({dayKey: '2024-06-10', text: letter(100_000)});
  await page.clock.setSystemTime(new Date('2024-06-10T20:00:00'));
  await openApp(page);
  await importNotes(page, [note], 'replace');
  await tap(page, 'tab-calendar', 'wall-note-note');
  await expect(page.getByTestId('day-viewer').getByTestId('sheet')).toHaveText(
    letter(63),
  );
  expect(await page.content()).not.toContain(letter(64));
  await tap(page, 'back');
  expect(await exportNotes(page)).toEqual([note]);
});

test('blank lines at the end neither shrink the words past the last step nor scroll them', async ({
  page,
}) => {
  await field(page).fill('tea\n'.repeat(13));
  const firstLine = async () =>
    (await field(page).boundingBox()).y -
    (await field(page).evaluate(node => node.scrollTop));
  const before = [
    await firstLine(),
    await page.getByTestId('text-layer').getAttribute('style'),
  ];
  await page.keyboard.type('\n'.repeat(30));
  expect([
    await firstLine(),
    await page.getByTestId('text-layer').getAttribute('style'),
  ]).toEqual(before);
});

test('the five fonts share one row, with their whole names, in every language', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  for (const language of ['en', 'ko', 'ja', 'zh-Hant']) {
    await tap(page, 'cancel');
    await setLanguage(page, language);
    await tap(page, 'tab-jar', 'new-note');
    const fonts = await page.getByTestId(/^font-\d$/).evaluateAll(nodes =>
      nodes.map(({offsetTop, firstChild: name}) => ({
        offsetTop,
        isCut: name.scrollWidth > name.clientWidth,
      })),
    );
    expect(fonts).toEqual(
      Array(5).fill({offsetTop: fonts[0].offsetTop, isCut: false}),
    );
  }
});

test('the draft survives a reload', async ({page}) => {
  await page.keyboard.type('half a thought');
  await tap(page, 'paper-4');
  await page.waitForTimeout(500);
  await openApp(page);
  await tap(page, 'new-note');
  await expect(field(page)).toHaveValue('half a thought');
  await expect(page.getByTestId('paper-4')).toBeChecked();
});

test('as the words step down in size, the field keeps its focus, caret and composition, and all of it shows', async ({
  page,
}) => {
  const sizes = new Set();
  await page.keyboard.type('!');
  await page.keyboard.press('Home');
  for (let count = 1; count <= 36; count++) {
    await compose(page, ['え', 'えき', '駅']);
    sizes.add(
      await page
        .getByTestId('text-layer')
        .evaluate(layer => layer.style.height),
    );
    expect(
      await field(page).evaluate(node => [
        node.value,
        node.selectionEnd,
        node.scrollTop,
      ]),
    ).toEqual([`${'駅'.repeat(count)}!`, count, 0]);
  }
  expect(sizes.size).toBe(5);
});

test('a ring stays on its word through two new lines and another font', async ({
  page,
}) => {
  await field(page).fill('Rain and warm tea');
  await tap(page, 'mode-draw', 'ink-1', 'width-2');
  /** As the browser has set it, in sheet sides. */
  const wordOn = sheet =>
    sheet.evaluate(face => {
      const words = face.querySelector('[dir]').firstChild;
      const range = document.createRange();
      range.setStart(words, words.data.indexOf('warm'));
      range.setEnd(words, words.data.indexOf('warm') + 4);
      const [box, {x, y, width}] = [range, face].map(each =>
        each.getBoundingClientRect(),
      );
      return {
        left: (box.left - x) / width,
        top: (box.top - y) / width,
        right: (box.right - x) / width,
        bottom: (box.bottom - y) / width,
      };
    });
  const sheet = page.getByTestId('sheet');
  const before = await wordOn(sheet);
  await dragOver(page, sheet, ringRound(before, 0).points, 1);
  await tap(page, 'mode-text');
  await expect(field(page)).toBeFocused();
  await page.keyboard.press('Home');
  await page.keyboard.type('Monday\nHome early\n');
  await tap(page, 'font-2');
  await keep(page);
  await tap(page, 'open-today');

  const kept = page.getByTestId('day-viewer').getByTestId('sheet');
  const word = await wordOn(kept);
  expect(word.top - before.top).toBeGreaterThan(0.2);
  const {points} = ringRound(word, 0);
  await expect
    .poll(async () => {
      const picture = await pictureOf(kept);
      return points.map(point => colourAt(picture, ...point));
    })
    .toEqual(points.map(() => PAPERS[0].inks[1]));
  expect(
    colourAt(await pictureOf(kept), ...ringRound(before, 0).points[18]),
  ).not.toBe(PAPERS[0].inks[1]);
});
