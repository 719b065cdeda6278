import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {NoteReads} from '../services/storage/noteReads';
import type {Device} from '../types/device';
import type {Failure} from '../types/failure';
import {failureOf} from './failure';
import type {DiaryAppState, DiaryDispatch, DiaryStore} from './types';

export const useDiaryDispatch = useDispatch.withTypes<DiaryDispatch>();
export const useDiarySelector = useSelector.withTypes<DiaryAppState>();
export const useDiaryStore = useStore.withTypes<DiaryStore>();

export const useDevice = (): Device => useDiaryStore().services.device;

export interface DiaryRead<Value> {
  /** Undefined until `read` has answered. A change of the diary keeps the old value until the new one. */
  value?: Value;
  /** The last answer, even if it was to an earlier `read` or a later one has failed. */
  lastValue?: Value;
  failure?: Failure;
  retry(): void;
}

/**
 * The one way for a screen to read notes. `read` must be memoised. It runs again
 * when the diary changes. With `followsChanges` off, that waits until it is on.
 */
export function useDiaryRead<Value>(
  read: (diary: NoteReads) => Promise<Value>,
  {followsChanges = true} = {},
): DiaryRead<Value> {
  const {noteStorage: diary} = useDiaryStore().services;
  const revision = useDiarySelector(
    state => state.index,
    (known, latest) => !followsChanges || known === latest,
  );
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{
    to?: typeof read;
    value?: Value;
    failure?: Failure;
  }>({});

  useEffect(() => {
    let wanted = true;
    read(diary).then(
      value => wanted && setAnswer({to: read, value}),
      error =>
        wanted &&
        setAnswer(({value}) => ({to: read, value, failure: failureOf(error)})),
    );
    return () => {
      wanted = false;
    };
  }, [diary, read, revision, attempt]);

  const retry = useCallback(() => setAttempt(count => count + 1), []);
  const failure = answer.to === read ? answer.failure : undefined;
  const value = answer.to === read && !failure ? answer.value : undefined;
  return {value, lastValue: answer.value, failure, retry};
}
