import React, {useEffect, useMemo} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {Expanded} from '../../components/layout';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {noteLanded} from '../../store/slices/fold';
import {FoldingSheet} from './FoldingSheet';
import {FoldSceneContext} from './foldScene';
import {useReduceMotion} from './useReduceMotion';

/** Goes round the navigator, so that a kept sheet can fold above its screens. */
export function FoldHost({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const reduceMotion = useReduceMotion();
  const arrival = useDiarySelector(state => state.fold.arrival);
  const isNeeded = useDiarySelector(
    ({fold, session}) =>
      fold.sheetPlace.side > 0 || session.keeping || fold.arrival !== null,
  );
  const time = useSharedValue(0);
  const jar = useSharedValue({x: 0, y: 0, scale: 1});
  const scene = useMemo(() => ({time, jar}), [time, jar]);

  useEffect(() => {
    if (arrival && reduceMotion) {
      dispatch(noteLanded());
    }
  }, [arrival, reduceMotion, dispatch]);

  return (
    <FoldSceneContext value={scene}>
      <Expanded>
        {children}
        {isNeeded && !reduceMotion && <FoldingSheet />}
      </Expanded>
    </FoldSceneContext>
  );
}
