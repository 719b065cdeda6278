import {utf8fromString} from '@exodus/bytes/utf8.js';
import type {Marks, Note, SheetContent, Stroke} from '../../types/note';
import {sum} from '../numbers';
import {storedContent} from './note';

export const MAX_POINTS = 20_000;
const MAX_STICKERS = 50;
export const MAX_NOTE_BYTES = 1_000_000;
/** What is left for text, drawing and stickers beside the longest other fields. */
const CONTENT_BYTES = MAX_NOTE_BYTES - 1_000;
/** A control character, written as an escape. */
const MOST_BYTES_PER_UNIT = 6;

export type Limit = 'points' | 'stickers' | 'size';

const jsonBytes = (text: string): number =>
  utf8fromString(JSON.stringify(text)).length;

/** Weighs the content as it is stored. Bytes are counted only where its length leaves a doubt. */
export function isTooHeavy({
  text,
  drawing,
  stickers,
}: Pick<Note, 'text' | 'drawing' | 'stickers'>): boolean {
  const units = text.length + drawing.length + stickers.length;
  return (
    units > CONTENT_BYTES ||
    (units * MOST_BYTES_PER_UNIT > CONTENT_BYTES &&
      sum([text, drawing, stickers].map(jsonBytes)) > CONTENT_BYTES)
  );
}

export const countPoints = (drawing: Stroke[]): number =>
  drawing.reduce((total, stroke) => total + stroke.points.length, 0);

export function countPassedBy({drawing, stickers}: Marks): Limit | null {
  if (countPoints(drawing) > MAX_POINTS) {
    return 'points';
  }
  return stickers.length > MAX_STICKERS ? 'stickers' : null;
}

export const limitPassedBySheet = (sheet: SheetContent): Limit | null =>
  countPassedBy(sheet) ?? (isTooHeavy(storedContent(sheet)) ? 'size' : null);
