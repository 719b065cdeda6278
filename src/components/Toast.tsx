import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type {Notice} from '../types/notice';
import {Cause} from './Cause';
import {Label} from './Label';
import {ClearLayer} from './layout';

interface ToastProps {
  notice: Notice | null;
  onDone(): void;
}

const SHOWN_FOR = 6000;
const TAB_BAR = 64;

/**
 * At the foot of the screen or on top of the keyboard, far from Keep and a
 * note's first line. It stays mounted, or it would miss the keyboard's rise.
 */
export function Toast({notice, onDone}: ToastProps): React.JSX.Element {
  const {t} = useTranslation();
  const clearance = useSafeAreaInsets().bottom + TAB_BAR;
  const text = notice && t(notice.text);

  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
      const timer = setTimeout(onDone, SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [notice, text, onDone]);

  return (
    <ClearLayer>
      <Foot behavior="padding" style={{marginBottom: clearance}}>
        {notice && (
          <Bubble testID="toast" role="alert">
            <Label $tone="onToast" $bold>
              {text}
            </Label>
            {notice.failure && (
              <Cause failure={notice.failure} tone="onToast" />
            )}
          </Bubble>
        )}
      </Foot>
    </ClearLayer>
  );
}

const Foot = styled(KeyboardAvoidingView)`
  flex: 1;
  align-items: center;
  justify-content: flex-end;
`;

const Bubble = styled.View`
  max-width: 92%;
  gap: 2px;
  margin-bottom: 4px;
  padding: 12px 16px;
  border-radius: 8px;
  background-color: ${({theme}) => theme.toast};
`;
