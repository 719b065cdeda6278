import {makeDiary, makeNote, seededRandom} from '../__tests__/support/diaries';
import {
  importNotes,
  openApp,
  outwaitGuard,
  setLanguage,
  tap,
} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {simulateLargeText} from './support/largeText';
import {expect, test} from './support/test';

const SUNDAY = '2027-01-10';
const LAST_NOTE_DAY = '2027-01-08';

async function openWall(page, notes) {
  await page.clock.setSystemTime(new Date(`${SUNDAY}T08:00:00`));
  await openApp(page);
  await importNotes(page, notes);
  await tap(page, 'tab-calendar');
  await outwaitGuard(page);
  return page.getByTestId('wall');
}

const offsetOf = wall => wall.evaluate(list => list.scrollTop);
const scrollTo = (wall, top) =>
  wall.evaluate((list, y) => (list.scrollTop = y), top);

/** The test id of the note that is under the middle of the left column. */
async function noteInView(page) {
  const noteAt = () =>
    page.evaluate(
      () =>
        [400, 340]
          .map(y =>
            document
              .elementFromPoint(100, y)
              ?.closest('[data-testid^=wall-note-]'),
          )
          .find(Boolean)?.dataset.testid,
    );
  await expect.poll(noteAt).toBeTruthy();
  return noteAt();
}

async function openNoteInView(page) {
  const testId = await noteInView(page);
  await tap(page, testId);
  await page.getByTestId('note-place').waitFor();
  return testId;
}

test('from an empty week, scrolling alone reaches a note two years old, with few mounted and no canvas', async ({
  page,
}) => {
  const sticker =
    '[{"stickerId":"cat","x":0.5,"y":0.5,"scale":1,"rotation":0}]';
  const wall = await openWall(page, [
    makeNote({
      id: 'first',
      text: 'The first',
      dayKey: '2025-01-02',
      stickers: sticker,
    }),
    ...makeDiary(300, {lastDay: LAST_NOTE_DAY, days: 700}),
  ]);
  await expect(page.getByText('No notes this week')).toBeInViewport();
  await expect(wall.getByTestId('sheet').first()).toBeInViewport();

  const first = page.getByTestId('wall-note-first');
  const headings = new Set();
  await page.mouse.move(200, 500);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 600);
        // Counted first, so that the headings are those of a wall that has the note.
        const found = await first.count();
        (await wall.getByRole('heading').allTextContents()).forEach(text =>
          headings.add(text),
        );
        expect(await wall.getByTestId('sheet').count()).toBeLessThan(50);
        return found;
      },
      {intervals: [100], timeout: 120_000},
    )
    .toBe(1);
  await page.mouse.wheel(0, 3000);
  await expect(first.getByText('The first')).toBeInViewport();
  await expect(first.getByTestId('still-marks')).toBeVisible();
  await expect(wall.locator('canvas')).toHaveCount(0);
  expect([...headings]).toEqual(
    expect.arrayContaining(['January 2027', 'January 2025']),
  );
  await expect(page.getByTestId('month-title')).toContainText('January 2027');

  await expect(page.getByTestId('wall-month')).toContainText('February 2025');
  await tap(page, 'wall-month');
  await expect(page.getByTestId('day-2025-02-28')).toBeInViewport();
  await expect(page.getByTestId('wall-month')).toHaveCount(0);
  await scrollTo(wall, 900);
  await tap(page, 'tab-calendar');
  await expect(page.getByTestId(`day-${SUNDAY}`)).toBeInViewport();
});

test('Back from a note finds the wall where it was, wherever that is', async ({
  page,
}) => {
  const random = seededRandom(3);
  const wall = await openWall(
    page,
    makeDiary(56, {lastDay: LAST_NOTE_DAY, days: 50}),
  );
  for (let visit = 0; visit < 10; visit++) {
    await outwaitGuard(page);
    await scrollTo(wall, Math.round(600 + random() * 5000));
    const before = await offsetOf(wall);
    const testId = await openNoteInView(page);
    await page.waitForTimeout(random() * 1200);
    await tap(page, 'back');
    await outwaitGuard(page);
    expect(await offsetOf(wall)).toBe(before);
    await expect(
      page.getByTestId(testId).getByTestId('sheet'),
    ).toBeInViewport();
  }
});

test('after reading on, the note reached is in view, and the grid turns only for a later one', async ({
  page,
}) => {
  const notes = makeDiary(120, {lastDay: LAST_NOTE_DAY, days: 90});
  const wall = await openWall(page, notes);
  async function readOn(by) {
    const opened = await openNoteInView(page);
    const place = notes.findIndex(({id}) => opened.endsWith(id)) + by;
    await tap(
      page,
      ...Array(Math.abs(by)).fill(by > 0 ? 'next-note' : 'previous-note'),
      'back',
    );
    await expect(
      page.getByTestId(`wall-note-${notes[place].id}`),
    ).toBeInViewport({ratio: 1});
    await outwaitGuard(page);
  }
  await tap(page, 'month-title', 'previous-year', 'month-2026-11');
  await outwaitGuard(page);
  await scrollTo(wall, 500);
  await readOn(-14);
  await readOn(9);
  await expect(page.getByTestId('month-title')).toContainText('November 2026');
  await readOn(20);
  await expect(page.getByTestId('month-title')).toContainText('December 2026');
});

test('after deletes and reading on, the note reached is still in view', async ({
  page,
}) => {
  const notes = makeDiary(40, {
    lastDay: LAST_NOTE_DAY,
    days: 1,
    drawings: 0,
    stickers: 0,
  });
  await openWall(page, notes);
  await tap(page, `wall-note-${notes[0].id}`);
  for (let deleted = 0; deleted < 4; deleted++) {
    await tap(page, 'delete-note', 'confirm');
  }
  await tap(page, ...Array(11).fill('next-note'), 'back');
  await expect(page.getByTestId(`wall-note-${notes[15].id}`)).toBeInViewport({
    ratio: 1,
  });
  const {y, height} = await page
    .getByTestId(`wall-note-${notes[15].id}`)
    .boundingBox();
  expect(
    (await page.getByTestId('tab-jar').boundingBox()).y - y - height,
  ).toBeLessThan(height);
});

test('the same notes stay in view through another tab, a change of width, and a failed read and its Retry', async ({
  page,
}) => {
  const wall = await openWall(
    page,
    makeDiary(400, {lastDay: LAST_NOTE_DAY, days: 300, drawings: 0}),
  );
  await scrollTo(wall, 40_000);
  const note = page.getByTestId(await noteInView(page));
  await tap(page, 'tab-settings');
  await expect(note).toHaveCSS('width', '179px');
  await page.waitForTimeout(300);
  await tap(page, 'tab-calendar');
  expect(await offsetOf(wall)).toBe(40_000);
  for (const width of [320, 520, 390]) {
    await page.setViewportSize({width, height: 844});
    await expect(note).toHaveCSS('width', `${(width - 32) / 2}px`);
    await expect(note).toBeInViewport();
  }

  await page.evaluate(`{
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = () => { throw new Error('disk I/O error'); };
    window.mend = () => void (IDBObjectStore.prototype.get = get);
    null;
  }`);
  await scrollTo(wall, 20_000);
  const unread = page.getByTestId(await noteInView(page));
  await expect(page.getByText('disk I/O error')).toBeVisible();
  await page.evaluate('mend()');
  await tap(page, 'retry');
  await expect(unread.getByTestId('sheet')).toBeInViewport();
  await expect(page.getByTestId('retry')).toHaveCount(0);
  expect(await offsetOf(wall)).toBe(20_000);

  await tap(page, 'wall-today');
  await expect(page.getByTestId(`day-${SUNDAY}`)).toBeInViewport();
});

test('no date or time is cut on a narrow phone, in any language', async ({
  page,
}) => {
  const notes = ['a', 'b'].map(id => makeNote({id, dayKey: '2026-12-30'}));
  await openWall(page, notes);
  for (const language of ['en', 'ko', 'ja', 'zh-Hant']) {
    await setLanguage(page, language);
    await tap(page, 'tab-calendar');
    for (const width of [320, 360]) {
      await page.setViewportSize({width, height: 640});
      await expect(page.getByTestId('wall-note-a')).toHaveCSS(
        'width',
        `${(width - 32) / 2}px`,
      );
      const captions = page.getByTestId(/^wall-note-/).getByText(/30|12:00/);
      expect(
        await captions.evaluateAll(all =>
          all.map(text => text.scrollWidth - text.clientWidth),
        ),
      ).toEqual([0, 0, 0, 0]);
    }
  }
});

test('at 200% on a small phone, no caption or heading outgrows its room', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await simulateLargeText(page);
  const wall = await openWall(page, [
    makeNote({id: 'a', dayKey: '2026-09-30'}),
    makeNote({id: 'b', dayKey: '2026-09-28'}),
  ]);
  const [heading, date, time, sheet] = await Promise.all(
    [
      wall.getByRole('heading'),
      wall.getByText('Wed, Sep 30'),
      wall.getByText('12:00 PM'),
      wall.getByTestId('sheet'),
    ].map(part => part.first().boundingBox()),
  );
  expect(date.height).toBeGreaterThan(24);
  expect(heading.y + heading.height).toBeLessThanOrEqual(date.y);
  expect(time.y + time.height).toBeLessThanOrEqual(sheet.y);
  expect(date.width).toBeLessThan(sheet.width);
});
