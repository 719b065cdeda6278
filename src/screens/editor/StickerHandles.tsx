import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import type {ViewStyle} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {isKnownSticker} from '../../components/sheet/stickerArt';
import {reachOf} from '../../rules/note/sticker';
import type {Paper} from '../../theme/papers';
import type {PlacedSticker} from '../../types/note';
import {useHeldSticker} from './useHeldSticker';
import {useStickerGesture} from './useStickerGesture';
import type {StickerEditing} from './useStickers';

interface StickerHandlesProps {
  stickers: PlacedSticker[];
  editing: StickerEditing;
  paper: Paper;
  side: number;
}

function boxStyle(sticker: PlacedSticker, side: number): ViewStyle {
  'worklet';
  const reach = reachOf(sticker) * side;
  return {
    left: sticker.x * side - reach,
    top: sticker.y * side - reach,
    width: 2 * reach,
    height: 2 * reach,
  };
}

function DashedBox({
  stickers,
  editing: {selected, moved},
  paper,
  side,
}: StickerHandlesProps): React.JSX.Element {
  const sticker = useHeldSticker(stickers[selected], selected, moved);
  const place = useAnimatedStyle(() => boxStyle(sticker.value, side));
  return (
    <Animated.View style={[styles.box, {borderColor: paper.text}, place]} />
  );
}

/** Takes the gestures, and gives each sticker a button for a keyboard or a screen reader. */
export function StickerHandles(props: StickerHandlesProps): React.JSX.Element {
  const {stickers, editing, side} = props;
  const {t} = useTranslation();
  return (
    <GestureDetector gesture={useStickerGesture(editing, side)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {stickers.map(
          (sticker, index) =>
            isKnownSticker(sticker.stickerId) && (
              <Pressable
                key={index}
                testID={`placed-${index}`}
                role="radio"
                aria-checked={index === editing.selected}
                aria-label={t('sheet.sticker', {
                  sticker: t(`sticker.${sticker.stickerId}`),
                })}
                onPress={() => editing.select(index)}
                style={[styles.handle, boxStyle(sticker, side)]}
              />
            ),
        )}
        {editing.selected in stickers && (
          <DashedBox key={editing.selected} {...props} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {position: 'absolute'},
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: 8,
    borderStyle: 'dashed',
    pointerEvents: 'none',
  },
});
