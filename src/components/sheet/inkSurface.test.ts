import {BlendMode, Skia} from '@shopify/react-native-skia';
import fc from 'fast-check';
import {bytesApart, pixelsOf} from '../../../__tests__/support/canvas';
import {scribble, seededRandom} from '../../../__tests__/support/diaries';
import {lineWidthOf, smoothPath} from '../../rules/note/stroke';
import {PAPERS} from '../../theme/papers';
import {paintPath} from '../paintPath';
import {inkMatrix, snapshotInk} from './inkSurface';

const PIXELS = 1080;
const random = seededRandom(7);
const strokes = count =>
  Array.from({length: count}, (_, i) => ({
    ...scribble(random, 1 + (i % 4) * 25),
    eraser: i % 5 === 4,
  }));
const cornerToCorner = color => ({
  points: [
    [0, color / 10],
    [1, 1],
  ],
  color,
  width: 2,
  eraser: false,
});

function shown(drawing, paper) {
  const image = snapshotInk(drawing);
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(inkMatrix(paper)));
  const pixels = pixelsOf(
    PIXELS,
    canvas => {
      canvas.scale(1 / PIXELS, 1 / PIXELS);
      canvas.drawImage(image, 0, 0, paint);
    },
    'transparent',
  );
  image.dispose();
  return pixels;
}

/** Each stroke in its own colour, as release 1.0.0 drew ink. */
const plainlyPainted = (drawing, paper) =>
  pixelsOf(
    PIXELS,
    canvas =>
      drawing.forEach(stroke =>
        paintPath(canvas, smoothPath(stroke.points), {
          color: paper.inks[stroke.color],
          lineWidth: lineWidthOf(stroke),
          blend: stroke.eraser ? BlendMode.Clear : undefined,
        }),
      ),
    'transparent',
  );

const ROUNDING = 4;
/** Skia shades the soft edge of a curve a little differently where a clip cuts it. */
const CLIPPED_EDGE = 100;

test("one ink image gives each paper's own inks", () => {
  const drawing = strokes(20);
  for (const paper of PAPERS) {
    expect(
      bytesApart(
        shown(drawing, paper),
        plainlyPainted(drawing, paper),
        ROUNDING,
      ),
    ).toBe(0);
  }
});

test('after any strokes and undos, the ink is what painting afresh gives', () => {
  const pool = [...strokes(10), ...[0, 1, 2, 3].map(cornerToCorner)];
  const step = fc.record({undone: fc.nat(5), added: fc.shuffledSubarray(pool)});
  fc.assert(
    fc.property(fc.array(step, {minLength: 3, maxLength: 6}), steps => {
      let drawing = [];
      for (const {undone, added} of steps) {
        drawing = [...drawing, ...added];
        snapshotInk(drawing).dispose();
        drawing = drawing.slice(0, Math.max(1, drawing.length - undone));
        snapshotInk(drawing).dispose();
      }
      expect(
        bytesApart(
          shown(drawing, PAPERS[0]),
          plainlyPainted(drawing, PAPERS[0]),
          ROUNDING,
        ),
      ).toBe(0);
    }),
    {numRuns: 10},
  );
});

test('an undo paints no stroke again', () => {
  const drawing = strokes(60);
  snapshotInk(drawing).dispose();
  const makePath = jest.spyOn(Skia.Path, 'MakeFromCmds');
  for (let length = 59; length >= 40; length--) {
    snapshotInk(drawing.slice(0, length)).dispose();
  }
  expect(makePath).not.toHaveBeenCalled();
  snapshotInk([...drawing.slice(0, 40), drawing[50]]).dispose();
  expect(makePath).toHaveBeenCalledTimes(1);
});

test('a moved stroke repaints only its neighbours, and an undo after it leaves no trace of its old place', () => {
  const before = strokes(40);
  const points = before[1].points.map(([x, y]) => [x + 0.05, y - 0.04]);
  const after = before.with(1, {...before[1], points});
  const faultsIn = drawing =>
    bytesApart(
      shown(drawing, PAPERS[0]),
      plainlyPainted(drawing, PAPERS[0]),
      CLIPPED_EDGE,
    );
  snapshotInk(before).dispose();
  const makePath = jest.spyOn(Skia.Path, 'MakeFromCmds').mockClear();
  snapshotInk(after).dispose();
  expect(makePath.mock.calls.length).toBeLessThan(20);
  expect([faultsIn(after), faultsIn(after.slice(0, 5))]).toEqual([0, 0]);
});
