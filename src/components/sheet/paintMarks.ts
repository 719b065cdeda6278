import {BlendMode} from '@shopify/react-native-skia';
import type {SkCanvas} from '@shopify/react-native-skia';
import {STICKER_SIZE} from '../../rules/note/sticker';
import {lineWidthOf, smoothPath} from '../../rules/note/stroke';
import {PAPERS} from '../../theme/papers';
import type {Paper} from '../../theme/papers';
import type {PlacedSticker, SheetContent, Stroke} from '../../types/note';
import {paintPath} from '../paintPath';
import {isKnownSticker, stickerPicture} from './stickerArt';

/** On a canvas whose unit is the sheet's side. The eraser clears whatever is there. */
export function paintInk(
  canvas: SkCanvas,
  drawing: Stroke[],
  paper: Paper,
): void {
  for (const stroke of drawing) {
    paintPath(canvas, smoothPath(stroke.points), {
      color: paper.inks[stroke.color],
      lineWidth: lineWidthOf(stroke),
      blend: stroke.eraser ? BlendMode.Clear : BlendMode.SrcOver,
    });
  }
}

/** On a canvas whose unit is the sheet's side. */
export function paintStickers(
  canvas: SkCanvas,
  stickers: PlacedSticker[],
): void {
  for (const {stickerId, x, y, scale, rotation} of stickers) {
    if (isKnownSticker(stickerId)) {
      canvas.save();
      canvas.translate(x, y);
      canvas.rotate(rotation % 360, 0, 0);
      canvas.scale(STICKER_SIZE * scale, STICKER_SIZE * scale);
      canvas.drawPicture(stickerPicture(stickerId));
      canvas.restore();
    }
  }
}

/** A note's ink and stickers, `pixels` wide from the origin. The eraser spares what the canvas held. */
export function paintMarks(
  canvas: SkCanvas,
  {paperColor, drawing, stickers}: Omit<SheetContent, 'text' | 'fontId'>,
  pixels: number,
): void {
  canvas.saveLayer();
  canvas.scale(pixels, pixels);
  paintInk(canvas, drawing, PAPERS[paperColor]);
  paintStickers(canvas, stickers);
  canvas.restore();
}
