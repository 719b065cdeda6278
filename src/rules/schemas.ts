import * as v from 'valibot';
import type {Point} from '../types/note';
import {instantOf, isRealDay} from './dates';
import {FONT_COUNT, PAPER_COUNT, SCHEMA_VERSION} from './note';
import {MAX_STICKER_SCALE, MIN_STICKER_SCALE} from './sticker';
import {INK_COUNT, PEN_WIDTHS} from './stroke';

const MAX_ID_LENGTH = 128;

const indexBelow = (count: number) =>
  v.picklist(Array.from({length: count}, (_, index) => index));
const between = (low: number, high: number) =>
  v.pipe(v.number(), v.minValue(low), v.maxValue(high));
const textThat = (holds: (text: string) => boolean) =>
  v.custom<string>(value => typeof value === 'string' && holds(value));

const isOnSheet = (value: unknown): boolean =>
  typeof value === 'number' && value >= 0 && value <= 1;

/** A plain loop: a schema per point is four times slower over a whole backup. */
function arePoints(points: unknown): boolean {
  if (!Array.isArray(points)) {
    return false;
  }
  for (let i = 0; i < points.length; i++) {
    const point: unknown = points[i];
    if (
      !Array.isArray(point) ||
      point.length !== 2 ||
      !isOnSheet(point[0]) ||
      !isOnSheet(point[1])
    ) {
      return false;
    }
  }
  return true;
}

const isId = (id: string): boolean =>
  id !== '' &&
  (id.length <= MAX_ID_LENGTH ||
    (id.length <= 2 * MAX_ID_LENGTH && [...id].length <= MAX_ID_LENGTH));

export const timestampSchema = textThat(text => !Number.isNaN(instantOf(text)));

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
    x: v.custom<number>(isOnSheet),
    y: v.custom<number>(isOnSheet),
    scale: between(MIN_STICKER_SCALE, MAX_STICKER_SCALE),
    rotation: v.custom<number>(Number.isFinite),
  }),
);

export const noteSchema = v.object({
  id: textThat(isId),
  createdAt: timestampSchema,
  dayKey: textThat(isRealDay),
  paperColor: indexBelow(PAPER_COUNT),
  fontId: indexBelow(FONT_COUNT),
  text: v.string(),
  drawing: v.string(),
  stickers: v.string(),
  foldSeed: v.custom<number>(Number.isInteger),
  schemaVersion: v.literal(SCHEMA_VERSION),
});

export const draftSchema = v.object({
  ...v.omit(noteSchema, ['id', 'createdAt', 'dayKey']).entries,
  noteId: v.nullable(v.string()),
  drawing: drawingSchema,
  stickers: stickersSchema,
  updatedAt: v.string(),
});

export const settingsSchema = v.object({
  lockType: v.picklist(['off', 'passcode', 'pattern']),
  lockHash: v.string(),
  lockSalt: v.string(),
  biometricEnabled: v.boolean(),
  failedAttempts: v.number(),
  lockoutUntil: v.nullable(timestampSchema),
  language: v.picklist(['system', 'ko', 'en', 'ja', 'zh-Hant']),
  lastRediscoveredIds: v.array(v.string()),
});
