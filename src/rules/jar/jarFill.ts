import {FOLD_SHAPES} from './foldShapes';
import {JAR_HEIGHT, JAR_WIDTH, fillHeight} from './jar';
import {scatter, sum} from '../numbers';

const PER_ROW = 11;
const ROW_HEIGHT = 4.4;

export interface FillPiece {
  paperColor: number;
  foldSeed: number;
  x: number;
  y: number;
  angle: number;
}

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

/** The packed pieces that stand for the older notes, given their number on each paper. */
export function fillPieces(olderPapers: number[]): FillPiece[] {
  const older = sum(olderPapers);
  if (older === 0) {
    return [];
  }
  const height = fillHeight(older);
  const rows = Math.ceil(height / ROW_HEIGHT);
  return sharePapers(olderPapers, Math.min(older, rows * PER_ROW))
    .map((paperColor, i) => ({paperColor, order: scatter(i)}))
    .sort((a, b) => a.order - b.order)
    .map(({paperColor}, i) => {
      const row = Math.floor(i / PER_ROW);
      const column = ((i * 4 + 5) % PER_ROW) + 0.25 + (row % 2) / 2;
      return {
        paperColor,
        foldSeed: Math.floor(scatter(i + 0.7) * FOLD_SHAPES.length),
        x: (column / PER_ROW) * JAR_WIDTH + scatter(i + 0.2),
        y: JAR_HEIGHT - 1.5 - (row / rows) * height + scatter(i + 0.4),
        angle: scatter(i + 0.6) * 0.9,
      };
    });
}
