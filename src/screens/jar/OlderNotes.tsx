import {Atlas, Group, Skia} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {fillPieces} from '../../rules/jar/jarFill';
import {INSIDE} from './Glass';
import {SPRITE_SAMPLING, noteSprites, spritesOf} from './noteSprites';

/** The fill, given how many older notes are on each paper. Size and shadow make it recede. */
export const OlderNotes = memo(({papers}: {papers: number[]}) => {
  const pieces = fillPieces(papers).map(({spriteIndex, pose}) =>
    spritesOf(spriteIndex, pose),
  );
  // Every shadow also lies under all the pieces, which darkens the gaps between them.
  const sprites = [...pieces.map(([shadow]) => shadow), ...pieces.flat()];
  return (
    sprites.length > 0 && (
      <Group clip={INSIDE}>
        <Atlas
          image={noteSprites()}
          sprites={sprites.map(({box}) => Skia.XYWHRect(...box))}
          transforms={sprites.map(({placement}) => Skia.RSXform(...placement))}
          sampling={SPRITE_SAMPLING}
        />
      </Group>
    )
  );
});
