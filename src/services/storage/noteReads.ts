import {
  byDayThenTime,
  byTime,
  marksOf,
  pagesBetween,
  tallyOfCatalogue,
} from '../../rules/calendar/dayIndex';
import {JAR_NOTES} from '../../rules/jar/jar';
import {sum} from '../../rules/numbers';
import {drawFromPool} from '../../rules/jar/rediscover';
import type {DayMarks, IndexEntry, Overview} from '../../types/diary';
import type {Note} from '../../types/note';
import type {IndexAccess} from './indexAccess';
import {noteKey} from './keys';
import type {LiveIndex} from './liveIndex';

export interface NoteReads {
  overview(today: string): Promise<Overview>;
  marks(firstDay: string, lastDay: string): Promise<DayMarks>;
  /** Loads these days' index for later. A failure is left for the real read to report. */
  readAhead(firstDay: string, lastDay: string): void;
  /** In time order. */
  day(dayKey: string): Promise<IndexEntry[]>;
  allEntries(): Promise<IndexEntry[]>;
  /** Null in the place of a note that is missing or damaged. */
  notes(ids: string[]): Promise<(Note | null)[]>;
  wasDeleted(id: string): Promise<boolean>;
  /** One note from before today, or null when there is none. */
  randomOlder(
    today: string,
    recentIds: string[],
    random: () => number,
  ): Promise<Note | null>;
}

async function entriesBetween(
  index: LiveIndex,
  firstDay: string,
  lastDay: string,
): Promise<IndexEntry[]> {
  const pages = pagesBetween(index.catalogue, firstDay, lastDay);
  return (await index.readEntries(pages)).filter(
    ({dayKey}) => dayKey >= firstDay && dayKey <= lastDay,
  );
}

async function newestEntries(index: LiveIndex): Promise<IndexEntry[]> {
  const pages = [...index.catalogue].sort((a, b) => b.newestAt - a.newestAt);
  let needed = 0;
  for (let notes = 0; needed < pages.length && notes < JAR_NOTES; needed++) {
    notes += sum(pages[needed].papers);
  }
  const newestOf = async (some: typeof pages): Promise<IndexEntry[]> =>
    (await index.readEntries(some)).sort(byTime).slice(-JAR_NOTES);
  const newest = await newestOf(pages.slice(0, needed));
  // Travel and imports can make pages overlap in time.
  const overlapping = pages.filter(page => page.newestAt >= newest[0].at);
  return overlapping.length > needed ? newestOf(overlapping) : newest;
}

export function createNoteReads({storage, withIndex}: IndexAccess): NoteReads {
  return {
    overview: today =>
      withIndex(async index => ({
        tally: tallyOfCatalogue(index.catalogue),
        newest: await newestEntries(index),
        todayCount: (await entriesBetween(index, today, today)).length,
      })),

    marks: (firstDay, lastDay) =>
      withIndex(async index =>
        marksOf(await entriesBetween(index, firstDay, lastDay)),
      ),

    readAhead(firstDay, lastDay) {
      withIndex(index =>
        index.readPages(pagesBetween(index.catalogue, firstDay, lastDay)),
      ).catch(() => undefined);
    },

    day: dayKey =>
      withIndex(async index =>
        (await entriesBetween(index, dayKey, dayKey)).sort(byTime),
      ),

    allEntries: () =>
      withIndex(async index =>
        (await index.readEntries(index.catalogue)).sort(byDayThenTime),
      ),

    notes: ids => withIndex(index => index.readNotes(ids)),

    wasDeleted: id =>
      withIndex(
        async index =>
          (await storage.getItem(noteKey(index.generation, id))) === '',
      ),

    randomOlder: (today, recentIds, random) =>
      withIndex(async index => {
        const pages = index.catalogue.filter(page => page.lastDay < today);
        const sizes = pages.map(page => sum(page.papers));
        const besideToday = (
          await index.readEntries(
            index.catalogue.filter(
              page => page.firstDay < today && page.lastDay >= today,
            ),
          )
        ).filter(entry => entry.dayKey < today);

        async function noteAt(rank: number): Promise<Note | null> {
          let page = 0;
          let place = rank;
          while (page < pages.length && place >= sizes[page]) {
            place -= sizes[page++];
          }
          const entries =
            page < pages.length
              ? await index.readEntries([pages[page]])
              : besideToday;
          return (await index.readNotes([entries[place].id]))[0];
        }
        const poolSize = sum(sizes) + besideToday.length;
        return drawFromPool(poolSize, noteAt, recentIds, random);
      }),
  };
}
