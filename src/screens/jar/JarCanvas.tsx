import {Canvas, Group} from '@shopify/react-native-skia';
import React, {memo, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from 'styled-components/native';
import {lidOpening} from '../../rules/foldMotion';
import {FoldingNote} from './FoldingNote';
import {GlassBack, GlassFront} from './Glass';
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
      <View style={styles.screen}>
        <Canvas style={CANVAS}>
          <Group
            transform={[
              {translateX: view.x},
              {translateY: view.y},
              {scale: view.scale},
            ]}>
            <GlassBack tokens={tokens} />
            <OlderNotes papers={olderPapers} glass={tokens.glass} />
            <LooseNotes pile={pile} />
            <GlassFront tokens={tokens} />
            <Lid tokens={tokens} opening={opening} />
            {folding && <FoldingNote note={folding} progress={foldProgress} />}
          </Group>
        </Canvas>
      </View>
    );
  },
);

const CANVAS = {flex: 1};

const styles = StyleSheet.create({
  screen: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    pointerEvents: 'none',
  },
});
