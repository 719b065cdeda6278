import React, {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import styled from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {Label} from '../../components/Label';
import {Row} from '../../components/layout';
import {TextButton} from '../../components/TextButton';

interface EditorBarProps {
  canKeep: boolean;
  onKeep(): void;
  onCancel(): void;
}

function useKeyboardIsUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isUp;
}

export const EditorBar = memo(({canKeep, onKeep, onCancel}: EditorBarProps) => {
  const {t} = useTranslation();
  return (
    <Bar $gap={4}>
      <TextButton testID="cancel" title={t('cancel')} onPress={onCancel} />
      {useKeyboardIsUp() ? (
        // On a small phone the keyboard covers the tools, and Return only starts a line.
        <IconButton
          icon="keyboard-hide"
          label={t('editor.hideKeyboard')}
          onPress={Keyboard.dismiss}
        />
      ) : (
        <Label role="heading" $bold $centred numberOfLines={1}>
          {t('editor.title')}
        </Label>
      )}
      <TextButton
        testID="keep"
        kind="primary"
        title={t('editor.keep')}
        disabled={!canKeep}
        onPress={onKeep}
      />
    </Bar>
  );
});

const Bar = styled(Row)`
  justify-content: space-between;
  padding: 6px 16px 6px 4px;
`;
