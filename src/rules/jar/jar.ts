/** The inside of the jar, in its own units, with y down from the shoulder. */
export const JAR_WIDTH = 100;
export const JAR_HEIGHT = 132;
export const JAR_CORNER = 17;
export const GLASS_THICKNESS = 2.6;

/** How many of the newest notes lie loose in the jar. */
export const JAR_NOTES = 60;

const HIGHEST_FILL = 34;

/** The fill under the loose notes grows with the older ones, and levels off so that those always fit. */
export const fillHeight = (olderNotes: number): number =>
  Math.min(
    0.35 * olderNotes,
    6 + ((HIGHEST_FILL - 6) * olderNotes) / (olderNotes + 450),
  );
