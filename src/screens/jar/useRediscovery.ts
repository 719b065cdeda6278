import {useCallback, useEffect, useState} from 'react';
import type {PendingProps} from '../../components/Pending';
import {dayStart} from '../../rules/calendar/readingOrder';
import {failureOf} from '../../store/failure';
import {useDiaryDispatch, useWholeIndex} from '../../store/hooks';
import {drawOldNote} from '../../store/thunks/keptNotes';
import type {Failure} from '../../types/failure';
import type {Note} from '../../types/note';

/** The note is null where none of the pool is whole. */
export type Rediscovery = {note: Note | null; poolSize: number} | PendingProps;

interface Card {
  isDrawing: boolean;
  note?: Note | null;
  failure?: Failure;
}

export function useRediscovery(today: string): {
  rediscovery: Rediscovery | null;
  /** The lid, a shake and Another are all this. */
  draw(): void;
  close(): void;
} {
  const dispatch = useDiaryDispatch();
  const [card, setCard] = useState<Card | null>(null);
  const {entries, ...loading} = useWholeIndex(card !== null);
  const isDrawing = entries !== undefined && card?.isDrawing;
  const shown = card?.note;
  const draw = useCallback(
    () => setCard(open => ({...open, isDrawing: true})),
    [],
  );

  useEffect(() => {
    let isWanted = true;
    if (isDrawing) {
      dispatch(drawOldNote(shown?.id))
        .then(
          note => ({note: note ?? shown ?? null}),
          error => ({failure: failureOf(error)}),
        )
        .then(drawn => isWanted && setCard({...drawn, isDrawing: false}));
    }
    return () => {
      isWanted = false;
    };
  }, [isDrawing, shown, dispatch]);

  function rediscovery(): Rediscovery | null {
    if (!entries) {
      return loading;
    }
    if (card?.failure) {
      return {failure: card.failure, onRetry: draw};
    }
    return shown === undefined
      ? null
      : {note: shown, poolSize: dayStart(entries, today)};
  }

  return {rediscovery: card && rediscovery(), draw, close: () => setCard(null)};
}
