import {
  byDayThenTime,
  byTime,
  monthsOf,
  tallyOfCatalogue,
} from '../../rules/calendar/dayIndex';
import {JAR_NOTES} from '../../rules/jar/jar';
import {pickFromPool} from '../../rules/jar/rediscover';
import type {
  IndexEntry,
  MonthTally,
  Overview,
  RankedDays,
} from '../../types/diary';
import type {Note} from '../../types/note';
import type {IndexAccess} from './indexAccess';
import type {LiveIndex} from './liveIndex';
import {BLANK} from './noteChanges';
import {
  entriesBetween,
  entriesRanked,
  countBefore,
  sizeOf,
} from './readingOrder';

export interface NoteReads {
  overview(today: string): Promise<Overview>;
  /** By day, then by time. */
  between(firstDay: string, lastDay: string): Promise<IndexEntry[]>;
  /** Of this note, or else of its day's first. Null for a day without notes. */
  rankOf(dayKey: string, id?: string): Promise<number | null>;
  ranked(firstRank: number, lastRank: number): Promise<RankedDays>;
  /** The months that have notes, oldest first. It reads no page. */
  months(): Promise<MonthTally[]>;
  allEntries(): Promise<IndexEntry[]>;
  /** Null in the place of a note that is missing, damaged or unreadable. */
  notes(ids: string[]): Promise<(Note | null)[]>;
  wasDeleted(id: string): Promise<boolean>;
  /** One note from before today, other than `shownId`, or null when there is none. */
  randomOlder(
    today: string,
    recentIds: string[],
    random: () => number,
    shownId?: string,
  ): Promise<Note | null>;
  countBefore(dayKey: string): Promise<number>;
}

async function newestEntries(index: LiveIndex): Promise<IndexEntry[]> {
  const pages = [...index.catalogue].sort((a, b) => b.newestAt - a.newestAt);
  let needed = 0;
  for (let notes = 0; needed < pages.length && notes < JAR_NOTES; needed++) {
    notes += sizeOf(pages[needed]);
  }
  const newestOf = async (some: typeof pages): Promise<IndexEntry[]> =>
    (await index.readEntries(some)).sort(byTime).slice(-JAR_NOTES);
  const newest = await newestOf(pages.slice(0, needed));
  // Travel and imports can make pages overlap in time.
  const overlapping = pages.filter(page => page.newestAt >= newest[0].at);
  return overlapping.length > needed ? newestOf(overlapping) : newest;
}

/** Undefined for a rank that no note has. */
async function entryAt(
  index: LiveIndex,
  rank: number,
): Promise<IndexEntry | undefined> {
  const {firstRank, entries} = await entriesRanked(index, rank, rank);
  return entries[rank - firstRank];
}

export function createNoteReads({withIndex}: IndexAccess): NoteReads {
  return {
    overview: today =>
      withIndex(async index => {
        const newest = await newestEntries(index);
        const earlier = await countBefore(index, newest.at(-1)?.dayKey ?? '');
        return {
          today,
          tally: tallyOfCatalogue(index.catalogue),
          newest,
          todayCount: (await entriesBetween(index, today, today)).length,
          previousDayEnd: await entryAt(index, earlier - 1),
        };
      }),

    between: (firstDay, lastDay) =>
      withIndex(async index =>
        (await entriesBetween(index, firstDay, lastDay)).sort(byDayThenTime),
      ),

    rankOf: (dayKey, id) =>
      withIndex(async index => {
        const day = (await entriesBetween(index, dayKey, dayKey)).sort(byTime);
        const place = day.findIndex(entry => entry.id === id);
        const count = await countBefore(index, dayKey);
        return day.length > 0 ? count + Math.max(0, place) : null;
      }),

    ranked: (firstRank, lastRank) =>
      withIndex(index => entriesRanked(index, firstRank, lastRank)),

    months: () => withIndex(async index => monthsOf(index.catalogue)),

    countBefore: dayKey => withIndex(index => countBefore(index, dayKey)),

    allEntries: () =>
      withIndex(async index =>
        (await index.readEntries(index.catalogue)).sort(byDayThenTime),
      ),

    notes: ids => withIndex(index => index.readNotes(ids)),

    wasDeleted: id =>
      withIndex(async index => (await index.readNoteValues([id]))[0] === BLANK),

    randomOlder: (today, recentIds, random, shownId) =>
      withIndex(async index => {
        async function noteAt(rank: number): Promise<Note | null> {
          const {id} = (await entryAt(index, rank))!;
          return id === shownId ? null : (await index.readNotes([id]))[0];
        }
        const count = await countBefore(index, today);
        return pickFromPool(count, noteAt, recentIds, random);
      }),
  };
}
