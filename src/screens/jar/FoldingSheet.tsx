import React, {useState} from 'react';
import styled from 'styled-components/native';
import {ClearLayer} from '../../components/layout';
import {contentOf} from '../../rules/note/note';
import {useDiarySelector} from '../../store/hooks';
import type {Note} from '../../types/note';
import {CreasedSheet} from './CreasedSheet';
import {FoldingPaper} from './FoldingPaper';
import {useFoldScene} from './foldScene';
import {useFoldClock} from './useFoldClock';

/**
 * Mounted unseen while the note is being saved, since a canvas takes a few frames
 * to draw its first picture. It shows, and folds, once the note has arrived.
 */
export function FoldingSheet({
  arrival,
}: {
  arrival: Note | null;
}): React.JSX.Element {
  const scene = useFoldScene();
  const place = useDiarySelector(state => state.diary.sheetPlace);
  const draft = useDiarySelector(state => state.draft);
  const [note] = useState(() =>
    arrival ? {...arrival, ...contentOf(arrival)} : draft,
  );
  const isKept = arrival !== null;

  useFoldClock(scene.time, isKept);

  return (
    <Layer testID={isKept ? 'folding' : undefined} aria-hidden $shown={isKept}>
      <CreasedSheet content={note} place={place} time={scene.time} />
      <FoldingPaper note={note} place={place} scene={scene} />
    </Layer>
  );
}

const Layer = styled(ClearLayer)<{$shown: boolean}>`
  overflow: hidden;
  opacity: ${({$shown}) => Number($shown)};
`;
