import {calendarSlice} from './calendar';
import {diarySlice} from './diary';
import {draftSlice} from './draft';
import {noticeSlice} from './notice';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';
import {transferSlice} from './transfer';

export const reducers = {
  settings: settingsSlice.reducer,
  draft: draftSlice.reducer,
  diary: diarySlice.reducer,
  calendar: calendarSlice.reducer,
  session: sessionSlice.reducer,
  transfer: transferSlice.reducer,
  notice: noticeSlice.reducer,
};
