import React, {useMemo} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';
import {textBlocks} from '../../rules/note/textBlocks';
import type {SheetContent} from '../../types/note';
import {TextLayer} from './TextLayer';
import {LAYOUT_FONT_SIZE, SHEET_TEXT_PROPS, sheetTextStyle} from './textStyle';

interface KeptTextProps {
  content: SheetContent;
  side: number;
}

/** A field aligns each paragraph by its direction and a `Text` can't, so there is one for each block. */
export function KeptText({content, side}: KeptTextProps): React.JSX.Element {
  const {text, fontId} = content;
  const blocks = useMemo(() => textBlocks(text), [text]);
  return (
    <TextLayer text={text} fontId={fontId} side={side}>
      {({margin}) => (
        <View style={{paddingTop: margin}}>
          {blocks.map((block, place) => (
            <Text
              key={place}
              {...SHEET_TEXT_PROPS}
              style={[
                sheetTextStyle(content),
                styles.overhang,
                styles[block.direction],
                {paddingHorizontal: margin},
              ]}>
              {block.text}
            </Text>
          ))}
        </View>
      )}
    </TextLayer>
  );
}

const styles = StyleSheet.create({
  // Phones clip a glyph that reaches out of its `Text`.
  overhang: {
    paddingVertical: LAYOUT_FONT_SIZE / 2,
    marginVertical: -LAYOUT_FONT_SIZE / 2,
  },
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
