import type {Haptics} from '../types/device';

const TAP_MILLISECONDS = 10;

export const haptics: Haptics = {
  tap() {
    navigator.vibrate?.(TAP_MILLISECONDS);
  },
};
