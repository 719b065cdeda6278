import React, {useCallback, useLayoutEffect} from 'react';
import {Toast} from '../components/Toast';
import {useDiaryDispatch, useDiarySelector} from '../store/hooks';
import {noticeHidden, noticeTaken} from '../store/slices/notice';

/** Shows each notice in turn, and only while someone can read it. */
export function NoticeToast({
  hasDialog,
}: {
  hasDialog: boolean;
}): React.JSX.Element {
  const dispatch = useDiaryDispatch();
  const {onScreen, waiting} = useDiarySelector(state => state.notice);
  const isHidden = useDiarySelector(state => state.session.inBackground);
  const hide = useCallback(() => dispatch(noticeHidden()), [dispatch]);

  useLayoutEffect(() => {
    if (!isHidden && !onScreen && waiting.length > 0) {
      dispatch(noticeTaken());
    }
  }, [isHidden, onScreen, waiting, dispatch]);

  return (
    <Toast
      notice={isHidden ? null : onScreen}
      isOnTop={hasDialog}
      onDone={hide}
    />
  );
}
