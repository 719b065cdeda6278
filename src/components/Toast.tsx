import React, {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import type {Notice} from '../types/notice';
import {Cause, withCause} from './Cause';
import {Label} from './Label';
import {useGuardedPress} from './TapGuard';
import {useAnnouncement} from './useAnnouncement';

interface ToastProps {
  notice: Notice | null;
  /** Keeps it in the screen's upper half, where a dialog has no buttons. */
  isOnTop: boolean;
  onDone(): void;
}

const SHOWN_FOR = 6000;
const TAB_BAR = 64;

/**
 * At the foot of the screen or on top of the keyboard, far from Keep and a
 * note's first line. A tap clears it. It stays mounted, or it would miss the keyboard's rise.
 */
export function Toast({
  notice,
  isOnTop,
  onDone,
}: ToastProps): React.JSX.Element {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const {height} = useWindowDimensions();
  const text = notice && t(notice.text, {count: notice.count});
  const alert = useAnnouncement(
    text && withCause(text, notice.failure, t),
    'alert',
  );
  const clear = useGuardedPress(onDone, true);

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(onDone, SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [notice, onDone]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.room,
        {top, bottom: bottom + TAB_BAR},
        isOnTop && styles.onTop,
      ]}>
      {notice && (
        <Bubble
          testID="toast"
          {...alert}
          onPress={clear}
          style={isOnTop && {maxHeight: height / 2 - top}}>
          <Label $tone="onToast" $bold>
            {text}
          </Label>
          {notice.failure && <Cause failure={notice.failure} tone="onToast" />}
        </Bubble>
      )}
    </KeyboardAvoidingView>
  );
}

const Bubble = styled(Pressable)`
  max-width: 92%;
  gap: 2px;
  margin-bottom: 4px;
  padding: 12px 16px;
  border-radius: 8px;
  overflow: hidden;
  background-color: ${({theme}) => theme.toast};
`;

const styles = StyleSheet.create({
  room: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  onTop: {justifyContent: 'flex-start'},
});
