import {Skia} from '@shopify/react-native-skia';
import type {SkImage} from '@shopify/react-native-skia';
import {paintPath} from '../../components/paintPath';
import {
  FOLD_EDGE_WIDTH,
  FOLD_SHAPES,
  polygonPath,
  shapeIndexOf,
} from '../../rules/jar/foldShapes';
import type {Pose} from '../../rules/jar/pile';
import {PAPERS} from '../../theme/papers';
import type {IndexEntry} from '../../types/diary';

/** Pixels per jar unit: as sharp as the jar is on a 3× screen. */
const DENSITY = 10;
const CELL_WIDTH = 224;
const CELL_HEIGHT = 160;
const SHAPES = FOLD_SHAPES.length;

type Four = [number, number, number, number];

/** One number for a paper and a fold shape: its cell on the sprite sheet. */
export const lookOf = (
  note: Pick<IndexEntry, 'paperColor' | 'foldSeed'>,
): number => note.paperColor * SHAPES + shapeIndexOf(note.foldSeed);

export function spriteBox(look: number): Four {
  'worklet';
  return [
    (look % SHAPES) * CELL_WIDTH,
    Math.floor(look / SHAPES) * CELL_HEIGHT,
    CELL_WIDTH,
    CELL_HEIGHT,
  ];
}

/** The rotation, scale and move that put a sprite's centre on a pose. */
export function spritePlacement({x, y, cos, sin}: Pose, size: number): Four {
  'worklet';
  const scaledCos = (cos * size) / DENSITY;
  const scaledSin = (sin * size) / DENSITY;
  return [
    scaledCos,
    scaledSin,
    x - (scaledCos * CELL_WIDTH - scaledSin * CELL_HEIGHT) / 2,
    y - (scaledSin * CELL_WIDTH + scaledCos * CELL_HEIGHT) / 2,
  ];
}

function drawSprites(): SkImage {
  const surface = Skia.Surface.Make(
    SHAPES * CELL_WIDTH,
    PAPERS.length * CELL_HEIGHT,
  )!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  PAPERS.forEach((paper, row) =>
    FOLD_SHAPES.forEach((shape, column) => {
      const outline = polygonPath(shape.outline);
      const flap = polygonPath(shape.flap);
      canvas.save();
      canvas.translate((column + 0.5) * CELL_WIDTH, (row + 0.5) * CELL_HEIGHT);
      canvas.scale(DENSITY, DENSITY);
      paintPath(canvas, outline, {color: paper.sheet});
      paintPath(canvas, outline, {
        color: paper.edge,
        lineWidth: FOLD_EDGE_WIDTH,
      });
      paintPath(canvas, flap, {color: paper.fold});
      paintPath(canvas, flap, {color: paper.edge, lineWidth: FOLD_EDGE_WIDTH});
      canvas.restore();
    }),
  );
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

let sprites: SkImage | undefined;

/** Every shape on every paper, drawn once, so that a frame of the jar is one draw call. */
export const noteSprites = (): SkImage => (sprites ??= drawSprites());
