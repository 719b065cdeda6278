import type {TFunction} from 'i18next';
import {hasInk} from '../../rules/note/note';
import {drawableText} from '../../rules/note/text';
import {PAPERS} from '../../theme/papers';
import type {SheetContent} from '../../types/note';
import {isKnownSticker} from './stickerArt';

/** What a screen reader says of a sheet. The text is joined on, never passed through a template. */
export function describeSheet(
  {paperColor, text, drawing, stickers}: SheetContent,
  t: TFunction,
): string {
  return [
    t('sheet.paper', {paper: t(`paper.${PAPERS[paperColor].name}`)}),
    drawableText(text).trim(),
    hasInk(drawing) && t('sheet.drawing'),
    ...stickers
      .map(({stickerId}) => stickerId)
      .filter(isKnownSticker)
      .map(id => t('sheet.sticker', {sticker: t(`sticker.${id}`)})),
  ]
    .filter(Boolean)
    .join('. ');
}
