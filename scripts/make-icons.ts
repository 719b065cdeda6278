// Draws the app icon at every size for both phones: npx tsx scripts/make-icons.ts
import {Buffer} from 'node:buffer';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import CanvasKitInit, {type Canvas, type CanvasKit} from 'canvaskit-wasm';
import {PNG} from 'pngjs';
import {PAPERS} from '../src/theme/papers';

const ANDROID = join(__dirname, '../android/app/src/main/res');
const IOS = join(
  __dirname,
  '../ios/StickyNoteDiary/Images.xcassets/AppIcon.appiconset',
);
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap(points =>
    [2, 3].map(scale => ({idiom: 'iphone', points, scale})),
  ),
  {idiom: 'ios-marketing', points: 1024, scale: 1},
];

// The drawing is on a square of 100, with the origin at its centre.
const SQUARE = 'M-50-50H50V50H-50Z';
const DISC = 'M-47 0A47 47 0 1 0 47 0A47 47 0 1 0-47 0Z';
const TILE =
  'M-34-44H34Q44-44 44-34V34Q44 44 34 44H-34Q-44 44-44 34V-34Q-44-44-34-44Z';
const GLASS =
  'M-18-26V-23C-18-19-27-18-27-8V25Q-27 36-16 36H16Q27 36 27 25V-8C27-18 18-19 18-23V-26Z';
const SHINE = 'M-21-4V-7Q-21-12-16.5-15';
const LID =
  'M-18-37H18Q22-37 22-33V-28Q22-25 19-25H-19Q-22-25-22-28V-33Q-22-37-18-37Z';
const GRAIN = 'M-17-33Q-8-34.5 3-33M-6-29Q6-30.5 17-29M9-33H16';
const NOTE = 'M-9-9H9V2L2 9H-9Z';
const NOTE_FOLD = 'M9 2L2 9V2Z';
const NOTE_CREASE = 'M-9-9H9V-4H-9Z';
const NOTES = [
  {paper: PAPERS[6], x: -12, y: 22, degrees: -10},
  {paper: PAPERS[2], x: 12, y: 21.5, degrees: 14},
  {paper: PAPERS[3], x: -8.5, y: 6, degrees: -24},
  {paper: PAPERS[0], x: 9.5, y: 1, degrees: 17},
];
// Of an adaptive icon's 108 dp, only a circle of 66 is sure to show.
const ADAPTIVE_SCALE = 0.67;

type Drawing = (canvas: Canvas) => void;
let kit: CanvasKit;

/** Two colours run from top to bottom; a width makes it an outline. */
function paint(canvas: Canvas, outline: string, colours: string[], width = 0) {
  const path = kit.Path.MakeFromSVGString(outline)!;
  const [, top, , bottom] = path.getBounds();
  const brush = new kit.Paint();
  brush.setAntiAlias(true);
  brush.setStyle(width ? kit.PaintStyle.Stroke : kit.PaintStyle.Fill);
  brush.setStrokeWidth(width);
  brush.setStrokeCap(kit.StrokeCap.Round);
  brush.setStrokeJoin(kit.StrokeJoin.Round);
  brush.setShader(
    kit.Shader.MakeLinearGradient(
      [0, top],
      [0, bottom],
      colours.map(colour => kit.parseColorString(colour)),
      null,
      kit.TileMode.Clamp,
    ),
  );
  canvas.drawPath(path, brush);
}

function placeNote(
  canvas: Canvas,
  note: (typeof NOTES)[number],
  draw: () => void,
) {
  canvas.save();
  canvas.translate(note.x, note.y);
  canvas.rotate(note.degrees, 0, 0);
  draw();
  canvas.restore();
}

const ground =
  (outline: string): Drawing =>
  canvas =>
    paint(canvas, outline, ['#2f8fe6', '#1565c0']);

const jar =
  (scale: number): Drawing =>
  canvas => {
    canvas.scale(scale, scale);
    paint(canvas, GLASS, ['#ffffff30', '#ffffff58']);
    for (const note of NOTES) {
      placeNote(canvas, note, () => {
        paint(canvas, NOTE, [note.paper.sheet]);
        paint(canvas, NOTE_CREASE, [note.paper.fold]);
        paint(canvas, NOTE_FOLD, [note.paper.fold]);
        paint(canvas, NOTE_FOLD + NOTE, [note.paper.edge], 0.5);
      });
    }
    paint(canvas, GLASS, ['#ffffff', '#dcefff'], 2.2);
    paint(canvas, SHINE, ['#ffffffc0'], 2.2);
    paint(canvas, LID, ['#e3b077', '#c08447']);
    paint(canvas, GRAIN, ['#96602e90'], 0.9);
  };

/** Android tints this one, so only its shape counts. */
const silhouette: Drawing = canvas => {
  canvas.scale(ADAPTIVE_SCALE, ADAPTIVE_SCALE);
  paint(canvas, GLASS, ['#000000'], 3);
  paint(canvas, LID, ['#000000']);
  for (const note of NOTES) {
    placeNote(canvas, note, () => {
      canvas.scale(0.76, 0.76);
      paint(canvas, NOTE, ['#000000']);
    });
  }
};

function render(side: number, ...layers: Drawing[]): PNG {
  const surface = kit.MakeSurface(side, side)!;
  const canvas = surface.getCanvas();
  canvas.clear(kit.TRANSPARENT);
  canvas.translate(side / 2, side / 2);
  canvas.scale(side / 100, side / 100);
  layers.forEach(draw => draw(canvas));
  return PNG.sync.read(
    Buffer.from(surface.makeImageSnapshot().encodeToBytes()!),
  );
}

function writeAndroidIcons() {
  for (const [density, pixelsPerDp] of Object.entries(DENSITIES)) {
    const icons = {
      ic_launcher: render(48 * pixelsPerDp, ground(TILE), jar(0.92)),
      ic_launcher_round: render(48 * pixelsPerDp, ground(DISC), jar(0.92)),
      ic_launcher_background: render(108 * pixelsPerDp, ground(SQUARE)),
      ic_launcher_foreground: render(108 * pixelsPerDp, jar(ADAPTIVE_SCALE)),
      ic_launcher_monochrome: render(108 * pixelsPerDp, silhouette),
    };
    for (const [name, icon] of Object.entries(icons)) {
      writeFileSync(
        join(ANDROID, `mipmap-${density}`, `${name}.png`),
        PNG.sync.write(icon),
      );
    }
  }
}

function writeIosIcons() {
  const images = IOS_ICONS.map(({idiom, points, scale}) => {
    const filename = `icon-${points}@${scale}x.png`;
    const icon = render(points * scale, ground(SQUARE), jar(1.04));
    // The App Store refuses an icon that has an alpha channel.
    writeFileSync(join(IOS, filename), PNG.sync.write(icon, {colorType: 2}));
    return {filename, idiom, scale: `${scale}x`, size: `${points}x${points}`};
  });
  const contents = {images, info: {author: 'xcode', version: 1}};
  writeFileSync(
    join(IOS, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

CanvasKitInit().then(loaded => {
  kit = loaded;
  writeAndroidIcons();
  writeIosIcons();
});
