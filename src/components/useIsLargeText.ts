import {useWindowDimensions} from 'react-native';

/** Past this text size, a row no longer holds all its words side by side. */
export const LARGE_TEXT = 1.25;

export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > LARGE_TEXT;
