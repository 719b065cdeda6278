import {Atlas, Group, RoundedRect, Skia} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {SMOOTH} from '../../components/sheet/SheetMarks';
import {fillPieces} from '../../rules/jar/jarFill';
import {INSIDE} from './Glass';
import {lookOf, noteSprites, spriteBox, spritePlacement} from './noteSprites';

interface OlderNotesProps {
  /** How many older notes are on each paper. */
  papers: number[];
  glass: string;
}

const PIECE_SIZE = 0.72;
const VEIL = 0.52;

/** The fill: smaller and paler than the loose notes on top of it. */
export const OlderNotes = memo(({papers, glass}: OlderNotesProps) => {
  const pieces = fillPieces(papers);
  if (pieces.length === 0) {
    return null;
  }
  const poses = pieces.map(({x, y, angle}) => ({
    x,
    y,
    cos: Math.cos(angle),
    sin: Math.sin(angle),
  }));
  return (
    <>
      <Group clip={INSIDE}>
        <Atlas
          image={noteSprites()}
          sprites={pieces.map(piece =>
            Skia.XYWHRect(...spriteBox(lookOf(piece))),
          )}
          transforms={poses.map(pose =>
            Skia.RSXform(...spritePlacement(pose, PIECE_SIZE)),
          )}
          sampling={SMOOTH}
        />
      </Group>
      <RoundedRect rect={INSIDE} color={glass} opacity={VEIL} />
    </>
  );
});
