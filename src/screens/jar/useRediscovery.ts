import {useCallback, useEffect, useState} from 'react';
import {useDiaryDispatch, useDiaryRead, useDiaryStore} from '../../store/hooks';
import {rememberRediscovered} from '../../store/thunks/diary';
import type {Failure} from '../../types/failure';
import type {Note} from '../../types/note';

/** A null note means that nothing is old yet. `another` is absent when there is no other. */
export type Find =
  | {note: Note | null; another?(): void}
  | {failure: Failure; retry(): void};

export function useRediscovery(): {
  find: Find | null;
  draw(): void;
  close(): void;
} {
  const dispatch = useDiaryDispatch();
  const store = useDiaryStore();
  const [wish, setWish] = useState<{otherThan?: Note} | null>(null);
  const {lastValue, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        if (!wish) {
          return null;
        }
        const {
          settings,
          diary: {today},
        } = store.getState();
        const drawn = await diary.randomOlder(
          today,
          settings.lastRediscoveredIds,
          Math.random,
          wish.otherThan?.id,
        );
        const hasOthers =
          drawn !== null && (await diary.countBefore(today)) > 1;
        return {note: drawn ?? wish.otherThan ?? null, hasOthers};
      },
      [wish, store],
    ),
    {paused: true},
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
        ? () => setWish({otherThan: note})
        : undefined,
  };
  return {
    find: wish && (failure ? {failure, retry} : found ?? null),
    draw: useCallback(() => setWish({}), []),
    close: () => setWish(null),
  };
}
