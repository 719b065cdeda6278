import {useCallback, useEffect, useRef} from 'react';
import {placeMarks} from '../../rules/note/placeMarks';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import type {SheetContent} from '../../types/note';
import type {Mode} from './ModeSwitch';

/** Changes the draft's words or font, and takes its marks along. */
export type Rewrite = (change: {text: string} | {fontId: number}) => void;

export function useRewrite(mode: Mode): Rewrite {
  const dispatch = useDiaryDispatch();
  /** The sheet as Text mode found it. */
  const start = useRef<SheetContent>(undefined);
  useEffect(() => {
    start.current = undefined;
  }, [mode]);

  return useCallback(
    change =>
      dispatch(
        editDraft(sheet => {
          start.current ??= sheet;
          return {
            ...change,
            ...placeMarks(start.current, {...sheet, ...change}),
          };
        }),
      ),
    [dispatch],
  );
}
