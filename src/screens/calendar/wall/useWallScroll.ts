import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {VirtualizedList} from 'react-native';
import type {WallLayout, WallRow} from '../../../rules/calendar/wallLayout';
import {clamp} from '../../../rules/numbers';
import {useDiarySelector} from '../../../store/hooks';
import {TOUCH_TARGET} from '../../../theme/tokens';

export interface WallScroll {
  list: React.RefObject<VirtualizedList<WallRow> | null>;
  /** The month in view, once the grid has scrolled away. */
  month: string | null;
  /** Within `RANK_STEP` of the rank of a note near the top of the view. */
  nearRank: number;
  onScroll(offset: number): void;
}

const RANK_STEP = 8;

/** Follows the wall's scrolling, and scrolls it to each new goal once `isReady`. */
export function useWallScroll(
  layout: WallLayout,
  gridHeight: number,
  height: number,
  isReady: boolean,
): WallScroll {
  const list = useRef<VirtualizedList<WallRow>>(null);
  const offset = useRef(0);
  const goal = useDiarySelector(state => state.calendar.wallGoal);
  const reachedGoal = useRef(goal);
  const canScroll = useIsFocused() && isReady;

  function positionAt(y: number): Pick<WallScroll, 'month' | 'nearRank'> {
    const eyeLevel = y + height / 4 - gridHeight;
    const row = layout.rowCount > 0 ? layout.rowAtHeight(eyeLevel) : null;
    return {
      month: row && y > gridHeight - TOUCH_TARGET ? row.month : null,
      nearRank: Math.floor((row?.ranks[0] ?? 0) / RANK_STEP) * RANK_STEP,
    };
  }
  // The wall is drawn again only when scrolling changes what it derives from the offset.
  const [drawnOffset, setDrawnOffset] = useState(0);
  const {month, nearRank} = positionAt(drawnOffset);

  useEffect(() => {
    if (!canScroll || goal === reachedGoal.current) {
      return;
    }
    reachedGoal.current = goal;
    let to = 0;
    if (goal.rank !== undefined && layout.rowCount > 0) {
      const row = layout.rowOfRank(goal.rank);
      const top = gridHeight + row.top;
      to = clamp(offset.current, top + row.height - height, top - TOUCH_TARGET);
    }
    list.current?.scrollToOffset({offset: to, animated: false});
  }, [canScroll, goal, layout, gridHeight, height]);

  function onScroll(y: number): void {
    offset.current = y;
    const next = positionAt(y);
    if (next.month !== month || next.nearRank !== nearRank) {
      setDrawnOffset(y);
    }
  }

  return {list, month, nearRank, onScroll};
}
