import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {Label} from '../../components/Label';
import {SafeScreen} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {TitleBar} from '../../components/TitleBar';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {RootScreenProps} from '../../navigation/types';
import {useDiaryDispatch} from '../../store/hooks';
import {returnToGrid, returnToWall} from '../../store/thunks/calendar';
import {DayChips} from './DayChips';
import {DeleteQuestion} from './DeleteQuestion';
import {NotePager} from './NotePager';
import {Stepper} from './Stepper';
import {useReading} from './useReading';

export function DayViewerScreen({
  navigation,
  route,
}: RootScreenProps<'Day'>): React.JSX.Element {
  const {dayKey, noteId, from} = route.params;
  const {t} = useTranslation();
  const dates = useDateLabels();
  const dispatch = useDiaryDispatch();
  const {position, lastRank, hasMoved, phase, failure, ...reading} = useReading(
    dayKey,
    noteId,
  );
  const [isAsking, setIsAsking] = useState(false);
  const rank = position?.rank ?? 0;
  const dayReached = position?.entry.dayKey ?? dayKey;
  const indexInDay = position?.day.indexOf(position.entry) ?? 0;

  useEffect(() => {
    if (phase === 'over') {
      navigation.goBack();
    }
  }, [phase, navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (from === 'grid' && dayReached !== dayKey) {
          dispatch(returnToGrid(dayReached));
        } else if (from === 'wall' && hasMoved) {
          dispatch(returnToWall(dayReached, rank));
        }
      }),
    [navigation, from, dayKey, dayReached, hasMoved, rank, dispatch],
  );

  function turn(by: number): void {
    if (phase === 'reading' && !isAsking) {
      reading.turnBy(by);
    }
  }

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
          disabled={!position?.isKnown || phase !== 'reading'}
          onPress={() => setIsAsking(true)}
        />
      </TitleBar>
      {failure && <ReadFailure failure={failure} onRetry={reading.retry} />}
      {position && (
        <>
          <NotePager {...{position, lastRank}} onTurn={turn} />
          <DayChips
            day={position.day}
            marked={indexInDay}
            dayRank={position.dayRank}
            onChoose={reading.turnTo}
          />
          <Footer>
            <Stepper
              name="note"
              previous={{
                label: t('day.previous'),
                onPress: rank > 0 ? () => turn(-1) : undefined,
              }}
              next={{
                label: t('day.next'),
                onPress: rank < lastRank ? () => turn(1) : undefined,
              }}>
              <Label testID="note-place" $bold aria-live="polite">
                {`${indexInDay + 1} / ${position.day.length}`}
              </Label>
            </Stepper>
          </Footer>
        </>
      )}
      {isAsking && position?.isKnown && (
        <DeleteQuestion
          entry={position.entry}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            reading.remove(position);
          }}
        />
      )}
    </SafeScreen>
  );
}

const Footer = styled.View`
  padding: 4px 48px 20px;
`;
