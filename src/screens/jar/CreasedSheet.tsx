import React, {memo} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {NoteSheet} from '../../components/sheet/NoteSheet';
import {HALVED_BY, firstCrease} from '../../rules/jar/foldMotion';
import type {SheetPlace} from '../../rules/jar/foldMotion';
import {toThreeDecimals} from '../../rules/numbers';
import type {SheetContent} from '../../types/note';

interface CreasedSheetProps {
  content: SheetContent;
  place: SheetPlace;
  time: SharedValue<number>;
}

/**
 * The sheet's paper and words, cut off at the first crease. A window twice its size moves
 * its lower edge along the crease, while the sheet inside undoes that move.
 */
export const CreasedSheet = memo(
  ({content, place: {x, y, side}, time}: CreasedSheetProps) => {
    const move = useDerivedValue(() => {
      const {angle, offset} = firstCrease(time.value);
      return {
        turn: toThreeDecimals(angle - Math.PI / 2),
        shift: (offset / 2 - 1) * side,
      };
    });
    const cut = useAnimatedStyle(() => ({
      opacity: Number(time.value < HALVED_BY),
      transform: [
        {rotate: `${move.value.turn}rad`},
        {translateY: move.value.shift},
      ],
    }));
    const held = useAnimatedStyle(() => ({
      transform: [
        {translateY: -move.value.shift},
        {rotate: `${-move.value.turn}rad`},
      ],
    }));
    const box = {
      left: x - side / 2,
      top: y - side / 2,
      width: 2 * side,
      height: 2 * side,
    };
    return (
      <Animated.View style={[styles.window, box, cut]}>
        <Animated.View style={held}>
          <NoteSheet content={content} side={side} />
        </Animated.View>
      </Animated.View>
    );
  },
);

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
