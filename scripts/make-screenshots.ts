// Writes screenshots/ from the built browser app.
import {chromium} from '@playwright/test';
import {mkdirSync} from 'node:fs';
import {createServer} from 'node:http';
import sirv from 'sirv';
import {paperFigures} from '../__tests__/support/colours';
import {PHONE, launchOptions} from '../e2e/support/chromium';
import {tour} from '../e2e/support/tour';
import {picturePapers} from './picture-papers';

const PORT = 5187;
const SCREENS = {
  light: ['stickers', 'jar', 'week'],
  dark: ['jar', 'month'],
};

async function run() {
  mkdirSync('screenshots', {recursive: true});
  const server = createServer(sirv('dist')).listen(PORT, '127.0.0.1');
  const browser = await chromium.launch(launchOptions);
  const newPage = options =>
    browser.newPage({
      baseURL: `http://127.0.0.1:${PORT}`,
      viewport: PHONE,
      deviceScaleFactor: 1.5,
      ...options,
    });
  try {
    for (const [colorScheme, wanted] of Object.entries(SCREENS)) {
      const page = await newPage({colorScheme});
      await tour(
        page,
        screen =>
          wanted.includes(screen) &&
          page.screenshot({path: `screenshots/${screen}-${colorScheme}.png`}),
        {notes: 300},
      );
    }
    await picturePapers(newPage);
  } finally {
    await browser.close();
    server.close();
  }
  paperFigures().forEach(([measure, figure, floor]) =>
    console.log(`| ${measure} | ${figure.toFixed(2)} | ${floor} |`),
  );
}

run();
