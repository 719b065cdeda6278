import React, {memo} from 'react';
import {Image, Platform, StyleSheet, View} from 'react-native';
import grain from '../../assets/papers/grain.png';
import {CORNER_RADIUS} from '../../theme/papers';
import type {Paper} from '../../theme/papers';
import {Curl} from '../Curl';

interface PaperFaceProps {
  paper: Paper;
  side: number;
}

const GRADIENT =
  Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** A blank sticky note that fills its parent. It needs no canvas, so a wall can have many. */
export const PaperFace = memo(({paper, side}: PaperFaceProps) => {
  const {glue, sheet, lifted} = paper;
  const radius = CORNER_RADIUS * side;
  const shape = {width: side, height: side, borderBottomRightRadius: radius};
  const [drop, blur, spread] = [0.02, 0.028, -0.008].map(share => share * side);
  const face = {
    backgroundColor: sheet,
    [GRADIENT]: `linear-gradient(${glue}, ${glue} 13%, ${sheet} 19%, ${sheet} 45%, ${lifted})`,
    boxShadow: `0 ${drop}px ${blur}px ${spread}px #00000040`,
  };
  return (
    <View style={[styles.layer, shape, face]}>
      <Image
        aria-hidden
        source={grain}
        fadeDuration={0}
        style={{width: side, height: side, opacity: paper.grain}}
      />
      <Curl paper={paper} radius={radius} />
      <View
        style={[
          styles.layer,
          styles.outline,
          shape,
          {borderColor: paper.outline},
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  outline: {borderWidth: 1},
});
