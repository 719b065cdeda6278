import {utf8fromString} from '@exodus/bytes/utf8.js';
import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Note, SheetContent, Stroke} from '../../types/note';
import {sum} from '../numbers';

export const MAX_POINTS = 20_000;
const MAX_STICKERS = 50;
const MAX_NOTE_BYTES = 1_000_000;
/** What is left for text, drawing and stickers beside the longest other fields. */
const CONTENT_BYTES = MAX_NOTE_BYTES - 1_000;
/** A control character, written as an escape. */
const MOST_BYTES_PER_UNIT = 6;

export type Limit = 'points' | 'stickers' | 'size';

const jsonBytes = (text: string): number =>
  utf8fromString(JSON.stringify(text)).length;

export const countPoints = (drawing: Stroke[]): number =>
  drawing.reduce((total, stroke) => total + stroke.points.length, 0);

function limitPassed(
  points: number,
  stickers: number,
  bytes: number,
): Limit | null {
  if (points > MAX_POINTS) {
    return 'points';
  }
  if (stickers > MAX_STICKERS) {
    return 'stickers';
  }
  return bytes > CONTENT_BYTES ? 'size' : null;
}

/** Remembered, so that typing a letter doesn't weigh the drawing again. */
const weighDrawing = weakMapMemoize((drawing: Stroke[]) => ({
  points: countPoints(drawing),
  bytes: jsonBytes(JSON.stringify(drawing)),
}));

export function limitPassedBySheet(sheet: SheetContent): Limit | null {
  const {points, bytes} = weighDrawing(sheet.drawing);
  const rest =
    jsonBytes(sheet.text) + jsonBytes(JSON.stringify(sheet.stickers));
  return limitPassed(points, sheet.stickers.length, bytes + rest);
}

export function limitPassedByNote(
  note: Note,
  parsed: Pick<SheetContent, 'drawing' | 'stickers'>,
): Limit | null {
  const fields = [note.text, note.drawing, note.stickers];
  const atMost = sum(fields.map(field => field.length)) * MOST_BYTES_PER_UNIT;
  const bytes = atMost > CONTENT_BYTES ? sum(fields.map(jsonBytes)) : atMost;
  return limitPassed(
    countPoints(parsed.drawing),
    parsed.stickers.length,
    bytes,
  );
}

/** True when the note is too big whatever its drawing holds, so it needn't be parsed. */
export const isPlainlyTooBig = (note: Note): boolean =>
  note.drawing.length + note.stickers.length > CONTENT_BYTES;
