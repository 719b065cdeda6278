// The index runs by day, then by time. An entry's place in it counts from 0.
import type {DayDot, IndexEntry} from '../../types/diary';

export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

export const byTime = (a: IndexEntry, b: IndexEntry): number =>
  a.at - b.at || compareText(a.id, b.id);

export const byDayThenTime = (a: IndexEntry, b: IndexEntry): number =>
  compareText(a.dayKey, b.dayKey) || byTime(a, b);

/** A binary search for the end of the entries that come before something. */
function placePast(
  entries: IndexEntry[],
  comesBefore: (entry: IndexEntry) => boolean,
): number {
  let [low, high] = [0, entries.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (comesBefore(entries[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export const dayStart = (entries: IndexEntry[], dayKey: string): number =>
  placePast(entries, entry => entry.dayKey < dayKey);

export const dayEnd = (entries: IndexEntry[], dayKey: string): number =>
  placePast(entries, entry => entry.dayKey <= dayKey);

export const countBetween = (
  entries: IndexEntry[],
  firstDay: string,
  lastDay: string,
): number => dayEnd(entries, lastDay) - dayStart(entries, firstDay);

export const entriesOn = (
  entries: IndexEntry[],
  dayKey: string,
): IndexEntry[] =>
  entries.slice(dayStart(entries, dayKey), dayEnd(entries, dayKey));

/** Undefined for a day without notes. */
export function dotOn(
  entries: IndexEntry[],
  dayKey: string,
): DayDot | undefined {
  const end = dayEnd(entries, dayKey);
  const count = end - dayStart(entries, dayKey);
  const previous = count > 1 ? entries[end - 2] : undefined;
  return count > 0 ? {count, latest: entries[end - 1], previous} : undefined;
}

/**
 * Where a note is. For one that has gone, its neighbour: the next note or else the
 * one before, from its own day if that has any left. -1 in an empty diary.
 */
export function placeOf(entries: IndexEntry[], note: IndexEntry): number {
  const next = placePast(entries, entry => byDayThenTime(entry, note) < 0);
  if (entries[next]?.id === note.id) {
    return next;
  }
  // A mend can correct an entry's day or time.
  const moved = entries.findIndex(({id}) => id === note.id);
  const isOfDay = (place: number): boolean =>
    entries[place]?.dayKey === note.dayKey;
  const goesBack =
    next === entries.length || (isOfDay(next - 1) && !isOfDay(next));
  return moved >= 0 ? moved : next - Number(goesBack);
}

/** Hermes takes as long to sort an ordered list as any other, and these nearly always are. */
const inOrder = (entries: IndexEntry[]): IndexEntry[] =>
  entries.every((each, i) => i === 0 || byDayThenTime(entries[i - 1], each) < 0)
    ? entries
    : entries.sort(byDayThenTime);

/** A new list, less what has gone and with what has come. Only the days concerned are looked at. */
export function withChange(
  entries: IndexEntry[],
  gone: IndexEntry[],
  come: IndexEntry[],
  {firstDay, lastDay}: {firstDay: string; lastDay: string},
): IndexEntry[] {
  const [start, end] = [dayStart(entries, firstDay), dayEnd(entries, lastDay)];
  const leaving = new Set(gone);
  const staying = entries.slice(start, end).filter(each => !leaving.has(each));
  return entries
    .slice(0, start)
    .concat(inOrder(staying.concat(come)), entries.slice(end));
}
