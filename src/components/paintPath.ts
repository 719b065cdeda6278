import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';
import type {
  BlendMode,
  PathCommand,
  SkCanvas,
} from '@shopify/react-native-skia';

interface PathStyle {
  color: string;
  /** Draws the outline this wide, in place of the fill. */
  lineWidth?: number;
  blend?: BlendMode;
}

/** Draws a path, given as SVG or as commands. The browser never frees Skia's objects by itself, so they go at once. */
export function paintPath(
  canvas: SkCanvas,
  shape: string | PathCommand[],
  {color, lineWidth, blend}: PathStyle,
): void {
  const path =
    typeof shape === 'string'
      ? Skia.Path.MakeFromSVGString(shape)!
      : Skia.Path.MakeFromCmds(shape)!;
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
