import {pagesBetween, tallyOfCatalogue} from '../../rules/calendar/dayIndex';
import {
  byTime,
  countBetween,
  dayStart,
} from '../../rules/calendar/readingOrder';
import {JAR_NOTES} from '../../rules/jar/jar';
import {sum} from '../../rules/numbers';
import type {IndexEntry, Overview, PageSummary} from '../../types/diary';
import type {LiveIndex} from './liveIndex';

async function newestEntries(index: LiveIndex): Promise<IndexEntry[]> {
  async function newestOf(some: PageSummary[]): Promise<IndexEntry[]> {
    const entries = [...(await index.readPages(some)).values()].flat();
    return entries.sort(byTime).slice(-JAR_NOTES);
  }
  const pages = [...index.catalogue].sort((a, b) => b.newestAt - a.newestAt);
  let needed = 0;
  for (let notes = 0; needed < pages.length && notes < JAR_NOTES; needed++) {
    notes += sum(pages[needed].papers);
  }
  const newest = await newestOf(pages.slice(0, needed));
  // Travel and imports can make pages overlap in time.
  const overlapping = pages.filter(page => page.newestAt >= newest[0].at);
  return overlapping.length > needed ? newestOf(overlapping) : newest;
}

async function lastEntryBefore(
  index: LiveIndex,
  dayKey: string,
): Promise<IndexEntry | undefined> {
  const lastPageEnd = index.catalogue
    .filter(({lastDay}) => lastDay < dayKey)
    .reduce((latest, {lastDay}) => (lastDay > latest ? lastDay : latest), '');
  await index.readPages(pagesBetween(index.catalogue, lastPageEnd, dayKey));
  return index.entries[dayStart(index.entries, dayKey) - 1];
}

/** It needs only the catalogue and the newest pages. */
export async function overviewOf(
  index: LiveIndex,
  today: string,
): Promise<Overview> {
  const newest = await newestEntries(index);
  await index.readPages(pagesBetween(index.catalogue, today, today));
  return {
    today,
    tally: tallyOfCatalogue(index.catalogue),
    newest,
    todayCount: countBetween(index.entries, today, today),
    previousDayEnd: await lastEntryBefore(index, newest.at(-1)?.dayKey ?? ''),
    entries: index.isWhole() ? index.entries : undefined,
  };
}
