import React, {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Label} from '../../components/Label';
import {Centred, Column} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {KeptSheet} from '../../components/sheet/KeptSheet';
import {useDateLabels} from '../../i18n/useDateLabels';
import {useDiaryRead} from '../../store/hooks';

interface StoredSheetProps {
  id: string;
  side: number;
}

/** One note with its time, read when it comes into view. It never changes, so once is enough. */
export function StoredSheet({id, side}: StoredSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const {value, failure, retry} = useDiaryRead(
    useCallback(diary => diary.notes([id]), [id]),
    {once: true},
  );
  const note = value?.[0];
  return (
    <Column $gap={10}>
      <View style={{width: side, minHeight: side}}>
        {note && <KeptSheet note={note} side={side} />}
        {failure && <ReadFailure failure={failure} onRetry={retry} />}
        {note === null && (
          <Centred>
            <Label $tone="secondText" $centred>
              {t('day.damaged')}
            </Label>
          </Centred>
        )}
      </View>
      <Label testID="note-time" $tone="secondText" $centred>
        {note ? dates.time(note.createdAt) : ' '}
      </Label>
    </Column>
  );
}
