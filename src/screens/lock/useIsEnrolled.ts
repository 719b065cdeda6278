import {useEffect, useState} from 'react';
import {useDevice, useDiarySelector} from '../../store/hooks';

/** Asked again after each return, as the user may have been to the phone's settings. */
export function useIsEnrolled(): boolean {
  const {biometric} = useDevice();
  const inBackground = useDiarySelector(state => state.session.inBackground);
  const [isEnrolled, setIsEnrolled] = useState(false);
  useEffect(() => {
    if (!inBackground) {
      biometric.isEnrolled().then(setIsEnrolled);
    }
  }, [biometric, inBackground]);
  return isEnrolled;
}
