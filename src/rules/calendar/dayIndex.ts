import type {IndexEntry, PageSummary, Tally} from '../../types/diary';
import type {Note} from '../../types/note';
import {instantOf, monthOf} from './dates';
import {byDayThenTime, compareText} from './readingOrder';
import {PAPER_COUNT} from '../note/note';
import {sum} from '../numbers';

/** Bounds what one keep rewrites, however many notes a month has. */
const PAGE_SIZE = 250;

/** Pages by number. An empty page has left the index. */
export type Pages = Map<number, IndexEntry[]>;

export const entryOf = (note: Note): IndexEntry => ({
  id: note.id,
  dayKey: note.dayKey,
  at: instantOf(note.createdAt),
  paperColor: note.paperColor,
  fontId: note.fontId,
  foldSeed: note.foldSeed,
});

export function tallyOf(notes: Pick<Note, 'dayKey' | 'paperColor'>[]): Tally {
  const papers = new Array<number>(PAPER_COUNT).fill(0);
  let firstDay = notes[0]?.dayKey;
  let lastDay = firstDay;
  for (const {dayKey, paperColor} of notes) {
    papers[paperColor]++;
    firstDay = dayKey < firstDay ? dayKey : firstDay;
    lastDay = dayKey > lastDay ? dayKey : lastDay;
  }
  const span = notes.length > 0 ? {firstDay, lastDay} : null;
  return {count: notes.length, papers, span};
}

export function tallyOfCatalogue(catalogue: PageSummary[]): Tally {
  const papers = new Array<number>(PAPER_COUNT).fill(0);
  let lastDay = '';
  for (const summary of catalogue) {
    summary.papers.forEach((count, paper) => (papers[paper] += count));
    lastDay = summary.lastDay > lastDay ? summary.lastDay : lastDay;
  }
  const span = lastDay ? {firstDay: catalogue[0].firstDay, lastDay} : null;
  return {count: sum(papers), papers, span};
}

/** Null for an empty page. */
export function summaryOf(
  page: number,
  entries: IndexEntry[],
): PageSummary | null {
  const {span, papers} = tallyOf(entries);
  const newestAt = Math.max(...entries.map(entry => entry.at));
  return span && {page, ...span, newestAt, papers};
}

/** The catalogue, in order of first day, once the changed pages are written. */
export function catalogueWith(
  catalogue: PageSummary[],
  changed: Pages,
): PageSummary[] {
  return catalogue
    .filter(summary => !changed.has(summary.page))
    .concat([...changed].flatMap(([page, all]) => summaryOf(page, all) ?? []))
    .sort((a, b) => compareText(a.firstDay, b.firstDay) || a.page - b.page);
}

export const pagesBetween = (
  catalogue: PageSummary[],
  firstDay: string,
  lastDay: string,
): PageSummary[] =>
  catalogue.filter(
    page => page.firstDay <= lastDay && page.lastDay >= firstDay,
  );

/** For each month of the entries, its latest page, if that has room. */
export function pagesWithRoom(
  catalogue: PageSummary[],
  entries: IndexEntry[],
): PageSummary[] {
  const months = new Set(entries.map(entry => monthOf(entry.dayKey)));
  const latest = new Map<string, PageSummary>();
  for (const summary of catalogue) {
    if (months.has(monthOf(summary.firstDay))) {
      latest.set(monthOf(summary.firstDay), summary);
    }
  }
  return [...latest.values()].filter(({papers}) => sum(papers) < PAGE_SIZE);
}

/** Fills the pages with room, then starts new ones. Gives the pages that changed. */
export function placeEntries(
  catalogue: PageSummary[],
  withRoom: Pages,
  entries: IndexEntry[],
): Pages {
  const changed: Pages = new Map();
  const filling = new Map<string, IndexEntry[]>();
  for (const [page, present] of withRoom) {
    const copy = [...present];
    changed.set(page, copy);
    filling.set(monthOf(copy[0].dayKey), copy);
  }
  let lastPage = catalogue.reduce((last, {page}) => Math.max(last, page), 0);
  for (const entry of [...entries].sort(byDayThenTime)) {
    let page = filling.get(monthOf(entry.dayKey));
    if (!page || page.length >= PAGE_SIZE) {
      page = [];
      changed.set(++lastPage, page);
      filling.set(monthOf(entry.dayKey), page);
    }
    page.push(entry);
  }
  return changed;
}
