import type {IndexEntry, Overview} from '../../types/diary';
import {PAPER_COUNT} from './note';

type PaperAndFont = Pick<IndexEntry, 'paperColor' | 'fontId'>;

/**
 * A new note takes the paper and font of the newest. A day's first moves on to the next paper,
 * unless the last two days with notes both ended on this one, which makes it a favourite. Undefined in an empty diary.
 */
export function startingChoices({
  newest,
  todayCount,
  previousDayEnd,
}: Overview): PaperAndFont | undefined {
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
