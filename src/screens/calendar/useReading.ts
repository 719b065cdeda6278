import {useCallback, useMemo, useState} from 'react';
import {dayStart, entriesOn, placeOf} from '../../rules/calendar/readingOrder';
import {clamp} from '../../rules/numbers';
import type {IndexEntry} from '../../types/diary';

/** The one record of where the reader is. The pager, the labels and Delete all follow it. */
interface Bookmark {
  entry: IndexEntry;
  /** Notes turned since the viewer opened. Unlike a place, it holds when the index changes. */
  turns: number;
}

export interface ReadingPosition extends Bookmark {
  place: number;
  day: IndexEntry[];
}

interface Reading {
  /** Undefined where there is no note to show. */
  position?: ReadingPosition;
  turnTo(entry: IndexEntry): void;
  turnBy(notes: number): void;
}

/** A reader's way through the whole diary, from a day's first note or a named one. */
export function useReading(
  entries: IndexEntry[],
  dayKey: string,
  noteId?: string,
): Reading {
  const [bookmark, setBookmark] = useState<Bookmark | undefined>(() => {
    const entry =
      entriesOn(entries, dayKey).find(({id}) => id === noteId) ??
      entries[dayStart(entries, dayKey)];
    return entry && {entry, turns: 0};
  });

  const position = useMemo(() => {
    if (bookmark && entries.length > 0) {
      const place = placeOf(entries, bookmark.entry);
      const entry = entries[place];
      return {...bookmark, entry, place, day: entriesOn(entries, entry.dayKey)};
    }
  }, [entries, bookmark]);

  // Taps can come faster than renders, so each starts from the one before.
  const turn = useCallback(
    (goal: (from: number) => number) =>
      setBookmark(before => {
        const from = placeOf(entries, before!.entry);
        const to = clamp(goal(from), 0, entries.length - 1);
        return {entry: entries[to], turns: before!.turns + to - from};
      }),
    [entries],
  );

  return {
    position,
    turnTo: useCallback(
      entry => turn(() => placeOf(entries, entry)),
      [entries, turn],
    ),
    turnBy: notes => turn(from => from + notes),
  };
}
