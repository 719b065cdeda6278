/** The inside of the jar, in its own units, with y down from the shoulder. */
export const JAR_WIDTH = 100;
export const JAR_HEIGHT = 132;
export const JAR_CORNER = 17;
export const GLASS_THICKNESS = 2.6;
export const MOUTH_Y = -14;

/** How many of the newest notes lie loose in the jar. */
export const JAR_NOTES = 60;

const HIGHEST_FILL = 40;
const HALF_FULL_AT = 250;
/** A fill this high has its full hills and hollows. */
const HILLY_FROM = 8;

/** Most of the rise comes in the first years of daily notes. It never takes the room that the loose ones need. */
export const fillHeight = (olderNotes: number): number =>
  (HIGHEST_FILL * olderNotes) / (olderNotes + HALF_FULL_AT);

/** From 0 for no fill to 1. */
export function hilliness(fill: number): number {
  'worklet';
  return Math.min(1, fill / HILLY_FROM);
}

/** The y on which the loose notes lie. */
export function floorAt(x: number, fill: number): number {
  'worklet';
  return JAR_HEIGHT - fill - 3 * hilliness(fill) * Math.cos(x / 7.6 - 0.5);
}
