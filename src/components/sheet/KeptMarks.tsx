import React, {useCallback} from 'react';
import {PixelRatio} from 'react-native';
import {hasMarks} from '../../rules/note/note';
import type {SheetContent} from '../../types/note';
import {snapshotMarks} from './paintMarks';
import {SheetImage, SheetMarks} from './SheetMarks';
import {useSnapshot} from './useSnapshot';

interface KeptMarksProps {
  content: SheetContent;
  side: number;
}

/** Ink and stickers as one image of the screen's own pixels, which spares the GPU every path. */
export function KeptMarks({content, side}: KeptMarksProps): React.ReactNode {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(side);
  const image = useSnapshot(
    useCallback(
      () =>
        pixels > 0 && hasMarks(content) ? snapshotMarks(content, pixels) : null,
      [content, pixels],
    ),
  );
  return (
    image && (
      <SheetMarks side={side}>
        <SheetImage image={image} />
      </SheetMarks>
    )
  );
}
