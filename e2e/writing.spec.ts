import {keep, openApp, tap} from './support/actions';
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

test('200 characters of any script and font fit the sheet, and more lines scroll', async ({
  page,
}) => {
  const hidden = () =>
    field(page).evaluate(node => node.scrollHeight - node.clientHeight);
  const texts = [
    'We walked home the long way, and Mum was waiting. ',
    'WOW WHAT A DAY ',
    '오늘은 바람이 참 좋았다. ',
    '帰り道、きれいな夕焼けを見た。',
    '今天和朋友去喝了珍珠奶茶',
  ];
  for (const font of [0, 1, 2, 3, 4]) {
    await tap(page, `font-${font}`);
    await page.evaluate(() => document.fonts.ready);
    for (const text of texts) {
      for (const length of [50, 90, 140, 200]) {
        await field(page).fill(text.repeat(20).slice(0, length));
        expect(
          await hidden(),
          `${length} of "${text}" in font ${font}`,
        ).toBeLessThanOrEqual(1);
      }
    }
  }
  await field(page).fill(`${'a\n'.repeat(40)}the end`);
  await keep(page);
  await tap(page, 'tab-calendar', 'open-day');
  const words = page.getByTestId('day-viewer').getByText('the end');
  const box = await page
    .getByTestId('day-viewer')
    .getByTestId('sheet')
    .boundingBox();
  await page.mouse.move(box.x + 100, box.y + 100);
  await page.mouse.wheel(0, 2000);
  await expect
    .poll(async () =>
      words.evaluate(node => node.getBoundingClientRect().bottom),
    )
    .toBeLessThanOrEqual(box.y + box.height + 1);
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
