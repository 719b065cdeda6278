import {isEmptySheet} from '../../rules/note/note';
import type {Notice} from '../../types/notice';
import type {Settings} from '../../types/settings';
import {failureOf} from '../failure';
import type {PersistedSlice, SaveListener} from '../persistence';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import {settingsChanged} from '../slices/settings';
import type {DiaryAppState, DiaryDispatch, Thunk} from '../types';

/** The messages that stop being true once a slice is stored. */
const UNSAVED_TEXTS = {
  settings: ['unsaved.settings'],
  draft: ['unsaved.draft', 'unsaved.discard'],
} satisfies Record<PersistedSlice, Notice['text'][]>;

/** Tells once for each draft that it isn't being saved, and takes that back when it is. */
export function createSaveListener(
  dispatch: DiaryDispatch,
  getState: () => DiaryAppState,
): SaveListener {
  let toldOfDraft: string | null = null;
  return {
    onSaved(slice) {
      if (slice === 'draft') {
        toldOfDraft = null;
      }
      const {onScreen, waiting} = getState().notice;
      if (onScreen || waiting.length > 0) {
        UNSAVED_TEXTS[slice].forEach(text => dispatch(noticeWithdrawn(text)));
      }
    },
    onFailed(slice, error) {
      const {draft, session} = getState();
      // An empty draft needs no warning, and Keep reports its own failure.
      const isAtRisk = !isEmptySheet(draft) && !session.keeping;
      if (slice === 'draft' && isAtRisk && toldOfDraft !== draft.noteId) {
        toldOfDraft = draft.noteId;
        dispatch(
          noticeShown({text: 'unsaved.draft', failure: failureOf(error)}),
        );
      }
    },
  };
}

/** Saves now, and resolves either way. */
export const trySaving =
  (slice: PersistedSlice): Thunk<Promise<void>> =>
  (_dispatch, _getState, {persistence}) =>
    persistence.flush(slice).catch(() => undefined);

/** For a change that looks done on screen, but that a restart would undo. */
export const saveOrTell =
  (slice: PersistedSlice, text: Notice['text']): Thunk<Promise<void>> =>
  (dispatch, _getState, {persistence}) =>
    persistence.flush(slice).catch(error => {
      dispatch(noticeShown({text, failure: failureOf(error)}));
    });

export const choosePreference =
  (choice: Partial<Settings>): Thunk<Promise<void>> =>
  dispatch => {
    dispatch(settingsChanged(choice));
    return dispatch(saveOrTell('settings', 'unsaved.settings'));
  };
