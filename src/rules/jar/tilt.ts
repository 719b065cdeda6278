import type {Acceleration} from '../../types/device';
import {mix} from '../numbers';

/** In the jar's terms: x to the right, y down the screen. */
export interface Vector {
  x: number;
  y: number;
}

export interface TiltReading {
  /** The new direction of gravity; absent while it stays within sensor noise. */
  gravity?: Vector;
  /** A sharp move, in g. */
  jolt?: Vector;
}

export const DOWN: Vector = {x: 0, y: 1};

const SMOOTHING = 0.25;
const SMALLEST_TURN = 0.07;
/** A phone on a table would leave the notes afloat, so its back counts partly as down. */
const FLAT_PULL = 0.5;
const SMALLEST_PULL = 0.15;
const JOLT_G = 0.7;
const JOLT_INTERVAL = 180;

/** Turns samples into the few changes that the jar has to act on. */
export function createTiltReader(): (
  sample: Acceleration,
  time: number,
) => TiltReading {
  let steady: Acceleration | null = null;
  let gravity = DOWN;
  let lastJolt = -Infinity;
  return (sample, time) => {
    const reading: TiltReading = {};
    if (!Number.isFinite(sample.x + sample.y + sample.z)) {
      return reading;
    }
    steady ??= sample;
    const jolt = {x: sample.x - steady.x, y: steady.y - sample.y};
    const isSharp = Math.hypot(jolt.x, jolt.y, sample.z - steady.z) > JOLT_G;
    if (isSharp && time - lastJolt >= JOLT_INTERVAL) {
      lastJolt = time;
      reading.jolt = jolt;
    }
    steady = {
      x: mix(steady.x, sample.x, SMOOTHING),
      y: mix(steady.y, sample.y, SMOOTHING),
      z: mix(steady.z, sample.z, SMOOTHING),
    };
    const down = FLAT_PULL * Math.abs(steady.z) - steady.y;
    const pull = Math.hypot(steady.x, down);
    const next = {x: steady.x / pull, y: down / pull};
    const turn = Math.hypot(next.x - gravity.x, next.y - gravity.y);
    // A weak pull has a noisy direction, so it has to turn further to count.
    if (pull > SMALLEST_PULL && turn * Math.min(pull, 1) > SMALLEST_TURN) {
      gravity = next;
      reading.gravity = next;
    }
    return reading;
  };
}
