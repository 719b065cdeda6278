import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  process.env.PATH.split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

/** CHROMIUM, else the one on PATH, else Playwright's own. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? onPath(),
  // WebGL in software, for machines without a GPU.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
};

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 360, height: 640};
