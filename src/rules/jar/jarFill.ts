import {FOLD_SHAPES, spriteIndexOf} from './foldShapes';
import {JAR_HEIGHT, JAR_WIDTH, fillHeight, floorAt, hilliness} from './jar';
import {keepInsideGlass} from './notePose';
import type {Pose} from './notePose';
import {clamp, mix, scatter, sum} from '../numbers';

const PER_ROW = 14;
const ROW_HEIGHT = 3.9;
const ROWS = 15;
/** Pieces shrink with depth, so that the loose notes pass into the fill with no seam. */
const TOP_SIZE = 0.8;
const DEEP_SIZE = 0.56;
const DEEP_FROM = 26;

export interface FillPiece {
  spriteIndex: number;
  pose: Pose;
}

interface Spot {
  seed: number;
  x: number;
  y: number;
}

/** Fixed, bottom row first, so that one more note doesn't rearrange the fill. */
const SPOTS: Spot[] = Array.from({length: ROWS * PER_ROW}, (_, seed) => {
  const row = Math.floor(seed / PER_ROW);
  const column = ((seed * 5 + 6) % PER_ROW) + 0.25 + (row % 2) / 2;
  return {
    seed,
    x: (column / PER_ROW) * JAR_WIDTH + 1.4 * scatter(seed + 0.2),
    y: JAR_HEIGHT - 2 - row * ROW_HEIGHT + 1.2 * scatter(seed + 0.4),
  };
});

/** The fill's own top, which rises behind the loose notes. */
const topAt = (x: number, fill: number): number =>
  floorAt(x, fill) - 3.5 - hilliness(fill) * (2 + 3 * Math.sin(x / 19 + 0.2));

/** A paper for each piece, in proportion to the notes on each. */
function sharePapers(papers: number[], pieces: number): number[] {
  const total = sum(papers);
  let passed = 0;
  return papers.flatMap((count, paper) => {
    const from = Math.round((passed / total) * pieces);
    passed += count;
    const to = Math.round((passed / total) * pieces);
    return new Array<number>(to - from).fill(paper);
  });
}

/** The packed pieces that stand for the older notes, back to front, given their number on each paper. */
export function fillPieces(olderPapers: number[]): FillPiece[] {
  const older = sum(olderPapers);
  if (older === 0) {
    return [];
  }
  const fill = fillHeight(older);
  const spots = SPOTS.filter(({x, y}) => y > topAt(x, fill))
    .slice(0, older)
    .sort((a, b) => scatter(a.seed) - scatter(b.seed));
  const papers = sharePapers(olderPapers, spots.length);
  return spots
    .map(({seed, x, y}, i) => {
      const foldSeed = Math.floor(scatter(seed + 0.7) * FOLD_SHAPES.length);
      const spriteIndex = spriteIndexOf({paperColor: papers[i], foldSeed});
      const angle = scatter(seed + 0.6) * 1.2;
      const depth = clamp((y - topAt(x, fill)) / DEEP_FROM, 0, 1);
      const size = mix(TOP_SIZE, DEEP_SIZE, depth);
      const pose = {x, y, cos: Math.cos(angle), sin: Math.sin(angle), size};
      return {
        spriteIndex,
        pose: keepInsideGlass(pose, spriteIndex),
        layer: 5 * scatter(seed + 0.9) - y,
      };
    })
    .sort((a, b) => a.layer - b.layer);
}
