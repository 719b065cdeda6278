import React, {memo, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Choice} from '../../components/Choice';
import {PaperChip} from '../../components/PaperChip';
import {useBox} from '../../components/useBox';
import {PAPERS} from '../../theme/papers';
import {TOUCH_TARGET} from '../../theme/tokens';
import type {IndexEntry} from '../../types/diary';

interface DayChipsProps {
  day: IndexEntry[];
  marked: number;
  onChoose(entry: IndexEntry): void;
}

interface ChipProps extends Pick<DayChipsProps, 'onChoose'> {
  entry: IndexEntry;
  index: number;
  isMarked: boolean;
}

const MARGIN = 16;

const Chip = memo(({entry, index, isMarked, onChoose}: ChipProps) => {
  const {t} = useTranslation();
  const paper = PAPERS[entry.paperColor];
  return (
    <Choice
      testID={`note-chip-${index}`}
      aria-label={t('day.chip', {
        number: index + 1,
        paper: t(`paper.${paper.name}`),
      })}
      aria-checked={isMarked}
      onPress={() => onChoose(entry)}
      style={styles.chip}>
      <PaperChip paper={paper} size={28} />
    </Choice>
  );
});

/** A day's papers in a row, which scrolls to keep the marked one in its middle. A single note leaves the row blank. */
export const DayChips = memo(({day, marked, onChoose}: DayChipsProps) => {
  const {t} = useTranslation();
  const [{width}, onLayout] = useBox(0);
  const list = useRef<FlatList<IndexEntry>>(null);
  const markedId = day[marked].id;
  const tappedId = useRef<string>(null);

  // A tapped chip stays under the finger, or a second tap would take another.
  function showMarked(): void {
    if (markedId !== tappedId.current) {
      tappedId.current = null;
      const middle = MARGIN + (marked + 0.5) * TOUCH_TARGET;
      const offset = Math.max(0, middle - width / 2);
      list.current?.scrollToOffset({offset, animated: false});
    }
  }
  useEffect(showMarked, [marked, markedId, width]);

  const choose = useCallback(
    (entry: IndexEntry) => {
      tappedId.current = entry.id;
      onChoose(entry);
    },
    [onChoose],
  );

  return (
    <View style={styles.row} onLayout={onLayout}>
      {day.length > 1 && (
        <FlatList
          ref={list}
          role="radiogroup"
          aria-label={t('day.notes')}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
          data={day}
          extraData={marked}
          initialNumToRender={Math.ceil(width / TOUCH_TARGET)}
          windowSize={2}
          getItemLayout={(_, index) => ({
            index,
            length: TOUCH_TARGET,
            offset: MARGIN + index * TOUCH_TARGET,
          })}
          onContentSizeChange={showMarked}
          renderItem={({item, index}) => (
            <Chip
              entry={item}
              index={index}
              isMarked={index === marked}
              onChoose={choose}
            />
          )}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {height: TOUCH_TARGET},
  chip: {backgroundColor: 'transparent'},
  chips: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: MARGIN},
});
