import {DROP_POINT} from './foldMotion';
import {JAR_NOTES} from './jar';
import {keepInsideGlass} from './notePose';
import type {Pose} from './notePose';
import {
  LINK_LENGTH,
  STEP_SECONDS,
  SUBSTEP_SECONDS,
  solveStep,
} from './pileSolver';
import type {Circles} from './pileSolver';
import type {Vector} from './tilt';
import {clamp, mix, scatter} from '../numbers';

/** Speeds are in jar units a second. */
const DROP_SPEED = 300;
const RATTLE_SPEED = 70;
const RESTING_SPEED = 2.5;
const STEPS_TO_REST = 8;
/** Left alone, the pile moves freely at first and is then calmed, so it always comes to rest. */
const FREE_STEPS = 50;
const LAST_STEP = 200;
/** After a stall the pile slows down rather than make the next frame later still. */
const MOST_STEPS_A_FRAME = 3;

export interface LooseNote {
  id: string;
  spriteIndex: number;
}

export interface Pile extends Circles {
  /** Oldest first. */
  notes: LooseNote[];
  /** Where the circles were one step ago. */
  fromX: number[];
  fromY: number[];
  /** How much of the last step lies in the future, from 0 to 1. The screen draws the circles that far back. */
  ahead: number;
  stepsAwake: number;
  stepsStill: number;
}

export function isResting(pile: Pile): boolean {
  'worklet';
  return pile.stepsStill >= STEPS_TO_REST || pile.stepsAwake >= LAST_STEP;
}

export const emptyPile = (): Pile => ({
  notes: [],
  x: [],
  y: [],
  lastX: [],
  lastY: [],
  fromX: [],
  fromY: [],
  ahead: 0,
  gravityX: 0,
  gravityY: 1,
  fill: 0,
  stepsAwake: LAST_STEP,
  stepsStill: 0,
});

function wake(pile: Pile): void {
  'worklet';
  pile.stepsAwake = 0;
  pile.stepsStill = 0;
}

export function stepPile(pile: Pile): void {
  'worklet';
  const {x, y, lastX, lastY} = pile;
  pile.fromX = x.slice();
  pile.fromY = y.slice();
  const calm = clamp((pile.stepsAwake++ - FREE_STEPS) / FREE_STEPS, 0, 1);
  solveStep(pile, 0.994 - 0.12 * calm);
  const still = (RESTING_SPEED * SUBSTEP_SECONDS) ** 2;
  let i = 0;
  while (
    i < x.length &&
    (x[i] - lastX[i]) ** 2 + (y[i] - lastY[i]) ** 2 < still
  ) {
    i++;
  }
  pile.stepsStill = i === x.length ? pile.stepsStill + 1 : 0;
}

/** Steps are fixed and a frame falls between two, so motion is even at any refresh rate. */
export function advancePile(pile: Pile, seconds: number): void {
  'worklet';
  pile.ahead -= clamp(seconds / STEP_SECONDS, 0, MOST_STEPS_A_FRAME);
  for (; pile.ahead < 0; pile.ahead++) {
    stepPile(pile);
  }
}

/** A newly folded note falls in. In a full jar the oldest joins the fill. */
export function dropNote(pile: Pile, note: LooseNote, fill: number): void {
  'worklet';
  const {x, y, lastX, lastY, fromX, fromY} = pile;
  if (pile.notes.length >= JAR_NOTES) {
    pile.notes.shift();
    [x, y, lastX, lastY, fromX, fromY].forEach(list => list.splice(0, 2));
  }
  pile.notes.push(note);
  pile.fill = fill;
  // A slight drift, or notes would stack in a tower under the mouth.
  const drift = scatter(pile.notes.length + note.spriteIndex / 64) * 0.3;
  for (const end of [-LINK_LENGTH / 2, LINK_LENGTH / 2]) {
    const endX = DROP_POINT.x + end * Math.cos(DROP_POINT.angle);
    const endY = DROP_POINT.y + end * Math.sin(DROP_POINT.angle);
    x.push(endX);
    y.push(endY);
    fromX.push(endX);
    fromY.push(endY);
    lastX.push(endX + drift);
    lastY.push(endY - DROP_SPEED * SUBSTEP_SECONDS);
  }
  wake(pile);
}

export function tiltPile(pile: Pile, gravity: Vector): void {
  'worklet';
  if (gravity.x !== pile.gravityX || gravity.y !== pile.gravityY) {
    pile.gravityX = gravity.x;
    pile.gravityY = gravity.y;
    wake(pile);
  }
}

/** Throws the notes with the jolt and a little up, each in its own way. */
export function rattlePile(pile: Pile, jolt: Vector): void {
  'worklet';
  const kick = RATTLE_SPEED * SUBSTEP_SECONDS;
  const alongX = clamp(jolt.x, -2, 2) - pile.gravityX * 1.5;
  const alongY = clamp(jolt.y, -2, 2) - pile.gravityY * 1.5;
  for (let i = 0; i < pile.x.length; i++) {
    pile.lastX[i] -= kick * (alongX + scatter(pile.x[i]));
    pile.lastY[i] -= kick * (alongY + scatter(pile.y[i] + i));
  }
  wake(pile);
}

/** How each note lies on the screen now. */
export function posesOf({notes, x, y, fromX, fromY, ahead}: Pile): Pose[] {
  'worklet';
  return notes.map(({spriteIndex}, note) => {
    const i = 2 * note;
    const tailX = mix(x[i], fromX[i], ahead);
    const tailY = mix(y[i], fromY[i], ahead);
    const alongX = mix(x[i + 1], fromX[i + 1], ahead) - tailX;
    const alongY = mix(y[i + 1], fromY[i + 1], ahead) - tailY;
    const angle = Math.atan2(alongY, alongX);
    const pose = {
      x: tailX + alongX / 2,
      y: tailY + alongY / 2,
      cos: Math.cos(angle),
      sin: Math.sin(angle),
      size: 1,
    };
    return keepInsideGlass(pose, spriteIndex);
  });
}
