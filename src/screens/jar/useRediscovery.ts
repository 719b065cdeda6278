import {useCallback, useEffect, useState} from 'react';
import {useDiaryDispatch, useDiaryRead, useDiaryStore} from '../../store/hooks';
import {rememberRediscovered} from '../../store/thunks/keptNotes';
import type {Failure} from '../../types/failure';
import type {Note} from '../../types/note';

/** A null note means that nothing is old yet. `another` is absent when there is no other. */
export type Rediscovery =
  | {note: Note | null; another?(): void}
  | {failure: Failure; retry(): void};

export function useRediscovery(): {
  rediscovery: Rediscovery | null;
  pick(): void;
  close(): void;
} {
  const dispatch = useDiaryDispatch();
  const store = useDiaryStore();
  const [request, setRequest] = useState<{otherThan?: Note} | null>(null);
  const {lastValue, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        if (!request) {
          return null;
        }
        const {
          settings,
          index: {today},
        } = store.getState();
        const picked = await diary.randomOlder(
          today,
          settings.lastRediscoveredIds,
          Math.random,
          request.otherThan?.id,
        );
        const hasOthers =
          picked !== null && (await diary.countBefore(today)) > 1;
        return {note: picked ?? request.otherThan ?? null, hasOthers};
      },
      [request, store],
    ),
    {followsChanges: false},
  );
  const note = lastValue?.note;

  useEffect(() => {
    if (note) {
      dispatch(rememberRediscovered(note.id));
    }
  }, [note, dispatch]);

  const found = lastValue && {
    note: lastValue.note,
    another:
      note && lastValue.hasOthers
        ? () => setRequest({otherThan: note})
        : undefined,
  };
  return {
    rediscovery: request && (failure ? {failure, retry} : found ?? null),
    pick: useCallback(() => setRequest({}), []),
    close: () => setRequest(null),
  };
}
