import type {SheetContent, Stroke} from '../../types/note';
import {mix, toThreeDecimals} from '../numbers';
import {remembered} from '../remember';
import {boxOfStroke, boxRound, heightOf, widthOf} from './boxes';
import type {Box} from './boxes';
import {findWords} from './findWords';
import {inkGroups, touchEraser} from './inkGroups';
import {markedWords} from './markedWords';
import type {TextRange} from './text';
import {lettersOf} from './wordBoxes';
import type {Letter} from './wordBoxes';

/** Strokes that touch, by their places in the drawing, and the letters that they mark. */
interface Annotation {
  group: number[];
  words: TextRange;
}

const boxOfGroup = (group: number[], drawing: Stroke[]): Box =>
  boxRound(group.map(index => boxOfStroke(drawing[index])));

const isSameBox = (a: Box, b: Box): boolean =>
  Object.values(a).join() === Object.values(b).join();

const charactersOf = (letters: Letter[]): string[] =>
  letters.map(({character}) => character);

const lettersOn = remembered(lettersOf);

const annotationsOn = remembered((sheet: SheetContent): Annotation[] =>
  inkGroups(sheet.drawing).flatMap(group => {
    const {drawing} = sheet;
    const words = markedWords(boxOfGroup(group, drawing), lettersOn(sheet));
    const strokes = group.map(index => drawing[index]);
    return words && !touchEraser(strokes, drawing) ? {group, words} : [];
  }),
);

/** Where a group belongs now, keeping its air round its words. Undefined if they are gone or span two lines, or it would leave the sheet. */
function boxOnWords(
  {group, words}: Annotation,
  start: SheetContent,
  now: SheetContent,
): Box | undefined {
  const [old, next] = [start, now].map(lettersOn);
  const found = findWords(charactersOf(old), words, charactersOf(next));
  if (!found || next[found.start].top !== next[found.end - 1].top) {
    return undefined;
  }
  const ink = boxOfGroup(group, start.drawing);
  const from = boxRound(old.slice(words.start, words.end));
  const box = boxRound(next.slice(found.start, found.end));
  const scale = heightOf(box) / heightOf(from);
  for (const edge of ['left', 'top', 'right', 'bottom'] as const) {
    box[edge] = toThreeDecimals(box[edge] + (ink[edge] - from[edge]) * scale);
  }
  return Object.values(box).every(edge => edge >= 0 && edge <= 1)
    ? box
    : undefined;
}

const stretched = (stroke: Stroke, from: Box, to: Box): Stroke => ({
  ...stroke,
  points: stroke.points.map(([x, y]) => [
    toThreeDecimals(mix(to.left, to.right, (x - from.left) / widthOf(from))),
    // A level line has no height to divide by.
    toThreeDecimals(
      mix(to.top, to.bottom, (y - from.top) / heightOf(from) || 0),
    ),
  ]),
});

/** The ink of `start`, moved with its words to where they are `now`. In doubt, a group stays as `now` has it. */
export function carryInk(start: SheetContent, now: SheetContent): Stroke[] {
  const moved = new Map<number, Stroke>();
  for (const annotation of annotationsOn(start)) {
    const {group} = annotation;
    const to = boxOnWords(annotation, start, now);
    if (to && !isSameBox(to, boxOfGroup(group, now.drawing))) {
      const from = boxOfGroup(group, start.drawing);
      const strokes = group.map(index =>
        stretched(start.drawing[index], from, to),
      );
      if (!touchEraser(strokes, start.drawing)) {
        group.forEach((index, i) => moved.set(index, strokes[i]));
      }
    }
  }
  // The same list is neither painted nor weighed again.
  return moved.size > 0
    ? now.drawing.map((stroke, index) => moved.get(index) ?? stroke)
    : now.drawing;
}
