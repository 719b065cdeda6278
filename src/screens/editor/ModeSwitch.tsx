import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import type {ActsOnce} from '../../components/TapGuard';
import {Tappable} from '../../components/Tappable';
import {useIsLargeText} from '../../components/useIsLargeText';

const MODES = ['text', 'draw', 'sticker'] as const;

export type Mode = (typeof MODES)[number];

interface ModeSwitchProps extends ActsOnce {
  chosen: Mode;
  onChoose(mode: Mode): void;
}

export const ModeSwitch = memo(
  ({chosen, onChoose, actsOnce}: ModeSwitchProps) => {
    const {t} = useTranslation();
    return (
      <Pill role="tablist" $hasOwnLine={useIsLargeText()}>
        {MODES.map(mode => (
          <Segment
            key={mode}
            testID={`mode-${mode}`}
            role="tab"
            // Text brings the keyboard, which moves the modes.
            actsOnce={actsOnce || mode === 'text'}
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
  },
);

/** Sized by what it holds, it would take a whole line on a phone, since its segments grow. */
const Pill = styled(Row)<{$hasOwnLine: boolean}>`
  align-items: stretch;
  flex: 1;
  min-width: ${({$hasOwnLine}) => ($hasOwnLine ? '100%' : '0px')};
  border-radius: 23px;
  border: 1px solid ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;

const Segment = styled(Tappable)`
  flex-grow: 1;
  flex-shrink: 1;
  min-width: 68px;
  padding: 0 6px;
  border-radius: 22px;
  background-color: ${props =>
    props['aria-selected'] ? props.theme.accent : props.theme.card};
`;
