import type {Moment} from '../../types/device';
import type {Draft, Note, SheetContent, Stroke} from '../../types/note';
import {dayKeyOf, localTimestamp} from '../calendar/dates';

export const SCHEMA_VERSION = 1;
export const PAPER_COUNT = 8;
export const FONT_COUNT = 5;

export const hasInk = (drawing: Stroke[]): boolean =>
  drawing.some(stroke => !stroke.eraser && stroke.points.length > 0);

export const isEmptySheet = ({
  text,
  drawing,
  stickers,
}: Pick<SheetContent, 'text' | 'drawing' | 'stickers'>): boolean =>
  text.trim() === '' && stickers.length === 0 && !hasInk(drawing);

export const noteFromDraft = (draft: Draft, id: string, now: Moment): Note => ({
  id,
  createdAt: localTimestamp(now),
  dayKey: dayKeyOf(now),
  paperColor: draft.paperColor,
  fontId: draft.fontId,
  text: draft.text,
  drawing: JSON.stringify(draft.drawing),
  stickers: JSON.stringify(draft.stickers),
  foldSeed: draft.foldSeed,
  schemaVersion: SCHEMA_VERSION,
});

export const contentOf = (note: Note): SheetContent => ({
  paperColor: note.paperColor,
  fontId: note.fontId,
  text: note.text,
  drawing: JSON.parse(note.drawing),
  stickers: JSON.parse(note.stickers),
});

export const looksTheSame = (a: Note, b: Note): boolean =>
  (['paperColor', 'fontId', 'text', 'drawing', 'stickers'] as const).every(
    field => a[field] === b[field],
  );
