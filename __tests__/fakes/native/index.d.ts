type Answer<T> = T | Promise<T>;

export const fakeBiometrics: {
  setEnrolled(enrolled: boolean): void;
  answerNext(...results: Answer<'success' | 'cancel' | 'failure'>[]): void;
  prompts(): {title: string; cancel: string; acceptsPhonePasscode: boolean}[];
  breakSensor(): void;
};
export const fakeCover: {isEnabled(): boolean};
export const fakeCrypto: {failHashing(): void};
export const fakeDisk: {
  fill(bytes?: number): void;
  free(): void;
  files(): string[];
};
export const fakeHaptics: {taps(): number};
export const fakeLocales: {set(...tags: string[]): void};
export const fakePicker: {
  pickNext(
    content: string | Uint8Array,
    options?: {name?: string; size?: number | null; after?: Promise<unknown>},
  ): void;
  cancelNext(): void;
  failNext(): void;
  copiesMade(): number;
};
export const fakeSensor: {
  emit(sample: {x: number; y: number; z: number}): void;
  isRunning(): boolean;
  interval(): number;
  remove(): void;
};
export const fakeShare: {
  answerNext(...results: Answer<'share' | 'cancel' | 'failure'>[]): void;
  files(): Record<string, string>;
  timesOpened(): number;
};
export function resetNativeFakes(): void;
