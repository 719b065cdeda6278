/** Both coordinates run from 0 to 1 across the sheet. */
export type Point = [x: number, y: number];

export interface Stroke {
  points: Point[];
  color: number;
  width: number;
  eraser: boolean;
}

export interface PlacedSticker {
  stickerId: string;
  x: number;
  y: number;
  scale: number;
  rotation: number;
}

/** All that Skia draws on a sheet. */
export interface Marks {
  drawing: Stroke[];
  stickers: PlacedSticker[];
}

/** What is on a sheet, ready to draw. `tsc` leads from a new field here to every place that needs it. */
export interface SheetContent extends Marks {
  paperColor: number;
  fontId: number;
  text: string;
}

/** A kept note, exactly as it is stored and exported. Its drawing and stickers are JSON. */
export interface Note extends Omit<SheetContent, keyof Marks> {
  id: string;
  createdAt: string;
  dayKey: string;
  drawing: string;
  stickers: string;
  foldSeed: number;
  schemaVersion: number;
}

/** What storage has under a note's id. An unreadable note may be whole, and may read next time. */
export type NoteRead =
  | {status: 'whole'; note: Note}
  | {status: 'missing' | 'deleted' | 'damaged'}
  | {status: 'unreadable'; reason: unknown};

export interface Draft
  extends SheetContent,
    Pick<Note, 'foldSeed' | 'schemaVersion'> {
  /** The id that the note will get; null while there is no draft. */
  noteId: string | null;
  updatedAt: string;
}
