import {Platform} from 'react-native';
import {
  accelerometer as sensor,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import type {Motion} from '../types/device';

// Android drops samples that come early, so asking for 30 Hz would give less.
const INTERVAL_MS = 16;
const STANDARD_GRAVITY = 9.80665;

export const accelerometer: Motion = {
  watch(onSample) {
    // iOS reports the pull, in g; Android the push against it, in m/s².
    const oneG = Platform.OS === 'android' ? -STANDARD_GRAVITY : 1;
    setUpdateIntervalForType('accelerometer', INTERVAL_MS);
    const subscription = sensor.subscribe({
      next: ({x, y, z}) => onSample({x: x / oneG, y: y / oneG, z: z / oneG}),
      // The only error is "no sensor", which leaves the jar still.
      error: () => {},
    });
    return () => subscription.unsubscribe();
  },
};
