import {Group, Picture} from '@shopify/react-native-skia';
import React from 'react';
import {stickerPicture} from './stickerArt';
import type {StickerId} from './stickerArt';

interface StickerProps {
  id: StickerId;
  x: number;
  y: number;
  size: number;
  degrees?: number;
}

export const Sticker = ({
  id,
  x,
  y,
  size,
  degrees = 0,
}: StickerProps): React.JSX.Element => (
  <Group
    transform={[
      {translateX: x},
      {translateY: y},
      {rotate: ((degrees % 360) * Math.PI) / 180},
      {scale: size},
    ]}>
    <Picture picture={stickerPicture(id)} />
  </Group>
);
