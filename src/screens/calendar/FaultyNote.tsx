import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';

interface FaultyNoteProps {
  fault: 'damaged' | 'unreadable';
  side: number;
}

/** In the place of a sheet that can't be shown. */
export function FaultyNote({fault, side}: FaultyNoteProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Square style={{width: side, height: side}}>
      <Label $size={14} $tone="secondText" $centred adjustsFontSizeToFit>
        {t(`day.${fault}`)}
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
