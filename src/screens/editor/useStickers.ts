import {useMemo, useRef, useState} from 'react';
import {changeSticker, newSticker} from '../../rules/note/sticker';
import type {StickerChange} from '../../rules/note/sticker';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import type {PlacedSticker} from '../../types/note';

export interface StickerEditing {
  /** The draft's stickers, with the one in hand where the fingers have it. */
  shown: PlacedSticker[];
  /** -1 for none. */
  selected: number;
  select(index: number): void;
  place(stickerId: string): void;
  /** Changes the selected sticker on screen only, until `release`. */
  hold(change: StickerChange): void;
  release(): void;
  remove(index: number): void;
}

export function useStickers(stickers: PlacedSticker[]): StickerEditing {
  const dispatch = useDiaryDispatch();
  // Gesture events can come faster than renders, so they work on the ref.
  const hand = useRef<{index: number; held?: PlacedSticker}>({index: -1});
  const [{index: selected, held}, setHand] = useState(hand.current);

  function update(next: typeof hand.current): void {
    hand.current = next;
    setHand(next);
  }
  const edit = (change: (all: PlacedSticker[]) => PlacedSticker[]): boolean =>
    dispatch(editDraft(sheet => ({stickers: change(sheet.stickers)})));
  const current = (): PlacedSticker[] =>
    dispatch((_, getState) => getState().draft.stickers);

  return {
    selected,
    shown: useMemo(
      () =>
        held
          ? stickers.map((each, i) => (i === selected ? held : each))
          : stickers,
      [stickers, selected, held],
    ),
    select: index => update({index}),
    place(stickerId) {
      if (edit(all => [...all, newSticker(stickerId, all.length)])) {
        update({index: current().length - 1});
      }
    },
    hold(change) {
      const {index} = hand.current;
      const sticker = hand.current.held ?? current()[index];
      if (sticker) {
        update({index, held: changeSticker(sticker, change)});
      }
    },
    release() {
      const {index, held: moved} = hand.current;
      if (moved) {
        edit(all => all.map((each, i) => (i === index ? moved : each)));
        update({index});
      }
    },
    remove(index) {
      edit(all => all.filter((_, i) => i !== index));
      update({index: -1});
    },
  };
}
