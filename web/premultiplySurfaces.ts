/**
 * Makes Skia's surfaces premultiplied, as they are on phones. CanvasKit's own are not,
 * and it fills a shape on them several times slower.
 */
export function premultiplySurfaces(): void {
  const parent = CanvasKit.MakeSurface(1, 1)!;
  CanvasKit.MakeSurface = (width, height) =>
    parent.makeSurface({
      width,
      height,
      alphaType: CanvasKit.AlphaType.Premul,
      colorType: CanvasKit.ColorType.RGBA_8888,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    });
}
