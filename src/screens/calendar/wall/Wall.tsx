import {useScrollToTop} from '@react-navigation/native';
import React, {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {ListRenderItemInfo} from 'react-native';
import {
  FontStatusContext,
  WhenFontsLoaded,
} from '../../../components/WhenFontsLoaded';
import {Label} from '../../../components/Label';
import {Centred} from '../../../components/layout';
import {ReadFailure} from '../../../components/ReadFailure';
import {useBox} from '../../../components/useBox';
import type {Period} from '../../../rules/calendar/periods';
import type {IndexEntry} from '../../../types/diary';
import type {Failure} from '../../../types/failure';
import {useMarksPainter} from './marksPainter';
import {WallNote} from './WallNote';

interface WallProps {
  period: Period;
  /** Undefined while they are being read. */
  entries?: IndexEntry[];
  has24HourClock: boolean;
  onOpen(dayKey: string, noteId: string): void;
  /** Stands above the notes, and scrolls with them. */
  children: React.ReactElement;
}

const MARGIN = 10;
const GAP = 12;

/** The notes of a week or month, two across. Only those near the screen are read or drawn. */
export function Wall({
  period,
  entries,
  has24HourClock,
  onOpen,
  children,
}: WallProps): React.JSX.Element {
  const {t} = useTranslation();
  const [{width}, onLayout] = useBox(0);
  const side = Math.floor((width - 2 * MARGIN - GAP) / 2);
  const painter = useMarksPainter();
  const list = useRef<FlatList<IndexEntry>>(null);
  const [failed, setFailed] = useState<{
    among?: IndexEntry[];
    failure: Failure;
  }>();
  const failure = failed?.among === entries ? failed?.failure : undefined;

  const hasFonts = useContext(FontStatusContext) === 'ready';

  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [period.firstDay]);

  const onFailure = useCallback(
    (cause: Failure) => setFailed({among: entries, failure: cause}),
    [entries],
  );
  const renderItem = useCallback(
    ({item}: ListRenderItemInfo<IndexEntry>) => (
      <WallNote
        entry={item}
        {...{side, painter, has24HourClock, onOpen, onFailure}}
      />
    ),
    [side, painter, has24HourClock, onOpen, onFailure],
  );

  const inPlaceOfNotes = failure ? (
    <ReadFailure failure={failure} onRetry={() => setFailed(undefined)} />
  ) : entries?.length ? (
    <WhenFontsLoaded />
  ) : (
    entries && (
      <Centred>
        <Label $tone="secondText" $centred>
          {t(`calendar.empty.${period.unit}`)}
        </Label>
      </Centred>
    )
  );

  return (
    <FlatList
      ref={list}
      testID="wall"
      data={failure || !hasFonts ? [] : entries}
      numColumns={2}
      renderItem={renderItem}
      ListHeaderComponent={children}
      ListEmptyComponent={inPlaceOfNotes}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) =>
        painter.scrolledTo(nativeEvent.contentOffset.y)
      }
      onLayout={onLayout}
      columnWrapperStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'space-between',
    paddingHorizontal: MARGIN,
    paddingBottom: 16,
  },
});
