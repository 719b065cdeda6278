import {createPicture} from '@shopify/react-native-skia';
import type {SkPicture, Transforms3d} from '@shopify/react-native-skia';
import borders from '../../assets/stickerBorders.json';
import art from '../../assets/stickers.json';
import {STICKER_SIZE} from '../../rules/note/sticker';
import type {PlacedSticker} from '../../types/note';
import {paintPath} from '../paintPath';

export type StickerId = keyof typeof art;

export const STICKER_IDS = Object.keys(art) as StickerId[];

/** A later release may have more stickers; this one keeps them but can't draw them. */
export const isKnownSticker = (id: string): id is StickerId =>
  (STICKER_IDS as string[]).includes(id);

const GRID = 32;
const SHADOW_DROP = 0.45;

const pictures = new Map<StickerId, SkPicture>();

/** One unit wide around the origin. The white border and the shadow lift it off any paper. */
export function stickerPicture(id: StickerId): SkPicture {
  if (!pictures.has(id)) {
    const [outerShadow, innerShadow, border] = borders[id];
    const picture = createPicture(
      canvas => {
        canvas.scale(1 / GRID, 1 / GRID);
        canvas.translate(-GRID / 2, -GRID / 2 + SHADOW_DROP);
        paintPath(canvas, outerShadow, {color: '#00000014'});
        paintPath(canvas, innerShadow, {color: '#00000026'});
        canvas.translate(0, -SHADOW_DROP);
        paintPath(canvas, border, {color: '#ffffff'});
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

/** Takes a sticker's picture to its place, in sheet sides. */
export function stickerTransform({
  x,
  y,
  scale,
  rotation,
}: Omit<PlacedSticker, 'stickerId'>): Transforms3d {
  'worklet';
  return [
    {translateX: x},
    {translateY: y},
    {rotate: ((rotation % 360) * Math.PI) / 180},
    {scale: STICKER_SIZE * scale},
  ];
}
