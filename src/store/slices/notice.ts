import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {TextKey} from '../../i18n/texts';
import type {Failure} from '../failure';

export interface Notice {
  text: TextKey;
  failure?: Failure;
}

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeShown: (_, {payload}: PayloadAction<Notice>) => payload,
    noticeHidden: () => null,
  },
});

export const {noticeShown, noticeHidden} = noticeSlice.actions;
