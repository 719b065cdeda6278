import {Group, Paint} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {SheetMarks} from '../../components/sheet/SheetMarks';
import {Sticker} from '../../components/sheet/Sticker';
import {stickerTransform} from '../../components/sheet/stickerArt';
import type {PlacedSticker} from '../../types/note';
import {useHeldSticker} from './useHeldSticker';
import type {StickerEditing} from './useStickers';

interface StickerLayerProps {
  stickers: PlacedSticker[];
  editing: StickerEditing;
  side: number;
}

const DIM = 0.35;

function SelectedSticker({
  stickers,
  editing: {selected, moved, isDim},
}: StickerLayerProps): React.JSX.Element {
  const held = useHeldSticker(stickers[selected], selected, moved);
  const transform = useDerivedValue(() => stickerTransform(held.value));
  return (
    <Group layer={isDim && <Paint opacity={DIM} />}>
      <Sticker sticker={stickers[selected]} transform={transform} />
    </Group>
  );
}

/** The draft's stickers. The selected one follows the fingers with no React render. */
export const StickerLayer = memo((props: StickerLayerProps) => (
  <SheetMarks side={props.side}>
    {props.stickers.map((sticker, index) =>
      index === props.editing.selected ? (
        <SelectedSticker key={index} {...props} />
      ) : (
        <Sticker key={index} sticker={sticker} />
      ),
    )}
  </SheetMarks>
));
