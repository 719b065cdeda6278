import type {Marks, SheetContent} from '../../types/note';
import {distance} from '../numbers';
import {remembered} from '../remember';
import {carryInk} from './carryInk';
import {coversWords, steppedAside} from './stickerSpot';
import {wordBoxes} from './wordBoxes';

const wordsOn = remembered(wordBoxes);

/**
 * Where the marks go when the words or the font change. `now` has the new words, and the marks
 * where they last showed. It always works from `start`, so no error piles up from letter to letter.
 */
export function placeMarks(start: SheetContent, now: SheetContent): Marks {
  const drawing = carryInk(start, now);
  const stickers = [...now.stickers];
  start.stickers.forEach((sticker, index) => {
    const isOverrun =
      coversWords(sticker, wordsOn(now)) &&
      !coversWords(sticker, wordsOn(start));
    // The first places are kept free too, since the others go back to them.
    const others = [
      ...stickers.slice(0, index),
      ...start.stickers.filter((_, i) => i !== index),
    ];
    const placed = isOverrun
      ? steppedAside(sticker, {stickers: others, drawing}, wordsOn(now))
      : sticker;
    if (placed && distance(placed, stickers[index]) > 0) {
      stickers[index] = placed;
    }
  });
  const hasMoved = stickers.some((sticker, i) => sticker !== now.stickers[i]);
  return {drawing, stickers: hasMoved ? stickers : now.stickers};
}
