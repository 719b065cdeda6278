import {byDayThenTime, pagesBetween} from '../../rules/calendar/dayIndex';
import {sum} from '../../rules/numbers';
import type {IndexEntry, PageSummary, RankedDays} from '../../types/diary';
import type {LiveIndex} from './liveIndex';

export const sizeOf = (page: PageSummary): number => sum(page.papers);

export async function entriesBetween(
  index: LiveIndex,
  firstDay: string,
  lastDay: string,
): Promise<IndexEntry[]> {
  const pages = pagesBetween(index.catalogue, firstDay, lastDay);
  return (await index.readEntries(pages)).filter(
    ({dayKey}) => dayKey >= firstDay && dayKey <= lastDay,
  );
}

/** It reads only the pages that reach into the day. */
export async function countBefore(
  index: LiveIndex,
  dayKey: string,
): Promise<number> {
  const started = index.catalogue.filter(page => page.firstDay < dayKey);
  const ended = started.filter(page => page.lastDay < dayKey);
  const entries = await index.readEntries(
    started.filter(page => page.lastDay >= dayKey),
  );
  return (
    sum(ended.map(sizeOf)) +
    entries.filter(entry => entry.dayKey < dayKey).length
  );
}

/** The days that hold these ranks, from the few pages that can have them. */
export async function entriesRanked(
  index: LiveIndex,
  firstRank: number,
  lastRank: number,
): Promise<RankedDays> {
  // The catalogue is in order of first day, so counting along it brackets the ranks' days.
  let [firstDay, lastDay, passed] = ['', '', 0];
  for (const page of index.catalogue) {
    if (passed <= firstRank) {
      firstDay = page.firstDay;
    }
    if (passed <= lastRank && page.lastDay > lastDay) {
      lastDay = page.lastDay;
    }
    passed += sizeOf(page);
  }
  const count = await countBefore(index, firstDay);
  const entries = await entriesBetween(index, firstDay, lastDay);
  return {firstRank: count, entries: entries.sort(byDayThenTime)};
}
