// What a person does in the browser app, for tests, benchmarks and screenshots.
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import {backupOf} from '../../__tests__/support/diaries';

/** As a person takes in a new screen or dialog before touching it. */
export const outwaitGuard = page =>
  page.waitForFunction(
    () => !document.querySelector('[data-testid="tap-guard"]'),
  );

export async function tap(page, ...testIds) {
  for (const testId of testIds) {
    await outwaitGuard(page);
    await page.getByTestId(testId).click();
  }
}

export async function openApp(page, url = '/') {
  await page.goto(url);
  await page.getByTestId('new-note').waitFor();
}

/** The icons and the five fonts, which arrive behind the jar. */
export const waitForFonts = page =>
  page.waitForFunction(() => document.fonts.size === 6);

export async function keep(page) {
  await tap(page, 'keep');
  await page.getByTestId('keep').waitFor({state: 'detached'});
}

export async function writeNote(page, text, ...choices) {
  await tap(page, 'tab-jar', 'new-note');
  await page.getByTestId('note-text').fill(text);
  await tap(page, ...choices);
  await keep(page);
}

/** `file` is a path or the file's bytes. */
export async function chooseFile(page, file) {
  await tap(page, 'tab-settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'import'),
  ]);
  await chooser.setFiles(
    typeof file === 'string'
      ? file
      : {
          name: 'backup.json',
          mimeType: 'application/octet-stream',
          buffer: file,
        },
  );
}

export async function importFile(page, file, how = 'merge') {
  await chooseFile(page, file);
  await tap(page, ...(how === 'merge' ? ['merge'] : ['replace', 'confirm']));
  await page.getByTestId('import-done').waitFor();
  await tap(page, 'confirm');
}

export const importNotes = (page, notes, how) =>
  importFile(page, Buffer.from(backupOf(notes)), how);

export async function exportFile(page) {
  await tap(page, 'tab-settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'export'),
  ]);
  return readFileSync(await download.path());
}

export const exportNotes = async page =>
  JSON.parse(await exportFile(page)).notes;

/** Drags through points given as shares of an element's width and height. */
export async function dragOver(page, locator, points, steps = 6) {
  await outwaitGuard(page);
  const box = await locator.boundingBox();
  const [first, ...rest] = points.map(([x, y]) => [
    box.x + x * box.width,
    box.y + y * box.height,
  ]);
  await page.mouse.move(...first);
  await page.mouse.down();
  for (const point of rest) {
    await page.mouse.move(...point, {steps});
  }
  await page.mouse.up();
}

export const enterPasscode = (page, code) =>
  tap(page, ...[...code].map(digit => `key-${digit}`), 'key-ok');

export async function setPasscode(page, code) {
  await tap(page, 'tab-settings', 'lock-passcode', 'confirm');
  await enterPasscode(page, code);
  await enterPasscode(page, code);
  await page.getByTestId('change-code').waitFor();
}

export const setLanguage = (page, language) =>
  tap(page, 'tab-settings', 'language', `language-${language}`);

/** Sends samples of the pull in g at 30 Hz, as a browser reports them. */
export const move = (page, samples) =>
  page.evaluate(async pulls => {
    for (const pull of pulls) {
      const [x, y, z] = pull.map(g => g * -9.80665);
      window.dispatchEvent(
        new DeviceMotionEvent('devicemotion', {
          accelerationIncludingGravity: {x, y, z},
        }),
      );
      await new Promise(resolve => setTimeout(resolve, 34));
    }
  }, samples);

export const shake = page =>
  move(page, [
    [0, -1, 0],
    [2.4, -1, 0],
    [-2.4, -1, 0],
    [2.4, -1, 0],
    [0, -1, 0],
  ]);

export const setHidden = (page, hidden) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'hidden', {value, configurable: true});
    Object.defineProperty(document, 'visibilityState', {
      value: value ? 'hidden' : 'visible',
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
