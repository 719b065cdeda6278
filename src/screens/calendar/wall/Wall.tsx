import React, {useCallback, useContext, useMemo, useState} from 'react';
import {View, VirtualizedList, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Expanded} from '../../../components/layout';
import {ReadFailure} from '../../../components/ReadFailure';
import {useBox} from '../../../components/useBox';
import {
  FontStatusContext,
  WhenFontsLoaded,
} from '../../../components/WhenFontsLoaded';
import {layOutWall} from '../../../rules/calendar/wallLayout';
import type {WallContents, WallRow} from '../../../rules/calendar/wallLayout';
import {useDateConventions} from '../useDateConventions';
import {useMarksPainter} from './marksPainter';
import {MonthBar} from './MonthBar';
import {NoteRow} from './NoteRow';
import {useWallScroll} from './useWallScroll';
import type {FailedRead} from './WallNote';
import {wallSizes} from './wallSizes';

/** Its children stand above the notes, and scroll with them. */
interface WallProps extends WallContents, React.PropsWithChildren {
  onShowMonth(firstDay: string): void;
}

/** The diary from the period on show back to its first note. Only notes near the screen are read or drawn. */
export function Wall({
  entries,
  lastDay,
  isPeriodEmpty,
  onShowMonth,
  children,
}: WallProps): React.JSX.Element {
  const {has24HourClock} = useDateConventions();
  const {fontScale} = useWindowDimensions();
  const [{width, height}, onLayout] = useBox(0);
  const [{height: gridHeight}, onGridLayout] = useBox(height);
  const sizes = useMemo(() => wallSizes(width, fontScale), [width, fontScale]);
  const layout = useMemo(
    () =>
      layOutWall({entries, lastDay, isPeriodEmpty}, sizes.row, sizes.heading),
    [entries, lastDay, isPeriodEmpty, sizes],
  );
  const {list, month, ...scroll} = useWallScroll(layout, gridHeight, height);
  const painter = useMarksPainter();
  const [failed, setFailed] = useState<FailedRead[]>([]);
  const onFailure = useCallback((read: FailedRead) => {
    setFailed(others => [...others, read]);
    return () => setFailed(all => all.filter(each => each !== read));
  }, []);
  const hasFonts = useContext(FontStatusContext) === 'ready';

  return (
    <Expanded onLayout={onLayout}>
      <VirtualizedList<WallRow>
        ref={list}
        testID="wall"
        data={layout}
        getItemCount={() => (hasFonts ? layout.rowCount : 0)}
        getItem={(_, index) => layout.rowAt(index)}
        getItemLayout={(_, index) => {
          const row = layout.rowAt(index);
          return {index, offset: gridHeight + row.top, length: row.height};
        }}
        keyExtractor={row => String(row.index)}
        renderItem={({item}) => (
          <NoteRow
            row={item}
            {...{sizes, painter, has24HourClock, onFailure}}
          />
        )}
        ListHeaderComponent={<View onLayout={onGridLayout}>{children}</View>}
        ListEmptyComponent={layout.rowCount > 0 ? <WhenFontsLoaded /> : null}
        initialNumToRender={2}
        maxToRenderPerBatch={1}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        scrollEventThrottle={16}
        onContentSizeChange={scroll.onContentSizeChange}
        onScroll={({nativeEvent: {contentOffset}}) => {
          scroll.onScroll(contentOffset.y);
          painter.scrolledTo(contentOffset.y + height / 2 - gridHeight);
        }}
      />
      {month && <MonthBar month={month} onPress={onShowMonth} />}
      {failed.length > 0 && (
        <Foot>
          <ReadFailure
            failure={failed[0].failure}
            onRetry={() => failed.forEach(({retry}) => retry())}
          />
        </Foot>
      )}
    </Expanded>
  );
}

/** Under the rows and not in their place, so that the wall stays where it is. */
const Foot = styled.View`
  border-top-width: 1px;
  border-color: ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;
