import {
  Group,
  LinearGradient,
  Oval,
  Path,
  RadialGradient,
  RoundedRect,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {
  GLASS_THICKNESS,
  JAR_CORNER,
  JAR_HEIGHT,
  JAR_WIDTH,
  MOUTH_Y,
} from '../../rules/jar/jar';
import type {Tokens} from '../../theme/tokens';

export const INSIDE = {
  rect: {x: 0, y: 0, width: JAR_WIDTH, height: JAR_HEIGHT},
  rx: JAR_CORNER,
  ry: JAR_CORNER,
};

export const BASE_Y = JAR_HEIGHT + 5;
const NECK = 17;

/** The jar's silhouette, `wall` outside its inside, down to `base`. */
function silhouette(wall: number, base: number): string {
  const [left, right] = [-wall, JAR_WIDTH + wall];
  const [neckLeft, neckRight] = [NECK - wall, JAR_WIDTH - NECK + wall];
  const corner = JAR_CORNER + wall;
  return `M${neckLeft} ${MOUTH_Y}V${-4 - wall}
    C${neckLeft} ${0.5 - wall} ${left} ${-1 - wall} ${left} ${JAR_CORNER}
    V${base - corner}A${corner} ${corner} 0 0 0 ${JAR_CORNER} ${base}
    H${JAR_WIDTH - JAR_CORNER}A${corner} ${corner} 0 0 0 ${right} ${
    base - corner
  }
    V${JAR_CORNER}C${right} ${-1 - wall} ${neckRight} ${
    0.5 - wall
  } ${neckRight} ${-4 - wall}
    V${MOUTH_Y}Z`.replace(/\n\s*/g, '');
}

const OUTER = silhouette(GLASS_THICKNESS, BASE_Y);
const INNER = silhouette(0, JAR_HEIGHT);
const LEFT_EDGE = {x: 0, y: 0};
const RIGHT_EDGE = {x: JAR_WIDTH, y: 0};
const FOOT = {x: JAR_WIDTH / 2, y: BASE_Y};

const SHINES = [
  {path: 'M95.4 20V38', width: 1.1, opacity: 0.55},
  {path: `M-1.3 22V${JAR_HEIGHT - 24}`, width: 0.9, opacity: 0.9},
  {path: `M101.3 50V${JAR_HEIGHT - 22}`, width: 0.7, opacity: 0.6},
  {
    path: `M22 ${BASE_Y - 2.3}H60M65 ${BASE_Y - 2.3}H72`,
    width: 1.1,
    opacity: 0.8,
  },
];

/** The glass lies behind the notes, so that it never tints them. */
export const GlassBody = memo(({tokens}: {tokens: Tokens}) => (
  <>
    <Group origin={FOOT} transform={[{scaleY: 0.085}]}>
      <Oval x={FOOT.x - 62} y={FOOT.y - 62} width={124} height={124}>
        <RadialGradient
          c={FOOT}
          r={62}
          colors={[tokens.jarShadow, `${tokens.jarShadow.slice(0, 7)}00`]}
          positions={[0.45, 1]}
        />
      </Oval>
    </Group>
    <Path path={OUTER} color={tokens.glassWall} />
    <Path path={INNER}>
      <LinearGradient
        start={LEFT_EDGE}
        end={RIGHT_EDGE}
        colors={[
          tokens.glassCurve,
          tokens.glass,
          tokens.glass,
          tokens.glassCurve,
        ]}
        positions={[0, 0.16, 0.8, 1]}
      />
    </Path>
    <Path
      path={INNER}
      style="stroke"
      strokeWidth={0.3}
      color={tokens.glassEdge}
      opacity={0.45}
    />
    <Path
      path={OUTER}
      style="stroke"
      strokeWidth={0.55}
      color={tokens.glassEdge}
    />
    {SHINES.map(({path, width, opacity}) => (
      <Path
        key={path}
        path={path}
        style="stroke"
        strokeCap="round"
        strokeWidth={width}
        color={tokens.glassShine}
        opacity={opacity * tokens.shineStrength}
      />
    ))}
  </>
));

const STREAK =
  'M17 5.5Q7 8 7 24V106Q7 119 14 125Q9.4 118 9.4 106V24Q9.4 10 17 5.5Z';

/** The one highlight in front of the notes, which puts them inside the glass. */
export const FrontShine = memo(({tokens}: {tokens: Tokens}) => (
  <Path path={STREAK} color={tokens.glassStreak} />
));

export const NeckRings = memo(({tokens}: {tokens: Tokens}) => (
  <>
    {[MOUTH_Y - 1, MOUTH_Y + 4.4].map(y => {
      const ring = {
        x: NECK - 4.4,
        y,
        width: JAR_WIDTH - 2 * NECK + 8.8,
        height: 2.6,
        r: 1.3,
      };
      return (
        <Group key={y}>
          <RoundedRect {...ring} color={tokens.glassWall} />
          <RoundedRect
            {...ring}
            style="stroke"
            strokeWidth={0.4}
            color={tokens.glassEdge}
          />
        </Group>
      );
    })}
  </>
));
