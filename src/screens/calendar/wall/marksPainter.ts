import {LRUCache} from 'lru-cache';
import {useState} from 'react';
import {snapshotMarks} from '../../../components/sheet/paintMarks';
import {contentOf} from '../../../rules/note/note';
import type {Note} from '../../../types/note';

interface Order {
  note: Note;
  pixels: number;
  /** How far down the wall it hangs. */
  y: number;
}

export interface MarksPainter {
  /** Gives a PNG's data URI, at once if it was painted before. The result withdraws the order. */
  paint(order: Order, onPainted: (uri: string) => void): () => void;
  /** Takes how far down the wall the middle of the screen is. The notes nearest to it are painted first. */
  scrolledTo(offset: number): void;
}

/** A few screens of notes on a 3× phone. */
const CACHED_CHARACTERS = 3_000_000;
/** In points a millisecond. Encoding a picture takes longer than a frame, so it waits out a fling. */
const FLING_SPEED = 0.3;
const QUIET_AFTER_FLING = 100;
/** Leaves a frame for taps and for other notes' words. */
const BETWEEN_PICTURES = 16;

/** By what is drawn, not by id: a Replace can bring another note under the same one. */
const keyOf = ({note, pixels}: Order): string =>
  [pixels, note.paperColor, note.drawing, note.stickers].join();

function pictureOf({note, pixels}: Order): string {
  const image = snapshotMarks(contentOf(note), pixels);
  const png = image.encodeToBase64();
  image.dispose();
  return `data:image/png;base64,${png}`;
}

function createMarksPainter(): MarksPainter {
  const pictures = new LRUCache<string, string>({
    maxSize: CACHED_CHARACTERS,
    sizeCalculation: (uri, key) => uri.length + key.length,
  });
  const waiting = new Map<Order, (uri: string) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scroll = {offset: 0, at: 0};

  function paintNextIn(delay: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timer = undefined;
      const distance = ({y}: Order): number => Math.abs(y - scroll.offset);
      const [next] = [...waiting].sort(([a], [b]) => distance(a) - distance(b));
      if (next) {
        const [order, onPainted] = next;
        waiting.delete(order);
        const uri = pictureOf(order);
        pictures.set(keyOf(order), uri);
        onPainted(uri);
        paintNextIn(BETWEEN_PICTURES);
      }
    }, delay);
  }

  return {
    paint(order, onPainted) {
      const uri = pictures.get(keyOf(order));
      if (uri) {
        onPainted(uri);
      } else {
        waiting.set(order, onPainted);
        if (timer === undefined) {
          paintNextIn(BETWEEN_PICTURES);
        }
      }
      return () => {
        waiting.delete(order);
      };
    },

    scrolledTo(offset) {
      const at = performance.now();
      if (Math.abs(offset - scroll.offset) > FLING_SPEED * (at - scroll.at)) {
        paintNextIn(QUIET_AFTER_FLING);
      }
      scroll = {offset, at};
    },
  };
}

/** Paints one picture at a time. Its pictures go with the screen, so none outlasts the lock. */
export const useMarksPainter = (): MarksPainter =>
  useState(createMarksPainter)[0];
