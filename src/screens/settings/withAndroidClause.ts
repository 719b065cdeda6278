import type {TFunction} from 'i18next';
import {Platform} from 'react-native';

/** The App Store bars other platforms' names, so what holds for Android is said only there. */
export const withAndroidClause = (
  t: TFunction,
  key: 'backup.deviceNote' | 'lock.biometricMissing',
): string =>
  Platform.OS === 'android' ? `${t(key)}\n${t(`${key}.android`)}` : t(key);
