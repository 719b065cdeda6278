import {useCallback, useMemo, useState} from 'react';
import {clamp} from '../../rules/numbers';
import {
  useDiaryDispatch,
  useDiaryRead,
  useDiarySelector,
} from '../../store/hooks';
import {deleteNote} from '../../store/thunks/keptNotes';
import type {IndexEntry, RankedDays} from '../../types/diary';
import type {Failure} from '../../types/failure';

export interface ReadingPosition {
  /** The one record of where the reader is. The pager, the labels and Delete all follow it. */
  rank: number;
  /** The days round `rank`, as far as they have been read. */
  near: RankedDays;
  /** Quick taps can outrun the reading. The note and its day are then the nearest that is known. */
  isKnown: boolean;
  entry: IndexEntry;
  day: IndexEntry[];
  /** The rank of the day's first note. */
  dayRank: number;
}

export interface Reading {
  /** Undefined until the opening note is found. */
  position?: ReadingPosition;
  lastRank: number;
  hasMoved: boolean;
  /** 'over' once a day has lost its last note, or if the opened one has none. */
  phase: 'reading' | 'deleting' | 'over';
  failure?: Failure;
  retry(): void;
  turnTo(rank: number): void;
  turnBy(notes: number): void;
  remove(position: ReadingPosition): Promise<void>;
}

/** One more than the pager draws, so that a turn finds its neighbours ready. */
const REACH = 2;

/** A reader's way through the whole diary, from a day's first note or a named one. */
export function useReading(dayKey: string, noteId?: string): Reading {
  const dispatch = useDiaryDispatch();
  const lastRank = useDiarySelector(state => state.index.tally.count - 1);
  const [turnedTo, setTurnedTo] = useState<number>();
  const [openingRank, setOpeningRank] = useState<number>();
  const [phase, setPhase] = useState<Reading['phase']>('reading');
  const {lastValue, failure, retry} = useDiaryRead(
    useCallback(
      async diary => {
        const rank = turnedTo ?? (await diary.rankOf(dayKey, noteId));
        return rank === null
          ? null
          : {rank, near: await diary.ranked(rank - REACH, rank + REACH)};
      },
      [turnedTo, dayKey, noteId],
    ),
    {followsChanges: phase === 'reading'},
  );
  if (lastValue && openingRank === undefined) {
    setOpeningRank(lastValue.rank);
  }

  const position = useMemo(() => {
    if (lastValue?.near.entries.length) {
      const {firstRank, entries} = lastValue.near;
      const rank = turnedTo ?? lastValue.rank;
      const entry = entries[clamp(rank - firstRank, 0, entries.length - 1)];
      const day = entries.filter(each => each.dayKey === entry.dayKey);
      return {
        ...{rank, entry, day},
        near: lastValue.near,
        isKnown: rank - firstRank in entries,
        dayRank: firstRank + entries.indexOf(day[0]),
      };
    }
  }, [lastValue, turnedTo]);

  async function remove({rank, entry, day}: ReadingPosition): Promise<void> {
    setPhase('deleting');
    const isGone = await dispatch(deleteNote(entry));
    // The day's next note takes over the rank, or else the one before is shown.
    const wasLast = day.length > 1 && entry === day[day.length - 1];
    setTurnedTo(isGone && wasLast ? rank - 1 : rank);
    setPhase(isGone && day.length === 1 ? 'over' : 'reading');
  }

  return {
    position,
    lastRank,
    hasMoved: turnedTo !== undefined && turnedTo !== openingRank,
    phase: lastValue === null ? 'over' : phase,
    failure,
    retry,
    turnTo: setTurnedTo,
    turnBy: notes =>
      setTurnedTo(rank => clamp((rank ?? openingRank!) + notes, 0, lastRank)),
    remove,
  };
}
