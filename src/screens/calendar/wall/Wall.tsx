import {useIsFocused} from '@react-navigation/native';
import React, {useCallback, useContext, useMemo, useState} from 'react';
import {View, VirtualizedList, useWindowDimensions} from 'react-native';
import {Expanded} from '../../../components/layout';
import {ReadFailure} from '../../../components/ReadFailure';
import {useBox} from '../../../components/useBox';
import {
  FontStatusContext,
  WhenFontsLoaded,
} from '../../../components/WhenFontsLoaded';
import {layOutWall} from '../../../rules/calendar/wallLayout';
import type {WallContents, WallRow} from '../../../rules/calendar/wallLayout';
import {useDiaryRead} from '../../../store/hooks';
import type {Failure} from '../../../types/failure';
import {useDateConventions} from '../useDateConventions';
import {useMarksPainter} from './marksPainter';
import {MonthBar} from './MonthBar';
import {NoteRow} from './NoteRow';
import {useWallScroll} from './useWallScroll';
import {wallSizes} from './wallSizes';

/** Its children stand above the notes, and scroll with them. */
interface WallProps extends React.PropsWithChildren {
  contents?: WallContents;
  /** False while the contents are still those of the period before, or from before a delete. */
  isCurrent: boolean;
  onShowMonth(firstDay: string): void;
}

const NOTHING: WallContents = {months: [], noteCount: 0, isPeriodEmpty: false};
/** How many notes' index entries are at hand, on each side of those in view. */
const REACH = 40;

/** The diary from the period on show back to its first note. Only notes near the screen are read or drawn. */
export function Wall({
  contents = NOTHING,
  isCurrent,
  onShowMonth,
  children,
}: WallProps): React.JSX.Element {
  const {has24HourClock} = useDateConventions();
  const {fontScale} = useWindowDimensions();
  const [{width, height}, onLayout] = useBox(0);
  const [{height: gridHeight}, onGridLayout] = useBox(height);
  const sizes = useMemo(() => wallSizes(width, fontScale), [width, fontScale]);
  const layout = useMemo(
    () => layOutWall(contents, sizes.row, sizes.heading),
    [contents, sizes],
  );
  const {list, month, nearRank, onScroll} = useWallScroll(
    layout,
    gridHeight,
    height,
    isCurrent,
  );
  const newestRank = Math.min(nearRank + REACH, contents.noteCount - 1);
  const near = useDiaryRead(
    useCallback(
      diary => diary.ranked(nearRank - REACH, newestRank),
      [nearRank, newestRank],
    ),
    {followsChanges: useIsFocused()},
  );
  const painter = useMarksPainter();
  const [failed, setFailed] = useState<{of: WallContents; failure: Failure}>();
  const onFailure = useCallback(
    (failure: Failure) => setFailed({of: contents, failure}),
    [contents],
  );
  const failure = failed?.of === contents ? failed.failure : near.failure;
  const hasFonts = useContext(FontStatusContext) === 'ready';

  function retry(): void {
    setFailed(undefined);
    near.retry();
  }

  return (
    <Expanded onLayout={onLayout}>
      <VirtualizedList<WallRow>
        ref={list}
        testID="wall"
        data={layout}
        getItemCount={() => (failure || !hasFonts ? 0 : layout.rowCount)}
        getItem={(_, index) => layout.rowAt(index)}
        getItemLayout={(_, index) => {
          const row = layout.rowAt(index);
          return {index, offset: gridHeight + row.top, length: row.height};
        }}
        keyExtractor={row => String(row.index)}
        renderItem={({item}) => (
          <NoteRow
            row={item}
            days={near.lastValue}
            {...{sizes, painter, has24HourClock, onFailure}}
          />
        )}
        ListHeaderComponent={<View onLayout={onGridLayout}>{children}</View>}
        ListEmptyComponent={
          layout.rowCount === 0 ? null : failure ? (
            <ReadFailure failure={failure} onRetry={retry} />
          ) : (
            <WhenFontsLoaded />
          )
        }
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        scrollEventThrottle={16}
        onScroll={({nativeEvent: {contentOffset}}) => {
          onScroll(contentOffset.y);
          painter.scrolledTo(contentOffset.y + height / 2 - gridHeight);
        }}
      />
      {month && !failure && <MonthBar month={month} onPress={onShowMonth} />}
    </Expanded>
  );
}
