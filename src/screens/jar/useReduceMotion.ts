import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

export function useReduceMotion(): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsOn);
    const listener = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsOn,
    );
    return () => listener.remove();
  }, []);
  return isOn;
}
