import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {Paper} from '../theme/papers';
import {Curl} from './Curl';
import {OWN_COLOURS} from './inBrowser';

interface PaperChipProps extends React.PropsWithChildren {
  paper: Paper;
  size: number;
  testID?: string;
}

/** A sheet in small. It stands out by its edge on light surfaces, and by its colour on dark ones. */
export function PaperChip({
  paper,
  size,
  testID,
  children,
}: PaperChipProps): React.JSX.Element {
  const radius = size / 4;
  const shape = {width: size, height: size, borderBottomRightRadius: radius};
  return (
    <View
      testID={testID}
      style={[styles.face, shape, {backgroundColor: paper.sheet}]}>
      <Curl paper={paper} radius={radius} />
      <View style={[styles.edge, shape, {borderColor: paper.edge}]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {alignItems: 'center', justifyContent: 'center', ...OWN_COLOURS},
  edge: {position: 'absolute', borderWidth: 1},
});
