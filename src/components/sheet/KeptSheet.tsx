import React, {memo} from 'react';
import {contentOf} from '../../rules/note/note';
import type {Note} from '../../types/note';
import type {KeptTextOptions} from './KeptText';
import {NoteSheet} from './NoteSheet';
import {SheetImage, SheetMarks} from './SheetMarks';
import {useMarksImage} from './useMarksImage';

interface KeptSheetProps extends KeptTextOptions {
  note: Note;
  side: number;
}

export const KeptSheet = memo(({note, side, ...options}: KeptSheetProps) => {
  const content = contentOf(note);
  const marks = useMarksImage(content, side);
  return (
    <NoteSheet content={content} side={side} {...options}>
      {marks && (
        <SheetMarks side={side}>
          <SheetImage image={marks} />
        </SheetMarks>
      )}
    </NoteSheet>
  );
});
