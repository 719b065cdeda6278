import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LockType} from '../types/settings';

export type HomeTabRoutes = {
  Jar: undefined;
  Days: undefined;
  Preferences: undefined;
};

export type RootRouteParams = {
  Home: undefined;
  Editor: undefined;
  /** Opens on the day's first note unless one is named. */
  Day: {dayKey: string; noteId?: string; from?: 'grid' | 'wall'};
  LockSetup: {lockType: LockType};
};

export type RootScreenProps<Route extends keyof RootRouteParams> =
  NativeStackScreenProps<RootRouteParams, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRouteParams {}
  }
}
