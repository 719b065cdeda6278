import {useCallback, useEffect, useRef} from 'react';
import {placeMarks} from '../../rules/note/placeMarks';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import type {Marks, SheetContent} from '../../types/note';
import type {Mode} from './ModeSwitch';

/** Changes the draft's words or font, and takes its marks along. */
export type Rewrite = (change: {text: string} | {fontId: number}) => void;

export function useRewrite(mode: Mode): Rewrite {
  const dispatch = useDiaryDispatch();
  /** The sheet as Text mode found it, and the marks as they were last placed. */
  const last = useRef<Marks & {start: SheetContent}>(undefined);
  useEffect(() => {
    last.current = undefined;
  }, [mode]);

  return useCallback(
    change =>
      dispatch(
        editDraft(sheet => {
          const {start = sheet, drawing, stickers} = last.current ?? {};
          // A stroke can land just after a tap on Text, and then belongs to the start.
          const from =
            sheet.drawing === drawing && sheet.stickers === stickers
              ? start
              : sheet;
          const marks = placeMarks(from, {...sheet, ...change});
          last.current = {...marks, start: from};
          return {...change, ...marks};
        }),
      ),
    [dispatch],
  );
}
