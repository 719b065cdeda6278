import * as v from 'valibot';
import {isRealDay, monthOf} from '../../rules/calendar/dates';
import {summaryOf} from '../../rules/calendar/dayIndex';
import {parseJson} from '../../rules/json';
import {FONT_COUNT, PAPER_COUNT} from '../../rules/note/note';
import {indexBelow} from '../../rules/note/schemas';
import type {IndexEntry, PageSummary} from '../../types/diary';

export class DamagedIndexError extends Error {}

const text = v.string();
const number = v.number();
const pageNumber = v.pipe(number, v.safeInteger(), v.minValue(1));
const catalogueSchema = v.array(
  v.tuple([
    pageNumber,
    text,
    text,
    number,
    v.pipe(v.array(number), v.length(PAPER_COUNT)),
  ]),
);
const fontId = indexBelow(FONT_COUNT);
const pageSchema = v.array(
  v.tuple([text, text, number, number, fontId, number]),
);

export const encodeCatalogue = (catalogue: PageSummary[]): string =>
  JSON.stringify(
    catalogue.map(s => [s.page, s.firstDay, s.lastDay, s.newestAt, s.papers]),
  );

const spansOneMonth = (firstDay: string, lastDay: string): boolean =>
  isRealDay(firstDay) &&
  isRealDay(lastDay) &&
  monthOf(firstDay) === monthOf(lastDay);

/** Null for one that is missing or damaged. */
export function decodeCatalogue(value: string | null): PageSummary[] | null {
  const rows = parseJson(value);
  if (
    !v.is(catalogueSchema, rows) ||
    new Set(rows.map(([page]) => page)).size < rows.length ||
    !rows.every(([, firstDay, lastDay]) => spansOneMonth(firstDay, lastDay))
  ) {
    return null;
  }
  return rows.map(([page, firstDay, lastDay, newestAt, papers]) => ({
    page,
    firstDay,
    lastDay,
    newestAt,
    papers,
  }));
}

export const encodePage = (entries: IndexEntry[]): string =>
  JSON.stringify(
    entries.map(e => [
      e.id,
      e.dayKey,
      e.at,
      e.paperColor,
      e.fontId,
      e.foldSeed,
    ]),
  );

/** A page must also agree with its line in the catalogue. */
export function decodePage(
  value: string | null,
  expected: PageSummary,
): IndexEntry[] {
  const rows = parseJson(value);
  if (!v.is(pageSchema, rows)) {
    throw new DamagedIndexError();
  }
  const entries = rows.map(row => ({
    id: row[0],
    dayKey: row[1],
    at: row[2],
    paperColor: row[3],
    fontId: row[4],
    foldSeed: row[5],
  }));
  const found = summaryOf(expected.page, entries);
  if (!found || encodeCatalogue([found]) !== encodeCatalogue([expected])) {
    throw new DamagedIndexError();
  }
  return entries;
}
