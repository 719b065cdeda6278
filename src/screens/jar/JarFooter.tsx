import {FAB} from '@rneui/themed';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Expanded, Row} from '../../components/layout';
import {PaperChip} from '../../components/PaperChip';
import {useDateLabels} from '../../i18n/useDateLabels';
import {isEmptySheet} from '../../rules/note/note';
import {useDiarySelector} from '../../store/hooks';
import {PAPERS} from '../../theme/papers';

export function JarFooter({onWrite}: {onWrite(): void}): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const count = useDiarySelector(state => state.index.tally.count);
  const firstDay = useDiarySelector(state => state.index.tally.span?.firstDay);
  const today = useDiarySelector(state => state.index.today);
  const draftPaper = useDiarySelector(({draft}) =>
    isEmptySheet(draft) ? undefined : PAPERS[draft.paperColor],
  );
  return (
    <Footer $gap={16}>
      <Expanded>
        {firstDay && (
          <Label testID="total" $size={14}>
            {t('jar.total', {count, month: dates.day(firstDay, 'month')})}
          </Label>
        )}
        {firstDay && firstDay < today && (
          <Label $size={12} $tone="secondText">
            {t('jar.lidHint')}
          </Label>
        )}
      </Expanded>
      <View>
        <FAB
          testID="new-note"
          aria-label={t(draftPaper ? 'jar.resumeNote' : 'jar.newNote')}
          icon={<Glyph name="add" tone="onAccent" />}
          onPress={onWrite}
        />
        {draftPaper && (
          <Scrap>
            <PaperChip testID="draft-scrap" paper={draftPaper} size={24} />
          </Scrap>
        )}
      </View>
    </Footer>
  );
}

const Footer = styled(Row)`
  padding: 0 20px 20px;
`;

const Scrap = styled.View`
  position: absolute;
  top: -6px;
  right: -6px;
  transform: rotate(10deg);
  pointer-events: none;
`;
