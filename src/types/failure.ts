export type KnownCause =
  | 'newerDiary'
  | 'damagedSettings'
  | 'damagedNotes'
  | 'storageFull'
  | 'unexplained';

/** A cause that the app can put in its own words, or else the system's. */
export type Failure = {known: KnownCause} | {detail: string};
