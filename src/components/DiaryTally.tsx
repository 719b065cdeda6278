import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {useDateLabels} from '../i18n/useDateLabels';
import {PAPERS} from '../theme/papers';
import type {Tally} from '../types/diary';
import {Label} from './Label';
import {Column, Row} from './layout';
import {PaperChip} from './PaperChip';

interface DiaryTallyProps {
  tally: Tally;
  size: 14 | 16;
  testID: string;
}

/** "412 notes, 2023-04-01 to 2024-06-30", above the count on each paper. */
export function DiaryTally({
  tally,
  size,
  testID,
}: DiaryTallyProps): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const notes = t('notes', {count: tally.count});
  return (
    <Column $gap={10}>
      <Label $size={size}>
        {tally.span
          ? t(
              tally.span.firstDay === tally.span.lastDay
                ? 'backup.day'
                : 'backup.span',
              {
                notes,
                first: dates.day(tally.span.firstDay, 'shortDate'),
                last: dates.day(tally.span.lastDay, 'shortDate'),
              },
            )
          : notes}
      </Label>
      <Papers>
        {PAPERS.map((paper, index) => (
          <Count
            key={paper.name}
            accessible
            role="img"
            aria-label={`${t(`paper.${paper.name}`)}: ${t('notes', {
              count: tally.papers[index],
            })}`}>
            <PaperChip
              testID={`${testID}-paper-${index}`}
              paper={paper}
              size={22}
            />
            <Label
              $size={12}
              $tone={tally.papers[index] > 0 ? 'text' : 'secondText'}
              $bold={tally.papers[index] > 0}>
              {tally.papers[index]}
            </Label>
          </Count>
        ))}
      </Papers>
    </Column>
  );
}

const Papers = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 8px;
  column-gap: 3px;
`;

const Count = styled.View`
  align-items: center;
  gap: 3px;
`;
