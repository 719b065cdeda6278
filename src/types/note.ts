import type {InferOutput} from 'valibot';
import type {
  draftSchema,
  drawingSchema,
  noteSchema,
  stickersSchema,
} from '../rules/note/schemas';

export type Stroke = InferOutput<typeof drawingSchema>[number];
/** Both coordinates run from 0 to 1 across the sheet. */
export type Point = Stroke['points'][number];
export type PlacedSticker = InferOutput<typeof stickersSchema>[number];

/** A kept note, exactly as it is stored and exported. */
export type Note = InferOutput<typeof noteSchema>;
export type Draft = InferOutput<typeof draftSchema>;

/** What is on a sheet, ready to draw. */
export type SheetContent = Pick<
  Draft,
  'paperColor' | 'fontId' | 'text' | 'drawing' | 'stickers'
>;
