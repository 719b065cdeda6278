import {useCallback, useEffect, useState} from 'react';
import {failureOf} from '../../store/failure';
import {useDiaryStore} from '../../store/hooks';
import type {IndexEntry} from '../../types/diary';
import type {Failure} from '../../types/failure';
import type {Note, NoteRead} from '../../types/note';

/** Empty until storage has answered. */
interface Answer {
  note?: Note;
  fault?: 'damaged' | 'unreadable';
  /** Why it is unreadable. */
  failure?: Failure;
  /** No other note would read either. */
  isStoreDown?: boolean;
}

function answerTo(read: NoteRead): Answer {
  if (read.status === 'unreadable') {
    return {fault: 'unreadable', failure: failureOf(read.reason)};
  }
  // The index lists it, so one that isn't there is damage too.
  return read.status === 'whole' ? {note: read.note} : {fault: 'damaged'};
}

/**
 * A note never changes, and an import that brings another under its id brings
 * another entry, so each entry is read once.
 */
export function useStoredNote(entry: IndexEntry): Answer & {retry(): void} {
  const {noteStorage} = useDiaryStore().services;
  const [attempt, setAttempt] = useState(0);
  const [last, setLast] = useState<{entry: IndexEntry; answer: Answer}>();

  useEffect(() => {
    noteStorage
      .notes([entry.id])
      .then(
        ([read]) => answerTo(read),
        reason => ({
          ...answerTo({status: 'unreadable', reason}),
          isStoreDown: true,
        }),
      )
      .then(answer => setLast({entry, answer}));
  }, [noteStorage, entry, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  return {...(last?.entry === entry && last.answer), retry};
}
