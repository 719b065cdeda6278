/** SQLite binds one variable per key, so a call takes at most 500. */
export const KEYS_PER_CALL = 500;
/** Leaves room in one call for an index page per note. */
export const NOTES_PER_CALL = 200;
/** Few enough to be decoded between two frames. */
export const PAGES_PER_CALL = 20;
