import {NativeModules, Platform, Settings} from 'react-native';

/** The covers are native: see SwitcherCover.swift and SwitcherCoverModule.kt. */
export function setSwitcherCover(enabled: boolean): void {
  if (Platform.OS === 'ios') {
    Settings.set({switcherCover: enabled});
  } else {
    NativeModules.SwitcherCover.setEnabled(enabled);
  }
}
