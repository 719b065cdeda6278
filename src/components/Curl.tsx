import React from 'react';
import {Image, StyleSheet} from 'react-native';
import images from '../assets/paperImages.json';
import {CORNER_RADIUS, CURL_SIDE} from '../theme/papers';
import type {Paper} from '../theme/papers';

interface CurlProps {
  paper: Paper;
  /** Of its parent's lower right corner, which it fills. */
  radius: number;
}

export function Curl({paper, radius}: CurlProps): React.JSX.Element {
  const side = (radius * CURL_SIDE) / CORNER_RADIUS;
  return (
    <Image
      aria-hidden
      source={{uri: images.curls[paper.name]}}
      fadeDuration={0}
      style={[styles.corner, {width: side, height: side}]}
    />
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 0, bottom: 0},
});
