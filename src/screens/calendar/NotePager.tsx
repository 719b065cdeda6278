import React, {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {Carousel} from 'react-native-reanimated-carousel';
import {Expanded} from '../../components/layout';
import {useBox} from '../../components/useBox';
import type {RankedEntry} from '../../types/diary';
import {StoredSheet} from './StoredSheet';
import {useDateConventions} from './useDateConventions';

interface NotePagerProps {
  rank: number;
  total: number;
  nearby: RankedEntry[];
  canTurn: boolean;
  /** A swipe has brought another note into view. */
  onTurn(rank: number): void;
}

interface StretchProps extends NotePagerProps {
  middle: number;
  width: number;
  height: number;
}

const CHROME_HEIGHT = 124;
/** The shown note and one to each side; no other is read or drawn. */
const RENDER_WINDOW = 2;
const TURN = {type: 'timing', duration: 240} as const;
/** The carousel walks all its pages at each render, so it is given only so many each way. */
const STRETCH = 200;

function Stretch({
  rank,
  total,
  nearby,
  canTurn,
  onTurn,
  middle,
  width,
  height,
}: StretchProps): React.JSX.Element {
  const {has24HourClock} = useDateConventions();
  const first = Math.max(0, middle - STRETCH);
  // A delete reaches the count before it reaches the reader's place.
  const last = Math.max(rank, Math.min(total - 1, middle + STRETCH));
  const ranks = useMemo(
    () => Array.from({length: last - first + 1}, (_, page) => first + page),
    [first, last],
  );
  const offset = useSharedValue((first - rank) * width);
  // Swipes lead the rank. Arrows and deletes set it, and the pages follow.
  const swipe = useRef({isLeading: false, rank});

  useEffect(() => {
    if (rank !== swipe.current.rank) {
      swipe.current = {isLeading: false, rank};
      offset.value = withTiming((first - rank) * width, {
        duration: TURN.duration,
      });
    }
  }, [rank, first, width, offset]);

  const follow = useCallback(
    (progress: number) => {
      if (swipe.current.isLeading) {
        swipe.current.rank = first + Math.round(progress);
        onTurn(swipe.current.rank);
      }
    },
    [first, onTurn],
  );

  return (
    <Carousel
      testID="note-pager"
      style={{width, height}}
      data={ranks}
      defaultIndex={middle - first}
      loop={false}
      scrollEnabled={canTurn}
      scrollOffsetValue={offset}
      renderWindowSize={RENDER_WINDOW}
      animation={TURN}
      onConfigurePanGesture={pan => pan.activeOffsetX([-10, 10])}
      onScrollStart={() => (swipe.current.isLeading = true)}
      onProgressChange={follow}
      renderItem={({item}) => {
        const entry = nearby.find(note => note.rank === item)?.entry;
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
      }}
    />
  );
}

/** The whole diary as pages, a stretch at a time. */
export function NotePager(props: NotePagerProps): React.JSX.Element {
  const [{width, height}, onLayout] = useBox(CHROME_HEIGHT);
  const [middle, setMiddle] = useState(props.rank);
  if (Math.abs(props.rank - middle) >= STRETCH) {
    setMiddle(props.rank);
  }
  return (
    <Expanded onLayout={onLayout}>
      <Stretch key={middle} {...props} {...{middle, width, height}} />
    </Expanded>
  );
}
