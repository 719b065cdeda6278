import {Skia} from '@shopify/react-native-skia';
import type {SkImage, SkSurface} from '@shopify/react-native-skia';
import React, {useCallback} from 'react';
import {PixelRatio} from 'react-native';
import type {SheetContent} from '../../types/note';
import {paintMarks} from './paintMarks';
import {SheetImage, SheetMarks} from './SheetMarks';
import {useSnapshot} from './useSnapshot';

interface KeptMarksProps {
  content: SheetContent;
  side: number;
}

let last:
  | {content: SheetContent; pixels: number; surface: SkSurface}
  | undefined;

/** The last picture is remembered, since the fold shows one note several times over. */
function snapshotMarks(content: SheetContent, pixels: number): SkImage {
  if (last?.content !== content || last.pixels !== pixels) {
    last?.surface.dispose();
    last = {content, pixels, surface: Skia.Surface.Make(pixels, pixels)!};
    paintMarks(last.surface.getCanvas(), content, pixels);
  }
  return last.surface.makeImageSnapshot();
}

/** Ink and stickers as one image of the screen's own pixels, which spares the GPU every path. */
export function KeptMarks({content, side}: KeptMarksProps): React.ReactNode {
  const pixels = PixelRatio.getPixelSizeForLayoutSize(side);
  const image = useSnapshot(
    useCallback(
      () =>
        pixels > 0 && content.drawing.length + content.stickers.length > 0
          ? snapshotMarks(content, pixels)
          : null,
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
