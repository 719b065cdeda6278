import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {BlendMode, SkCanvas} from '@shopify/react-native-skia';

interface Look {
  color: string;
  /** Draws the outline this wide, in place of the fill. */
  lineWidth?: number;
  blend?: BlendMode;
}

/** Draws an SVG path. The browser never frees Skia's objects by itself, so they go at once. */
export function paintPath(
  canvas: SkCanvas,
  svg: string,
  {color, lineWidth, blend}: Look,
): void {
  const path = Skia.Path.MakeFromSVGString(svg)!;
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (lineWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(lineWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  if (blend !== undefined) {
    paint.setBlendMode(blend);
  }
  canvas.drawPath(path, paint);
  path.dispose();
  paint.dispose();
}
