import {calendarSlice} from './calendar';
import {draftSlice} from './draft';
import {foldSlice} from './fold';
import {indexReducer} from './noteIndex';
import {noticeSlice} from './notice';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';
import {transferSlice} from './transfer';

export const reducers = {
  settings: settingsSlice.reducer,
  draft: draftSlice.reducer,
  index: indexReducer,
  fold: foldSlice.reducer,
  calendar: calendarSlice.reducer,
  session: sessionSlice.reducer,
  transfer: transferSlice.reducer,
  notice: noticeSlice.reducer,
};
