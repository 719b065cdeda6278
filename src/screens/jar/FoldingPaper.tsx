import {
  Canvas,
  Group,
  ImageShader,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useDerivedValue} from 'react-native-reanimated';
import type {DerivedValue} from 'react-native-reanimated';
import {useTheme} from 'styled-components/native';
import {useMarksImage} from '../../components/sheet/useMarksImage';
import {
  FALLS_FROM,
  FOLD_DURATION,
  HALVED_BY,
  STILL_UNTIL,
  foldFrame,
} from '../../rules/jar/foldMotion';
import type {SheetPlace} from '../../rules/jar/foldMotion';
import {
  FOLD_EDGE_WIDTH,
  FOLD_SHAPES,
  polygonPath,
  shapeIndexOf,
} from '../../rules/jar/foldShapes';
import {PAPERS} from '../../theme/papers';
import {PAPER_SHADOW} from '../../theme/tokens';
import type {Note, SheetContent} from '../../types/note';
import type {FoldScene} from './foldScene';
import {NeckRings} from './Glass';
import {jarTransform} from './jarView';
import {SHADOW_DROP} from './noteSprites';

export type FoldedNote = SheetContent & Pick<Note, 'foldSeed'>;

interface FoldingPaperProps {
  note: FoldedNote;
  place: SheetPlace;
  scene: FoldScene;
}

/** Clear of the open lid. */
const WAY_DOWN = {x: 36, y: -20, width: 28, height: 20};
const DROPPED = [{translateY: SHADOW_DROP}];

/** Rings of thin shade, since a blur would be worked out anew for every frame. */
const Shadow = ({path}: {path: DerivedValue<string>}): React.ReactNode =>
  [0.6, 1.6, 2.8].map(width => (
    <Path
      key={width}
      path={path}
      transform={DROPPED}
      style="stroke"
      strokeJoin="round"
      strokeWidth={width}
      color={PAPER_SHADOW}
      opacity={0.24}
    />
  ));

/** The sheet's marks and its blank back. That is painted as the sprites are, so its last frame is the sprite that takes over. */
export const FoldingPaper = memo(
  ({note, place, scene: {time, jar}}: FoldingPaperProps) => {
    const tokens = useTheme();
    const {sheet, fold, edge} = PAPERS[note.paperColor];
    const shape = FOLD_SHAPES[shapeIndexOf(note.foldSeed)];
    const transform = useDerivedValue(() => jarTransform(jar.value));
    const marks = useMarksImage(note, place.side);
    const start = useDerivedValue(() => {
      const {x, y, scale} = jar.value;
      const side = place.side / scale;
      const corner = {x: (place.x - x) / scale, y: (place.y - y) / scale};
      return {...corner, side, width: side, height: side};
    });
    const frame = useDerivedValue(() =>
      foldFrame(time.value, shape, start.value),
    );
    const isFlat = useDerivedValue(() => Number(time.value < HALVED_BY));
    const outline = useDerivedValue(() => polygonPath(frame.value.outline));
    const flap = useDerivedValue(() => polygonPath(frame.value.flap));
    const crease = useDerivedValue(() => vec(...frame.value.bend[0]));
    const tip = useDerivedValue(() => vec(...frame.value.bend[1]));
    const curl = useDerivedValue(() => frame.value.curl);
    const shade = useDerivedValue(() => frame.value.shade);
    const isFolding = useDerivedValue(() =>
      Number(time.value > STILL_UNTIL && time.value < FOLD_DURATION),
    );
    const isHalved = useDerivedValue(() => Number(time.value >= HALVED_BY));
    const isFalling = useDerivedValue(() => Number(time.value >= FALLS_FROM));
    const line = {
      style: 'stroke',
      strokeJoin: 'round',
      strokeWidth: FOLD_EDGE_WIDTH,
      color: edge,
    } as const;
    return (
      <Canvas style={StyleSheet.absoluteFill}>
        {marks && (
          <Path path={outline} transform={transform} opacity={isFlat}>
            <ImageShader image={marks} rect={start} fit="fill" />
          </Path>
        )}
        <Group transform={transform} opacity={isFolding}>
          <Group opacity={isHalved}>
            <Shadow path={outline} />
            <Path path={outline} color={sheet} />
            <Path path={outline} {...line} />
          </Group>
          <Group opacity={curl}>
            <Shadow path={flap} />
          </Group>
          <Path path={flap} color={sheet} />
          <Path path={flap} color={fold} opacity={shade} />
          <Path path={flap} opacity={curl}>
            <LinearGradient
              start={crease}
              end={tip}
              colors={[fold, sheet, sheet, fold]}
              positions={[0, 0.2, 0.35, 1]}
            />
          </Path>
          <Path path={flap} {...line} />
          <Group clip={WAY_DOWN} opacity={isFalling}>
            <NeckRings tokens={tokens} />
          </Group>
        </Group>
      </Canvas>
    );
  },
);
