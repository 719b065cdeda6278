/**
 * @jest-environment ./__tests__/support/yogaEnvironment.js
 */
import {render, screen} from '@testing-library/react-native';
import React from 'react';
import {StyleSheet, View} from 'react-native';
import {layOut} from '../../../__tests__/support/yoga';
import {KeptText} from './KeptText';

const IPHONES = [
  [375, 667, 2],
  [414, 896, 2],
  [375, 812, 3],
  [390, 844, 3],
  [393, 852, 3],
  [430, 932, 3],
];
/** In points: the Day viewer, and some 20,000 notes down the wall. */
const DEPTHS = [171.33, 2_210_777];

test.each(IPHONES)(
  'on an iPhone of %i by %i, each block has spare height under its last line, and the next starts right below that line',
  async (width, height, density) => {
    for (const [lines, paddingTop] of [3, 5, 7].flatMap(count =>
      DEPTHS.map(depth => [count, depth]),
    )) {
      const text = 'tea\n'.repeat(lines) + 'תה\n'.repeat(lines);
      const content = {
        text,
        fontId: 0,
        paperColor: 0,
        drawing: [],
        stickers: [],
      };
      render(
        <View style={{paddingTop}}>
          <View>
            <KeptText
              content={content}
              side={width - 32}
              isMiniature={paddingTop > height}
            />
          </View>
        </View>,
      );
      const placeOf = await layOut(screen.root, {width, height, density});
      const blocks = screen.root.findAllByType('Text');
      const {lineHeight, paddingVertical} = StyleSheet.flatten(
        blocks[0].props.style,
      );
      const [first, second] = blocks.map(placeOf);
      expect(
        Math.min(first.height, second.height) - 2 * paddingVertical,
      ).toBeGreaterThan(lines * lineHeight + 1);
      expect(
        Math.abs(second.top - first.top - lines * lineHeight),
      ).toBeLessThan(1);
    }
  },
);
