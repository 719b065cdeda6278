import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Confirmation} from '../../components/Confirmation';
import {IconButton} from '../../components/IconButton';
import {Label} from '../../components/Label';
import {SafeScreen} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {TitleBar} from '../../components/TitleBar';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {RootScreenProps} from '../../navigation/types';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {dayChosen} from '../../store/slices/calendar';
import {NotePager} from './NotePager';
import {Stepper} from './Stepper';
import {useReading} from './useReading';

export function DayViewerScreen({
  navigation,
  route,
}: RootScreenProps<'Day'>): React.JSX.Element {
  const {dayKey, noteId, movesCalendar} = route.params;
  const {t} = useTranslation();
  const dates = useDateLabels();
  const dispatch = useDiaryDispatch();
  const total = useDiarySelector(state => state.diary.tally.count);
  const {rank, nearby, isOver, isDeleting, failure, retry, turnTo, remove} =
    useReading(dayKey, noteId);
  const [isAsking, setIsAsking] = useState(false);
  const inView = nearby.find(note => note.rank === rank);
  // Quick taps can outrun the reading, and then the labels stay on the nearest note.
  const labelled =
    inView ?? nearby[rank! > nearby[0]?.rank ? nearby.length - 1 : 0];
  const dayReached = labelled?.entry.dayKey ?? dayKey;
  const isIdle = !isDeleting && !isOver;

  useEffect(() => {
    if (isOver) {
      navigation.goBack();
    }
  }, [isOver, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (movesCalendar) {
          dispatch(dayChosen(dayReached));
        }
      }),
    [navigation, movesCalendar, dayReached, dispatch],
  );

  const turn = (to: number): (() => void) | undefined =>
    isIdle && to >= 0 && to < total ? () => turnTo(to) : undefined;

  return (
    <SafeScreen testID="day-viewer">
      <TitleBar
        title={dates.day(dayReached, 'fullDate')}
        onBack={navigation.goBack}>
        <IconButton
          testID="delete-note"
          icon="delete-outline"
          tone="danger"
          label={t('day.delete')}
          disabled={!inView || !isIdle}
          onPress={() => setIsAsking(true)}
        />
      </TitleBar>
      {failure && <ReadFailure failure={failure} onRetry={retry} />}
      {rank !== undefined && labelled && (
        <>
          <NotePager
            {...{rank, total, nearby}}
            canTurn={isIdle && !isAsking}
            onTurn={turnTo}
          />
          <Footer>
            <Stepper
              name="note"
              previous={{label: t('day.previous'), onPress: turn(rank - 1)}}
              next={{label: t('day.next'), onPress: turn(rank + 1)}}>
              <Label testID="note-place" $bold aria-live="polite">
                {`${labelled.place + 1} / ${labelled.dayCount}`}
              </Label>
            </Stepper>
          </Footer>
        </>
      )}
      {isAsking && inView && (
        <Confirmation
          title={t('day.deleteTitle')}
          body={t('day.deleteBody')}
          action={t('delete')}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            remove(inView);
          }}
        />
      )}
    </SafeScreen>
  );
}

const Footer = styled.View`
  padding: 0 48px 24px;
`;
