// Draws the sheets' grain and each paper's curl from papers.ts: npm run papers
import {writeFileSync} from 'node:fs';
import CanvasKitInit from 'canvaskit-wasm';
import {formatHex, interpolate} from 'culori';
import {PNG} from 'pngjs';
import {seededRandom} from '../__tests__/support/diaries';
import {CORNER_RADIUS, CURL_SIDE, PAPERS} from '../src/theme/papers';

const GRAIN_PIXELS = 300;
/** As sharp as a full-width sheet on a 3× screen. */
const CURL_PIXELS = 176;

/** Dark and light specks, which leave the mean colour and the cut corner alone. */
function grain() {
  const random = seededRandom(1);
  const image = new PNG({width: GRAIN_PIXELS, height: GRAIN_PIXELS});
  for (let pixel = 0; pixel < GRAIN_PIXELS ** 2; pixel++) {
    const [x, y] = [pixel % GRAIN_PIXELS, pixel / GRAIN_PIXELS].map(at =>
      Math.max(0, (at + 1) / GRAIN_PIXELS - 1 + CORNER_RADIUS),
    );
    const speck = Math.hypot(x, y) > CORNER_RADIUS ? 1 : random();
    const [grey, alpha] =
      speck < 0.2 ? [0, 7] : speck < 0.4 ? [255, 16] : [0, 0];
    image.data.set([grey, grey, grey, alpha], 4 * pixel);
  }
  return PNG.sync.write(image, {
    colorType: 4,
    filterType: 0,
    deflateStrategy: 0,
  });
}

// In thousandths of a sheet's side, from its lower right corner.
const R = CORNER_RADIUS * 1000;
const TIP = [-98, -102];
const FREE_EDGES = `M0-122C-6-92-52-88 ${TIP.join(' ')}C-86-56-92-8-128 0`;
const FACE = `M-200-200H0V${-R}A${R} ${R} 0 0 1 ${-R} 0H-200Z`;
const FLAP = `${FREE_EDGES}H0Z`;

function curl(kit, {sheet, fold, edge, text}) {
  const surface = kit.MakeSurface(CURL_PIXELS, CURL_PIXELS);
  const canvas = surface.getCanvas();
  const colour = (from, to, share) =>
    kit.parseColorString(formatHex(interpolate([from, to])(share)));
  function draw(path, style) {
    const paint = new kit.Paint();
    paint.setAntiAlias(true);
    style(paint);
    canvas.drawPath(kit.Path.MakeFromSVGString(path), paint);
  }
  canvas.translate(CURL_PIXELS, CURL_PIXELS);
  const scale = CURL_PIXELS / CURL_SIDE / 1000;
  canvas.scale(scale, scale);
  canvas.clipPath(kit.Path.MakeFromSVGString(FACE), kit.ClipOp.Intersect, true);

  // The tip stands highest, so its shadow falls furthest.
  draw('M-4-100Q-60-96-112-108Q-104-50-104-4Z', paint => {
    paint.setColor(colour(edge, text, 0.45));
    paint.setAlphaf(0.42);
    paint.setMaskFilter(kit.MaskFilter.MakeBlur(kit.BlurStyle.Normal, 9, true));
  });
  draw(FLAP, paint =>
    paint.setShader(
      kit.Shader.MakeLinearGradient(
        [-22, -22],
        TIP,
        [
          colour(fold, edge, 0.3),
          colour(fold, fold, 0),
          colour(sheet, '#fff', 0.55),
          colour(sheet, '#fff', 0.2),
        ],
        [0, 0.2, 0.62, 1],
        kit.TileMode.Clamp,
      ),
    ),
  );
  draw(FREE_EDGES, paint => {
    paint.setStyle(kit.PaintStyle.Stroke);
    paint.setStrokeWidth(2);
    paint.setStrokeJoin(kit.StrokeJoin.Round);
    paint.setColor(colour(edge, edge, 0));
    paint.setAlphaf(0.55);
  });
  return surface.makeImageSnapshot().encodeToBytes();
}

const save = (name, png) => writeFileSync(`src/assets/papers/${name}.png`, png);

CanvasKitInit().then(kit => {
  save('grain', grain());
  PAPERS.forEach(paper => save(`curl-${paper.name}`, curl(kit, paper)));
});
