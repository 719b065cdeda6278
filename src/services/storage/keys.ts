export const ROOT_KEY = 'root';
/** Present while generations other than the live one may hold keys. */
export const SWEEP_KEY = 'sweep';

export const catalogueKey = (generation: number): string =>
  `g${generation}/catalogue`;

export const pageKey = (generation: number, page: number): string =>
  `g${generation}/page/${page}`;

export const notePrefix = (generation: number): string =>
  `g${generation}/note/`;

/** An imported id is any text; escaped, no two can become one key in SQLite. */
export const noteKey = (generation: number, id: string): string =>
  notePrefix(generation) +
  id.replace(/[^A-Za-z0-9-]/g, unit => `%${unit.charCodeAt(0).toString(16)};`);

export const idOfNoteKey = (key: string): string =>
  key
    .slice(key.lastIndexOf('/') + 1)
    .replace(/%(\w+);/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

/** Null for a key outside the generations. */
export function generationOf(key: string): number | null {
  const match = /^g(\d+)\//.exec(key);
  return match && Number(match[1]);
}
