import React, {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {sheetPlaced} from '../../store/slices/fold';

/** In milliseconds: the editor has come into view, and nobody has begun to write yet. */
const SETTLED_AFTER = 200;

/** Goes round the sheet, and tells the fold where that is: soon, so that it can get ready, and again at Keep. */
export function FoldOrigin({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const isKeeping = useDiarySelector(state => state.session.keeping);
  const sheet = useRef<View>(null);

  useLayoutEffect(() => {
    const measure = (): void =>
      sheet.current?.measure((_left, _top, side, _height, x, y) =>
        dispatch(sheetPlaced({x, y, side})),
      );
    if (isKeeping) {
      return measure();
    }
    const timer = setTimeout(measure, SETTLED_AFTER);
    return () => clearTimeout(timer);
  }, [isKeeping, dispatch]);

  return (
    <View ref={sheet} collapsable={false}>
      {children}
    </View>
  );
}
