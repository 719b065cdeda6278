import {useCallback} from 'react';
import {useDiaryRead} from '../../store/hooks';
import type {DiaryRead} from '../../store/hooks';
import type {IndexEntry} from '../../types/diary';
import type {Note} from '../../types/note';

/**
 * Null for a damaged note. A note never changes, and an import that brings another
 * under its id brings another entry, so each entry is read once.
 */
export function useStoredNote(entry: IndexEntry): DiaryRead<Note | null> {
  return useDiaryRead(
    useCallback(async diary => (await diary.notes([entry.id]))[0], [entry]),
    {followsChanges: false},
  );
}
