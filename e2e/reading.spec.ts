import {makeNote} from '../__tests__/support/diaries';
import {
  dragOver,
  exportNotes,
  importNotes,
  openApp,
  outwaitGuard,
  tap,
} from './support/actions';
import {SMALL_PHONE} from './support/chromium';
import {expect, test} from './support/test';

test('through swipes and deletes, the note that goes is the one in view', async ({
  page,
}) => {
  const texts = [...'abcdef'];
  await page.clock.setSystemTime(new Date('2024-06-01T22:00:00'));
  await openApp(page);
  await importNotes(
    page,
    texts.map(id => makeNote({id, text: id})),
  );
  await tap(page, 'tab-calendar', 'day-2024-06-01');
  const pager = page.getByTestId('note-pager');
  const expectInView = async (text, place) => {
    await expect(page.getByTestId('note-place')).toHaveText(place);
    await expect(pager.getByRole('img')).toHaveText(text);
    await expect(pager.getByRole('img')).toBeInViewport({ratio: 1});
  };
  for (const [step, text, place] of [
    ['swipe', 'b', '2 / 6'],
    ['delete', 'c', '2 / 5'],
    ['swipe', 'd', '3 / 5'],
    ['swipe', 'e', '4 / 5'],
    ['swipe', 'f', '5 / 5'],
    ['delete', 'e', '4 / 4'],
    ['back', 'd', '3 / 4'],
    ['delete', 'e', '3 / 3'],
  ]) {
    await {
      swipe: () =>
        dragOver(page, pager, [
          [0.9, 0.5],
          [0.1, 0.5],
        ]),
      delete: () => tap(page, 'delete-note', 'confirm'),
      back: () => tap(page, 'previous-note'),
    }[step]();
    await expectInView(text, place);
  }
  await tap(page, 'back');
  expect((await exportNotes(page)).map(note => note.text)).toEqual([...'ace']);
});

const TODAY = '2027-01-06';
const inView = page => page.getByTestId('note-pager').getByRole('img');
const title = page => page.getByTestId('day-viewer').getByRole('heading');
const swipe = (page, from, to, steps) =>
  dragOver(
    page,
    page.getByTestId('note-pager'),
    [
      [from, 0.5],
      [to, 0.5],
    ],
    steps,
  );

async function openDiary(page, notes) {
  await page.clock.setSystemTime(new Date(`${TODAY}T22:00:00`));
  await openApp(page);
  await importNotes(page, notes);
  await tap(page, 'tab-jar');
}

/** One note a day for so many days up to today. Each has its day as id and text. */
const daily = days =>
  Array.from({length: days}, (_, ago) => {
    const dayKey = new Date(Date.parse(TODAY) - ago * 86_400_000)
      .toISOString()
      .slice(0, 10);
    return makeNote({id: dayKey, text: dayKey, dayKey});
  });

test('in three years of notes, last week takes 3 taps, an old holiday 6 and today 1', async ({
  page,
}) => {
  await openDiary(page, daily(1100));
  await page.evaluate(() =>
    addEventListener(
      'click',
      ({target}) =>
        target.closest('[role=button], [role=radio], [role=tab], a') &&
        window.taps++,
      true,
    ),
  );
  async function tapsFor(task) {
    await page.evaluate('window.taps = 0');
    await task();
    return page.evaluate('window.taps');
  }
  async function readOn(days) {
    for (const day of days) {
      await expect(inView(page)).toHaveText(day);
      await expect(inView(page)).toBeInViewport({ratio: 1});
      await swipe(page, 0.9, 0.1);
    }
  }

  expect(
    await tapsFor(async () => {
      await tap(page, 'tab-calendar', 'previous-page', 'day-2026-12-27');
      await readOn(
        daily(11)
          .slice(4)
          .reverse()
          .map(({id}) => id),
      );
    }),
  ).toBe(3);
  await tap(page, 'back', 'tab-jar');
  expect(
    await tapsFor(async () => {
      await tap(
        page,
        'tab-calendar',
        'month-title',
        'previous-year',
        'previous-year',
        'month-2025-01',
        'day-2025-01-30',
      );
      await readOn(['2025-01-30', '2025-01-31', '2025-02-01']);
    }),
  ).toBe(6);
  await expect(title(page)).toHaveText('Sunday, February 2, 2025');
  await tap(page, 'back');
  await expect(page.getByTestId('month-title')).toContainText('February 2025');
  expect(await tapsFor(() => tap(page, 'go-today'))).toBe(1);
  await expect(page.getByTestId(`wall-note-${TODAY}`)).toBeInViewport();
});

test('ten quick taps move ten notes, and a tap back in mid-turn counts too', async ({
  page,
}) => {
  await openDiary(page, daily(30));
  await tap(page, 'tab-calendar', `day-${TODAY}`);
  const tapAt = async (testId, times) => {
    const {x, y} = await page.getByTestId(testId).boundingBox();
    for (let done = 0; done < times; done++) {
      await page.mouse.click(x + 20, y + 20);
    }
  };
  await expect(inView(page)).toBeInViewport({ratio: 1});
  await outwaitGuard(page);
  await tapAt('previous-note', 11);
  await tapAt('next-note', 1);
  await expect(title(page)).toHaveText('Sunday, December 27, 2026');
  await expect(inView(page)).toHaveText('2026-12-27');
  await expect(inView(page)).toBeInViewport({ratio: 1});
});

for (const [end, day, from, to] of [
  ['last', TODAY, 0.95, 0.05],
  ['first', '2027-01-04', 0.05, 0.95],
]) {
  test(`drags past the ${end} note spring back, and Delete takes that note`, async ({
    page,
  }) => {
    await openDiary(page, daily(3));
    await tap(page, 'tab-calendar', `day-${day}`);
    await outwaitGuard(page);
    const box = await page.getByTestId('note-pager').boundingBox();
    const y = box.y + box.height / 2;
    for (let drag = 0; drag < 3; drag++) {
      await page.mouse.move(from * box.width, y);
      await page.mouse.down();
      // On past the window's edge, and ending at rest.
      await page.mouse.move((3 * to - 2 * from) * box.width, y, {steps: 6});
      await page.mouse.move(
        (3 * to - 2 * from) * box.width + Math.sign(from - to) * 40,
        y,
        {steps: 12},
      );
      await page.mouse.up();
    }
    await page.waitForTimeout(500);
    await expect(inView(page)).toHaveText(day);
    await expect(inView(page)).toBeInViewport({ratio: 1});
    await tap(page, 'delete-note', 'confirm');
    expect((await exportNotes(page)).map(({id}) => id)).not.toContain(day);
  });
}

test('on a small phone "No notes this day" is in view under a six-week month', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await openDiary(page, daily(1));
  await tap(page, 'tab-calendar', 'calendar-toggle', `day-2027-01-02`);
  await expect(page.getByTestId('empty-day')).toBeInViewport({ratio: 1});
});

for (const [locale, firstDay, time] of [
  ['en-GB', '2027-01-04', '21:40'],
  ['ko-KR', '2027-01-03', '오후 9:40'],
]) {
  test.describe(locale, () => {
    test.use({locale});
    test('the week and the clock are the browser’s', async ({page}) => {
      await openDiary(page, [
        makeNote({dayKey: TODAY, createdAt: `${TODAY}T21:40:00Z`}),
      ]);
      await tap(page, 'tab-calendar');
      await expect(
        page.getByTestId('day-grid').getByRole('radio').first(),
      ).toHaveAttribute('data-testid', `day-${firstDay}`);
      await expect(page.getByTestId('wall-note-note')).toContainText(time);
    });
  });
}
