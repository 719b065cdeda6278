import {useIsFocused} from '@react-navigation/native';
import {useLayoutEffect, useRef, useState} from 'react';
import type {VirtualizedList} from 'react-native';
import type {WallLayout, WallRow} from '../../../rules/calendar/wallLayout';
import {clamp} from '../../../rules/numbers';
import {useDiarySelector} from '../../../store/hooks';
import {TOUCH_TARGET} from '../../../theme/tokens';
import type {IndexEntry} from '../../../types/diary';

export interface WallScroll {
  list: React.RefObject<VirtualizedList<WallRow> | null>;
  /** The month in view, once the grid has scrolled away. */
  month: string | null;
  onScroll(offset: number): void;
  onContentSizeChange(width: number, height: number): void;
}

/** What the wall scrolls: the grid, and the rows under it. */
interface Content {
  layout: WallLayout;
  gridHeight: number;
}

/** In points: what rounding can take from a long wall. */
const ROUNDING = 2;

/** The offset at which new content shows the notes that the old showed at `offset`. */
function sameNotesAt(offset: number, old: Content, next: Content): number {
  const y = offset - old.gridHeight;
  if (y <= 0 || old.layout.rowCount === 0 || next.layout.rowCount === 0) {
    return offset;
  }
  const from = old.layout.rowAtHeight(y);
  const to = next.layout.rowOf(from.notes[0].entry);
  return next.gridHeight + to.top + ((y - from.top) / from.height) * to.height;
}

/** Takes the wall to each new goal, and otherwise keeps the same notes in view, however the rows change. */
export function useWallScroll(
  layout: WallLayout,
  gridHeight: number,
  height: number,
): WallScroll {
  const list = useRef<VirtualizedList<WallRow>>(null);
  const goal = useDiarySelector(state => state.calendar.wallGoal);
  const isFocused = useIsFocused();
  const shown = useRef({layout, gridHeight, goal});
  const scroll = useRef({
    offset: 0,
    contentHeight: 0,
    isWaiting: false,
  }).current;
  const [month, setMonth] = useState<string | null>(null);

  function moveTo(offset: number): void {
    scroll.offset = offset;
    const hasBar = layout.rowCount > 0 && offset > gridHeight - TOUCH_TARGET;
    const eyeLevel = offset + height / 4 - gridHeight;
    setMonth(hasBar ? layout.rowAtHeight(eyeLevel).month : null);
  }

  const scrollList = (): void =>
    list.current?.scrollToOffset({offset: scroll.offset, animated: false});

  function nearestShowing(note: IndexEntry | undefined, from: number): number {
    if (!note || layout.rowCount === 0) {
      return 0;
    }
    const row = layout.rowOf(note);
    const top = gridHeight + row.top;
    return clamp(from, top + row.height - height, top - TOUCH_TARGET);
  }

  useLayoutEffect(() => {
    const old = shown.current;
    const isSame = old.layout === layout && old.gridHeight === gridHeight;
    if (!isFocused || (isSame && old.goal === goal)) {
      return;
    }
    shown.current = {layout, gridHeight, goal};
    const kept = sameNotesAt(scroll.offset, old, shown.current);
    const wanted = old.goal === goal ? kept : nearestShowing(goal.note, kept);
    const end = Math.max(0, gridHeight + layout.height - height);
    moveTo(Math.min(wanted, end));
    // Android scrolls before new rows mount, and so no further than the old content's end.
    scroll.isWaiting =
      scroll.offset > Math.max(0, scroll.contentHeight - height) + ROUNDING;
    if (!scroll.isWaiting) {
      scrollList();
    }
  });

  return {
    list,
    month,
    onScroll: offset => moveTo(scroll.isWaiting ? scroll.offset : offset),
    onContentSizeChange(_, contentHeight) {
      scroll.contentHeight = contentHeight;
      if (scroll.isWaiting) {
        scroll.isWaiting = false;
        scrollList();
      }
    },
  };
}
