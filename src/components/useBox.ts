import {useCallback, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import type {LayoutChangeEvent, LayoutRectangle} from 'react-native';
import {WIDEST_CONTENT} from '../theme/tokens';

/** A view's place and size. Until it is measured: the window, less `chrome` points of height. */
export function useBox(
  chrome: number,
): [LayoutRectangle, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [box, setBox] = useState<LayoutRectangle>(() => ({
    x: 0,
    y: 0,
    width: Math.min(window.width, WIDEST_CONTENT),
    height: window.height - chrome,
  }));
  const onLayout = useCallback(
    ({nativeEvent}: LayoutChangeEvent) => setBox(nativeEvent.layout),
    [],
  );
  return [box, onLayout];
}
