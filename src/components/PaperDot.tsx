import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {Paper} from '../theme/papers';
import {OWN_COLOURS} from './inBrowser';

export const DOT_SIZE = 16;

interface PaperDotProps {
  paper: Paper;
  testID?: string;
}

/** A round scrap of the paper itself: its sheet, its fold at the lower right, its edge as a rim. */
export const PaperDot = ({paper, testID}: PaperDotProps): React.JSX.Element => (
  <View
    testID={testID}
    style={[
      styles.face,
      {backgroundColor: paper.sheet, borderColor: paper.edge},
    ]}>
    <View style={[styles.fold, {backgroundColor: paper.fold}]} />
  </View>
);

const styles = StyleSheet.create({
  face: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    overflow: 'hidden',
    ...OWN_COLOURS,
  },
  fold: {
    position: 'absolute',
    left: 6,
    top: 6,
    width: DOT_SIZE,
    height: DOT_SIZE,
    transform: [{rotate: '45deg'}],
  },
});
