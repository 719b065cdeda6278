import React from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorValue} from 'react-native';

/** The icon font has no jar. */
export const JarIcon = ({color}: {color: ColorValue}): React.JSX.Element => (
  <View aria-hidden style={styles.icon}>
    <View style={[styles.lid, {backgroundColor: color}]} />
    <View style={[styles.glass, {borderColor: color}]}>
      <View style={[styles.heap, {backgroundColor: color}]} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  icon: {alignItems: 'center', gap: 1},
  lid: {width: 14, height: 4, borderRadius: 1.5},
  glass: {
    width: 18,
    height: 18,
    justifyContent: 'flex-end',
    padding: 1.5,
    borderWidth: 2,
    borderRadius: 5.5,
  },
  heap: {height: 6, borderBottomLeftRadius: 2, borderBottomRightRadius: 2},
});
