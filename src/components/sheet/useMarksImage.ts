import type {SkImage} from '@shopify/react-native-skia';
import {useCallback} from 'react';
import {PixelRatio} from 'react-native';
import {hasMarks} from '../../rules/note/note';
import type {SheetContent} from '../../types/note';
import {snapshotMarks} from './paintMarks';
import {useSnapshot} from './useSnapshot';

/** Ink and stickers as one image of the screen's own pixels, which spares the GPU every path. */
export function useMarksImage(
  content: SheetContent,
  side: number,
): SkImage | null {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(side);
  return useSnapshot(
    useCallback(
      () =>
        pixels > 0 && hasMarks(content) ? snapshotMarks(content, pixels) : null,
      [content, pixels],
    ),
  );
}
