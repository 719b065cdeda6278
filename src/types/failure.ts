/** A cause that the app can put in its own words, or else the system's. */
export type Failure =
  | {known: 'newerDiary' | 'damagedSettings' | 'storageFull' | 'unexplained'}
  | {detail: string};
