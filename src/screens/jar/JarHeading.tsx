import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Tappable} from '../../components/Tappable';
import {useDateLabels} from '../../i18n/useDateLabels';
import {useDiarySelector} from '../../store/hooks';

/** Today's date and count. With notes to count, the count opens them. */
export function JarHeading(): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const today = useDiarySelector(state => state.index.today);
  const count = useDiarySelector(state => state.index.todayCount);
  const countLine = (
    <Label
      testID="today-count"
      $size={14}
      $tone={count > 0 ? 'accentText' : 'secondText'}
      $centred>
      {t('jar.today', {count})}
    </Label>
  );
  return (
    <Heading>
      <Label role="heading" $size={22} $bold $centred>
        {dates.day(today, 'day')}
      </Label>
      {count > 0 ? (
        <CountButton
          testID="open-today"
          onPress={() => navigation.navigate('Day', {dayKey: today})}>
          {countLine}
        </CountButton>
      ) : (
        countLine
      )}
    </Heading>
  );
}

const Heading = styled.View`
  align-items: center;
  gap: 2px;
  padding: 18px 16px 0;
`;

/** Reaches up over the date, so that it is thumb-sized and takes no room from the jar. */
const CountButton = styled(Tappable)`
  margin-top: -28px;
  padding: 28px 24px 0;
`;
