import {MOUTH_Y} from './jar';
import {mix} from '../numbers';

export const LID = {x: 10, y: MOUTH_Y - 10, width: 80, height: 12};

/** The room that the screen keeps free above the shut lid, and beside the jar's inside. */
export const HEADROOM = 5;
export const SIDE_ROOM = 10;

export interface LidPose {
  /** Of its centre, from its seat. */
  x: number;
  y: number;
  angle: number;
  size: number;
  /** Half the height of its round underside, which shows as it tips back. */
  underside: number;
}

/**
 * There is no room above the jar, so `aside` tips the lid back and down over the shoulder,
 * while its left end slides along the mouth. `lifted` only sets it ajar.
 */
export function lidPose(aside: number, lifted: number): LidPose {
  'worklet';
  const swung = 1 - (1 - aside) ** 1.5;
  const angle = 0.98 * swung;
  const size = mix(1, 0.7, swung);
  const half = (size * LID.width) / 2;
  const ajar = lifted * (1 - aside);
  return {
    x: 60 * aside + half * Math.cos(angle) - LID.width / 2,
    y: half * Math.sin(angle) - 1.8 * Math.min(1, 6 * aside) - 2.5 * ajar,
    angle: angle + 0.05 * ajar,
    size,
    underside: 9 * aside,
  };
}
