import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {fitText} from '../../rules/note/textFit';
import {TEXT_MARGIN} from '../../rules/note/textLines';
import type {Writing} from '../../rules/note/textLines';
import {LAYOUT_FONT_SIZE} from './textStyle';

/** The sheet's margin and height, in the layer's own points. */
export interface LayerSizes {
  margin: number;
  height: number;
}

interface TextLayerProps extends Writing {
  side: number;
  /** By how much the children's text is smaller than the layout size. */
  zoom?: number;
  children(layer: LayerSizes): React.ReactNode;
}

/** A square in which the text fits at the layout size, scaled to cover the sheet. */
export function TextLayer({
  text,
  fontId,
  side,
  zoom = 1,
  children,
}: TextLayerProps): React.JSX.Element {
  const {size, lineWidth} = useMemo(
    () => fitText({text, fontId}),
    [text, fontId],
  );
  const fontSize = zoom * LAYOUT_FONT_SIZE;
  const height = fontSize / size;
  // Whole points, so that rounding takes nothing from a line.
  const margin = Math.round(TEXT_MARGIN * height);
  const square = {
    width: lineWidth * fontSize + 2 * margin,
    height,
    transform: [{scale: side / height}],
  };
  return (
    <View testID="text-layer" style={[styles.layer, square]}>
      {children({margin, height})}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: [0, 0, 0],
    overflow: 'hidden',
  },
});
