import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';

/** In the place of a sheet that can't be read. */
export function DamagedNote({side}: {side: number}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Square style={{width: side, height: side}}>
      <Label $size={14} $tone="secondText" $centred adjustsFontSizeToFit>
        {t('day.damaged')}
      </Label>
    </Square>
  );
}

const Square = styled.View`
  justify-content: center;
  padding: 10px;
  border-radius: 2px;
  overflow: hidden;
  background-color: ${({theme}) => theme.card};
`;
