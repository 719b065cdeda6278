import type {IndexEntry, Overview} from '../../types/diary';
import {PAPER_COUNT} from './note';

type Look = Pick<IndexEntry, 'paperColor' | 'fontId'>;

/**
 * A new note starts as the newest one looks. A day's first moves on to the next paper,
 * unless two days running ended on this one. Undefined in an empty diary.
 */
export function openingLook({
  newest,
  todayCount,
  previousDayEnd,
}: Overview): Look | undefined {
  if (newest.length === 0) {
    return undefined;
  }
  const {paperColor, fontId} = newest[newest.length - 1];
  const stays = todayCount > 0 || previousDayEnd?.paperColor === paperColor;
  return {
    paperColor: stays ? paperColor : (paperColor + 1) % PAPER_COUNT,
    fontId,
  };
}
