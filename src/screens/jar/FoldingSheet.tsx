import React, {useEffect, useState} from 'react';
import {Easing, cancelAnimation, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import styled from 'styled-components/native';
import {Film} from '../../components/layout';
import {FOLD_DURATION} from '../../rules/jar/foldMotion';
import {contentOf} from '../../rules/note/note';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {noteLanded} from '../../store/slices/diary';
import type {Note} from '../../types/note';
import {CreasedSheet} from './CreasedSheet';
import {FoldingPaper} from './FoldingPaper';
import {useFoldScene} from './foldScene';

/**
 * Mounted unseen while the note is being saved, since a canvas takes a few frames
 * to draw its first picture. It shows, and folds, once the note has arrived.
 */
export function FoldingSheet({
  arrival,
}: {
  arrival: Note | null;
}): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const scene = useFoldScene();
  const place = useDiarySelector(state => state.diary.sheetPlace);
  const draft = useDiarySelector(state => state.draft);
  const [note] = useState(() =>
    arrival ? {...arrival, ...contentOf(arrival)} : draft,
  );
  const isKept = arrival !== null;

  useEffect(() => {
    const {time} = scene;
    time.value = 0;
    if (!isKept) {
      return;
    }
    const land = (): void => {
      dispatch(noteLanded());
    };
    time.value = withTiming(
      FOLD_DURATION,
      {duration: FOLD_DURATION, easing: Easing.linear},
      finished => {
        'worklet';
        if (finished) {
          scheduleOnRN(land);
        }
      },
    );
    return () => cancelAnimation(time);
  }, [isKept, scene, dispatch]);

  return (
    <Layer testID={isKept ? 'folding' : undefined} aria-hidden $shown={isKept}>
      <CreasedSheet content={note} place={place} time={scene.time} />
      <FoldingPaper note={note} place={place} scene={scene} />
    </Layer>
  );
}

const Layer = styled(Film)<{$shown: boolean}>`
  overflow: hidden;
  opacity: ${({$shown}) => Number($shown)};
`;
