// Tells the pen from a resting hand. Touches carry no size, and a stray mark can be
// undone but a lost line can't, so every touch that goes far enough draws.
import type {Point} from '../../types/note';
import type {SheetTouch} from '../../types/touch';
import {distance} from '../numbers';
import {extendLine} from './stroke';

/** In points: how far a hand settles, and how far it slides or a Back swipe goes before the system takes it. */
const SETTLING = 12;
const SLIDING = 24;
/** In milliseconds. */
const AT_REST_AFTER = 500;

export interface Contact {
  start: SheetTouch;
  /** Where and since when it has done no more than settle. */
  still: SheetTouch;
  /** Its greatest distance from the start. */
  travel: number;
  points: Point[];
  /** No other touch has landed or lifted since it landed. */
  isInnermost: boolean;
  /** Every other touch was at rest when it landed, if there was any. */
  foundRest: boolean;
}

export interface PenRoom {
  side: number;
  /** How many more points the note holds. */
  points: number;
}

/** The lines that these touches would leave if they lifted now. */
export function linesOf(contacts: Contact[]): Point[][] {
  'worklet';
  return contacts
    .filter(
      ({travel, isInnermost, foundRest}) =>
        travel > SLIDING || (isInnermost && (foundRest || travel >= SETTLING)),
    )
    .map(({points}) => points);
}

/** Changes the contacts in place. Gives the lines and dots that the touch has finished. */
export function followPen(
  contacts: Contact[],
  touch: SheetTouch,
  room: PenRoom,
): Point[][] {
  'worklet';
  const {phase, id, x, y, at} = touch;
  if (phase === 'cancel') {
    return linesOf(contacts.splice(0).filter(({travel}) => travel > SLIDING));
  }
  if (phase === 'land') {
    contacts.forEach(other => (other.isInnermost = false));
    contacts.push({
      start: touch,
      still: touch,
      travel: 0,
      points: [],
      isInnermost: true,
      foundRest: contacts.every(({still}) => at - still.at >= AT_REST_AFTER),
    });
  }
  const contact = contacts.find(({start}) => start.id === id);
  if (!contact) {
    return [];
  }
  extendLine(contact.points, x / room.side, y / room.side, room.points);
  contact.travel = Math.max(contact.travel, distance(contact.start, touch));
  if (distance(contact.still, touch) > SETTLING) {
    contact.still = touch;
  }
  if (phase !== 'lift') {
    return [];
  }
  contacts.splice(contacts.indexOf(contact), 1);
  contacts.forEach(other => (other.isInnermost = false));
  return linesOf([contact]);
}
