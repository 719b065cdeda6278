import React, {useCallback} from 'react';
import {Toast} from '../components/Toast';
import {useDiaryDispatch, useDiarySelector} from '../store/hooks';
import {noticeHidden} from '../store/slices/notice';

export function NoticeToast(): React.JSX.Element | null {
  const dispatch = useDiaryDispatch();
  const notice = useDiarySelector(state => state.notice);
  const hide = useCallback(() => dispatch(noticeHidden()), [dispatch]);
  return notice && <Toast notice={notice} onDone={hide} />;
}
