import type {IndexEntry} from '../../types/diary';
import {firstOfMonth} from './dates';
import {dayEnd, dayStart, placeOf} from './readingOrder';

const COLUMNS = 2;

export interface WallContents {
  entries: IndexEntry[];
  /** Of the period on show. The wall leaves out later notes. */
  lastDay: string;
  isPeriodEmpty: boolean;
}

export interface HungNote {
  entry: IndexEntry;
  opensDay: boolean;
}

export interface WallRow {
  index: number;
  /** Its first day. */
  month: string;
  /** The month's heading is the top of its first row. */
  hasHeading: boolean;
  notes: HungNote[];
  /** From the first row's top. */
  top: number;
  height: number;
}

export interface WallLayout {
  rowCount: number;
  height: number;
  rowAt(index: number): WallRow;
  /** These two give the nearest row where there is no such row. */
  rowAtHeight(y: number): WallRow;
  rowOf(entry: IndexEntry): WallRow;
}

/** A month's rows. */
interface Section {
  month: string;
  newestPlace: number;
  oldestPlace: number;
  firstRow: number;
  top: number;
  headingHeight: number;
}

/** Where every note hangs: the days newest first, and each from morning to night. A row is worked out when it is asked for. */
export function layOutWall(
  {entries, lastDay, isPeriodEmpty}: WallContents,
  rowHeight: number,
  headingHeight: number,
): WallLayout {
  const sections: Section[] = [];
  let [rowCount, top] = [0, 0];
  for (let end = dayEnd(entries, lastDay); end > 0; ) {
    const month = firstOfMonth(entries[end - 1].dayKey);
    const start = dayStart(entries, month);
    // The grid's title is the heading of its own notes.
    const heading = rowCount > 0 || isPeriodEmpty ? headingHeight : 0;
    const rows = Math.ceil((end - start) / COLUMNS);
    sections.push({
      month,
      newestPlace: end - 1,
      oldestPlace: start,
      firstRow: rowCount,
      top,
      headingHeight: heading,
    });
    rowCount += rows;
    top += heading + rows * rowHeight;
    end = start;
  }

  /** The rows count places downwards, so each day is turned round to run forwards. */
  function mirrorInDay(place: number): number {
    const {dayKey} = entries[place];
    return dayStart(entries, dayKey) + dayEnd(entries, dayKey) - 1 - place;
  }

  const hungNote = (place: number): HungNote => ({
    entry: entries[place],
    opensDay: entries[place - 1]?.dayKey !== entries[place].dayKey,
  });

  function lastSectionWhere(hasBegun: (section: Section) => boolean): Section {
    const next = sections.findIndex((each, i) => i > 0 && !hasBegun(each));
    return sections[(next < 0 ? sections.length : next) - 1];
  }

  function rowIn(section: Section, wanted: number): WallRow {
    const last = (section.newestPlace - section.oldestPlace) / COLUMNS;
    const row = Math.floor(Math.max(0, Math.min(wanted, last)));
    const left = section.newestPlace - row * COLUMNS;
    const heading = row === 0 ? section.headingHeight : 0;
    return {
      index: section.firstRow + row,
      month: section.month,
      hasHeading: heading > 0,
      notes: [left, left - 1]
        .filter(place => place >= section.oldestPlace)
        .map(mirrorInDay)
        .map(hungNote),
      top: section.top + section.headingHeight - heading + row * rowHeight,
      height: heading + rowHeight,
    };
  }

  return {
    rowCount,
    height: top,
    rowAt(index) {
      const section = lastSectionWhere(({firstRow}) => firstRow <= index);
      return rowIn(section, index - section.firstRow);
    },
    rowAtHeight(y) {
      const section = lastSectionWhere(each => each.top <= y);
      const intoRows = y - section.top - section.headingHeight;
      return rowIn(section, intoRows / rowHeight);
    },
    rowOf(entry) {
      const place = mirrorInDay(placeOf(entries, entry));
      const section = lastSectionWhere(({newestPlace}) => newestPlace >= place);
      return rowIn(section, (section.newestPlace - place) / COLUMNS);
    },
  };
}
