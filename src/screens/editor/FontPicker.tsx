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
    <Fonts role="radiogroup" aria-label={t('mode.text')} $gap={8}>
      {FONTS.map((fontFamily, fontId) => (
        <Font
          key={fontFamily}
          testID={`font-${fontId}`}
          aria-checked={fontId === chosen}
          onPress={() => dispatch(editDraft(() => ({fontId})))}>
          <Label $size={18} style={{fontFamily}}>
            {t(`font.${fontFamily}`)}
          </Label>
        </Font>
      ))}
    </Fonts>
  );
});

const Fonts = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
  padding: 6px 16px;
`;

const Font = styled(Choice)`
  min-width: 31%;
  min-height: 52px;
  padding: 0 6px;
`;
