import {useWindowDimensions} from 'react-native';

/** Past this text size, the editor's rows no longer hold all their words side by side. */
export const LARGE_TEXT = 1.25;

export const useIsLargeText = (): boolean =>
  useWindowDimensions().fontScale > LARGE_TEXT;
