import type {Acceleration} from '../../types/device';

const THRESHOLD_G = 1.8;
const WINDOW = 300;
const COOLDOWN = 1500;

/** Feed it every sample with its time in milliseconds; it answers true once per shake. */
export function createShakeDetector(): (
  sample: Acceleration,
  time: number,
) => boolean {
  let lastStrong = -Infinity;
  let lastShake = -Infinity;
  return ({x, y, z}, time) => {
    if (Math.hypot(x, y, z) <= THRESHOLD_G || time - lastShake < COOLDOWN) {
      return false;
    }
    const isSecond = time - lastStrong <= WINDOW;
    lastStrong = time;
    if (isSecond) {
      lastShake = time;
    }
    return isSecond;
  };
}
