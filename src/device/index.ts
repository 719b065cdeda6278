import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import throttle from 'lodash.throttle';
import type {Device, Motion} from '../types/device';
import {accelerometer} from './accelerometer';
import {biometric} from './biometric';
import {claimStorage} from './claimStorage';
import {readClock} from './clock';
import {cryptography} from './cryptography';
import {files} from './files';
import {guardField} from './guardField';
import {readDateConventions} from './dateConventions';
import {haptics} from './haptics';
import {holdFocus} from './holdFocus';
import {restoreFocus, watchPadKeys} from './keyboard';
import {offerBack} from './offerBack';
import {setSwitcherCover} from './switcherCover';
import {systemLanguages} from './systemLanguages';

const DATABASE = 'diary';
const SAMPLE_INTERVAL = 1000 / 30;

const motion: Motion = {
  watch(onSample) {
    const thinned = throttle(onSample, SAMPLE_INTERVAL);
    const stop = accelerometer.watch(thinned);
    return () => {
      stop();
      thinned.cancel();
    };
  },
};

export const createDevice = (): Device => ({
  storage: createAsyncStorage(DATABASE),
  claimStorage,
  readClock,
  readDateConventions,
  motion,
  haptics,
  biometric,
  cryptography,
  files,
  holdFocus,
  restoreFocus,
  watchPadKeys,
  offerBack,
  setSwitcherCover,
  systemLanguages,
  guardField,
});
