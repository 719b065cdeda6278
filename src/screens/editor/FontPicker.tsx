import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {useDiaryDispatch} from '../../store/hooks';
import {editDraft} from '../../store/thunks/draft';
import {FONTS} from '../../theme/fonts';

export const FontPicker = memo(({chosen}: {chosen: number}) => {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  return (
    <Row role="radiogroup" aria-label={t('mode.text')} $gap={4}>
      {FONTS.map((fontFamily, fontId) => (
        <Font
          key={fontFamily}
          testID={`font-${fontId}`}
          aria-checked={fontId === chosen}
          onPress={() => dispatch(editDraft(() => ({fontId})))}>
          <Label
            $size={14}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{fontFamily}}>
            {t(`font.${fontFamily}`)}
          </Label>
        </Font>
      ))}
    </Row>
  );
});

const Font = styled(Choice)`
  flex: 1;
  min-height: 48px;
  align-self: stretch;
`;
