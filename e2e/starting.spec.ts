import {readFileSync} from 'node:fs';
import {makeDiary, makeNote} from '../__tests__/support/diaries';
import {
  enterPasscode,
  importNotes,
  openApp,
  setPasscode,
  tap,
  writeNote,
} from './support/actions';
import {expect, test} from './support/test';

const FONT_FILES = /\/Jar\w+[^/]*\.ttf$/;
const OLD_DAY = '2024-06-03';

async function openWithNote(page) {
  await page.clock.setSystemTime(new Date('2024-06-04T10:00:00'));
  await openApp(page);
  await importNotes(page, [makeNote({id: 'mine', dayKey: OLD_DAY})]);
}

async function expectExport(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'export'),
  ]);
  expect(JSON.parse(readFileSync(await download.path())).notes).toMatchObject([
    {id: 'mine'},
  ]);
}

test('the jar shows within 11 MB, and the fonts follow unasked', async ({
  page,
}) => {
  const held = [];
  await page.route(FONT_FILES, route => held.push(route));
  await openApp(page);
  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .filter(({name}) => name.startsWith('http'))
      .reduce((sum, entry) => sum + (entry.decodedBodySize ?? 0), 0),
  );
  expect(bytes).toBeGreaterThan(8e6);
  expect(bytes).toBeLessThanOrEqual(11e6);
  await expect.poll(() => held.length).toBe(5);
});

test('Skia’s surfaces are premultiplied, as on phones', async ({page}) => {
  await openApp(page);
  expect(
    await page.evaluate(`{
      const {width, height, alphaType} = CanvasKit.MakeSurface(4, 3).imageInfo();
      [width, height, alphaType === CanvasKit.AlphaType.Premul];
    }`),
  ).toEqual([4, 3, true]);
});

test('no sheet shows before its fonts, and one that fails can be retried', async ({
  page,
}) => {
  const held = [];
  await page.route(/JarFelt.*\.ttf$/, route => held.push(route));
  await openWithNote(page);
  const waiting = page.getByRole('progressbar').filter({visible: true});
  for (const [way, back] of [
    [['tab-jar', 'lid'], 'dismiss'],
    [['tab-calendar'], `day-${OLD_DAY}`],
    [[], 'back'],
    [['tab-jar', 'new-note']],
  ]) {
    await tap(page, ...way);
    await expect(waiting.last()).toBeVisible();
    await expect(page.getByTestId(/^(sheet$|wall-note|font-)/)).toHaveCount(0);
    await tap(page, ...(back ? [back] : []));
  }
  await held[0].abort();
  await page.unrouteAll();
  const failure = page.getByRole('alert').filter({visible: true});
  await expect(failure).toContainText("Couldn't load the handwriting");
  await failure.getByTestId('retry').click();
  await expect(page.getByTestId('note-text')).toBeFocused();
});

test('without Skia, the lock still asks, Export works and Retry recovers', async ({
  page,
}) => {
  await openWithNote(page);
  await setPasscode(page, '1234');
  await page.route(/\.wasm$/, route => route.abort());
  await page.reload();
  await expect(page.getByTestId('lock-screen')).toBeVisible();
  await expect(page.getByTestId('export')).toHaveCount(0);
  await enterPasscode(page, '1234');
  await expect(page.getByRole('alert')).toContainText("didn't load");
  await expectExport(page);
  await page.unrouteAll();
  await tap(page, 'retry');
  await expect(page.getByTestId('jar')).toBeVisible();
});

test('a launch finds the notes that the catalogue has lost', async ({page}) => {
  await openApp(page);
  await importNotes(
    page,
    makeDiary(900, {lastDay: '2024-06-01', days: 90, drawings: 0}),
  );
  await page.evaluate(`new Promise(resolve => {
    indexedDB.open('diary').onsuccess = ({target}) => {
      const table = target.result.transaction('entries', 'readwrite').objectStore('entries');
      table.get('g1/catalogue').onsuccess = ({target: {result}}) =>
        table.put(JSON.stringify(JSON.parse(result).slice(1)), 'g1/catalogue');
      table.transaction.oncomplete = resolve;
    };
  })`);
  await page.reload();
  await expect(page.getByTestId('total')).toHaveText(
    '900 notes since March 2024',
  );
});

test('after the site’s data is cleared under the open app, Export says so and a reload gives an empty jar that works', async ({
  page,
  baseURL,
}) => {
  await openWithNote(page);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: baseURL,
    storageTypes: 'all',
  });
  await tap(page, 'export');
  await expect(page.getByText("Couldn't read your diary")).toBeVisible();
  await openApp(page);
  await writeNote(page, 'Afresh');
  await openApp(page);
  await expect(page.getByTestId('jar')).toHaveAccessibleName('Jar with 1 note');
});

test('with WebGL refused, the cause shows and Export works', async ({page}) => {
  await openWithNote(page);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(/WebGL/i);
  await expectExport(page);
});

for (const script of ['index', 'navigation']) {
  test(`a failed ${script} script offers Retry`, async ({page}) => {
    await page.route(`**/${script}-*.js`, route => route.abort());
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText("Couldn't");
    await page.unrouteAll();
    await tap(page, 'retry');
    await expect(page.getByTestId('jar')).toBeVisible();
  });
}
