import React from 'react';
import {useTranslation} from 'react-i18next';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {InlineButton} from '../../components/Tappable';
import {useDiaryDispatch} from '../../store/hooks';
import {showToday} from '../../store/thunks/calendar';

export function TodayButton({testID}: {testID: string}): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  return (
    <InlineButton
      testID={testID}
      actsOnce
      onPress={() => dispatch(showToday())}>
      <Glyph name="today" size={20} />
      <Label $size={14} $tone="accentText" $bold>
        {t('calendar.today')}
      </Label>
    </InlineButton>
  );
}
