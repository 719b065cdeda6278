import React, {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Choice} from '../../components/Choice';
import {PaperChip} from '../../components/PaperChip';
import {useBox} from '../../components/useBox';
import {PAPERS} from '../../theme/papers';
import type {Paper} from '../../theme/papers';
import {TOUCH_TARGET} from '../../theme/tokens';
import type {IndexEntry} from '../../types/diary';

interface DayChipsProps {
  day: IndexEntry[];
  /** The rank of the day's first note. */
  dayRank: number;
  marked: number;
  onChoose(rank: number): void;
}

interface ChipProps extends Pick<DayChipsProps, 'dayRank' | 'onChoose'> {
  paper: Paper;
  index: number;
  isMarked: boolean;
}

const Chip = memo(({paper, index, isMarked, dayRank, onChoose}: ChipProps) => {
  const {t} = useTranslation();
  return (
    <Choice
      testID={`note-chip-${index}`}
      aria-label={t('day.chip', {
        number: index + 1,
        paper: t(`paper.${paper.name}`),
      })}
      aria-checked={isMarked}
      onPress={() => onChoose(dayRank + index)}
      style={styles.chip}>
      <PaperChip paper={paper} size={28} />
    </Choice>
  );
});

/** A day's papers in a row, which scrolls to keep the marked one in its middle. */
export const DayChips = memo(({day, marked, ...choice}: DayChipsProps) => {
  const {t} = useTranslation();
  const [{width}, onLayout] = useBox(0);
  const list = useRef<FlatList<IndexEntry>>(null);
  const inView = Math.ceil(width / TOUCH_TARGET);

  function showMarked(): void {
    const offset = Math.max(0, (marked + 0.5) * TOUCH_TARGET - width / 2);
    list.current?.scrollToOffset({offset, animated: false});
  }
  useEffect(showMarked, [marked, width]);

  return (
    <FlatList
      ref={list}
      role="radiogroup"
      aria-label={t('day.notes')}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.chips}
      data={day}
      extraData={marked}
      initialNumToRender={inView}
      windowSize={2}
      getItemLayout={(_, index) => ({
        index,
        length: TOUCH_TARGET,
        offset: index * TOUCH_TARGET,
      })}
      onLayout={onLayout}
      onContentSizeChange={showMarked}
      renderItem={({item, index}) => (
        <Chip
          paper={PAPERS[item.paperColor]}
          index={index}
          isMarked={index === marked}
          {...choice}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  chip: {backgroundColor: 'transparent'},
  chips: {flexGrow: 1, justifyContent: 'center'},
});
