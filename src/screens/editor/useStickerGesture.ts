import {useEffect, useRef, useState} from 'react';
import type {ManualGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {
  LONG_PRESS,
  createStickerTouches,
} from '../../rules/note/stickerTouches';
import type {SheetTouch} from '../../types/touch';
import {useSheetTouches} from './useSheetTouches';
import type {StickerEditing} from './useStickers';

/** The whole sheet takes the touches, since two fingers don't fit on a small sticker. */
export function useStickerGesture(
  editing: StickerEditing,
  side: number,
): ManualGesture {
  const [touches] = useState(createStickerTouches);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const {dim} = editing;
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      dim(false);
    },
    [dim],
  );

  function follow(touch: SheetTouch): void {
    const sheet = {...editing, side};
    touches.follow(touch, sheet);
    if (touch.phase === 'land') {
      clearTimeout(timer.current);
      timer.current = setTimeout(
        () => touches.checkLongPress(touch, sheet),
        LONG_PRESS,
      );
    }
  }

  return useSheetTouches('stickers', touch => {
    'worklet';
    scheduleOnRN(follow, touch);
  });
}
