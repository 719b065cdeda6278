import React, {useState} from 'react';
import styled from 'styled-components/native';
import {ClearLayer} from '../../components/layout';
import {contentOf} from '../../rules/note/note';
import {useDiarySelector} from '../../store/hooks';
import {CreasedSheet} from './CreasedSheet';
import {FoldingPaper} from './FoldingPaper';
import type {FoldedNote} from './FoldingPaper';
import {useFoldScene} from './foldScene';
import {useFoldClock} from './useFoldClock';

/** It has ink, so that its fold draws all that any note's does. */
const REHEARSED: FoldedNote = {
  paperColor: 0,
  fontId: 0,
  foldSeed: 0,
  text: '',
  stickers: [],
  drawing: [{points: [[0.5, 0.5]], color: 0, width: 1, eraser: false}],
};

/** What is wholly clear is never really drawn, so a rehearsal is only too faint to see. */
const OPACITY = {still: 0, rehearsing: 0.004, folding: 1};

/**
 * A new canvas stalls while its shaders compile. So this one stays mounted, and
 * first folds a stand-in unseen. It takes the draft while that is being saved.
 */
export function FoldingSheet(): React.JSX.Element {
  const scene = useFoldScene();
  const place = useDiarySelector(state => state.fold.sheetPlace);
  const arrival = useDiarySelector(state => state.fold.arrival);
  const isKept = arrival !== null;
  const saving = useDiarySelector(({session, draft}) =>
    session.keeping && draft.noteId !== null ? draft : null,
  );
  const [note, setNote] = useState(
    arrival ? {...arrival, ...contentOf(arrival)} : REHEARSED,
  );
  if (saving && saving !== note) {
    setNote(saving);
  }

  const mode = isKept ? 'folding' : note === REHEARSED ? 'rehearsing' : 'still';
  useFoldClock(scene.time, mode);

  return (
    <Layer
      testID={isKept ? 'folding' : undefined}
      aria-hidden
      style={{opacity: OPACITY[mode]}}>
      {(saving || isKept) && (
        <CreasedSheet content={note} place={place} time={scene.time} />
      )}
      <FoldingPaper note={note} place={place} scene={scene} />
    </Layer>
  );
}

const Layer = styled(ClearLayer)`
  overflow: hidden;
`;
