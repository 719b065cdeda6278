import type {Moment} from '../../types/device';
import type {Draft, Marks, Note, SheetContent, Stroke} from '../../types/note';
import {dayKeyOf, localTimestamp} from '../calendar/dates';
import {remembered} from '../remember';

export const SCHEMA_VERSION = 1;
export const PAPER_COUNT = 8;
export const FONT_COUNT = 5;

export const hasInk = (drawing: Stroke[]): boolean =>
  drawing.some(stroke => !stroke.eraser && stroke.points.length > 0);

export const hasMarks = ({drawing, stickers}: Marks): boolean =>
  stickers.length > 0 || hasInk(drawing);

/** U+2800 is the blank of braille. */
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

export const isEmptySheet = (sheet: SheetContent): boolean =>
  !VISIBLE.test(sheet.text) && !hasMarks(sheet);

/** Remembered, so that typing a letter doesn't write the drawing out again. */
const drawingText = remembered((drawing: Stroke[]) => JSON.stringify(drawing));

export const storedContent = (
  sheet: SheetContent,
): Pick<Note, keyof SheetContent> => ({
  paperColor: sheet.paperColor,
  fontId: sheet.fontId,
  text: sheet.text,
  drawing: drawingText(sheet.drawing),
  stickers: JSON.stringify(sheet.stickers),
});

export const noteFromDraft = (draft: Draft, id: string, now: Moment): Note => ({
  id,
  createdAt: localTimestamp(now),
  dayKey: dayKeyOf(now),
  ...storedContent(draft),
  foldSeed: draft.foldSeed,
  schemaVersion: SCHEMA_VERSION,
});

/** Remembered, so that the parse which checks a stored note also serves to draw it. */
export const contentOf = remembered(
  (note: Note): SheetContent => ({
    paperColor: note.paperColor,
    fontId: note.fontId,
    text: note.text,
    drawing: JSON.parse(note.drawing),
    stickers: JSON.parse(note.stickers),
  }),
);

/** Whether the second has all the fields of the first, with the same values. */
const holdsAllOf = (part: Partial<Note>, note: Partial<Note>): boolean =>
  (Object.keys(part) as (keyof Note)[]).every(
    field => part[field] === note[field],
  );

export const isSameNote: (a: Note, b: Note) => boolean = holdsAllOf;

export const showsSheet = (note: Partial<Note>, sheet: SheetContent): boolean =>
  holdsAllOf(storedContent(sheet), note);
