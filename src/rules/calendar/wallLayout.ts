import type {MonthTally} from '../../types/diary';
import {sum} from '../numbers';

const COLUMNS = 2;

export interface WallContents {
  /** Oldest first. */
  months: MonthTally[];
  /** The notes up to the end of the period on show. The wall leaves out later ones. */
  noteCount: number;
  isPeriodEmpty: boolean;
}

export interface WallRow {
  index: number;
  /** Its first day. */
  month: string;
  /** The month's heading is the top of its first row. */
  hasHeading: boolean;
  /** Of its notes, newest first. */
  ranks: number[];
  /** From the first row's top. */
  top: number;
  height: number;
}

export interface WallLayout {
  rowCount: number;
  rowAt(index: number): WallRow;
  /** These two give the nearest row where there is no such row. */
  rowAtHeight(y: number): WallRow;
  rowOfRank(rank: number): WallRow;
}

/** A month's rows. */
interface Section {
  month: string;
  newestRank: number;
  oldestRank: number;
  firstRow: number;
  top: number;
  headingHeight: number;
}

/** Where every note hangs, from the months' counts alone, so that no page of the index is read for it. */
export function layOutWall(
  {months, noteCount, isPeriodEmpty}: WallContents,
  rowHeight: number,
  headingHeight: number,
): WallLayout {
  const sections: Section[] = [];
  let oldestRank = sum(months.map(({papers}) => sum(papers)));
  let [rowCount, top] = [0, 0];
  for (const {firstDay, papers} of [...months].reverse()) {
    const newestRank = Math.min(oldestRank, noteCount) - 1;
    oldestRank -= sum(papers);
    if (newestRank >= oldestRank) {
      // The grid's title is the heading of its own notes.
      const heading = rowCount > 0 || isPeriodEmpty ? headingHeight : 0;
      const rows = Math.ceil((newestRank + 1 - oldestRank) / COLUMNS);
      sections.push({
        ...{newestRank, oldestRank, top},
        month: firstDay,
        firstRow: rowCount,
        headingHeight: heading,
      });
      rowCount += rows;
      top += heading + rows * rowHeight;
    }
  }

  function lastSectionWhere(hasBegun: (section: Section) => boolean): Section {
    const next = sections.findIndex((each, i) => i > 0 && !hasBegun(each));
    return sections[(next < 0 ? sections.length : next) - 1];
  }

  function rowIn(section: Section, wanted: number): WallRow {
    const last = (section.newestRank - section.oldestRank) / COLUMNS;
    const row = Math.floor(Math.max(0, Math.min(wanted, last)));
    const newest = section.newestRank - row * COLUMNS;
    const heading = row === 0 ? section.headingHeight : 0;
    return {
      index: section.firstRow + row,
      month: section.month,
      hasHeading: heading > 0,
      ranks: [newest, newest - 1].filter(rank => rank >= section.oldestRank),
      top: section.top + section.headingHeight - heading + row * rowHeight,
      height: heading + rowHeight,
    };
  }

  return {
    rowCount,
    rowAt(index) {
      const section = lastSectionWhere(({firstRow}) => firstRow <= index);
      return rowIn(section, index - section.firstRow);
    },
    rowAtHeight(y) {
      const section = lastSectionWhere(each => each.top <= y);
      const intoRows = y - section.top - section.headingHeight;
      return rowIn(section, intoRows / rowHeight);
    },
    rowOfRank(rank) {
      const section = lastSectionWhere(({newestRank}) => newestRank >= rank);
      return rowIn(section, (section.newestRank - rank) / COLUMNS);
    },
  };
}
