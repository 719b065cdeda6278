// Tells the pen from a resting hand. Touches carry no size, so the first to travel owns the line.
import type {Point} from '../../types/note';
import type {SheetTouch} from '../../types/touch';
import {extendLine} from './stroke';

/** In points: further than a hand settles, and than a Back swipe goes before the system takes it. */
const PEN_TRAVEL = 12;
const SYSTEM_SWIPE = 24;
/** In milliseconds: beside another touch, one that stays longer without travelling is a hand. */
const LONGEST_DOT = 500;

export interface Contact {
  start: SheetTouch;
  /** Its greatest distance from the start. */
  travel: number;
  points: Point[];
  /** 'alone' and 'beside' have yet to travel. Only the first has had the sheet to itself. */
  role: 'alone' | 'beside' | 'pen' | 'palm';
}

export interface PenRoom {
  side: number;
  /** How many more points the note holds. */
  points: number;
}

/** The line that is being drawn, if any. */
export function lineOf(contacts: Contact[]): Point[] | undefined {
  'worklet';
  return contacts.find(({role}) => role === 'pen' || role === 'alone')?.points;
}

function land(contacts: Contact[], start: SheetTouch): void {
  'worklet';
  contacts.forEach(
    each => (each.role = each.role === 'alone' ? 'beside' : each.role),
  );
  const role = contacts.some(each => each.role === 'pen')
    ? 'palm'
    : contacts.length > 0
    ? 'beside'
    : 'alone';
  contacts.push({start, travel: 0, points: [], role});
}

/** Changes the contacts in place. Gives the line or dot that the touch has finished, if any. */
export function followPen(
  contacts: Contact[],
  touch: SheetTouch,
  room: PenRoom,
): Point[] | undefined {
  'worklet';
  const {phase, id, x, y, at} = touch;
  if (phase === 'cancel') {
    return contacts
      .splice(0)
      .find(({role, travel}) => role === 'pen' && travel > SYSTEM_SWIPE)
      ?.points;
  }
  if (phase === 'land') {
    land(contacts, touch);
  }
  const contact = contacts.find(({start}) => start.id === id);
  if (contact && contact.role !== 'palm') {
    const {start, role} = contact;
    extendLine(contact.points, x / room.side, y / room.side, room.points);
    contact.travel = Math.max(
      contact.travel,
      Math.hypot(x - start.x, y - start.y),
    );
    const isDot =
      phase === 'lift' && (role === 'alone' || at - start.at <= LONGEST_DOT);
    if (isDot || contact.travel >= PEN_TRAVEL) {
      contacts.forEach(each => (each.role = each === contact ? 'pen' : 'palm'));
    }
  }
  if (contact && phase === 'lift') {
    contacts.splice(contacts.indexOf(contact), 1);
    return contact.role === 'pen' ? contact.points : undefined;
  }
}
