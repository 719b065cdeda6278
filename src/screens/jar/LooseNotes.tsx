import {
  Atlas,
  useRSXformBuffer,
  useRectBuffer,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {SMOOTH} from '../../components/sheet/SheetMarks';
import {JAR_NOTES} from '../../rules/jar/jar';
import {poseOf} from '../../rules/jar/pile';
import type {Pile} from '../../rules/jar/pile';
import {noteSprites, spriteBox, spritePlacement} from './noteSprites';

/** The newest notes, drawn straight from the pile on the UI thread. */
export const LooseNotes = memo(({pile}: {pile: SharedValue<Pile>}) => {
  const boxes = useRectBuffer(JAR_NOTES, (box, note) => {
    'worklet';
    box.setXYWH(...spriteBox(pile.value.looks[note] ?? 0));
  });
  const placements = useRSXformBuffer(JAR_NOTES, (placement, note) => {
    'worklet';
    if (note < pile.value.looks.length) {
      placement.set(...spritePlacement(poseOf(pile.value, note), 1));
    } else {
      placement.set(0, 0, 0, 0);
    }
  });
  return (
    <Atlas
      image={noteSprites()}
      sprites={boxes}
      transforms={placements}
      sampling={SMOOTH}
    />
  );
});
