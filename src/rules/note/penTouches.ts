// Tells the pen from a palm. Touches carry no size, so the first one to move owns the line,
// and a dot is a short touch that overlapped no line.
import type {Point} from '../../types/note';
import {extendLine} from './stroke';

/** In sheet sides: about 5 points, more than a resting hand trembles. */
const TREMBLE = 0.015;
/** In milliseconds. */
const LONGEST_DOT = 500;

/** The place is in sheet sides. */
export interface SheetTouch {
  id: number;
  x: number;
  y: number;
}

interface Contact {
  start: SheetTouch;
  since: number;
  points: Point[];
  role: 'undecided' | 'pen' | 'palm';
}

/** Whatever touches the sheet. The functions below change it in place. */
export type Contacts = Contact[];

/** The line that is being drawn, if any. */
export function lineOf(contacts: Contacts): Point[] | undefined {
  'worklet';
  return contacts.find(({role}) => role === 'pen')?.points;
}

export function moveTouch(
  contacts: Contacts,
  {id, x, y}: SheetTouch,
  room: number,
): void {
  'worklet';
  const contact = contacts.find(({start}) => start.id === id);
  if (!contact || contact.role === 'palm') {
    return;
  }
  extendLine(contact.points, x, y, room);
  if (Math.hypot(x - contact.start.x, y - contact.start.y) > TREMBLE) {
    contacts.forEach(each => (each.role = each === contact ? 'pen' : 'palm'));
  }
}

export function landTouch(
  contacts: Contacts,
  touch: SheetTouch,
  room: number,
  now: number,
): void {
  'worklet';
  const role = lineOf(contacts) ? 'palm' : 'undecided';
  contacts.push({start: touch, since: now, points: [], role});
  moveTouch(contacts, touch, room);
}

/** Gives the line or the dot that the touch leaves, if any. */
export function liftTouch(
  contacts: Contacts,
  touch: SheetTouch,
  room: number,
  now: number,
): Point[] | undefined {
  'worklet';
  moveTouch(contacts, touch, room);
  const index = contacts.findIndex(({start}) => start.id === touch.id);
  if (index < 0) {
    return undefined;
  }
  const {role, since, points} = contacts.splice(index, 1)[0];
  const isDot = role === 'undecided' && now - since <= LONGEST_DOT;
  return role === 'pen' || isDot ? points : undefined;
}
