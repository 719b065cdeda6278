import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useIsLargeText} from '../../components/useIsLargeText';
import {LONGEST_PASSCODE, SHORTEST_CODE} from '../../rules/lock/lockCode';

export interface PadProps {
  disabled: boolean;
  onEnter(code: string): void;
  /** A digit was pressed that the code has no room for. */
  onOverflow(): void;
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
  const [code, setCode] = useState('');
  const keyStyle = useIsLargeText() && LOW_KEY;

  const digitKey = (digit: string): React.JSX.Element => (
    <Key
      style={keyStyle}
      key={digit}
      testID={`key-${digit}`}
      disabled={disabled}
      onPress={() =>
        code.length < LONGEST_PASSCODE ? setCode(code + digit) : onOverflow()
      }>
      <Label $size={22}>{digit}</Label>
    </Key>
  );

  function enter(): void {
    setCode('');
    onEnter(code);
  }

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
          onPress={() => setCode(code.slice(0, -1))}>
          <Glyph name="backspace" tone="text" />
        </Key>
        {digitKey('0')}
        <Key
          style={keyStyle}
          testID="key-ok"
          disabled={disabled || code.length < SHORTEST_CODE}
          onPress={enter}>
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
  border: 1.5px solid ${({theme}) => theme.accentText};
  background-color: ${({theme, $isTyped}) =>
    $isTyped ? theme.accentText : 'transparent'};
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
