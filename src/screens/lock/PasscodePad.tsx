import React, {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useIsLargeText} from '../../components/useIsLargeText';
import {LONGEST_PASSCODE, SHORTEST_CODE} from '../../rules/lock/lockCode';
import {useDevice} from '../../store/hooks';

export interface PadProps {
  disabled: boolean;
  onEnter(code: string): void;
  /** Whether the last key was a digit that the code has no room for. */
  onOverflow(overflows: boolean): void;
}

const KEY_SIZE = 72;
/** Large text needs the room for the words above. */
const LOW_KEY = {height: 52};
const KEY_GAP = 20;

export function PasscodePad({
  disabled,
  onEnter,
  onOverflow,
}: PadProps): React.JSX.Element {
  const {t} = useTranslation();
  const {watchPadKeys} = useDevice();
  const [code, setCode] = useState('');
  const keyStyle = useIsLargeText() && LOW_KEY;

  /** A digit, 'Backspace' or 'Enter', from the pad or a keyboard. */
  function press(key: string): void {
    const isDigit = key.length === 1;
    onOverflow(isDigit && code.length === LONGEST_PASSCODE);
    if (key !== 'Enter') {
      setCode(
        isDigit ? (code + key).slice(0, LONGEST_PASSCODE) : code.slice(0, -1),
      );
    } else if (code.length >= SHORTEST_CODE) {
      setCode('');
      onEnter(code);
    }
  }
  const onTyped = useEffectEvent((key: string) => disabled || press(key));
  useEffect(() => watchPadKeys(key => onTyped(key)), [watchPadKeys]);

  const digitKey = (digit: string): React.JSX.Element => (
    <Key
      style={keyStyle}
      key={digit}
      testID={`key-${digit}`}
      disabled={disabled}
      onPress={() => press(digit)}>
      <Label $size={22}>{digit}</Label>
    </Key>
  );

  return (
    <>
      <Digits
        $gap={14}
        accessible
        role="img"
        aria-label={t('passcode.entered', {count: code.length})}>
        {Array.from(
          {length: Math.max(SHORTEST_CODE, code.length)},
          (_, place) => (
            <Digit key={place} $isTyped={place < code.length} />
          ),
        )}
      </Digits>
      <Keys>
        {[...'123456789'].map(digitKey)}
        <Key
          style={keyStyle}
          testID="key-erase"
          aria-label={t('passcode.erase')}
          disabled={disabled || code === ''}
          onPress={() => press('Backspace')}>
          <Glyph name="backspace" tone="text" />
        </Key>
        {digitKey('0')}
        <Key
          style={keyStyle}
          testID="key-ok"
          disabled={disabled || code.length < SHORTEST_CODE}
          onPress={() => press('Enter')}>
          <Label $bold $tone="accentText">
            {t('ok')}
          </Label>
        </Key>
      </Keys>
    </>
  );
}

const Digits = styled(Row)`
  margin-bottom: 12px;
`;

const Digit = styled.View<{$isTyped: boolean}>`
  width: 14px;
  height: 14px;
  border-radius: 7px;
  border-width: ${({$isTyped}) => ($isTyped ? 7 : 1.5)}px;
  border-color: ${({theme}) => theme.accentText};
`;

const Keys = styled(Row)`
  flex-wrap: wrap;
  justify-content: center;
  width: ${3 * KEY_SIZE + 3 * KEY_GAP}px;
  column-gap: ${KEY_GAP}px;
  row-gap: 12px;
`;

const Key = styled(Tappable)`
  width: ${KEY_SIZE}px;
  height: ${KEY_SIZE}px;
  border-radius: ${KEY_SIZE / 2}px;
  border: 1px solid ${({theme}) => theme.line};
  background-color: ${({theme}) => theme.card};
`;
