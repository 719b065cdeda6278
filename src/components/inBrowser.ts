import {Platform} from 'react-native';

/** For CSS and props that only a browser has, and that React Native's types therefore lack. */
export const inBrowser = (extras: Record<string, unknown>): object =>
  Platform.OS === 'web' ? extras : {};

/** For paper and all that is on it: a browser's forced colours would make every paper alike. */
export const OWN_COLOURS = inBrowser({forcedColorAdjust: 'none'});
