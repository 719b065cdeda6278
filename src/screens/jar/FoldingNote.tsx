import {Group, Path} from '@shopify/react-native-skia';
import React from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {foldFrame} from '../../rules/jar/foldMotion';
import {
  FOLD_EDGE_WIDTH,
  FOLD_SHAPES,
  polygonPath,
  shapeIndexOf,
} from '../../rules/jar/foldShapes';
import {PAPERS} from '../../theme/papers';
import type {Note} from '../../types/note';

interface FoldingNoteProps {
  note: Note;
  progress: SharedValue<number>;
}

/** Painted in the same order as the sprites, so that its last frame is the sprite that takes over. */
export function FoldingNote({
  note,
  progress,
}: FoldingNoteProps): React.JSX.Element {
  const paper = PAPERS[note.paperColor];
  const shape = FOLD_SHAPES[shapeIndexOf(note.foldSeed)];
  const frame = useDerivedValue(() => foldFrame(progress.value, shape));
  const outline = useDerivedValue(() => polygonPath(frame.value.outline));
  const flap = useDerivedValue(() => polygonPath(frame.value.flap));
  const shade = useDerivedValue(() => frame.value.shade);
  const opacity = useDerivedValue(() => Number(progress.value < 1));
  const edge = {
    style: 'stroke',
    strokeJoin: 'round',
    strokeWidth: FOLD_EDGE_WIDTH,
    color: paper.edge,
  } as const;
  return (
    <Group opacity={opacity}>
      <Path path={outline} color={paper.sheet} />
      <Path path={outline} {...edge} />
      <Path path={flap} color={paper.sheet} />
      <Path path={flap} color={paper.fold} opacity={shade} />
      <Path path={flap} {...edge} />
    </Group>
  );
}
