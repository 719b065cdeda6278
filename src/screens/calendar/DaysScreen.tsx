import {useNavigation} from '@react-navigation/native';
import {Card} from '@rneui/themed';
import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {TabPage} from '../../components/layout';
import {ReadFailure} from '../../components/ReadFailure';
import {Tappable} from '../../components/Tappable';
import {useDateLabels} from '../../i18n/useDateLabels';
import {turnPage} from '../../rules/calendar/calendarPages';
import type {PageUnit} from '../../rules/calendar/calendarPages';
import {useDiarySelector} from '../../store/hooks';
import {DayGrid} from './DayGrid';
import {MonthJump} from './MonthJump';
import {Pager} from './Pager';
import {SelectedDay} from './SelectedDay';
import {usePageMarks} from './usePageMarks';

export function DaysScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const navigation = useNavigation();
  const today = useDiarySelector(state => state.diary.today);
  const lastNoteDay = useDiarySelector(
    state => state.diary.tally.span?.lastDay ?? '',
  );
  const lastDay = lastNoteDay > today ? lastNoteDay : today;
  const [unit, setUnit] = useState<PageUnit>('week');
  const [isJumping, setIsJumping] = useState(false);
  // Both go back to today when a new day begins.
  const [place, setPlace] = useState({
    since: today,
    shown: today,
    selected: today,
  });
  const {shown, selected} =
    place.since === today ? place : {shown: today, selected: today};
  const show = (dayKey: string): void =>
    setPlace({since: today, shown: dayKey, selected});

  const {value: marks, failure, retry} = usePageMarks(shown, unit);
  const hasNextPage = turnPage(shown, unit, 1, lastDay) !== null;
  const isMonth = unit === 'month';

  const turn = (by: 1 | -1): void =>
    show(turnPage(shown, unit, by, lastDay) ?? shown);
  const open = (dayKey: string): void => navigation.navigate('Day', {dayKey});

  function choose(dayKey: string): void {
    setPlace({since: today, shown: dayKey, selected: dayKey});
    if (marks?.[dayKey]) {
      open(dayKey);
    }
  }

  function jump(dayKey: string): void {
    show(dayKey);
    setUnit('month');
    setIsJumping(false);
  }

  return (
    <TabPage>
      <ScrollView>
        <Card containerStyle={styles.gridCard}>
          <Pager
            name="page"
            previous={{
              label: t(
                isMonth ? 'calendar.previousMonth' : 'calendar.previousWeek',
              ),
              onPress: () => turn(-1),
            }}
            next={{
              label: t(isMonth ? 'calendar.nextMonth' : 'calendar.nextWeek'),
              onPress: hasNextPage ? () => turn(1) : undefined,
            }}>
            <Inline
              testID="month-title"
              accessibilityHint={t('calendar.jump')}
              onPress={() => setIsJumping(true)}>
              <Label
                $size={18}
                $bold
                $centred
                $tone="accentText"
                aria-live="polite">
                {dates.day(shown, 'month')}
              </Label>
              <Glyph name="arrow-drop-down" />
            </Inline>
          </Pager>
          {failure ? (
            <ReadFailure failure={failure} onRetry={retry} />
          ) : (
            <DayGrid
              {...{shown, unit, marks, today, selected}}
              onChoose={choose}
              onTurn={turn}
            />
          )}
          <Inline
            testID="calendar-toggle"
            aria-expanded={isMonth}
            onPress={() => setUnit(isMonth ? 'week' : 'month')}>
            <Label $size={14} $tone="accentText">
              {t(isMonth ? 'calendar.showWeek' : 'calendar.showMonth')}
            </Label>
            <Glyph name={isMonth ? 'expand-less' : 'expand-more'} size={20} />
          </Inline>
        </Card>
        <SelectedDay dayKey={selected} onOpen={() => open(selected)} />
      </ScrollView>
      {isJumping && (
        <MonthJump
          shown={shown}
          lastDay={lastDay}
          onJump={jump}
          onClose={() => setIsJumping(false)}
        />
      )}
    </TabPage>
  );
}

const Inline = styled(Tappable)`
  flex-direction: row;
  flex-shrink: 1;
`;

const styles = StyleSheet.create({
  gridCard: {paddingHorizontal: 6, paddingTop: 6, paddingBottom: 0},
});
