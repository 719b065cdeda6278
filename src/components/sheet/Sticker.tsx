import {Group, Picture} from '@shopify/react-native-skia';
import type {Transforms3d} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import type {DerivedValue} from 'react-native-reanimated';
import type {PlacedSticker} from '../../types/note';
import {isKnownSticker, stickerPicture, stickerTransform} from './stickerArt';

interface StickerProps {
  sticker: PlacedSticker;
  /** In place of the sticker's own, while it can move without a React render. */
  transform?: DerivedValue<Transforms3d>;
}

export const Sticker = memo(
  ({sticker, transform}: StickerProps) =>
    isKnownSticker(sticker.stickerId) && (
      <Group transform={transform ?? stickerTransform(sticker)}>
        <Picture picture={stickerPicture(sticker.stickerId)} />
      </Group>
    ),
);
