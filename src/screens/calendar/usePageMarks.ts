import {useCallback} from 'react';
import {pageAround, pageBefore} from '../../rules/calendar/calendarPages';
import type {PageUnit} from '../../rules/calendar/calendarPages';
import type {NoteReads} from '../../services/storage/noteReads';
import {useDiaryRead} from '../../store/hooks';
import type {DiaryRead} from '../../store/hooks';
import type {DayMarks} from '../../types/diary';

/** The dots of the week or month around a day. */
export function usePageMarks(
  shown: string,
  unit: PageUnit,
): DiaryRead<DayMarks> {
  const [from, to] = pageAround(shown, unit);
  return useDiaryRead(
    useCallback(
      (diary: NoteReads) => {
        const marks = diary.marks(from, to);
        // People page backwards, so that page is made ready and its dots come with its days.
        diary.readAhead(...pageBefore(from, unit));
        return marks;
      },
      [from, to, unit],
    ),
  );
}
