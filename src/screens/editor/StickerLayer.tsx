import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {isKnownSticker} from '../../components/sheet/stickerArt';
import {reachOf, stickerAt} from '../../rules/note/sticker';
import type {Paper} from '../../theme/papers';
import type {StickerEditing} from './useStickers';

interface StickerLayerProps {
  stickers: StickerEditing;
  paper: Paper;
  side: number;
}

/** The whole sheet takes the gestures, since two fingers don't fit on a small sticker. */
export function StickerLayer({
  stickers,
  paper,
  side,
}: StickerLayerProps): React.JSX.Element {
  const {t} = useTranslation();
  const {shown, selected, select, hold, release, remove} = stickers;
  const grabbed = useRef(-1);
  const grabbedAt = useRef({x: 0, y: 0});
  const isTwoFingered = useRef(false);

  function moveBy(x: number, y: number): void {
    if (grabbed.current >= 0) {
      hold({moveX: x / side, moveY: y / side});
    }
  }

  const drag = usePanGesture({
    testID: 'sticker-drag',
    runOnJS: true,
    minDistance: 2,
    averageTouches: true,
    onBegin: ({x, y}) => {
      isTwoFingered.current = false;
      grabbedAt.current = {x, y};
      grabbed.current = stickerAt(shown, x / side, y / side);
      if (grabbed.current >= 0) {
        select(grabbed.current);
      }
    },
    onTouchesDown: ({numberOfTouches}) => {
      isTwoFingered.current = numberOfTouches > 1;
    },
    // Changes count from here, so the way that the finger has already come is made up.
    onActivate: ({x, y}) => {
      if (!isTwoFingered.current) {
        moveBy(x - grabbedAt.current.x, y - grabbedAt.current.y);
      }
    },
    onUpdate: ({changeX, changeY}) => moveBy(changeX, changeY),
    onFinalize: release,
  });
  const pinch = usePinchGesture({
    testID: 'sticker-pinch',
    runOnJS: true,
    onUpdate: ({scaleChange}) => hold({scaleBy: scaleChange}),
    onFinalize: release,
  });
  const turn = useRotationGesture({
    testID: 'sticker-turn',
    runOnJS: true,
    onUpdate: ({rotationChange}) =>
      hold({turnBy: (rotationChange * 180) / Math.PI}),
    onFinalize: release,
  });
  const longPress = useLongPressGesture({
    testID: 'sticker-long-press',
    runOnJS: true,
    minDuration: 600,
    maxDistance: 6,
    onActivate: ({x, y}) => {
      const index = stickerAt(shown, x / side, y / side);
      if (index >= 0 && !isTwoFingered.current) {
        grabbed.current = -1;
        remove(index);
      }
    },
  });

  return (
    <GestureDetector
      gesture={useSimultaneousGestures(drag, pinch, turn, longPress)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {shown.map((sticker, index) => {
          const reach = reachOf(sticker) * side;
          const ring = {
            left: sticker.x * side - reach,
            top: sticker.y * side - reach,
            width: 2 * reach,
            height: 2 * reach,
            borderColor: index === selected ? paper.text : 'transparent',
          };
          return (
            isKnownSticker(sticker.stickerId) && (
              <Pressable
                key={index}
                testID={`placed-${index}`}
                role="radio"
                aria-checked={index === selected}
                aria-label={t('sheet.sticker', {
                  sticker: t(`sticker.${sticker.stickerId}`),
                })}
                onPress={() => select(index)}
                style={[styles.handle, ring]}
              />
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: 8,
    borderStyle: 'dashed',
  },
});
