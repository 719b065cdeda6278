import {useDerivedValue} from 'react-native-reanimated';
import type {DerivedValue} from 'react-native-reanimated';
import type {PlacedSticker} from '../../types/note';
import type {StickerEditing} from './useStickers';

/** A sticker where the fingers have it, or else where the draft does. */
export const useHeldSticker = (
  sticker: PlacedSticker,
  index: number,
  moved: StickerEditing['moved'],
): DerivedValue<PlacedSticker> =>
  useDerivedValue(() =>
    moved.value?.index === index ? moved.value.sticker : sticker,
  );
