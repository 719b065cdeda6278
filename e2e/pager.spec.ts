// On the real clock: Playwright's faked one hides races between a swipe and what follows it.
import {DAY, makeNote, seededRandom} from '../__tests__/support/diaries';
import {
  exportNotes,
  importNotes,
  openApp,
  outwaitGuard,
  tap,
} from './support/actions';
import {fingersOn} from './support/fingers';
import {expect, test} from './support/test';

test.use({timezoneId: 'UTC'});

const daysAgo = days =>
  new Date(Date.now() - days * DAY).toISOString().slice(0, 10);
const inView = page => page.getByTestId('note-pager').getByRole('img');

/** Days that end today, with so many notes each. Opens the one with this text from the wall. */
async function openAmong(page, counts, text) {
  const notes = counts.flatMap((count, day) =>
    Array.from({length: count}, (_, i) => {
      const id = `${day}.${String(i).padStart(3, '0')}`;
      return makeNote({
        id,
        text: id,
        dayKey: daysAgo(counts.length - 1 - day),
        paperColor: i % 8,
      });
    }),
  );
  await openApp(page);
  await importNotes(page, notes);
  await tap(page, 'tab-calendar', `wall-note-${text}`);
  await expect(inView(page)).toHaveText(text);
  return notes;
}

async function slowDown(page) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', {rate: 4});
}

async function drag(fingers, [x, y], [across, down], steps) {
  await fingers.land({finger: [x, y]});
  for (let step = 1; step <= steps; step++) {
    await fingers.move({
      finger: [x + (across * step) / steps, y + (down * step) / steps],
    });
  }
  await fingers.lift('finger');
}

const swipe = (fingers, by) =>
  drag(fingers, [0.5 + 0.4 * by, 0.5], [-0.8 * by, 0], 5);

test('after a swipe, two deletes clear that day and no other', async ({
  page,
}) => {
  await openAmong(page, [2, 2], '0.000');
  await slowDown(page);
  await swipe(await fingersOn(page, page.getByTestId('note-pager')), 1);
  await tap(page, 'delete-note', 'confirm', 'delete-note', 'confirm');
  await expect(page.getByTestId('day-viewer')).toHaveCount(0);
  expect((await exportNotes(page)).map(({id}) => id)).toEqual([
    '1.000',
    '1.001',
  ]);
});

for (const seed of [1, 2]) {
  test(`swipes, flicks, arrows, chips and deletes at random gaps always agree on one note, seed ${seed}`, async ({
    page,
  }) => {
    const random = seededRandom(seed);
    const oneOf = list => list[Math.floor(random() * list.length)];
    const notes = await openAmong(page, [7, 6, 7, 6], '3.002');
    let at = notes.length - 4;
    const dayOf = note => notes.filter(({dayKey}) => dayKey === note.dayKey);
    const turn = by => (at = Math.min(notes.length - 1, Math.max(0, at + by)));
    const fingers = await fingersOn(page, page.getByTestId('note-pager'));
    const click = async testId => {
      const {x, y} = await page.getByTestId(testId).boundingBox();
      await page.mouse.click(x + 20, y + 20);
    };
    if (seed === 2) {
      await slowDown(page);
    }

    async function expectAtRest(choices = [at]) {
      await page.waitForTimeout(500);
      await expect(inView(page)).toBeInViewport({ratio: 1});
      await expect
        .poll(async () => {
          const text = await inView(page).textContent();
          at = notes.findIndex(note => note.text === text);
          return choices.includes(at);
        })
        .toBe(true);
      const day = dayOf(notes[at]);
      const index = day.indexOf(notes[at]);
      await expect(page.getByTestId('note-place')).toHaveText(
        `${index + 1} / ${day.length}`,
      );
      await expect(page.getByTestId(`note-chip-${index}`)).toBeChecked();
    }
    /** Whether a short move turns depends on its speed, so it may or may not. */
    const unsure = move => async by => {
      await drag(fingers, [0.5, 0.4], move(by), 2);
      await expectAtRest([at, turn(by)]);
    };
    const acts = [
      by => swipe(fingers, by).then(() => turn(by)),
      by => swipe(fingers, by).then(() => turn(by)),
      by => click(by > 0 ? 'next-note' : 'previous-note').then(() => turn(by)),
      unsure(by => [-0.06 * by, 0]),
      unsure(by => [-0.2 * by, 0.15]),
      async () => {
        const day = dayOf(notes[at]);
        const index = Math.floor(random() * day.length);
        await expect(page.getByTestId('note-place')).toHaveText(
          `${day.indexOf(notes[at]) + 1} / ${day.length}`,
        );
        await click(`note-chip-${index}`);
        at = notes.indexOf(day[index]);
      },
      async () => {
        const day = dayOf(notes[at]);
        if (day.length > 1) {
          await tap(page, 'delete-note');
          await expect(
            page.getByTestId('note-to-delete').getByRole('img'),
          ).toHaveText(notes[at].text);
          await tap(page, 'confirm');
          turn(notes.splice(at, 1)[0] === day.at(-1) ? -1 : 0);
          await outwaitGuard(page);
        }
      },
    ];

    for (let step = 0; step < 36; step++) {
      await oneOf(acts)(oneOf([1, -1, -1]));
      await page.waitForTimeout(oneOf([0, 40, 120, 300]));
    }
    await expectAtRest();
    await tap(page, 'back');
    expect((await exportNotes(page)).map(({id}) => id)).toEqual(
      notes.map(({id}) => id),
    );
  });
}

test('among 300 chips the marked one is in view, and a tap goes to its note', async ({
  page,
}) => {
  await openAmong(page, [300, 1], '1.000');
  await tap(page, 'previous-note', 'previous-note');
  await expect(page.getByTestId('note-chip-298')).toBeInViewport({ratio: 1});
  expect(await page.getByTestId(/^note-chip-/).count()).toBeLessThan(40);
  await page
    .getByTestId('day-viewer')
    .getByRole('radiogroup')
    .evaluate(row => (row.scrollLeft = 44 * 150));
  await tap(page, 'note-chip-152');
  await expect(page.getByTestId('note-place')).toHaveText('153 / 300');
  await expect(inView(page)).toHaveText('0.152');
  await expect(inView(page)).toBeInViewport({ratio: 1});
});

test('a row of 40 chips has a margin at both ends, and a double tap on one takes that note', async ({
  page,
}) => {
  await openAmong(page, [40], '0.000');
  const boxOf = chip => page.getByTestId(`note-chip-${chip}`).boundingBox();
  expect((await boxOf(0)).x).toBe(16);
  await outwaitGuard(page);
  const {x, y} = await boxOf(7);
  await page.mouse.dblclick(x + 20, y + 20, {delay: 80});
  await page.waitForTimeout(400);
  await expect(page.getByTestId('note-place')).toHaveText('8 / 40');
  await page
    .getByTestId('day-viewer')
    .getByRole('radiogroup')
    .evaluate(row => (row.scrollLeft = row.scrollWidth));
  await expect.poll(async () => (await boxOf(39)).x).toBe(390 - 16 - 44);
});
