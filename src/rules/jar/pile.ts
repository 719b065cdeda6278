import {DROP_POINT} from './foldMotion';
import {JAR_HEIGHT, JAR_NOTES, JAR_WIDTH} from './jar';
import {clamp, scatter} from '../numbers';
import {LINK_LENGTH, SUBSTEP_SECONDS, solveStep} from './pileSolver';
import type {Circles} from './pileSolver';
import type {Vector} from './tilt';

/** Speeds are in jar units a second. */
const DROP_SPEED = 260;
const RATTLE_SPEED = 70;
const RESTING_SPEED = 2.5;
const STEPS_TO_REST = 8;
/** Left alone, the pile moves freely at first and is then calmed, so it always comes to rest. */
const FREE_STEPS = 50;
const LAST_STEP = 200;
const START_RISE = 1.42;
/** Enough for every note to land; the last creep isn't worth a slower launch. */
const SETTLING_STEPS = 60;

export interface Pile extends Circles {
  /** What each note looks like, oldest first. The solver doesn't read it. */
  looks: number[];
  stepsAwake: number;
  stepsStill: number;
}

export interface Pose extends Vector {
  cos: number;
  sin: number;
}

export function isResting(pile: Pile): boolean {
  'worklet';
  return pile.stepsStill >= STEPS_TO_REST || pile.stepsAwake >= LAST_STEP;
}

function wake(pile: Pile): void {
  'worklet';
  pile.stepsAwake = 0;
  pile.stepsStill = 0;
}

export function stepPile(pile: Pile): void {
  'worklet';
  const calm = clamp((pile.stepsAwake++ - FREE_STEPS) / FREE_STEPS, 0, 1);
  solveStep(pile, 0.994 - 0.12 * calm);
  const {x, y, lastX, lastY} = pile;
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

function addNote(
  pile: Pile,
  look: number,
  place: Vector & {angle: number},
  fallSpeed: number,
): void {
  'worklet';
  pile.looks.push(look);
  for (const end of [-LINK_LENGTH / 2, LINK_LENGTH / 2]) {
    const x = place.x + end * Math.cos(place.angle);
    const y = place.y + end * Math.sin(place.angle);
    pile.x.push(x);
    pile.y.push(y);
    pile.lastX.push(x);
    pile.lastY.push(y - fallSpeed * SUBSTEP_SECONDS);
  }
}

/** The notes at rest on a fill of the given height, the oldest lowest. */
export function settledPile(looks: number[], fill: number): Pile {
  const pile: Pile = {
    looks: [],
    x: [],
    y: [],
    lastX: [],
    lastY: [],
    gravityX: 0,
    gravityY: 1,
    floor: JAR_HEIGHT - fill,
    stepsAwake: FREE_STEPS / 2,
    stepsStill: 0,
  };
  looks.forEach((look, n) => {
    const seed = n + look / 64;
    // The golden ratio spreads notes evenly from the middle, with no columns.
    const across = ((0.5 + n * 0.618) % 1) - 0.5;
    const place = {
      x:
        JAR_WIDTH / 2 +
        across * Math.min(84, 30 + 4 * looks.length) +
        scatter(seed) * 2,
      y: pile.floor - 8 - n * START_RISE,
      angle: (scatter(seed + 0.6) * Math.PI) / 2,
    };
    addNote(pile, look, place, 0);
  });
  for (let step = 0; step < SETTLING_STEPS && !isResting(pile); step++) {
    stepPile(pile);
  }
  pile.stepsAwake = LAST_STEP;
  return pile;
}

/** A newly folded note falls in. In a full jar the oldest joins the fill. */
export function dropNote(pile: Pile, look: number, fill: number): void {
  'worklet';
  if (pile.looks.length >= JAR_NOTES) {
    pile.looks.shift();
    for (const list of [pile.x, pile.y, pile.lastX, pile.lastY]) {
      list.splice(0, 2);
    }
  }
  pile.floor = JAR_HEIGHT - fill;
  addNote(pile, look, DROP_POINT, DROP_SPEED);
  // A slight drift, or notes would stack in a tower under the mouth.
  const drift = scatter(pile.looks.length + look / 64) * 0.3;
  pile.lastX[pile.x.length - 1] += drift;
  pile.lastX[pile.x.length - 2] += drift;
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

export function poseOf({x, y}: Circles, note: number): Pose {
  'worklet';
  const i = 2 * note;
  const angle = Math.atan2(y[i + 1] - y[i], x[i + 1] - x[i]);
  return {
    x: (x[i] + x[i + 1]) / 2,
    y: (y[i] + y[i + 1]) / 2,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
  };
}
