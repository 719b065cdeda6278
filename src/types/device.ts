import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Files} from './files';
import type {HoldFocus} from './focus';

/** One `setMany` is one transaction. */
export type KeyValueStore = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/**
 * The pull that things inside the phone feel, in g: x to the right, y to the
 * top of the screen, z out of it. Upright and at rest, y is -1.
 */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

/** An instant, and how the phone's clock reads then. */
export interface Moment {
  /** Milliseconds since 1970. */
  at: number;
  /** Minutes ahead of UTC. */
  offset: number;
}

/** What the phone's region and clock setting decide, whatever the language. */
export interface DateConventions {
  /** 0 is Sunday. */
  weekStart: number;
  has24HourClock: boolean;
}

export interface Motion {
  /** Samples at 30 Hz until stopped. Silent where there is no sensor. */
  watch(onSample: (sample: Acceleration) => void): () => void;
}

export interface Haptics {
  tap(): void;
}

export interface Biometric {
  isEnrolled(): Promise<boolean>;
  /** False for a cancel and for every failure. */
  prompt(texts: {title: string; cancel: string}): Promise<boolean>;
}

export interface Cryptography {
  randomUuid(): string;
  /** PBKDF2-HMAC-SHA256 of UTF-8 texts: 32 bytes, as lower-case hex. */
  pbkdf2(secret: string, salt: string, rounds: number): Promise<string>;
}

export interface Device {
  storage: KeyValueStore;
  /** Resolves once no other window has the diary open; `onWait` tells that one has. */
  claimStorage(onWait: () => void): Promise<void>;
  readClock(): Moment;
  readDateConventions(): DateConventions;
  motion: Motion;
  haptics: Haptics;
  biometric: Biometric;
  cryptography: Cryptography;
  files: Files;
  holdFocus: HoldFocus;
  /** Where a screen has closed with the focus in it, gives that back to what had it before. */
  restoreFocus(): void;
  /** Reports a keyboard's digits, 'Backspace' and 'Enter', until stopped. */
  watchPadKeys(onKey: (key: string) => void): () => void;
  /** Tells a browser how many steps its Back button can take in a layer of the app. */
  offerBack(
    layer: 'screens' | 'dialog',
    steps: number,
    onBack: () => void,
  ): void;
  /** Whether the app switcher shows a cover in place of the diary. */
  setSwitcherCover(enabled: boolean): void;
  /** The system's preferred languages as BCP 47 tags, best first. */
  systemLanguages(): string[];
  /**
   * Holds a note's field to its limits without losing the undo history, and tells
   * when an input method starts and ends composing. Phones allow neither.
   */
  guardField(
    field: unknown,
    onComposing: (isComposing: boolean) => void,
  ): () => void;
}
