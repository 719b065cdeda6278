import {instantOf} from '../../rules/calendar/dates';
import {chooseLanguage} from '../../rules/language';
import {showsSheet, storedContent} from '../../rules/note/note';
import {limitPassedBySheet} from '../../rules/note/noteLimits';
import {startingChoices} from '../../rules/note/startingChoices';
import type {Draft, SheetContent} from '../../types/note';
import {draftChanged, draftClosed} from '../slices/draft';
import {noticeShown} from '../slices/notice';
import type {Thunk} from '../types';
import {saveOrTell} from './saving';

const FOLD_SEEDS = 1_000_000;

/** Starts a draft, unless one is waiting. */
export const openDraft =
  (): Thunk =>
  (dispatch, getState, {device}) => {
    const {draft, index, settings} = getState();
    if (draft.noteId === null) {
      const language = chooseLanguage(
        settings.language,
        device.systemLanguages(),
      );
      dispatch(
        draftChanged({
          noteId: device.cryptography.randomUuid(),
          ...startingChoices(index, language),
          foldSeed: Math.floor(Math.random() * FOLD_SEEDS),
          updatedAt: new Date().toISOString(),
        }),
      );
    }
  };

/** A draft that may have been kept has that note's id only while it is the same sheet. */
const idFor =
  (draft: Draft): Thunk<Draft['noteId']> =>
  (_dispatch, getState, {device}) => {
    const {unconfirmed} = getState().session;
    if (unconfirmed && showsSheet(storedContent(unconfirmed), draft)) {
      return unconfirmed.noteId;
    }
    return draft.noteId === unconfirmed?.noteId
      ? device.cryptography.randomUuid()
      : draft.noteId;
  };

/** False when the edit is refused. */
export const editDraft =
  (edit: (sheet: SheetContent) => Partial<SheetContent>): Thunk<boolean> =>
  (dispatch, getState) => {
    const {draft, session} = getState();
    if (draft.noteId === null || session.keeping) {
      return false;
    }
    const change = edit(draft);
    const limit = limitPassedBySheet({...draft, ...change});
    // It never goes back with the clock: a launch tells by it whether the draft is newer than its note.
    const at = Math.max(Date.now(), instantOf(draft.updatedAt) + 1 || 0);
    const noteId = dispatch(idFor({...draft, ...change}));
    dispatch(
      limit
        ? noticeShown({text: `limit.${limit}`})
        : draftChanged({
            ...change,
            noteId,
            updatedAt: new Date(at).toISOString(),
          }),
    );
    return !limit;
  };

export const discardDraft = (): Thunk => (dispatch, getState) => {
  if (!getState().session.keeping) {
    dispatch(draftClosed());
    dispatch(saveOrTell('draft', 'unsaved.discard'));
  }
};
