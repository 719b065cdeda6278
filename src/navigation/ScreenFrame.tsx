import {useIsFocused} from '@react-navigation/native';
import React, {useCallback} from 'react';
import {Fill} from '../components/layout';
import {Toast} from '../components/Toast';
import {useDiaryDispatch, useDiarySelector} from '../store/hooks';
import {noticeHidden} from '../store/slices/notice';

/** The toast goes in the screen on top, as nothing can be drawn over an iOS modal from outside. */
export function ScreenFrame({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const notice = useDiarySelector(state => state.notice);
  const hide = useCallback(() => dispatch(noticeHidden()), [dispatch]);
  const isFocused = useIsFocused();
  return (
    <Fill>
      {children}
      {notice && isFocused && <Toast notice={notice} onDone={hide} />}
    </Fill>
  );
}
