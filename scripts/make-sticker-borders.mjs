// Writes src/assets/stickerBorders.json from stickers.json: each sticker's shape, grown to its
// two shadows and its white border. Filling these is far quicker than stroking every layer.
import CanvasKitInit from 'canvaskit-wasm';
import {readFileSync, writeFileSync} from 'node:fs';

const LINE_WIDTHS = [4.5, 3.5, 3];
/** Skia's unions are only reliable on large shapes, and one size can fail where the next works. */
const ZOOMS = Array.from({length: 40}, (_, i) => 32 - i / 2);

const kit = await CanvasKitInit();
const asset = name => new URL(`../src/assets/${name}.json`, import.meta.url);

/** Null when a union fails. */
function grown(layers, width, zoom) {
  const pen = {
    width: width * zoom,
    cap: kit.StrokeCap.Round,
    join: kit.StrokeJoin.Round,
  };
  return layers
    .map(({path}) =>
      new kit.PathBuilder(kit.Path.MakeFromSVGString(path))
        .transform(kit.Matrix.scaled(zoom, zoom))
        .snapshot(),
    )
    .flatMap(shape => [shape, shape.makeStroked(pen)])
    .reduce(
      (all, shape) => all && kit.Path.MakeFromOp(all, shape, kit.PathOp.Union),
      new kit.Path(),
    );
}

/** SVG has no conics, so each becomes the nearest cubic. */
function svgOf(path, zoom) {
  const numbers = [...path.toCmds()];
  let [svg, at] = ['', []];
  while (numbers.length > 0) {
    const verb = numbers.shift();
    let values = numbers.splice(0, [2, 2, 4, 5, 6, 0][verb]);
    if (verb === kit.CONIC_VERB) {
      const [x, y, endX, endY, weight] = values;
      const pull = (4 * weight) / (3 + 3 * weight);
      const handle = ([a, b]) => [a + pull * (x - a), b + pull * (y - b)];
      values = [...handle(at), ...handle([endX, endY]), endX, endY];
    }
    at = values.slice(-2);
    svg += 'MLQCCZ'[verb];
    svg += values.map(value => Number((value / zoom).toFixed(2))).join(' ');
  }
  return svg;
}

const bordersOf = layers =>
  LINE_WIDTHS.map(width => {
    const zoom = ZOOMS.find(each => grown(layers, width, each));
    return svgOf(grown(layers, width, zoom).makeAsWinding(), zoom);
  });

const borders = Object.entries(JSON.parse(readFileSync(asset('stickers')))).map(
  ([id, layers]) => [id, bordersOf(layers)],
);
writeFileSync(
  asset('stickerBorders'),
  `${JSON.stringify(Object.fromEntries(borders), null, 2)}\n`,
);
