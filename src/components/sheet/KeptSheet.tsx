import React, {memo} from 'react';
import {contentOf} from '../../rules/note/note';
import type {Note} from '../../types/note';
import {KeptMarks} from './KeptMarks';
import {NoteSheet} from './NoteSheet';

interface KeptSheetProps {
  note: Note;
  side: number;
}

export const KeptSheet = memo(({note, side}: KeptSheetProps) => {
  const content = contentOf(note);
  return (
    <NoteSheet content={content} side={side}>
      <KeptMarks content={content} side={side} />
    </NoteSheet>
  );
});
