import {JAR_CORNER, JAR_HEIGHT, JAR_WIDTH, floorAt} from './jar';
import {LINK_LENGTH, WALL_GAP} from './pileSolver';
import {clamp, scatter} from '../numbers';

/** For each whole x, the y at which a circle dropped there comes to rest. */
export type Skyline = number[];

/** The centres of a note's two circles. */
export type Ends = [x1: number, y1: number, x2: number, y2: number];

const TRIES = 24;
/** Favours the middle, by this much height for each unit across, so that the pile forms a mound. */
const MOUND = 0.16;

export function bareSkyline(fill: number): Skyline {
  'worklet';
  const reach = JAR_CORNER - WALL_GAP;
  const skyline: Skyline = [];
  for (let x = 0; x <= JAR_WIDTH; x++) {
    const out = x - clamp(x, JAR_CORNER, JAR_WIDTH - JAR_CORNER);
    const onGlass =
      JAR_HEIGHT - JAR_CORNER + Math.sqrt(Math.max(0, reach ** 2 - out ** 2));
    skyline.push(Math.min(onGlass, floorAt(x, fill) - WALL_GAP));
  }
  return skyline;
}

/** How far a note could fall; negative where it is pressed in. */
export function roomUnder(skyline: Skyline, ends: Ends): number {
  'worklet';
  return Math.min(
    skyline[Math.round(ends[0])] - ends[1],
    skyline[Math.round(ends[2])] - ends[3],
  );
}

/** Later circles will rest `apart` from this note's. */
export function raiseSkyline(
  skyline: Skyline,
  ends: Ends,
  apart: number,
): void {
  'worklet';
  for (let end = 0; end < 4; end += 2) {
    const x = ends[end];
    const last = Math.min(JAR_WIDTH, x + apart);
    for (let at = Math.max(0, Math.ceil(x - apart)); at < last; at++) {
      const y = ends[end + 1] - Math.sqrt(apart * apart - (at - x) * (at - x));
      skyline[at] = y < skyline[at] ? y : skyline[at];
    }
  }
}

/** The best of a few places for one more note, lying along the slope there. */
export function lowPlace(skyline: Skyline, seed: number): Ends {
  'worklet';
  const half = LINK_LENGTH / 2;
  const middle = JAR_WIDTH / 2;
  let best: Ends = [0, 0, 0, 0];
  let bestDepth = -Infinity;
  for (let attempt = 0; attempt < TRIES; attempt++) {
    const aside = scatter(seed + attempt / TRIES) * (middle - WALL_GAP - 1);
    const x = clamp(
      middle + aside,
      WALL_GAP + half,
      JAR_WIDTH - WALL_GAP - half,
    );
    const slope = skyline[Math.round(x + half)] - skyline[Math.round(x - half)];
    const angle = Math.atan(slope / half / 1.3);
    const alongX = half * Math.cos(angle);
    const alongY = half * Math.sin(angle);
    const y = roomUnder(skyline, [x - alongX, -alongY, x + alongX, alongY]);
    const depth = y - MOUND * Math.abs(x - middle);
    if (depth > bestDepth) {
      bestDepth = depth;
      best = [x - alongX, y - alongY, x + alongX, y + alongY];
    }
  }
  // Some lie upside down.
  return seed % 4 === 3 ? [best[2], best[3], best[0], best[1]] : best;
}
