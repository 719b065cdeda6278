import * as v from 'valibot';
import type {NoteFault} from '../../types/backup';
import type {Note} from '../../types/note';
import {isRecord, parseJson} from '../json';
import {contentOf, hasMarks} from './note';
import {MAX_NOTE_BYTES, countPassedBy, isTooHeavy} from './noteLimits';
import {drawingSchema, noteSchema, stickersSchema} from './schemas';
import {capText} from './text';

export type NoteCheck = {note: Note; shortened: boolean} | {fault: NoteFault};

const FIRST_FAULT_ONLY = {abortEarly: true};

/** Judges a note from outside. A valid one comes back with the spec's fields only. */
export function checkNote(value: unknown): NoteCheck {
  if (!isRecord(value)) {
    return {fault: 'notANote'};
  }
  const fields = v.safeParse(noteSchema, value, FIRST_FAULT_ONLY);
  if (!fields.success) {
    return {fault: fields.issues[0].path?.[0].key as keyof Note};
  }
  const note = fields.output;
  // One character can have any number of accents, so the length is cut first. A text that long is refused below.
  note.text = capText(note.text.slice(0, MAX_NOTE_BYTES));
  if (isTooHeavy(note)) {
    return {fault: 'overLimit'};
  }
  const drawing = parseJson(note.drawing);
  if (!v.is(drawingSchema, drawing)) {
    return {fault: 'drawing'};
  }
  const stickers = parseJson(note.stickers);
  if (!v.is(stickersSchema, stickers)) {
    return {fault: 'stickers'};
  }
  // Earlier releases kept notes of invisible characters, so those stay valid.
  if (note.text.trim() === '' && !hasMarks({drawing, stickers})) {
    return {fault: 'empty'};
  }
  if (countPassedBy({drawing, stickers})) {
    return {fault: 'overLimit'};
  }
  return {note, shortened: note.text !== value.text};
}

/**
 * Null for a damaged value. The limits
 * are for new notes: one that was kept stays whole, whatever they become.
 */
export function storedNote(value: string): Note | null {
  try {
    const note = v.parse(noteSchema, JSON.parse(value), FIRST_FAULT_ONLY);
    const {drawing, stickers} = contentOf(note);
    return v.is(drawingSchema, drawing) && v.is(stickersSchema, stickers)
      ? note
      : null;
  } catch {
    return null;
  }
}
