/** The one list of the app's languages. `tsc` leads from a new one to every table that needs it. */
export const LANGUAGES = ['ko', 'en', 'ja', 'zh-Hant'] as const;

export type Language = (typeof LANGUAGES)[number];
export type CodeKind = 'passcode' | 'pattern';
export type LockType = CodeKind | 'off';

export interface Settings {
  lockType: LockType;
  lockHash: string;
  lockSalt: string;
  biometricEnabled: boolean;
  failedAttempts: number;
  lockoutUntil: string | null;
  language: Language | 'system';
  lastRediscoveredIds: string[];
}
