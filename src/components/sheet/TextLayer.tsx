import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {fitText} from '../../rules/note/textFit';
import type {Writing} from '../../rules/note/textLines';
import {inBrowser} from '../inBrowser';
import {LAYOUT_FONT_SIZE, UNSCROLLED} from './textStyle';

/** In the layer's own points: the sheet's height, and the paper round the lines' room. */
export interface LayerSizes {
  height: number;
  paddingTop: number;
  paddingLeft: number;
  paddingRight: number;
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
  isAlone,
  side,
  zoom = 1,
  children,
}: TextLayerProps): React.JSX.Element {
  const {size, lineWidth, left, top} = useMemo(
    () => fitText({text, fontId, isAlone}),
    [text, fontId, isAlone],
  );
  const fontSize = zoom * LAYOUT_FONT_SIZE;
  const height = fontSize / size;
  const right = 1 - left - lineWidth * size;
  // Whole points, so that rounding takes nothing from a line.
  const [paddingTop, paddingLeft, paddingRight] = [top, left, right].map(
    share => Math.round(share * height),
  );
  const square = {
    width: lineWidth * fontSize + (paddingLeft + paddingRight),
    height,
    transform: [{scale: side / height}],
  };
  return (
    <View testID="text-layer" style={[styles.layer, square]}>
      {children({height, paddingTop, paddingLeft, paddingRight})}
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
    // A note breaks the same way whatever the app's language.
    ...inBrowser({...UNSCROLLED, wordBreak: 'normal', WebkitLocale: '"en"'}),
  },
});
