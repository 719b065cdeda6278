import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {Buffer} from 'node:buffer';
import {PAPERS} from '../../theme/papers';
import {snapshotMarks} from './paintMarks';

const across = (y, more) => ({
  points: [
    [0.1, y],
    [0.9, y],
  ],
  color: 1,
  width: 2,
  eraser: false,
  ...more,
});

test('marks are painted at the size asked for, and the eraser takes ink only', () => {
  const canvas = Skia.Surface.Make(200, 200).getCanvas();
  canvas.clear(Skia.Color('#123456'));
  const marks = snapshotMarks(
    {
      paperColor: 3,
      drawing: [across(0.2), across(0.5), across(0.5, {eraser: true})],
      stickers: [{stickerId: 'heart', x: 0.8, y: 0.5, scale: 1, rotation: 0}],
    },
    200,
  );
  canvas.drawImage(marks, 0, 0);
  const colourAt = (x, y) =>
    `#${Buffer.from(
      canvas.readPixels(x, y, {
        width: 1,
        height: 1,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      }),
    ).toString('hex', 0, 3)}`;
  expect(colourAt(60, 40)).toBe(PAPERS[3].inks[1]);
  expect(colourAt(60, 100)).toBe('#123456');
  expect(colourAt(160, 100)).not.toBe('#123456');
});

test('pictures share one surface, and none shows another’s ink', () => {
  const pictureOf = (y, pixels) =>
    snapshotMarks({paperColor: 0, drawing: [across(y)], stickers: []}, pixels);
  const alone = pictureOf(0.2, 100).encodeToBase64();
  const large = pictureOf(0.1, 300);
  const largeBefore = large.encodeToBase64();
  const make = jest.spyOn(Skia.Surface, 'Make');
  pictureOf(0.7, 200);
  expect(pictureOf(0.2, 100).encodeToBase64()).toBe(alone);
  expect(large.encodeToBase64()).toBe(largeBefore);
  expect(make).not.toHaveBeenCalled();
});
