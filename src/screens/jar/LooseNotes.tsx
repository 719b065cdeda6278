import {
  Atlas,
  useRSXformBuffer,
  useRectBuffer,
} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useDerivedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {JAR_NOTES} from '../../rules/jar/jar';
import {posesOf} from '../../rules/jar/pile';
import type {Pile} from '../../rules/jar/pile';
import {
  NO_SPRITE,
  SPRITE_SAMPLING,
  noteSprites,
  spritesOf,
} from './noteSprites';

/** The newest notes, drawn straight from the pile on the UI thread. */
export const LooseNotes = memo(({pile}: {pile: SharedValue<Pile>}) => {
  const sprites = useDerivedValue(() => {
    const {notes} = pile.value;
    return posesOf(pile.value).flatMap((pose, n) =>
      spritesOf(notes[n].spriteIndex, pose),
    );
  });
  const boxes = useRectBuffer(2 * JAR_NOTES, (box, i) => {
    'worklet';
    box.setXYWH(...(sprites.value[i] ?? NO_SPRITE).box);
  });
  const placements = useRSXformBuffer(2 * JAR_NOTES, (placement, i) => {
    'worklet';
    placement.set(...(sprites.value[i] ?? NO_SPRITE).placement);
  });
  return (
    <Atlas
      image={noteSprites()}
      sprites={boxes}
      transforms={placements}
      sampling={SPRITE_SAMPLING}
    />
  );
});
