/** What the jar and the calendar know of a note without reading it. */
export interface IndexEntry {
  id: string;
  dayKey: string;
  /** `createdAt` in milliseconds since 1970. */
  at: number;
  paperColor: number;
  fontId: number;
  foldSeed: number;
}

/** The catalogue's line for one page of the index. A page lies within one month. */
export interface PageSummary {
  page: number;
  firstDay: string;
  lastDay: string;
  newestAt: number;
  /** Notes on each paper. */
  papers: number[];
}

export interface Tally {
  count: number;
  papers: number[];
  /** Null without notes. */
  span: {firstDay: string; lastDay: string} | null;
}

export interface Overview {
  today: string;
  tally: Tally;
  /** The notes that the jar draws, oldest first. */
  newest: IndexEntry[];
  todayCount: number;
  /** The last note of the latest day with notes before the newest note's day. */
  previousDayEnd?: IndexEntry;
  /** Every note, in reading order. Absent until all of the index has loaded. */
  entries?: IndexEntry[];
}

export interface DayDot {
  count: number;
  latest: IndexEntry;
  /** The note before the latest, on a day that has one. */
  previous?: IndexEntry;
}

/** Told how many notes a mend of the index has had to leave out. */
export type OnLeftOut = (count: number) => void;

export type OnProgress = (fraction: number) => void;
