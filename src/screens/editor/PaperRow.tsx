import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Row} from '../../components/layout';
import {PaperChip} from '../../components/PaperChip';
import {Tappable} from '../../components/Tappable';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import {PAPERS} from '../../theme/papers';

export const PaperRow = memo(({chosen}: {chosen: number}) => {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  return (
    <Row role="radiogroup" aria-label={t('editor.papers')}>
      {PAPERS.map((paper, paperColor) => (
        <Swatch
          key={paper.name}
          testID={`paper-${paperColor}`}
          role="radio"
          aria-label={t(`paper.${paper.name}`)}
          aria-checked={paperColor === chosen}
          onPress={() => dispatch(editDraft(() => ({paperColor})))}>
          <PaperChip paper={paper} size={paperColor === chosen ? 38 : 32}>
            {paperColor === chosen && (
              <Glyph name="check" size={22} color={paper.text} />
            )}
          </PaperChip>
        </Swatch>
      ))}
    </Row>
  );
});

const Swatch = styled(Tappable)`
  flex: 1;
  min-width: 0;
`;
