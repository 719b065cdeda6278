import {Skia} from '@shopify/react-native-skia';
import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';
import type {Paper} from '../../theme/papers';
import type {Stroke} from '../../types/note';
import {snapshotInk} from './inkSurface';

/** A canvas draws a little after React does, so it may still want the last image. */
const DISPOSE_AFTER = 1000;

/** Finished ink as one image, so that a frame costs the same however much is drawn. */
export function useInkImage(
  drawing: Stroke[],
  {canUndo = false} = {},
): SkImage | null {
  const image = useMemo(
    () => (drawing.length > 0 ? snapshotInk(drawing, canUndo) : null),
    [drawing, canUndo],
  );
  useEffect(
    () => () => {
      setTimeout(() => image?.dispose(), DISPOSE_AFTER);
    },
    [image],
  );
  return image;
}

/** Turns an ink image's black, red, green and blue into a paper's four inks. */
export function inkMatrix(paper: Paper): number[] {
  const [first, ...others] = paper.inks.map(ink => Skia.Color(ink));
  const rowFor = (channel: number): number[] => [
    ...others.map(ink => ink[channel] - first[channel]),
    0,
    first[channel],
  ];
  return [...[0, 1, 2].flatMap(rowFor), 0, 0, 0, 1, 0];
}
