import React, {useState} from 'react';
import {GestureDetector} from 'react-native-gesture-handler';
import {Carousel} from 'react-native-reanimated-carousel';
import {Expanded} from '../../components/layout';
import {useBox} from '../../components/useBox';
import {StoredSheet} from './StoredSheet';
import {useDateConventions} from './useDateConventions';
import type {ReadingPosition} from './useReading';
import {useSwipe} from './useSwipe';

interface NotePagerProps {
  position: ReadingPosition;
  lastRank: number;
  onTurn(by: number): void;
}

const CHROME_HEIGHT = 168;
/** The carousel walks all its slides at each render, so a few go round and serve the whole diary. */
const RING = [0, 1, 2, 3, 4];

/** The note in view and one to each side. No other is read or drawn. */
export function NotePager({
  position: {rank, near},
  lastRank,
  onTurn,
}: NotePagerProps): React.JSX.Element {
  const {has24HourClock} = useDateConventions();
  const [{width, height}, onLayout] = useBox(CHROME_HEIGHT);
  // The carousel starts on its slide 0.
  const [firstShown] = useState(rank);
  const {gesture, offset} = useSwipe({
    slide: rank - firstShown,
    first: -firstShown,
    last: lastRank - firstShown,
    ...{width, onTurn},
  });

  function renderSlide({item: slot}: {item: number}): React.JSX.Element {
    const shown = [rank - 1, rank, rank + 1].find(
      each => (each - firstShown - slot) % RING.length === 0,
    );
    const entry = shown !== undefined && near.entries[shown - near.firstRank];
    return (
      <Expanded>
        {entry && (
          <StoredSheet
            key={entry.id}
            {...{entry, width, height, has24HourClock}}
          />
        )}
      </Expanded>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Expanded collapsable={false} onLayout={onLayout}>
        <Carousel
          testID="note-pager"
          style={{width, height}}
          data={RING}
          loop
          scrollEnabled={false}
          scrollOffsetValue={offset}
          renderItem={renderSlide}
        />
      </Expanded>
    </GestureDetector>
  );
}
