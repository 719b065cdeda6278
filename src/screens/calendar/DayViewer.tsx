import React, {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {StatusLabel} from '../../components/StatusLabel';
import {TitleBar} from '../../components/TitleBar';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {RootScreenProps} from '../../navigation/types';
import {useDiaryDispatch} from '../../store/hooks';
import {returnToGrid, returnToWall} from '../../store/thunks/calendar';
import {deleteNote} from '../../store/thunks/keptNotes';
import type {IndexEntry} from '../../types/diary';
import {DayChips} from './DayChips';
import {DeleteQuestion} from './DeleteQuestion';
import {NotePager} from './NotePager';
import {Stepper} from './Stepper';
import {useReading} from './useReading';

export function DayViewer({
  entries: latest,
  navigation,
  route,
}: RootScreenProps<'Day'> & {entries: IndexEntry[]}): React.ReactNode {
  const {dayKey, noteId, from} = route.params;
  const {t} = useTranslation();
  const dates = useDateLabels();
  const dispatch = useDiaryDispatch();
  // A delete holds the viewer still, so that one which closes it shows no other note on the way out.
  const [beforeDelete, setBeforeDelete] = useState<IndexEntry[]>();
  const entries = beforeDelete ?? latest;
  const {position, turnTo, turnBy} = useReading(entries, dayKey, noteId);
  const [askedId, setAskedId] = useState<string>();

  useEffect(() => {
    if (!position) {
      return navigation.goBack();
    }
    return navigation.addListener('beforeRemove', () => {
      const reached = position.entry;
      if (from === 'grid' && reached.dayKey !== dayKey) {
        dispatch(returnToGrid(reached.dayKey));
      } else if (from === 'wall' && reached.id !== noteId) {
        dispatch(returnToWall(reached));
      }
    });
  }, [navigation, from, dayKey, noteId, position, dispatch]);

  if (!position) {
    return null;
  }
  const {entry, place, day} = position;
  const isAsking = askedId === entry.id;

  function turn(by: number): void {
    if (!beforeDelete && !isAsking) {
      turnBy(by);
    }
  }
  const arrow = (by: number): (() => void) | undefined =>
    place + by in entries ? () => turn(by) : undefined;

  async function remove(): Promise<void> {
    setAskedId(undefined);
    setBeforeDelete(entries);
    const emptiesOpenedDay = entry.dayKey === dayKey && day.length === 1;
    if (!(await dispatch(deleteNote(entry))) || !emptiesOpenedDay) {
      setBeforeDelete(undefined);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <TitleBar
        title={dates.day(entry.dayKey, 'fullDate')}
        onBack={navigation.goBack}>
        <IconButton
          testID="delete-note"
          icon="delete-outline"
          tone="danger"
          label={t('day.delete')}
          disabled={beforeDelete !== undefined}
          onPress={() => setAskedId(entry.id)}
        />
      </TitleBar>
      <NotePager {...{entries, position}} onTurn={turn} />
      <DayChips day={day} marked={day.indexOf(entry)} onChoose={turnTo} />
      <Footer>
        <Stepper
          name="note"
          previous={{label: t('day.previous'), onPress: arrow(-1)}}
          next={{label: t('day.next'), onPress: arrow(1)}}>
          <StatusLabel testID="note-place" $bold>
            {`${day.indexOf(entry) + 1} / ${day.length}`}
          </StatusLabel>
        </Stepper>
      </Footer>
      {isAsking && (
        <DeleteQuestion
          entry={entry}
          onCancel={() => setAskedId(undefined)}
          onConfirm={remove}
        />
      )}
    </>
  );
}

const Footer = styled.View`
  padding: 4px 48px 20px;
`;
