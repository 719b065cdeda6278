import {useCallback, useEffect, useState} from 'react';
import {failureOf} from '../../store/failure';
import {useDiaryStore} from '../../store/hooks';
import type {IndexEntry} from '../../types/diary';
import type {Failure} from '../../types/failure';
import type {Note} from '../../types/note';

/** Empty until storage has answered. */
interface Answer {
  /** Null for a damaged note. */
  note?: Note | null;
  failure?: Failure;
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
        ([note]) => ({note}),
        error => ({failure: failureOf(error)}),
      )
      .then(answer => setLast({entry, answer}));
  }, [noteStorage, entry, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  return {...(last?.entry === entry && last.answer), retry};
}
