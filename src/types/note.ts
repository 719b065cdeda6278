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

/** A kept note, exactly as it is stored and exported. */
export interface Note {
  id: string;
  createdAt: string;
  dayKey: string;
  paperColor: number;
  fontId: number;
  text: string;
  /** JSON of `Stroke[]`. */
  drawing: string;
  /** JSON of `PlacedSticker[]`. */
  stickers: string;
  foldSeed: number;
  schemaVersion: number;
}

/** What is on a sheet, ready to draw. */
export interface SheetContent {
  paperColor: number;
  fontId: number;
  text: string;
  drawing: Stroke[];
  stickers: PlacedSticker[];
}

export interface Draft extends SheetContent {
  /** The id that the note will get; null while there is no draft. */
  noteId: string | null;
  foldSeed: number;
  schemaVersion: number;
  updatedAt: string;
}
