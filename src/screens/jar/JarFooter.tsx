import {FAB} from '@rneui/themed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Expanded, Row} from '../../components/layout';
import {useDateLabels} from '../../i18n/useDateLabels';
import {useDiarySelector} from '../../store/hooks';

export function JarFooter({onWrite}: {onWrite(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const count = useDiarySelector(state => state.diary.tally.count);
  const firstDay = useDiarySelector(state => state.diary.tally.span?.firstDay);
  return (
    <Footer $gap={16}>
      <Expanded>
        {firstDay && (
          <>
            <Label testID="total" $size={14}>
              {t('jar.total', {count, month: dates.day(firstDay, 'month')})}
            </Label>
            <Label $size={12} $tone="secondText">
              {t('jar.lidHint')}
            </Label>
          </>
        )}
      </Expanded>
      <FAB
        testID="new-note"
        aria-label={t('jar.newNote')}
        icon={<Glyph name="add" tone="onAccent" />}
        onPress={onWrite}
      />
    </Footer>
  );
}

const Footer = styled(Row)`
  padding: 0 20px 20px;
`;
