import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {Notice} from '../../types/notice';
import {sessionChanged} from './session';

interface NoticeState {
  onScreen: Notice | null;
  /** Oldest first. They gather while the app is hidden or locked. */
  waiting: Notice[];
}

const initialState: NoticeState = {onScreen: null, waiting: []};

const without = (notices: Notice[], text: Notice['text']): Notice[] =>
  notices.filter(notice => notice.text !== text);

export const noticeSlice = createSlice({
  name: 'notice',
  initialState,
  reducers: {
    /** Takes the place of the notice on screen, but never of an unseen one. */
    noticeShown: ({waiting}, {payload}: PayloadAction<Notice>) => ({
      onScreen: null,
      waiting: [...without(waiting, payload.text), payload],
    }),
    noticeTaken: ({waiting: [onScreen = null, ...waiting]}) => ({
      onScreen,
      waiting,
    }),
    /** For a message that has stopped being true, whether seen or waiting. */
    noticeWithdrawn(state, {payload: text}: PayloadAction<Notice['text']>) {
      if (state.onScreen?.text === text) {
        state.onScreen = null;
      }
      state.waiting = without(state.waiting, text);
    },
    noticeHidden(state) {
      state.onScreen = null;
    },
  },
  // One that has been seen is stale by the time that the diary is unlocked again.
  extraReducers: builder =>
    builder.addCase(sessionChanged, (state, {payload}) => {
      state.onScreen = payload.locked ? null : state.onScreen;
    }),
});

export const {noticeShown, noticeTaken, noticeWithdrawn, noticeHidden} =
  noticeSlice.actions;
