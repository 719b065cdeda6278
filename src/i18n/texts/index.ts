import type {Language} from '../../types/settings';
import {backup} from './backup';
import {browsing} from './browsing';
import {editor} from './editor';
import {general} from './general';
import {jar} from './jar';
import {lock} from './lock';
import {sheet} from './sheet';
import {storage} from './storage';

export const textsIn = <Chosen extends Language>(language: Chosen) => ({
  ...backup[language],
  ...browsing[language],
  ...editor[language],
  ...general[language],
  ...jar[language],
  ...lock[language],
  ...sheet[language],
  ...storage[language],
});

export type English = ReturnType<typeof textsIn<'en'>>;
