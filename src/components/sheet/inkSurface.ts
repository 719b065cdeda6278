import {ClipOp, Skia, bounds} from '@shopify/react-native-skia';
import type {
  SkCanvas,
  SkImage,
  SkRect,
  SkSurface,
} from '@shopify/react-native-skia';
import {boxOfStroke} from '../../rules/note/boxes';
import {lineWidthOf} from '../../rules/note/stroke';
import type {Paper} from '../../theme/papers';
import type {Stroke} from '../../types/note';
import {paintStroke} from './paintMarks';

/** A full-width sheet on a 3× screen. */
const PIXELS = 1080;
/** The four inks are painted as black and the three primaries, so that one image serves every paper. */
const INK_CODES = ['#000000', '#ff0000', '#00ff00', '#0000ff'];
/** How many pixels from under the latest strokes are saved: 14 MB. */
const MOST_SAVED = 3 * PIXELS ** 2;

interface Patch {
  box: SkRect;
  image: SkImage;
}

let surface: SkSurface | undefined;
let painted: Stroke[] = [];
/** What lay under each of the last painted strokes. */
const patches: Patch[] = [];

/** Whole pixels that hold all of a stroke, with its soft edge. */
function pixelsUnder(stroke: Stroke): SkRect {
  const reach = (lineWidthOf(stroke) / 2) * PIXELS + 2;
  const {left, top, right, bottom} = boxOfStroke(stroke);
  const [x, y] = [left, top].map(edge =>
    Math.max(0, Math.floor(edge * PIXELS - reach)),
  );
  const [endX, endY] = [right, bottom].map(edge =>
    Math.min(PIXELS, Math.ceil(edge * PIXELS + reach)),
  );
  return {x, y, width: Math.max(1, endX - x), height: Math.max(1, endY - y)};
}

function paint(canvas: SkCanvas, strokes: Stroke[]): void {
  canvas.save();
  canvas.scale(PIXELS, PIXELS);
  strokes.forEach(stroke => paintStroke(canvas, stroke, INK_CODES));
  canvas.restore();
}

function replacePixels(canvas: SkCanvas, box: SkRect, fill: () => void): void {
  canvas.save();
  canvas.clipRect(box, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  fill();
  canvas.restore();
}

/** The index of the first stroke whose patch fits beside those of all later ones. */
function firstUndoable(drawing: Stroke[]): number {
  let first = drawing.length;
  for (let saved = 0; first > 0; first--) {
    const {width, height} = pixelsUnder(drawing[first - 1]);
    saved += width * height;
    if (saved > MOST_SAVED) {
      break;
    }
  }
  return first;
}

const forgetOldest = (count: number): void =>
  patches.splice(0, count).forEach(({image}) => image.dispose());

const meet = (a: SkRect, b: SkRect): boolean =>
  a.x < b.x + b.width &&
  b.x < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

/** Paints again where moved strokes were and where they are, and nowhere else. */
function followMoves(canvas: SkCanvas, drawing: Stroke[]): void {
  const moved = drawing.flatMap((stroke, i) =>
    stroke === painted[i] ? [] : [stroke, painted[i]],
  );
  if (moved.length > 0) {
    const box = bounds(moved.map(pixelsUnder));
    replacePixels(canvas, box, () =>
      paint(
        canvas,
        drawing.filter(stroke => meet(pixelsUnder(stroke), box)),
      ),
    );
    forgetOldest(patches.length);
  }
}

/** Takes off the strokes that were undone, by their patches. Where one has none left, it clears the whole sheet. */
function takeBack(canvas: SkCanvas, drawing: Stroke[]): void {
  const firstGone = painted.findIndex((stroke, i) => stroke !== drawing[i]);
  if (firstGone < 0) {
    return;
  }
  if (painted.length - firstGone > patches.length) {
    canvas.clear(Skia.Color('transparent'));
    forgetOldest(patches.length);
    painted = [];
    return;
  }
  for (const {box, image} of patches
    .splice(firstGone - painted.length)
    .reverse()) {
    replacePixels(canvas, box, () => canvas.drawImage(image, box.x, box.y));
    image.dispose();
  }
  painted = painted.slice(0, firstGone);
}

/** A draft's ink as one image. Only what differs from the last drawing is painted. */
export function snapshotInk(drawing: Stroke[]): SkImage {
  surface ??= Skia.Surface.Make(PIXELS, PIXELS)!;
  const canvas = surface.getCanvas();
  (drawing.length === painted.length ? followMoves : takeBack)(canvas, drawing);
  const firstSaved = firstUndoable(drawing);
  for (let index = painted.length; index < drawing.length; index++) {
    if (index >= firstSaved) {
      const box = pixelsUnder(drawing[index]);
      patches.push({box, image: surface.makeImageSnapshot(box)});
    }
    paint(canvas, [drawing[index]]);
  }
  painted = drawing;
  forgetOldest(patches.length - (drawing.length - firstSaved));
  return surface.makeImageSnapshot();
}

/** Turns an ink image's black, red, green and blue into a paper's four inks. */
export function inkMatrix(paper: Paper): number[] {
  const [first, ...others] = paper.inks.map(ink => Skia.Color(ink));
  const rowFor = (channel: number): number[] => [
    ...others.map(ink => ink[channel] - first[channel]),
    0,
    first[channel],
  ];
  return [...[0, 1, 2].flatMap(rowFor), 0, 0, 0, 1, 0];
}
