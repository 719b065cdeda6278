import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type {Notice} from '../store/slices/notice';
import {Cause} from './Cause';
import {Label} from './Label';

interface ToastProps {
  notice: Notice;
  onDone(): void;
}

const SHOWN_FOR = 6000;
/** Under the title bar, where neither the keyboard nor the toast hides Keep. */
const TOP = 60;

export function Toast({notice, onDone}: ToastProps): React.JSX.Element {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const text = t(notice.text);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(onDone, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notice, text, onDone]);

  return (
    <Bubble testID="toast" role="alert" style={{top: insets.top + TOP}}>
      <Label $tone="onToast" $bold>
        {text}
      </Label>
      {notice.failure && <Cause failure={notice.failure} tone="onToast" />}
    </Bubble>
  );
}

const Bubble = styled.View`
  position: absolute;
  align-self: center;
  max-width: 92%;
  gap: 2px;
  padding: 12px 16px;
  border-radius: 8px;
  background-color: ${({theme}) => theme.toast};
  pointer-events: none;
`;
