import {bytesApart, pixelsOf} from '../../../__tests__/support/canvas';
import art from '../../assets/stickers.json';
import {paintPath} from '../paintPath';
import {STICKER_IDS, stickerPicture} from './stickerArt';

const onPaper = paint =>
  pixelsOf(
    200,
    canvas => {
      canvas.translate(0.5, 0.5);
      canvas.scale(0.8, 0.8);
      paint(canvas);
    },
    '#80c0a0',
  );

/** How release 1.0.0 drew a sticker, which kept notes must match. */
function paintStroked(canvas, layers) {
  const outlines = layers.map(({path}) => `M0 0${path}`).join('');
  canvas.scale(1 / 32, 1 / 32);
  canvas.translate(-16, -16 + 0.45);
  paintPath(canvas, outlines, {color: '#00000014', lineWidth: 4.5});
  paintPath(canvas, outlines, {color: '#00000026', lineWidth: 3.5});
  canvas.translate(0, -0.45);
  paintPath(canvas, outlines, {color: '#ffffff', lineWidth: 3});
  layers.forEach(({path, fill}) => paintPath(canvas, path, {color: fill}));
}

test.each(STICKER_IDS)(
  '%s has the border and shadows of its stroked outline',
  id => {
    const drawn = onPaper(canvas => canvas.drawPicture(stickerPicture(id)));
    const stroked = onPaper(canvas => paintStroked(canvas, art[id]));
    // The edges are smoothed a little differently; a missing shadow would be thousands of bytes.
    expect(bytesApart(drawn, stroked, 10)).toBeLessThan(700);
    expect(bytesApart(drawn, stroked, 60)).toBeLessThan(10);
  },
);
