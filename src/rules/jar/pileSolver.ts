import {JAR_CORNER, JAR_HEIGHT, JAR_WIDTH, floorAt} from './jar';

/** A note is two linked circles: note n has circles 2n and 2n + 1. */
export const CIRCLE_RADIUS = 3.95;
export const LINK_LENGTH = 6;
/** Half the height of the flattest shapes, which overhang their circles. */
export const WALL_GAP = 5.2;

export const STEP_SECONDS = 1 / 60;
const SUBSTEPS = 3;
export const SUBSTEP_SECONDS = STEP_SECONDS / SUBSTEPS;

/** Per substep, in jar units. */
const FALL = 900 * SUBSTEP_SECONDS ** 2;
const TOP_SPEED = 2;
const HARDEST_PUSH = 0.45;
const FRICTION = 0.32;
const WALL_FRICTION = 0.3;
/** Circles this near may touch before the step ends. */
const NEAR = 2 * CIRCLE_RADIUS + 2;

/** Position-based: a circle's speed is the way from its last place. */
export interface Circles {
  x: number[];
  y: number[];
  lastX: number[];
  lastY: number[];
  gravityX: number;
  gravityY: number;
  /** The height of the fill under them. */
  fill: number;
}

/** A flat list of circle pairs from different notes. */
function nearPairs(x: number[], y: number[]): number[] {
  'worklet';
  const pairs: number[] = [];
  const near = NEAR;
  const reach = near + 2 * LINK_LENGTH;
  const count = x.length;
  for (let a = 0; a < count; a += 2) {
    const ax = x[a];
    const ay = y[a];
    for (let b = a + 2; b < count; b += 2) {
      const apartY = y[b] - ay;
      if (apartY > reach || apartY < -reach) {
        continue;
      }
      const apartX = x[b] - ax;
      if (apartX * apartX + apartY * apartY > reach * reach) {
        continue;
      }
      for (let i = a; i < a + 2; i++) {
        for (let j = b; j < b + 2; j++) {
          const dx = x[j] - x[i];
          const dy = y[j] - y[i];
          if (dx * dx + dy * dy < near * near) {
            pairs.push(i, j);
          }
        }
      }
    }
  }
  return pairs;
}

function coast(circles: Circles, drag: number): void {
  'worklet';
  const {x, y, lastX, lastY} = circles;
  const fallX = circles.gravityX * FALL;
  const fallY = circles.gravityY * FALL;
  const top = TOP_SPEED;
  for (let i = 0; i < x.length; i++) {
    const speedX = (x[i] - lastX[i]) * drag + fallX;
    const speedY = (y[i] - lastY[i]) * drag + fallY;
    const squared = speedX * speedX + speedY * speedY;
    const limit = squared > top * top ? top / Math.sqrt(squared) : 1;
    x[i] = (lastX[i] = x[i]) + speedX * limit;
    y[i] = (lastY[i] = y[i]) + speedY * limit;
  }
}

function separate({x, y, lastX, lastY}: Circles, pairs: number[]): void {
  'worklet';
  const touching = 2 * CIRCLE_RADIUS;
  const hardest = HARDEST_PUSH;
  const friction = FRICTION;
  for (let p = 0; p < pairs.length; p += 2) {
    const i = pairs[p];
    const j = pairs[p + 1];
    const dx = x[j] - x[i];
    const dy = y[j] - y[i];
    const squared = dx * dx + dy * dy;
    if (squared >= touching * touching || squared === 0) {
      continue;
    }
    const distance = Math.sqrt(squared);
    const nx = dx / distance;
    const ny = dy / distance;
    const overlap = (touching - distance) / 2;
    const push = overlap < hardest ? overlap : hardest;
    const slip =
      ((y[j] - lastY[j] - y[i] + lastY[i]) * nx -
        (x[j] - lastX[j] - x[i] + lastX[i]) * ny) /
      2;
    const grip = push * friction;
    const held = slip > grip ? grip : slip < -grip ? -grip : slip;
    const moveX = nx * push + ny * held;
    const moveY = ny * push - nx * held;
    x[i] -= moveX;
    y[i] -= moveY;
    x[j] += moveX;
    y[j] += moveY;
  }
}

function link({x, y}: Circles): void {
  'worklet';
  for (let i = 0; i < x.length; i += 2) {
    const dx = x[i + 1] - x[i];
    const dy = y[i + 1] - y[i];
    const pull = 0.5 - LINK_LENGTH / 2 / (Math.sqrt(dx * dx + dy * dy) || 1);
    x[i] += dx * pull;
    y[i] += dy * pull;
    x[i + 1] -= dx * pull;
    y[i + 1] -= dy * pull;
  }
}

/** Runs last in a substep, so that no force can leave a circle outside. */
function confine({x, y, lastX, lastY, fill}: Circles): void {
  'worklet';
  const corner = JAR_CORNER;
  const right = JAR_WIDTH - corner;
  const bottom = JAR_HEIGHT - corner;
  const reach = corner - WALL_GAP;
  const nearFloor = JAR_HEIGHT - fill - 2 * WALL_GAP;
  for (let i = 0; i < x.length; i++) {
    const wasX = x[i];
    const wasY = y[i];
    const onFloor =
      wasY > nearFloor ? Math.min(wasY, floorAt(wasX, fill) - WALL_GAP) : wasY;
    const outX =
      wasX < corner ? wasX - corner : wasX > right ? wasX - right : 0;
    const outY =
      onFloor < corner
        ? onFloor - corner
        : onFloor > bottom
        ? onFloor - bottom
        : 0;
    const squared = outX * outX + outY * outY;
    if (squared <= reach * reach && onFloor === wasY) {
      continue;
    }
    const back = squared > reach * reach ? 1 - reach / Math.sqrt(squared) : 0;
    x[i] = wasX - outX * back;
    y[i] = onFloor - outY * back;
    // The wall takes speed in proportion to how hard it was pressed.
    const pressed = Math.abs(x[i] - wasX) + Math.abs(y[i] - wasY);
    const speedX = x[i] - lastX[i];
    const speedY = y[i] - lastY[i];
    const speed = Math.sqrt(speedX * speedX + speedY * speedY) || 1;
    const slowed = Math.min(1, (pressed * WALL_FRICTION) / speed);
    lastX[i] += speedX * slowed;
    lastY[i] += speedY * slowed;
  }
}

/** Advances one step, keeping `drag` of each speed per substep. */
export function solveStep(circles: Circles, drag: number): void {
  'worklet';
  const pairs = nearPairs(circles.x, circles.y);
  for (let substep = 0; substep < SUBSTEPS; substep++) {
    coast(circles, drag);
    separate(circles, pairs);
    link(circles);
    confine(circles);
  }
}
