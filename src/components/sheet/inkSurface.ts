import {ClipOp, Skia} from '@shopify/react-native-skia';
import type {SkImage, SkRect, SkSurface} from '@shopify/react-native-skia';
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
function boxOf(stroke: Stroke): SkRect {
  const reach = (lineWidthOf(stroke) / 2) * PIXELS + 2;
  const [[x, width], [y, height]] = [0, 1].map(axis => {
    const places = stroke.points.map(point => point[axis] * PIXELS);
    const first = places.reduce((a, b) => Math.min(a, b), places[0] ?? 0);
    const last = places.reduce((a, b) => Math.max(a, b), first);
    const start = Math.max(0, Math.floor(first - reach));
    return [start, Math.min(PIXELS, Math.ceil(last + reach)) - start];
  });
  return {x, y, width, height};
}

/** The index of the first stroke whose patch fits beside those of all later ones. */
function firstUndoable(drawing: Stroke[]): number {
  let first = drawing.length;
  for (let saved = 0; first > 0; first--) {
    const {width, height} = boxOf(drawing[first - 1]);
    saved += width * height;
    if (saved > MOST_SAVED) {
      break;
    }
  }
  return first;
}

const forgetOldest = (count: number): void =>
  patches.splice(0, count).forEach(({image}) => image.dispose());

/** Leaves only strokes that the drawing starts with: all of those if the patches reach, else none. */
function takeBack(pad: SkSurface, drawing: Stroke[]): void {
  const canvas = pad.getCanvas();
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
    canvas.save();
    canvas.clipRect(box, ClipOp.Intersect, false);
    canvas.clear(Skia.Color('transparent'));
    canvas.drawImage(image, box.x, box.y);
    canvas.restore();
    image.dispose();
  }
  painted = painted.slice(0, firstGone);
}

/** A draft's ink as one image. Only what differs from the last drawing is painted. */
export function snapshotInk(drawing: Stroke[]): SkImage {
  surface ??= Skia.Surface.Make(PIXELS, PIXELS)!;
  takeBack(surface, drawing);
  const canvas = surface.getCanvas();
  const firstSaved = firstUndoable(drawing);
  for (let index = painted.length; index < drawing.length; index++) {
    if (index >= firstSaved) {
      const box = boxOf(drawing[index]);
      patches.push({box, image: surface.makeImageSnapshot(box)});
    }
    canvas.save();
    canvas.scale(PIXELS, PIXELS);
    paintStroke(canvas, drawing[index], INK_CODES);
    canvas.restore();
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
