import type {SheetContent} from '../../types/note';

export type Writing = Pick<SheetContent, 'text' | 'fontId'>;

/** In sheet sides, so that a note looks the same at any size. */
export const TEXT_MARGIN = 0.07;
export const TEXT_ROOM = 1 - 2 * TEXT_MARGIN;
export const LINE_HEIGHT = 1.3;
