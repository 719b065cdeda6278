import type {AsyncStorage} from '@react-native-async-storage/async-storage';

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

export interface PickedFile {
  size: number;
  read(onProgress: (fraction: number) => void): Promise<Uint8Array>;
  /** Deletes any copy that was made. Never rejects. */
  release(): Promise<void>;
}

export interface Files {
  /** Null when the picker is closed. Nothing is read until `read`. */
  pick(): Promise<PickedFile | null>;
  /** Adds UTF-8 text to an outgoing file, creating it on first use. */
  append(name: string, text: string): Promise<void>;
  rename(name: string, newName: string): Promise<void>;
  /** Offers outgoing files to the user. Closing the share sheet is no error. */
  share(names: string[]): Promise<void>;
  /** Deletes the outgoing files. */
  clear(): Promise<void>;
}

export interface Device {
  storage: KeyValueStore;
  /** Resolves once no other window has the diary open; `onWait` tells that one has. */
  claimStorage(onWait: () => void): Promise<void>;
  readClock(): Moment;
  motion: Motion;
  haptics: Haptics;
  biometric: Biometric;
  cryptography: Cryptography;
  files: Files;
  /** Whether the app switcher shows a cover in place of the diary. */
  setSwitcherCover(enabled: boolean): void;
  /** The system's preferred languages as BCP 47 tags, best first. */
  systemLanguages(): string[];
  /** Tells when an input method starts and ends composing in a text field. Phones never do. */
  watchComposition(
    field: unknown,
    onChange: (isComposing: boolean) => void,
  ): () => void;
}
