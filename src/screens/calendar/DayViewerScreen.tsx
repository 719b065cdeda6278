import React, {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Confirmation} from '../../components/Confirmation';
import {IconButton} from '../../components/IconButton';
import {Page} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {TitleBar} from '../../components/TitleBar';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {RootScreenProps} from '../../navigation/types';
import {useDiaryDispatch, useDiaryRead} from '../../store/hooks';
import {deleteNote} from '../../store/thunks/diary';
import {NotePager} from './NotePager';

export function DayViewerScreen({
  navigation,
  route,
}: RootScreenProps<'Day'>): React.JSX.Element {
  const {dayKey} = route.params;
  const {t} = useTranslation();
  const dates = useDateLabels();
  const dispatch = useDiaryDispatch();
  const {
    value: entries,
    failure,
    retry,
  } = useDiaryRead(useCallback(diary => diary.day(dayKey), [dayKey]));
  const [turnedTo, setTurnedTo] = useState(0);
  const [isAsking, setIsAsking] = useState(false);
  const place = Math.min(turnedTo, (entries?.length ?? 0) - 1);
  const isEmpty = entries?.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return (
    <Page testID="day-viewer">
      <TitleBar title={dates.day(dayKey, 'date')} onBack={navigation.goBack}>
        {entries && !isEmpty && (
          <IconButton
            testID="delete-note"
            icon="delete-outline"
            tone="danger"
            label={t('day.delete')}
            onPress={() => setIsAsking(true)}
          />
        )}
      </TitleBar>
      {failure && <ReadFailure failure={failure} onRetry={retry} />}
      {entries && !isEmpty && (
        <NotePager entries={entries} place={place} onTurn={setTurnedTo} />
      )}
      {entries && isAsking && (
        <Confirmation
          title={t('day.deleteTitle')}
          body={t('day.deleteBody')}
          action={t('delete')}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            dispatch(deleteNote(entries[place]));
          }}
        />
      )}
    </Page>
  );
}
