import {createPicture} from '@shopify/react-native-skia';
import type {SkPicture} from '@shopify/react-native-skia';
import art from '../../assets/stickers.json';
import {paintPath} from '../paintPath';

export type StickerId = keyof typeof art;

export const STICKER_IDS = Object.keys(art) as StickerId[];

/** A later release may have more stickers; this one keeps them but can't draw them. */
export const isKnownSticker = (id: string): id is StickerId =>
  (STICKER_IDS as string[]).includes(id);

const GRID = 32;
const BORDER = 3;

const pictures = new Map<StickerId, SkPicture>();

/** One unit wide around the origin. The white border and the shadow lift it off any paper. */
export function stickerPicture(id: StickerId): SkPicture {
  if (!pictures.has(id)) {
    // "M0 0" keeps a path that starts with a relative move in its place.
    const outlines = art[id].map(({path}) => `M0 0${path}`).join('');
    const picture = createPicture(
      canvas => {
        canvas.scale(1 / GRID, 1 / GRID);
        canvas.translate(-GRID / 2, -GRID / 2 + 0.45);
        paintPath(canvas, outlines, {
          color: '#00000014',
          lineWidth: BORDER + 1.5,
        });
        paintPath(canvas, outlines, {
          color: '#00000026',
          lineWidth: BORDER + 0.5,
        });
        canvas.translate(0, -0.45);
        paintPath(canvas, outlines, {color: '#ffffff', lineWidth: BORDER});
        art[id].forEach(({path, fill}) =>
          paintPath(canvas, path, {color: fill}),
        );
      },
      {x: -1, y: -1, width: 2, height: 2},
    );
    pictures.set(id, picture);
  }
  return pictures.get(id)!;
}
