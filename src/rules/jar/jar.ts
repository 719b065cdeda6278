/** The inside of the jar, in its own units, with y down from the shoulder. */
export const JAR_WIDTH = 100;
export const JAR_HEIGHT = 132;
export const JAR_CORNER = 17;
export const GLASS_THICKNESS = 2.6;
export const MOUTH_Y = -14;

/** How many of the newest notes lie loose in the jar. */
export const JAR_NOTES = 60;

const HIGHEST_FILL = 38;
/** A fill this high has its full hills and hollows. */
const HILLY_FROM = 8;

/** Each fourfold of older notes raises the fill alike, until the loose ones need the room. */
export const fillHeight = (olderNotes: number): number =>
  Math.min(HIGHEST_FILL, 7 * Math.log(1 + olderNotes / 76));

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
