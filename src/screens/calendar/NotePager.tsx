import React, {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Carousel} from 'react-native-reanimated-carousel';
import type {CarouselRef} from 'react-native-reanimated-carousel';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Fill} from '../../components/layout';
import {useBox} from '../../components/useBox';
import type {IndexEntry} from '../../types/diary';
import {Pager} from './Pager';
import {StoredSheet} from './StoredSheet';

interface NotePagerProps {
  entries: IndexEntry[];
  place: number;
  onTurn(place: number): void;
}

const CHROME_HEIGHT = 124;
const TIME_HEIGHT = 64;
const MARGIN = 16;
/** The shown note and one to each side; no other is read or drawn. */
const RENDER_WINDOW = 2;
const TURN = {type: 'timing', duration: 240} as const;

export function NotePager({
  entries,
  place,
  onTurn,
}: NotePagerProps): React.JSX.Element {
  const {t} = useTranslation();
  const [{width, height}, onLayout] = useBox(CHROME_HEIGHT);
  const side = Math.floor(Math.min(width - 2 * MARGIN, height - TIME_HEIGHT));
  const carousel = useRef<CarouselRef>(null);

  const turnTo = (index: number): (() => void) | undefined =>
    entries[index] &&
    (() => carousel.current?.scrollTo({index, animated: true}));

  // The place follows what is on screen, so Delete always means the note in view.
  const follow = useCallback(
    (progress: number) => onTurn(Math.max(0, Math.round(progress))),
    [onTurn],
  );

  return (
    <>
      <Fill onLayout={onLayout}>
        <Carousel
          ref={carousel}
          testID="note-pager"
          style={{width, height}}
          data={entries}
          loop={false}
          keyExtractor={entry => entry.id}
          renderWindowSize={RENDER_WINDOW}
          animation={TURN}
          onConfigurePanGesture={swipe => swipe.activeOffsetX([-10, 10])}
          onProgressChange={follow}
          renderItem={({item}) => (
            <NotePage>
              <StoredSheet id={item.id} side={side} />
            </NotePage>
          )}
        />
      </Fill>
      <Footer>
        <Pager
          name="note"
          previous={{label: t('day.previous'), onPress: turnTo(place - 1)}}
          next={{label: t('day.next'), onPress: turnTo(place + 1)}}>
          <Label testID="note-place" $bold aria-live="polite">
            {`${place + 1} / ${entries.length}`}
          </Label>
        </Pager>
      </Footer>
    </>
  );
}

const NotePage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
`;

const Footer = styled.View`
  padding: 0 48px 24px;
`;
