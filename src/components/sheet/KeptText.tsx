import React, {useMemo} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';
import {hasMarks} from '../../rules/note/note';
import {textBlocks} from '../../rules/note/textBlocks';
import {withJoiners} from '../../rules/note/wordJoiners';
import type {SheetContent} from '../../types/note';
import {TextLayer} from './TextLayer';
import {
  LAYOUT_FONT_SIZE,
  LAYOUT_LINE_HEIGHT,
  SHEET_TEXT_PROPS,
  sheetTextStyle,
} from './textStyle';

export interface KeptTextOptions {
  isMiniature?: boolean;
  /** Tells whether the lines, as this device has laid them out, pass the sheet's bottom edge. */
  onOverflow?(overflows: boolean): void;
}

interface KeptTextProps extends KeptTextOptions {
  content: SheetContent;
  side: number;
  /** Off, words with no marks are set as they will be under them. */
  isAlone?: boolean;
}

/** A field aligns each paragraph by its direction and a `Text` can't, so there is one for each block. */
export function KeptText({
  content,
  side,
  isAlone = !hasMarks(content),
  isMiniature,
  onOverflow,
}: KeptTextProps): React.JSX.Element {
  const {text, fontId} = content;
  const blocks = useMemo(() => textBlocks(text), [text]);
  // iOS holds a bitmap of the text as it is before scaling. Half the size takes a quarter.
  const zoom = isMiniature && Platform.OS === 'ios' ? 0.5 : 1;
  const overhang = (zoom * LAYOUT_FONT_SIZE) / 2;
  // iOS drops a last line that rounding has left short, so a blank one is there to be dropped.
  const spareLines = Platform.OS === 'ios' ? 1 : 0;
  const marginBottom = -overhang - spareLines * zoom * LAYOUT_LINE_HEIGHT;
  return (
    <TextLayer {...{text, fontId, isAlone, side, zoom}}>
      {({height, paddingTop, ...margins}) => (
        <View
          testID="kept-text"
          style={[styles.lines, {paddingTop}]}
          onLayout={
            onOverflow &&
            (({nativeEvent}) =>
              onOverflow(nativeEvent.layout.height > height + 1))
          }>
          {blocks.map((block, place) => (
            <Text
              key={place}
              {...SHEET_TEXT_PROPS}
              style={[
                sheetTextStyle(content, zoom),
                styles[block.direction],
                margins,
                // Phones clip a glyph that reaches out of its `Text`.
                {paddingVertical: overhang, marginTop: -overhang, marginBottom},
              ]}>
              {(isAlone ? withJoiners(block.text) : block.text) +
                '\n '.repeat(spareLines)}
            </Text>
          ))}
        </View>
      )}
    </TextLayer>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, or a phone would measure the lines only as far as the layer's end.
  lines: {position: 'absolute', top: 0, right: 0, left: 0},
  // iOS holds a bitmap of a `Text`'s whole box, so there it is no wider than its words.
  ltr: {
    textAlign: 'left',
    writingDirection: 'ltr',
    alignSelf: Platform.select({ios: 'flex-start'}),
  },
  rtl: {
    textAlign: 'right',
    writingDirection: 'rtl',
    alignSelf: Platform.select({ios: 'flex-end'}),
  },
});
