import React, {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import type {DateData} from 'react-native-calendars';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Label} from '../../components/Label';
import {DOT_SIZE, PaperDot} from '../../components/PaperDot';
import {useDateLabels} from '../../i18n/useDateLabels';
import {dotOn} from '../../rules/calendar/readingOrder';
import {PAPERS} from '../../theme/papers';
import type {IndexEntry} from '../../types/diary';

/** How much of the second dot shows. */
const PEEK = 7;

export interface DayGridState {
  entries: IndexEntry[];
  today: string;
  selected: string;
  onChoose(dayKey: string): void;
}

/** A context, as the calendar library memoises its cells' props. */
export const DayGridContext = createContext<DayGridState | null>(null);

export function DayCell({date}: {date?: DateData}): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const {entries, today, selected, onChoose} = useContext(DayGridContext)!;
  const dayKey = date!.dateString;
  const dot = dotOn(entries, dayKey);
  const paper = dot && PAPERS[dot.latest.paperColor];
  const isToday = dayKey === today;
  const isOutOfReach = dayKey > today && !dot;
  const label = [
    isToday && t('calendar.today'),
    dates.day(dayKey, 'fullDate'),
    t('notes', {count: dot?.count ?? 0}),
    paper && t('calendar.latest', {paper: t(`paper.${paper.name}`)}),
  ];
  return (
    <Cell
      testID={`day-${dayKey}`}
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={dayKey === selected}
      disabled={isOutOfReach}
      onPress={() => onChoose(dayKey)}>
      <Label
        $bold={isToday}
        $tone={isToday ? 'accentText' : 'text'}
        maxFontSizeMultiplier={1.6}>
        {Number(dayKey.slice(-2))}
      </Label>
      <Dots>
        {dot?.previous && (
          <Behind>
            <PaperDot
              testID={`second-dot-${dayKey}`}
              paper={PAPERS[dot.previous.paperColor]}
            />
          </Behind>
        )}
        {paper && <PaperDot testID={`dot-${dayKey}`} paper={paper} />}
      </Dots>
    </Cell>
  );
}

const Cell = styled(Choice)`
  width: 100%;
  min-width: 0;
  min-height: 48px;
  gap: 1px;
`;

/** Reversed, so that the dot drawn last lies on the left and in front. */
const Dots = styled.View`
  flex-direction: row-reverse;
  height: ${DOT_SIZE}px;
`;

const Behind = styled.View`
  margin-left: ${PEEK - DOT_SIZE}px;
`;
