import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';

/** A canvas draws a little after React does, so it may still want the last image. */
const DISPOSE_AFTER = 1000;

/** The image that a memoised function takes, freed when it is replaced or unmounted. */
export function useSnapshot(take: () => SkImage | null): SkImage | null {
  const image = useMemo(take, [take]);
  useEffect(
    () => () => {
      setTimeout(() => image?.dispose(), DISPOSE_AFTER);
    },
    [image],
  );
  return image;
}
