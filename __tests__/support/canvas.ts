// Real Skia on a raster surface, read back as pixels.
import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

/** RGBA bytes of a square after `paint`, whose unit is the square's side. */
export function pixelsOf(side, paint, ground = '#ffffff') {
  const surface = Skia.Surface.Make(side, side);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(ground));
  canvas.scale(side, side);
  paint(canvas);
  const pixels = canvas.readPixels(0, 0, {
    width: side,
    height: side,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
  surface.dispose();
  return pixels;
}

/** How many bytes differ by more than a tolerance. */
export function bytesApart(a, b, tolerance = 0) {
  let count = 0;
  for (let i = 0; i < a.length; i++) {
    count += a[i] - b[i] > tolerance || b[i] - a[i] > tolerance ? 1 : 0;
  }
  return count;
}
