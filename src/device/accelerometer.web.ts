import type {Motion} from '../types/device';

/** Browsers report the push against gravity, in m/s². */
const ONE_G = -9.80665;

export const accelerometer: Motion = {
  watch(onSample) {
    function onMotion(event: DeviceMotionEvent): void {
      const {x, y, z} = event.accelerationIncludingGravity ?? {};
      // A computer without a sensor sends one event of nulls.
      if (
        typeof x === 'number' &&
        typeof y === 'number' &&
        typeof z === 'number'
      ) {
        onSample({x: x / ONE_G, y: y / ONE_G, z: z / ONE_G});
      }
    }
    window.addEventListener('devicemotion', onMotion);
    return () => window.removeEventListener('devicemotion', onMotion);
  },
};
