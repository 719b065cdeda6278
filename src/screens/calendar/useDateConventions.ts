import {useMemo} from 'react';
import {useDevice, useDiarySelector} from '../../store/hooks';
import type {DateConventions} from '../../types/device';

/** Read again on each return, as they are changed in the phone's settings. */
export function useDateConventions(): DateConventions {
  const {readDateConventions} = useDevice();
  const inBackground = useDiarySelector(state => state.session.inBackground);
  return useMemo(
    () => ({...readDateConventions(), inBackground}),
    [readDateConventions, inBackground],
  );
}
