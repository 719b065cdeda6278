import {instantOf} from '../../rules/calendar/dates';
import {chooseLanguage} from '../../rules/language';
import {isEmptySheet, noteFromDraft, showsSheet} from '../../rules/note/note';
import {limitPassedBySheet} from '../../rules/note/noteLimits';
import {startingChoices} from '../../rules/note/startingChoices';
import type {Note, SheetContent} from '../../types/note';
import {draftChanged, draftClosed} from '../slices/draft';
import {noticeShown} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {syncIndex, syncIndexOrShut} from './noteIndex';
import {saveOrTell, trySaving} from './saving';
import {tellFailure, withdrawFailure} from './writeFailures';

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
    dispatch(
      limit
        ? noticeShown({text: `limit.${limit}`})
        : draftChanged({...change, updatedAt: new Date(at).toISOString()}),
    );
    return !limit;
  };

export const discardDraft = (): Thunk => (dispatch, getState) => {
  if (!getState().session.keeping) {
    dispatch(draftClosed());
    dispatch(saveOrTell('draft', 'unsaved.discard'));
  }
};

const storeDraftAsNote =
  (): Thunk<Promise<Note>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    const {draft} = getState();
    const note = noteFromDraft(draft, draft.noteId!, device.readClock());
    // With the id stored first, a launch after a kill can tell whether the note made it.
    await dispatch(trySaving('draft'));
    const isAdded = await noteStorage.add(note).catch(async error => {
      // It may have landed, so later edits must count as newer than it.
      dispatch(draftChanged({updatedAt: note.createdAt}));
      await dispatch(trySaving('draft'));
      // The jar shows it if it landed, but a failed read must not take the editor away.
      await dispatch(syncIndex()).catch(() => undefined);
      throw error;
    });
    const [stored] = isAdded ? [note] : await noteStorage.notes([note.id]);
    if (stored && showsSheet(stored, draft)) {
      return stored;
    }
    dispatch(draftChanged({noteId: device.cryptography.randomUuid()}));
    return dispatch(storeDraftAsNote());
  };

export const keepDraft =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    const {draft, session} = getState();
    if (draft.noteId === null || session.keeping || isEmptySheet(draft)) {
      return;
    }
    dispatch(sessionChanged({keeping: true}));
    try {
      await dispatch(syncIndexOrShut(await dispatch(storeDraftAsNote())));
      dispatch(withdrawFailure('keep'));
      dispatch(draftClosed());
      dispatch(trySaving('draft'));
    } catch (error) {
      dispatch(tellFailure('keep', error));
    }
    dispatch(sessionChanged({keeping: false}));
  };

/** After a kill between storing a note and closing its draft, only the note may stay. */
export const dropKeptDraft =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {noteStorage}) => {
    const {draft} = getState();
    if (draft.noteId === null) {
      return;
    }
    const [note] = await noteStorage.notes([draft.noteId]);
    const wasKept = note
      ? showsSheet(note, draft) ||
        instantOf(draft.updatedAt) <= instantOf(note.createdAt)
      : await noteStorage.wasDeleted(draft.noteId);
    if (wasKept) {
      dispatch(draftClosed());
    }
  };
