import React, {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {sheetPlaced} from '../../store/slices/diary';

/** Goes round the sheet, and tells the fold where that is when Keep is tapped. */
export function FoldOrigin({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const isKeeping = useDiarySelector(state => state.session.keeping);
  const sheet = useRef<View>(null);

  useLayoutEffect(() => {
    if (isKeeping) {
      sheet.current?.measure((_left, _top, side, _height, x, y) =>
        dispatch(sheetPlaced({x, y, side})),
      );
    }
  }, [isKeeping, dispatch]);

  return (
    <View ref={sheet} collapsable={false}>
      {children}
    </View>
  );
}
