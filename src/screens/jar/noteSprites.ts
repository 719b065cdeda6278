import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from '@shopify/react-native-skia';
import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import {paintPath} from '../../components/paintPath';
import {
  FOLD_EDGE_WIDTH,
  FOLD_SHAPES,
  polygonPath,
} from '../../rules/jar/foldShapes';
import type {Pose} from '../../rules/jar/notePose';
import {PAPERS} from '../../theme/papers';
import {PAPER_SHADOW} from '../../theme/tokens';

/** Pixels per jar unit: as sharp as the jar is on a 3× screen. */
const DENSITY = 10;
const CELL_WIDTH = 240;
const CELL_HEIGHT = 176;
const SHAPES = FOLD_SHAPES.length;
/** A row for each paper, then one of shadows. */
const SHADOW_ROW = PAPERS.length;
const SHADOW_BLUR = 0.7;
export const SHADOW_DROP = 0.9;

export const SPRITE_SAMPLING = {
  filter: FilterMode.Linear,
  mipmap: MipmapMode.Nearest,
};

type Four = [number, number, number, number];

/** A cell of the sprite sheet, and the rotation, scale and move that put it in the jar. */
export interface Sprite {
  box: Four;
  placement: Four;
}

export const NO_SPRITE: Sprite = {box: [0, 0, 0, 0], placement: [0, 0, 0, 0]};

/** Half the width and height of each shape. Drawing only that much of a cell saves half the pixels. */
const EXTENTS = FOLD_SHAPES.map(({outline}) =>
  [0, 1].map(axis =>
    Math.max(...outline.map(corner => Math.abs(corner[axis]))),
  ),
);

function spriteOf(
  cell: number,
  margin: number,
  pose: Pose,
  drop: number,
): Sprite {
  'worklet';
  const extent = EXTENTS[cell % SHAPES];
  const halfWidth = (extent[0] + margin) * DENSITY;
  const halfHeight = (extent[1] + margin) * DENSITY;
  const cos = (pose.cos * pose.size) / DENSITY;
  const sin = (pose.sin * pose.size) / DENSITY;
  return {
    box: [
      ((cell % SHAPES) + 0.5) * CELL_WIDTH - halfWidth,
      (Math.floor(cell / SHAPES) + 0.5) * CELL_HEIGHT - halfHeight,
      2 * halfWidth,
      2 * halfHeight,
    ],
    placement: [
      cos,
      sin,
      pose.x - cos * halfWidth + sin * halfHeight,
      pose.y - sin * halfWidth - cos * halfHeight + drop * pose.size,
    ],
  };
}

/** A note's shadow and the note. They are two, so that the shadow falls down however the note is turned. */
export function spritesOf(spriteIndex: number, pose: Pose): Sprite[] {
  'worklet';
  const shadowCell = SHADOW_ROW * SHAPES + (spriteIndex % SHAPES);
  return [
    spriteOf(shadowCell, 2 * SHADOW_BLUR, pose, SHADOW_DROP),
    spriteOf(spriteIndex, 0.6, pose, 0),
  ];
}

function drawRow(
  canvas: SkCanvas,
  row: number,
  draw: (outline: string, flap: string) => void,
): void {
  FOLD_SHAPES.forEach(({outline, flap}, column) => {
    canvas.save();
    canvas.translate((column + 0.5) * CELL_WIDTH, (row + 0.5) * CELL_HEIGHT);
    canvas.scale(DENSITY, DENSITY);
    draw(polygonPath(outline), polygonPath(flap));
    canvas.restore();
  });
}

function drawSprites(): SkImage {
  const width = SHAPES * CELL_WIDTH;
  const surface = Skia.Surface.Make(width, (SHADOW_ROW + 1) * CELL_HEIGHT)!;
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('transparent'));
  PAPERS.forEach(({sheet, fold, edge}, row) =>
    drawRow(canvas, row, (outline, flap) => {
      const line = {color: edge, lineWidth: FOLD_EDGE_WIDTH};
      paintPath(canvas, outline, {color: sheet});
      paintPath(canvas, outline, line);
      paintPath(canvas, flap, {color: fold});
      paintPath(canvas, flap, line);
    }),
  );
  const blur = Skia.Paint();
  const sigma = SHADOW_BLUR * DENSITY;
  blur.setImageFilter(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal));
  canvas.clipRect(
    Skia.XYWHRect(0, SHADOW_ROW * CELL_HEIGHT, width, CELL_HEIGHT),
    ClipOp.Intersect,
    false,
  );
  canvas.saveLayer(blur);
  drawRow(canvas, SHADOW_ROW, outline =>
    paintPath(canvas, outline, {color: PAPER_SHADOW}),
  );
  canvas.restore();
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

let sprites: SkImage | undefined;

/** Every shape on every paper, drawn once, so that a frame of the jar is one draw call. */
export const noteSprites = (): SkImage => (sprites ??= drawSprites());
