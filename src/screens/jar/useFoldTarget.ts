import {useEffect, useRef} from 'react';
import type {LayoutRectangle, View} from 'react-native';
import {useDiaryDispatch} from '../../store/hooks';
import {noteLanded} from '../../store/slices/fold';
import {useFoldScene} from './foldScene';
import {fitJar} from './jarView';

/** Tells the fold where the jar is, and ends it when the jar leaves the view. The ref is for the jar's area. */
export function useFoldTarget(
  area: LayoutRectangle,
  isInView: boolean,
): React.RefObject<View | null> {
  const dispatch = useDiaryDispatch();
  const {jar} = useFoldScene();
  const ref = useRef<View>(null);

  useEffect(() => {
    if (isInView) {
      ref.current?.measure((_left, _top, _width, _height, x, y) => {
        jar.value = fitJar({...area, x, y});
      });
    }
  }, [area, isInView, jar]);

  useEffect(
    () => () => {
      if (isInView) {
        dispatch(noteLanded());
      }
    },
    [isInView, dispatch],
  );

  return ref;
}
