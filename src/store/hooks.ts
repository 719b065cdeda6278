import {useDispatch, useSelector, useStore} from 'react-redux';
import type {Device} from '../types/device';
import type {IndexEntry} from '../types/diary';
import type {Failure} from '../types/failure';
import {completeIndex} from './thunks/noteIndex';
import type {DiaryAppState, DiaryDispatch, DiaryStore} from './types';

export const useDiaryDispatch = useDispatch.withTypes<DiaryDispatch>();
export const useDiarySelector = useSelector.withTypes<DiaryAppState>();
export const useDiaryStore = useStore.withTypes<DiaryStore>();

export const useDevice = (): Device => useDiaryStore().services.device;

interface WholeIndex {
  /** Absent until it has loaded. */
  entries?: IndexEntry[];
  /** Why it hasn't. */
  failure: Failure | null;
  onRetry(): void;
}

/** A screen that is out of sight keeps the entries that it has, and catches up when it is shown. */
export function useWholeIndex(isShown = true): WholeIndex {
  const dispatch = useDiaryDispatch();
  return {
    entries: useDiarySelector(
      state => state.index.entries,
      (held, latest) => held === latest || !isShown,
    ),
    failure: useDiarySelector(state => state.session.indexFailure),
    onRetry: () => dispatch(completeIndex()),
  };
}
