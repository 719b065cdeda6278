import {
  Group,
  LinearGradient,
  Oval,
  Path,
  RoundedRect,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import {LID, lidPose} from '../../rules/jar/lid';
import {mix} from '../../rules/numbers';
import type {Tokens} from '../../theme/tokens';
import type {LidMotion} from './useLidMotion';

const CORNER = 2.6;
const PRESS_DEPTH = 1.6;
const CENTRE = {x: LID.x + LID.width / 2, y: LID.y + LID.height / 2};
const GRAIN =
  'M15 -20.6q14 -1 27 0t24 -0.3M30 -17.6q16 1 30 0t25 0.2M14 -15q10 -0.7 22 0M52 -14.8q12 0.5 24 -0.2';
/** The hollow that takes the jar's mouth, as a share of the underside. */
const HOLLOW = [{scaleX: 0.86}, {scaleY: 0.74}];
const UNDERSIDE_CENTRE = {x: CENTRE.x, y: LID.y + LID.height};
/** Too little to see. A level lid is drawn by other shaders, and a tipped one's would compile in the first fold. */
const LEAST_ASIDE = 0.0002;

interface LidProps {
  tokens: Tokens;
  motion: LidMotion;
}

export const Lid = memo(
  ({tokens, motion: {aside, lifted, pressed}}: LidProps) => {
    const pose = useDerivedValue(() =>
      lidPose(Math.max(LEAST_ASIDE, aside.value), lifted.value),
    );
    const transform = useDerivedValue(() => [
      {translateX: pose.value.x},
      {translateY: pose.value.y + PRESS_DEPTH * pressed.value},
      {rotate: pose.value.angle},
      {scale: pose.value.size},
    ]);
    const body = useDerivedValue(() => {
      const bulge = pose.value.underside;
      return {
        rect: {...LID, y: LID.y - bulge, height: LID.height + 2 * bulge},
        rx: mix(CORNER, LID.width / 2, Math.min(1, bulge / CORNER)),
        ry: Math.max(CORNER, bulge),
      };
    });
    const underside = useDerivedValue(() => ({
      ...LID,
      y: UNDERSIDE_CENTRE.y - pose.value.underside,
      height: 2 * pose.value.underside,
    }));
    const grainRise = useDerivedValue(() => [
      {translateY: -0.6 * pose.value.underside},
    ]);
    const dimming = useDerivedValue(() => 0.3 * pressed.value);
    const line = {style: 'stroke', color: tokens.lidEdge} as const;
    return (
      <Group origin={CENTRE} transform={transform}>
        <RoundedRect rect={body}>
          <LinearGradient
            start={{x: LID.x, y: 0}}
            end={{x: LID.x + LID.width, y: 0}}
            colors={tokens.lid}
            positions={[0, 0.22, 0.7, 1]}
          />
        </RoundedRect>
        <RoundedRect rect={body} color={tokens.lidEdge} opacity={dimming} />
        <Path
          path={GRAIN}
          transform={grainRise}
          {...line}
          strokeCap="round"
          strokeWidth={0.3}
          opacity={0.35}
        />
        <Oval rect={underside} color={tokens.lid[0]} />
        <Group origin={UNDERSIDE_CENTRE} transform={HOLLOW}>
          <Oval rect={underside} color={tokens.lidEdge} />
        </Group>
        <RoundedRect rect={body} {...line} strokeWidth={0.5} />
      </Group>
    );
  },
);
