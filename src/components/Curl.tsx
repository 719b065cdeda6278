import React from 'react';
import {Image, StyleSheet} from 'react-native';
import apricot from '../assets/papers/curl-apricot.png';
import coral from '../assets/papers/curl-coral.png';
import cream from '../assets/papers/curl-cream.png';
import lemon from '../assets/papers/curl-lemon.png';
import lilac from '../assets/papers/curl-lilac.png';
import mint from '../assets/papers/curl-mint.png';
import pink from '../assets/papers/curl-pink.png';
import sky from '../assets/papers/curl-sky.png';
import {CORNER_RADIUS, CURL_SIDE} from '../theme/papers';
import type {Paper} from '../theme/papers';

interface CurlProps {
  paper: Paper;
  /** Of its parent's lower right corner, which it fills. */
  radius: number;
}

/** Bundled files, which iOS decodes once for all sheets. */
const CURLS = {lemon, apricot, coral, pink, lilac, sky, mint, cream};

export function Curl({paper, radius}: CurlProps): React.JSX.Element {
  const side = (radius * CURL_SIDE) / CORNER_RADIUS;
  return (
    <Image
      aria-hidden
      source={CURLS[paper.name]}
      fadeDuration={0}
      style={[styles.corner, {width: side, height: side}]}
    />
  );
}

const styles = StyleSheet.create({
  corner: {position: 'absolute', right: 0, bottom: 0},
});
