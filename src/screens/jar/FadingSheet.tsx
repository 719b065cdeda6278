import React from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import {FOLD_START, WRITING_FADES_BY} from '../../rules/jar/foldMotion';
import type {Note} from '../../types/note';
import {placeOnScreen} from './jarView';
import type {JarView} from './jarView';

interface FadingSheetProps {
  note: Note;
  progress: SharedValue<number>;
  view: JarView;
}

/** The written sheet lies on the fold's first frame and fades into it. */
export function FadingSheet({
  note,
  progress,
  view,
}: FadingSheetProps): React.JSX.Element {
  const {x, y, side} = FOLD_START;
  const place = placeOnScreen(view, {
    x: x - side / 2,
    y: y - side / 2,
    width: side,
    height: side,
  });
  const fade = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (progress.value / WRITING_FADES_BY) ** 3),
  }));
  return (
    <Animated.View
      testID="folding"
      aria-hidden
      style={[styles.sheet, place, fade]}>
      <KeptSheet note={note} side={place.width} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {position: 'absolute', pointerEvents: 'none'},
});
