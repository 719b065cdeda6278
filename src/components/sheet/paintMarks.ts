import {
  BlendMode,
  ClipOp,
  Skia,
  processTransform3d,
} from '@shopify/react-native-skia';
import type {SkCanvas, SkImage, SkSurface} from '@shopify/react-native-skia';
import {lineWidthOf, smoothCommands} from '../../rules/note/stroke';
import {PAPERS} from '../../theme/papers';
import type {SheetContent, Stroke} from '../../types/note';
import {paintPath} from '../paintPath';
import {isKnownSticker, stickerPicture, stickerTransform} from './stickerArt';

/** On a canvas whose unit is the sheet's side. The eraser clears whatever is there. */
export function paintStroke(
  canvas: SkCanvas,
  stroke: Stroke,
  inks: readonly string[],
): void {
  paintPath(canvas, smoothCommands(stroke.points), {
    color: inks[stroke.color],
    lineWidth: lineWidthOf(stroke),
    blend: stroke.eraser ? BlendMode.Clear : BlendMode.SrcOver,
  });
}

/** One serves all: on a phone, a surface that is disposed keeps its pixels until a later collection. */
let surface: SkSurface | undefined;

/** A note's ink and stickers. The caller frees the image. */
export function snapshotMarks(
  {paperColor, drawing, stickers}: SheetContent,
  pixels: number,
): SkImage {
  if (!surface || surface.width() < pixels) {
    surface?.dispose();
    surface = Skia.Surface.Make(pixels, pixels)!;
  }
  const box = {x: 0, y: 0, width: pixels, height: pixels};
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(box, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  canvas.scale(pixels, pixels);
  drawing.forEach(stroke =>
    paintStroke(canvas, stroke, PAPERS[paperColor].inks),
  );
  for (const sticker of stickers) {
    if (isKnownSticker(sticker.stickerId)) {
      canvas.save();
      canvas.concat(processTransform3d(stickerTransform(sticker)));
      canvas.drawPicture(stickerPicture(sticker.stickerId));
      canvas.restore();
    }
  }
  canvas.restore();
  return surface.makeImageSnapshot(box);
}
