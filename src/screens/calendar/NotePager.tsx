import React from 'react';
import {GestureDetector} from 'react-native-gesture-handler';
import {Carousel} from 'react-native-reanimated-carousel';
import {Expanded} from '../../components/layout';
import {useBox} from '../../components/useBox';
import type {IndexEntry} from '../../types/diary';
import {StoredSheet} from './StoredSheet';
import {useDateConventions} from './useDateConventions';
import type {ReadingPosition} from './useReading';
import {useSwipe} from './useSwipe';

interface NotePagerProps {
  entries: IndexEntry[];
  position: ReadingPosition;
  onTurn(by: number): void;
}

const CHROME_HEIGHT = 168;
/** The carousel walks all its slides at each render, so a few go round and serve the whole diary. */
const RING = [0, 1, 2, 3, 4];

/** The note in view and one to each side. No other is read or drawn. */
export function NotePager({
  entries,
  position: {place, turns},
  onTurn,
}: NotePagerProps): React.JSX.Element {
  const {has24HourClock} = useDateConventions();
  const [{width, height}, onLayout] = useBox(CHROME_HEIGHT);
  const {gesture, offset} = useSwipe({
    slide: turns,
    first: turns - place,
    last: turns - place + entries.length - 1,
    ...{width, onTurn},
  });

  function renderSlide({item: slot}: {item: number}): React.JSX.Element {
    const side = [-1, 0, 1].find(by => (turns + by - slot) % RING.length === 0);
    const entry = side !== undefined && entries[place + side];
    return (
      <Expanded>
        {entry && (
          <StoredSheet
            key={entry.id}
            isInView={side === 0}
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
