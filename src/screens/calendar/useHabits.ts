import {useMemo} from 'react';
import {useDevice, useDiarySelector} from '../../store/hooks';
import type {Habits} from '../../types/device';

/** Read again on each return, as they are changed in the phone's settings. */
export function useHabits(): Habits {
  const {readHabits} = useDevice();
  const inBackground = useDiarySelector(state => state.session.inBackground);
  return useMemo(
    () => ({...readHabits(), inBackground}),
    [readHabits, inBackground],
  );
}
