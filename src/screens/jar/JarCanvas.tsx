import {Canvas, Group} from '@shopify/react-native-skia';
import React, {memo, useEffect} from 'react';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from 'styled-components/native';
import {Film} from '../../components/layout';
import {lidOpening} from '../../rules/jar/foldMotion';
import {FoldingNote} from './FoldingNote';
import {GlassBody, GlassRim} from './Glass';
import type {JarView} from './jarView';
import {Lid} from './Lid';
import {LooseNotes} from './LooseNotes';
import {OlderNotes} from './OlderNotes';
import type {JarContents} from './useJarContents';

interface JarCanvasProps extends Omit<JarContents, 'run'> {
  view: JarView;
  isLidOpen: boolean;
}

/** Covers the whole screen, since the folding note rises above the jar. */
const Layer = ({
  view,
  children,
}: React.PropsWithChildren<{view: JarView}>): React.JSX.Element => (
  <Film>
    <Canvas style={CANVAS}>
      <Group
        transform={[
          {translateX: view.x},
          {translateY: view.y},
          {scale: view.scale},
        ]}>
        {children}
      </Group>
    </Canvas>
  </Film>
);

/** On a canvas of its own, so that a frame of moving notes doesn't draw it again. */
const StillLayer = memo(
  ({view, olderPapers}: Pick<JarCanvasProps, 'view' | 'olderPapers'>) => {
    const tokens = useTheme();
    return (
      <Layer view={view}>
        <GlassBody tokens={tokens} />
        <OlderNotes papers={olderPapers} glass={tokens.glass} />
        <GlassRim tokens={tokens} />
      </Layer>
    );
  },
);

export const JarCanvas = memo(
  ({
    view,
    isLidOpen,
    pile,
    olderPapers,
    folding,
    foldProgress,
  }: JarCanvasProps) => {
    const tokens = useTheme();
    const lifted = useSharedValue(0);
    const opening = useDerivedValue(() =>
      Math.max(lifted.value, lidOpening(foldProgress.value)),
    );

    useEffect(() => {
      lifted.value = withTiming(isLidOpen ? 0.2 : 0, {duration: 180});
    }, [isLidOpen, lifted]);

    return (
      <>
        <StillLayer view={view} olderPapers={olderPapers} />
        <Layer view={view}>
          <LooseNotes pile={pile} />
          <Lid tokens={tokens} opening={opening} />
          {folding && <FoldingNote note={folding} progress={foldProgress} />}
        </Layer>
      </>
    );
  },
);

const CANVAS = {flex: 1};
