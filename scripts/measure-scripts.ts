// Writes how wide Chromium sets the scripts whose letters often pass an em, in thousandths of one.
// It needs their Noto Sans fonts, as in Debian's fonts-noto-core.
import {chromium} from '@playwright/test';
import {writeFileSync} from 'node:fs';
import {groupedByWidth} from '../__tests__/support/fontFiles';
import {launchOptions} from '../e2e/support/chromium';

/** Each script's first code point, and the sign that joins two of its consonants. */
const SCRIPTS = {
  Tamil: [0x0b80, '\u0bcd'],
  Telugu: [0x0c00, '\u0c4d'],
  Malayalam: [0x0d00, '\u0d4d'],
};

/** The source text of a function for the page. A pair's width is what it adds to its parts'. */
const MEASURE = `([name, [first, joiner]]) => {
  const context = document.createElement('canvas').getContext('2d');
  context.font = '1000px "Noto Sans ' + name + '"';
  const width = text => context.measureText(text).width;
  const all = Array.from({length: 128}, (_, i) => String.fromCharCode(first + i));
  const letters = all.filter(each => /[\\p{L}\\p{N}]/u.test(each));
  const consonants = letters.filter(each => each.charCodeAt(0) - first > 0x14 && each < joiner);
  const signs = all.filter(each => /\\p{M}/u.test(each));
  const added = sign => consonants.map(each => width(each + sign) - width(each)).sort((a, b) => a - b)[consonants.length >> 1];
  const advances = new Map([...letters.map(each => [each, width(each)]), ...signs.map(sign => [sign, added(sign)])]);
  const beyondParts = text => [...text].reduce((rest, each) => rest - (advances.get(each) ?? 0), width(text));
  const pairs = consonants.flatMap(one => [
    ...signs.map(sign => [one + sign, beyondParts(one + sign)]),
    ...[...consonants, '\\u200d'].map(other => [one + other, beyondParts(one + joiner + other) - beyondParts(one + joiner)]),
  ]);
  return {advances: [...advances], pairs};
}`;

/** Rounded down, since a note that is whole must never be shrunk. */
const inSteps = (entries, step) =>
  entries.map(([text, width]) => [
    text,
    step * Math.floor(width / step + 0.05),
  ]);

async function run() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  const measured = await page.evaluate(
    `${JSON.stringify(Object.entries(SCRIPTS))}.map(${MEASURE})`,
  );
  await browser.close();
  const all = (table, step) =>
    inSteps(
      measured.flatMap(each => each[table]),
      step,
    );
  const widths = {
    advances: groupedByWidth(all('advances', 2)),
    kerning: groupedByWidth(all('pairs', 10).filter(([, change]) => change)),
  };
  writeFileSync(
    'src/assets/scriptWidths.json',
    `${JSON.stringify(widths, null, 1)}\n`,
  );
}

run();
