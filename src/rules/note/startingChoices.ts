import type {IndexEntry, Overview} from '../../types/diary';
import type {Language} from '../../types/settings';
import {PAPER_COUNT} from './note';

type PaperAndFont = Pick<IndexEntry, 'paperColor' | 'fontId'>;

/** Its kanji have Japanese shapes, where those of the first font have Chinese ones. */
const PENCIL = 1;

/**
 * A new note takes the paper and font of the newest. A day's first moves on to the next paper,
 * unless the last two days with notes both ended on this one, which makes it a favourite.
 */
export function startingChoices(
  {newest, todayCount, previousDayEnd}: Overview,
  language: Language,
): PaperAndFont {
  if (newest.length === 0) {
    return {paperColor: 0, fontId: language === 'ja' ? PENCIL : 0};
  }
  const {paperColor, fontId} = newest[newest.length - 1];
  const stays = todayCount > 0 || previousDayEnd?.paperColor === paperColor;
  return {
    paperColor: stays ? paperColor : (paperColor + 1) % PAPER_COUNT,
    fontId,
  };
}
