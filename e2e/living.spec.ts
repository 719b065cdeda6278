import {backupOf, makeDiary} from '../__tests__/support/diaries';
import {
  chooseFile,
  dragOver,
  enterPasscode,
  exportFile,
  exportNotes,
  importFile,
  keep,
  openApp,
  setHidden,
  setLanguage,
  setPasscode,
  tap,
  writeNote,
} from './support/actions';
import {expect, test} from './support/test';

test('a second tab waits for the first, and then has its notes', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await writeNote(page, 'from the first tab');
  await page.close();
  await writeNote(second, 'from the second tab');
  expect((await exportNotes(second)).map(note => note.text)).toEqual([
    'from the first tab',
    'from the second tab',
  ]);
});

test('the calendar swipes, and a pattern is drawn, with a mouse', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2024-07-17T10:00:00'));
  await openApp(page);
  await tap(page, 'tab-calendar', 'calendar-toggle');
  await dragOver(page, page.getByTestId('day-grid'), [
    [0.2, 0.5],
    [0.8, 0.5],
  ]);
  await expect(page.getByTestId('month-title')).toContainText('June 2024');
  await tap(page, 'tab-settings', 'lock-pattern', 'confirm');
  const draw = () =>
    dragOver(page, page.getByTestId('pattern-grid'), [
      [0.17, 0.17],
      [0.83, 0.17],
      [0.17, 0.83],
    ]);
  await draw();
  await draw();
  await expect(page.getByTestId('lock-pattern')).toBeChecked();
  await page.reload();
  await draw();
  await expect(page.getByTestId('jar')).toBeVisible();
});

test("a Replace past the browser's quota gives the cause and leaves the diary", async ({
  page,
  context,
  baseURL,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: 300_000,
  });
  await openApp(page);
  await writeNote(page, 'mine');
  await chooseFile(
    page,
    Buffer.from(backupOf(makeDiary(2000, {lastDay: '2024-06-01'}))),
  );
  await tap(page, 'replace', 'confirm');
  await expect(page.getByText(/Storage (is|may be) full/)).toBeVisible();
  await openApp(page);
  expect(await exportNotes(page)).toMatchObject([{text: 'mine'}]);
});

test('a month of writing, through midnight, travel, a lock and a full disk, moves to a new profile', async ({
  page,
  context,
  browser,
}) => {
  test.setTimeout(900_000);
  const WORDS = {
    en: 'A quiet day',
    ko: '조용한 하루',
    ja: '静かな一日',
    'zh-Hant': '安靜的一天',
  };
  const devTools = await context.newCDPSession(page);
  const flyTo = timezoneId =>
    devTools.send('Emulation.setTimezoneOverride', {timezoneId});
  const written = [];
  let offset = '+09:00';
  const dayKey = day => `2024-05-${String(day).padStart(2, '0')}`;
  const setClock = (day, time) =>
    page.clock.setSystemTime(new Date(`${dayKey(day)}T${time}${offset}`));

  async function write(day, words, beforeKeep) {
    const note = {
      text: `${words} ${written.length}`,
      dayKey: dayKey(day),
      paperColor: written.length % 8,
    };
    await tap(page, 'tab-jar', 'new-note', `paper-${note.paperColor}`);
    await page.getByTestId('note-text').fill(note.text);
    await beforeKeep?.();
    await keep(page);
    written.push({...note, createdAt: expect.stringContaining(offset)});
  }

  async function onFullDisk() {
    await page.evaluate(() => {
      window.put = IDBObjectStore.prototype.put;
      IDBObjectStore.prototype.put = () => {
        throw new DOMException(
          'The quota has been exceeded.',
          'QuotaExceededError',
        );
      };
    });
    await tap(page, 'keep');
    await expect(page.getByTestId('toast')).toContainText('儲存空間已滿');
    await page.evaluate('IDBObjectStore.prototype.put = window.put; 0');
  }

  await flyTo('Asia/Seoul');
  await setClock(1, '08:00');
  await openApp(page);
  for (let day = 1; day <= 30; day++) {
    const language = Object.keys(WORDS)[Math.floor((day - 1) / 8)];
    await setHidden(page, true);
    if (day === 15) {
      offset = '-07:00';
      await flyTo('America/Los_Angeles');
    }
    await setClock(day, '09:00');
    await setHidden(page, false);
    if (day > 20) {
      await enterPasscode(page, '2468');
    }
    if (day % 8 === 1) {
      await setLanguage(page, language);
    }
    await write(day, WORDS[language], day === 27 ? onFullDisk : undefined);
    await setClock(day, '21:00');
    await write(day, WORDS[language]);
    await expect(page.getByTestId('today-count')).toContainText(
      day === 7 ? '3' : '2',
    );
    if (day === 6) {
      await setClock(day, '23:59');
      await write(day + 1, 'Past midnight', () =>
        page.clock.fastForward(120_000),
      );
    }
    if (day === 20) {
      await setPasscode(page, '2468');
    }
  }

  const fresh = await browser.newPage({timezoneId: 'Europe/London'});
  await fresh.clock.setSystemTime(new Date('2024-05-31T12:00Z'));
  await openApp(fresh);
  await importFile(fresh, await exportFile(page), 'replace');
  expect(await exportNotes(fresh)).toMatchObject(written);
  await tap(fresh, 'tab-calendar', 'calendar-toggle');
  await expect(fresh.getByTestId(/^dot-/)).toHaveCount(30);
  await fresh.close();
});
