import React, {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {PaperChip} from '../../components/PaperChip';
import {useBox} from '../../components/useBox';
import {PAPERS} from '../../theme/papers';
import {TOUCH_TARGET} from '../../theme/tokens';
import type {IndexEntry} from '../../types/diary';

interface DayChipsProps {
  day: IndexEntry[];
  marked: number;
  onChoose(index: number): void;
}

/** A day's papers in a row, which scrolls to keep the marked one in its middle. */
export function DayChips({
  day,
  marked,
  onChoose,
}: DayChipsProps): React.JSX.Element {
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
      renderItem={({item: {paperColor}, index}) => (
        <Chip
          testID={`note-chip-${index}`}
          aria-label={t('day.chip', {
            number: index + 1,
            paper: t(`paper.${PAPERS[paperColor].name}`),
          })}
          aria-checked={index === marked}
          onPress={() => onChoose(index)}>
          <PaperChip paper={PAPERS[paperColor]} size={28} />
        </Chip>
      )}
    />
  );
}

const Chip = styled(Choice)`
  background-color: transparent;
`;

const styles = StyleSheet.create({
  list: {flexGrow: 0, flexShrink: 0},
  chips: {flexGrow: 1, justifyContent: 'center'},
});
