import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {NoteReads} from '../services/storage/noteReads';
import type {Device} from '../types/device';
import {failureOf} from './failure';
import type {Failure} from './failure';
import type {DiaryAppState, DiaryDispatch, Services} from './types';

export const useDiaryDispatch = useDispatch.withTypes<DiaryDispatch>();
export const useDiarySelector = useSelector.withTypes<DiaryAppState>();

const useServices = (): Services =>
  useDiaryDispatch()((_dispatch, _getState, services) => services);

export const useDevice = (): Device => useServices().device;

export interface DiaryRead<Value> {
  /** Undefined until the first answer. A change of the diary keeps the old value until the new one. */
  value?: Value;
  failure?: Failure;
  retry(): void;
}

/** Reads from the diary, and again whenever it changes unless `once`. `read` must be memoised. */
export function useDiaryRead<Value>(
  read: (diary: NoteReads) => Promise<Value>,
  {once = false} = {},
): DiaryRead<Value> {
  const {diary} = useServices();
  const revision = useDiarySelector(state => once || state.diary.revision);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{
    to: typeof read;
    value?: Value;
    failure?: Failure;
  }>();

  useEffect(() => {
    let wanted = true;
    read(diary).then(
      value => wanted && setAnswer({to: read, value}),
      error => wanted && setAnswer({to: read, failure: failureOf(error)}),
    );
    return () => {
      wanted = false;
    };
  }, [diary, read, revision, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  return answer?.to === read ? {...answer, retry} : {retry};
}
