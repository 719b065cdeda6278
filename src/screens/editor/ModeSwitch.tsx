import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {Tappable} from '../../components/Tappable';

const MODES = ['text', 'draw', 'sticker'] as const;

export type Mode = (typeof MODES)[number];

interface ModeSwitchProps {
  chosen: Mode;
  onChoose(mode: Mode): void;
}

export const ModeSwitch = memo(({chosen, onChoose}: ModeSwitchProps) => {
  const {t} = useTranslation();
  return (
    <Pill role="tablist">
      {MODES.map(mode => (
        <Segment
          key={mode}
          testID={`mode-${mode}`}
          role="tab"
          aria-selected={mode === chosen}
          onPress={() => onChoose(mode)}>
          <Label
            $size={14}
            $bold
            $centred
            $tone={mode === chosen ? 'onAccent' : 'text'}>
            {t(`mode.${mode}`)}
          </Label>
        </Segment>
      ))}
    </Pill>
  );
});

const Pill = styled(Row)`
  align-items: stretch;
  margin: 6px 16px;
  border-radius: 23px;
  border: 1px solid ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;

const Segment = styled(Tappable)`
  flex: 1;
  border-radius: 22px;
  background-color: ${props =>
    props['aria-selected'] ? props.theme.accent : props.theme.card};
`;
