import {
  Group,
  LinearGradient,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import type {DerivedValue} from 'react-native-reanimated';
import type {Tokens} from '../../theme/tokens';
import {MOUTH_Y} from './Glass';

export const LID = {x: 10, y: MOUTH_Y - 10, width: 80, height: 12};

const CENTRE = {x: LID.x + LID.width / 2, y: LID.y + LID.height / 2};
const GRAIN =
  'M15 -20.6q14 -1 27 0t24 -0.3M30 -17.6q16 1 30 0t25 0.2M14 -15q10 -0.7 22 0M52 -14.8q12 0.5 24 -0.2';

interface LidProps {
  tokens: Tokens;
  /** From shut at 0 to aside at 1. */
  opening: DerivedValue<number>;
}

export const Lid = memo(({tokens, opening}: LidProps) => {
  const transform = useDerivedValue(() => [
    {translateX: 54 * opening.value ** 2},
    {translateY: -9 * Math.sqrt(opening.value)},
    {rotate: 0.38 * opening.value},
  ]);
  return (
    <Group origin={CENTRE} transform={transform}>
      <RoundedRect {...LID} r={2.6}>
        <LinearGradient
          start={{x: LID.x, y: 0}}
          end={{x: LID.x + LID.width, y: 0}}
          colors={tokens.lid}
          positions={[0, 0.22, 0.7, 1]}
        />
      </RoundedRect>
      <Path
        path={GRAIN}
        style="stroke"
        strokeCap="round"
        strokeWidth={0.3}
        color={tokens.lidEdge}
        opacity={0.35}
      />
      <RoundedRect
        {...LID}
        r={2.6}
        style="stroke"
        strokeWidth={0.5}
        color={tokens.lidEdge}
      />
    </Group>
  );
});
