import type {FONT_COUNT} from '../rules/note/note';

/** By `fontId`. Each is also the name of its file in `src/assets/fonts`. */
export const FONTS = [
  'JarPen',
  'JarPencil',
  'JarMarker',
  'JarFelt',
  'JarRound',
] as const satisfies {length: typeof FONT_COUNT};
