import type {SheetTouch} from '../../types/touch';
import {distance} from '../numbers';
import type {StickerChange} from './sticker';

/** In milliseconds. */
export const LONG_PRESS = 600;
/** A touch on bare paper that has been still this long when the next lands is a resting hand. */
const RESTING_AFTER = 300;
/** In points: what starts a drag, what takes a long press back, and how far a hand settles. */
const DRAG_TRAVEL = 3;
const UNDIM_TRAVEL = 6;
const SETTLING = 12;

/** What the touches act on. Places and moves are in sheet sides. */
export interface StickerSheet {
  side: number;
  latestSelected(): number;
  /** -1 for bare paper. */
  stickerAt(x: number, y: number): number;
  /** Also puts back a sticker that was held and not released. */
  select(index: number): void;
  /** Changes the selected sticker on screen only, until `release`. */
  hold(change: StickerChange): void;
  release(): void;
  dim(isDim: boolean): void;
  remove(index: number): void;
}

export interface StickerTouches {
  follow(touch: SheetTouch, sheet: StickerSheet): void;
  /** To be called `LONG_PRESS` after each landing, with that touch. */
  checkLongPress(landing: SheetTouch, sheet: StickerSheet): void;
}

interface Finger {
  landing: SheetTouch;
  now: SheetTouch;
  /** Where and since when it has done no more than settle. */
  still: SheetTouch;
  sticker: number;
}

/** What moving one finger of two does to the sticker between them. */
function pinchOf(
  from: SheetTouch,
  to: SheetTouch,
  other: SheetTouch,
): StickerChange {
  const angleOf = ({x, y}: SheetTouch): number =>
    (Math.atan2(y - other.y, x - other.x) * 180) / Math.PI;
  return {
    scaleBy:
      Math.max(1, distance(to, other)) / Math.max(1, distance(from, other)),
    turnBy: ((angleOf(to) - angleOf(from) + 540) % 360) - 180,
  };
}

/** One finger drags a sticker, two size and turn the selected one, and a long press deletes on lifting. */
export function createStickerTouches(): StickerTouches {
  /** At most two. A resting hand and any further touch are left out. */
  let fingers: Finger[] = [];
  /** Until the first finger has moved on, it is a press that may yet be a long one. */
  let press: {from: SheetTouch; last: SheetTouch; isDim: boolean} | null = null;
  let selectedBefore = -1;

  function endPress(sheet: StickerSheet): void {
    if (press?.isDim) {
      sheet.dim(false);
    }
    press = null;
  }

  function land(touch: SheetTouch, sheet: StickerSheet): void {
    endPress(sheet);
    fingers = fingers.filter(
      ({sticker, still}) => sticker >= 0 || touch.at - still.at < RESTING_AFTER,
    );
    const [first] = fingers;
    const sticker = sheet.stickerAt(touch.x / sheet.side, touch.y / sheet.side);
    if (!first) {
      selectedBefore = sheet.latestSelected();
    }
    if (!first && sticker >= 0) {
      sheet.select(sticker);
      press = {from: touch, last: touch, isDim: false};
    }
    // The first finger of a pinch was not choosing a sticker after all, unless it has dragged one.
    if (
      first &&
      first.still === first.landing &&
      selectedBefore >= 0 &&
      first.sticker !== selectedBefore
    ) {
      first.sticker = -1;
      sheet.select(selectedBefore);
    }
    if (fingers.length < 2) {
      fingers.push({
        landing: touch,
        now: touch,
        still: touch,
        sticker: first ? -1 : sticker,
      });
    }
  }

  function move(finger: Finger, touch: SheetTouch, sheet: StickerSheet): void {
    if (
      press &&
      distance(press.from, touch) <= (press.isDim ? UNDIM_TRAVEL : DRAG_TRAVEL)
    ) {
      press.last = touch;
      return;
    }
    endPress(sheet);
    const {now} = finger;
    const other = fingers.find(each => each !== finger);
    const share =
      Number(fingers.some(({sticker}) => sticker >= 0)) /
      fingers.length /
      sheet.side;
    if (other || share > 0) {
      sheet.hold({
        moveX: share * (touch.x - now.x),
        moveY: share * (touch.y - now.y),
        ...(other && pinchOf(now, touch, other.now)),
      });
    }
    finger.now = touch;
    finger.still =
      distance(finger.still, touch) > SETTLING ? touch : finger.still;
  }

  return {
    follow(touch, sheet) {
      const finger = fingers.find(({landing}) => landing.id === touch.id);
      if (touch.phase === 'land') {
        land(touch, sheet);
      } else if (touch.phase === 'move' && finger) {
        move(finger, touch, sheet);
      } else if (touch.phase !== 'move') {
        fingers = fingers.filter(
          each => touch.phase === 'lift' && each !== finger,
        );
        if (finger && touch.phase === 'lift' && press?.isDim) {
          sheet.remove(finger.sticker);
        }
        if (fingers.length === 0) {
          endPress(sheet);
          sheet.release();
        }
      }
    },

    checkLongPress(landing, sheet) {
      if (press?.from === landing) {
        press = {...press, from: press.last, isDim: true};
        sheet.dim(true);
      }
    },
  };
}
