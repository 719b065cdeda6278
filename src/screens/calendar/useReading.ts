import {useCallback, useState} from 'react';
import {useDiaryDispatch, useDiaryRead} from '../../store/hooks';
import {deleteNote} from '../../store/thunks/diary';
import type {RankedEntry} from '../../types/diary';
import type {Failure} from '../../types/failure';

export interface Reading {
  /** Undefined until the opening note is found. */
  rank?: number;
  /** The notes round `rank`, as far as they have been read. */
  nearby: RankedEntry[];
  /** The day that was opened has no notes, or the reader has deleted a day's last. */
  isOver: boolean;
  isDeleting: boolean;
  failure?: Failure;
  retry(): void;
  turnTo(rank: number): void;
  remove(note: RankedEntry): Promise<void>;
}

/** One more than the pager draws, so that a turn finds its neighbours ready. */
const REACH = 2;
const NONE: RankedEntry[] = [];

/** A reader's place in the whole diary, from a day's first note or a named one. */
export function useReading(dayKey: string, noteId?: string): Reading {
  const dispatch = useDiaryDispatch();
  const [turnedTo, turnTo] = useState<number>();
  const [phase, setPhase] = useState<'reading' | 'deleting' | 'over'>(
    'reading',
  );
  const {lastValue, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        const rank = turnedTo ?? (await diary.rankOf(dayKey, noteId));
        return rank === null
          ? null
          : {rank, nearby: await diary.ranked(rank - REACH, rank + REACH)};
      },
      [turnedTo, dayKey, noteId],
    ),
    {followsChanges: phase === 'reading'},
  );

  async function remove({
    entry,
    rank,
    place,
    dayCount,
  }: RankedEntry): Promise<void> {
    setPhase('deleting');
    const isGone = await dispatch(deleteNote(entry));
    // The day's next note moves up into the place, or else the one before is shown.
    turnTo(isGone && place === dayCount - 1 && place > 0 ? rank - 1 : rank);
    setPhase(isGone && dayCount === 1 ? 'over' : 'reading');
  }

  return {
    rank: turnedTo ?? lastValue?.rank,
    nearby: lastValue?.nearby ?? NONE,
    isOver: phase === 'over' || lastValue === null,
    isDeleting: phase === 'deleting',
    failure,
    retry,
    turnTo,
    remove,
  };
}
