import * as v from 'valibot';
import type {Draft, Note, Point} from '../../types/note';
import {isRealDay, isTimestamp} from '../calendar/dates';
import {FONT_COUNT, PAPER_COUNT, SCHEMA_VERSION} from './note';
import {MAX_STICKER_SCALE, MIN_STICKER_SCALE} from './sticker';
import {INK_COUNT, PEN_WIDTHS} from './stroke';

/** Holds a schema to its type: neither can gain a field without the other. */
export type FieldsOf<Type> = {
  [Field in keyof Type]-?: v.GenericSchema<unknown, Type[Field]>;
};

const MAX_ID_LENGTH = 128;

export const indexBelow = (count: number) =>
  v.picklist(Array.from({length: count}, (_, index) => index));
const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const textThat = (holds: (text: string) => boolean) =>
  v.custom<string>(value => typeof value === 'string' && holds(value));

const isShare = (value: unknown): boolean =>
  typeof value === 'number' && value >= 0 && value <= 1;

/** Not a schema for each point, as a backup has millions. */
const arePoints = (points: unknown): boolean =>
  Array.isArray(points) &&
  points.every(
    point => Array.isArray(point) && point.length === 2 && point.every(isShare),
  );

const isId = (id: string): boolean =>
  id !== '' &&
  (id.length <= MAX_ID_LENGTH ||
    (id.length <= 2 * MAX_ID_LENGTH && [...id].length <= MAX_ID_LENGTH));

export const timestampSchema = textThat(isTimestamp);

export const drawingSchema = v.array(
  v.object({
    points: v.custom<Point[]>(arePoints),
    color: indexBelow(INK_COUNT),
    width: v.picklist(PEN_WIDTHS),
    eraser: v.boolean(),
  }),
);

export const stickersSchema = v.array(
  v.object({
    stickerId: v.string(),
    x: between(0, 1),
    y: between(0, 1),
    scale: between(MIN_STICKER_SCALE, MAX_STICKER_SCALE),
    rotation: v.pipe(v.number(), v.finite()),
  }),
);

/** Stored notes are read by this too, so a range never narrows and a new field needs a default. */
export const noteSchema = v.object({
  id: textThat(isId),
  createdAt: timestampSchema,
  dayKey: textThat(isRealDay),
  paperColor: indexBelow(PAPER_COUNT),
  fontId: indexBelow(FONT_COUNT),
  text: v.string(),
  drawing: v.string(),
  stickers: v.string(),
  foldSeed: v.pipe(v.number(), v.integer()),
  schemaVersion: v.literal(SCHEMA_VERSION),
} satisfies FieldsOf<Note>);

/** What she has put on a draft. */
export const DRAFT_PARTS = {
  text: v.string(),
  drawing: drawingSchema,
  stickers: stickersSchema,
};

/** A damaged field takes its default, and the others stay. */
export const draftSchema = v.object({
  noteId: v.fallback(v.nullable(noteSchema.entries.id), null),
  paperColor: v.fallback(noteSchema.entries.paperColor, 0),
  fontId: v.fallback(noteSchema.entries.fontId, 0),
  text: v.fallback(DRAFT_PARTS.text, ''),
  drawing: v.fallback(DRAFT_PARTS.drawing, () => []),
  stickers: v.fallback(DRAFT_PARTS.stickers, () => []),
  foldSeed: v.fallback(noteSchema.entries.foldSeed, 0),
  schemaVersion: v.fallback(noteSchema.entries.schemaVersion, SCHEMA_VERSION),
  updatedAt: v.fallback(v.string(), ''),
} satisfies FieldsOf<Draft>);
