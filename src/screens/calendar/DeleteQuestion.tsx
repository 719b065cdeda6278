import React from 'react';
import {useTranslation} from 'react-i18next';
import {Confirmation} from '../../components/Confirmation';
import {Label} from '../../components/Label';
import {Column} from '../../components/layout';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import {NoteSheet} from '../../components/sheet/NoteSheet';
import {useDateLabels} from '../../i18n/useDateLabels';
import type {IndexEntry} from '../../types/diary';
import {useDateConventions} from './useDateConventions';
import {useStoredNote} from './useStoredNote';

interface DeleteQuestionProps {
  entry: IndexEntry;
  onConfirm(): void;
  onCancel(): void;
}

const SIDE = 120;

/** It covers the sheet, so it says which note it means. */
export function DeleteQuestion({
  entry,
  ...answers
}: DeleteQuestionProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const {has24HourClock} = useDateConventions();
  const {note} = useStoredNote(entry);
  return (
    <Confirmation
      title={t('day.deleteTitle')}
      body={t('day.deleteBody')}
      action={t('delete')}
      {...answers}>
      <Column testID="note-to-delete" $gap={10}>
        <Label $bold>
          {dates.day(entry.dayKey, 'fullDate')}
          {note && `\n${dates.time(note.createdAt, has24HourClock)}`}
        </Label>
        {note ? (
          <KeptSheet note={note} side={SIDE} />
        ) : (
          <NoteSheet content={entry} side={SIDE} />
        )}
      </Column>
    </Confirmation>
  );
}
