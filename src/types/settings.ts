export type Language = 'ko' | 'en' | 'ja' | 'zh-Hant';
export type CodeKind = 'passcode' | 'pattern';
export type LockType = 'off' | CodeKind;

export interface Settings {
  lockType: LockType;
  lockHash: string;
  lockSalt: string;
  biometricEnabled: boolean;
  failedAttempts: number;
  lockoutUntil: string | null;
  language: 'system' | Language;
  lastRediscoveredIds: string[];
}
