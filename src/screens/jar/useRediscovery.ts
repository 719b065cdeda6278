import {useCallback, useRef, useState} from 'react';
import {failureOf} from '../../store/failure';
import type {Failure} from '../../store/failure';
import {useDiaryDispatch} from '../../store/hooks';
import {rediscover} from '../../store/thunks/diary';
import type {Note} from '../../types/note';

/** A null note means that nothing is old yet. */
export type Find = {note: Note | null} | {failure: Failure};

export function useRediscovery(): {
  find: Find | null;
  draw(): void;
  close(): void;
} {
  const dispatch = useDiaryDispatch();
  const [find, setFind] = useState<Find | null>(null);
  const isDrawing = useRef(false);

  const draw = useCallback(async () => {
    // Two draws at once would not leave out each other's note.
    if (isDrawing.current) {
      return;
    }
    isDrawing.current = true;
    try {
      setFind({note: await dispatch(rediscover())});
    } catch (error) {
      setFind({failure: failureOf(error)});
    }
    isDrawing.current = false;
  }, [dispatch]);

  return {find, draw, close: () => setFind(null)};
}
