import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Choice} from '../../components/Choice';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {FONTS} from '../../theme/fonts';
import type {Rewrite} from './useRewrite';

interface FontPickerProps {
  chosen: number;
  rewrite: Rewrite;
}

export const FontPicker = memo(({chosen, rewrite}: FontPickerProps) => {
  const {t} = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('mode.text')} $gap={4}>
      {FONTS.map((fontFamily, fontId) => (
        <Font
          key={fontFamily}
          testID={`font-${fontId}`}
          aria-checked={fontId === chosen}
          onPress={() => rewrite({fontId})}>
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
