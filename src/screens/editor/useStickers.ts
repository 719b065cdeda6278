import {useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import type {SharedValue} from 'react-native-reanimated';
import {changeSticker, stickerAt} from '../../rules/note/sticker';
import {newSticker} from '../../rules/note/stickerSpot';
import type {StickerSheet} from '../../rules/note/stickerTouches';
import {wordBoxes} from '../../rules/note/wordBoxes';
import {useDiaryDispatch, useDiaryStore} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import type {PlacedSticker, SheetContent} from '../../types/note';
import type {Mode} from './ModeSwitch';

interface Moved {
  index: number;
  sticker: PlacedSticker;
}

export interface StickerEditing extends Omit<StickerSheet, 'side'> {
  /** -1 for none. */
  selected: number;
  /** The selected one will be deleted if the finger lifts now. */
  isDim: boolean;
  /** Where the fingers last had a sticker. It outlasts the release, as a canvas gets the draft late. */
  moved: SharedValue<Moved | null>;
  place(stickerId: string): void;
}

export function useStickers(mode: Mode): StickerEditing {
  const dispatch = useDiaryDispatch();
  const store = useDiaryStore();
  const [selected, setSelected] = useState(-1);
  const [isDim, dim] = useState(false);
  const moved = useSharedValue<Moved | null>(null);
  // Gesture events can come faster than renders, so they work on the ref.
  const selection = useRef<{index: number; held?: PlacedSticker}>({index: -1});

  // In another mode the words can move a sticker, so the fingers' place for it no longer holds.
  useEffect(() => moved.set(null), [moved, mode]);

  return useMemo(() => {
    const current = (): PlacedSticker[] => store.getState().draft.stickers;
    const edit = (change: (sheet: SheetContent) => PlacedSticker[]): boolean =>
      dispatch(editDraft(sheet => ({stickers: change(sheet)})));
    function select(index: number): void {
      if (selection.current.held) {
        moved.value = null;
      }
      selection.current = {index};
      setSelected(index);
    }
    return {
      selected,
      isDim,
      moved,
      select,
      dim,
      latestSelected: () => selection.current.index,
      stickerAt: (x, y) => stickerAt(current(), x, y),
      place(stickerId) {
        const isPlaced = edit(sheet => [
          ...sheet.stickers,
          newSticker(stickerId, sheet, wordBoxes(sheet)),
        ]);
        if (isPlaced) {
          select(current().length - 1);
        }
      },
      hold(change) {
        const {index, held = current()[index]} = selection.current;
        if (held) {
          const sticker = changeSticker(held, change);
          selection.current = {index, held: sticker};
          moved.value = {index, sticker};
        }
      },
      release() {
        const {index, held} = selection.current;
        selection.current = {index};
        if (
          held &&
          !edit(({stickers}) =>
            stickers.map((each, i) => (i === index ? held : each)),
          )
        ) {
          moved.value = null;
        }
      },
      remove(index) {
        edit(({stickers}) => stickers.filter((_, i) => i !== index));
        moved.value = null;
        select(-1);
      },
    };
  }, [dispatch, store, moved, selected, isDim]);
}
