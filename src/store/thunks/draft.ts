import {instantOf} from '../../rules/calendar/dates';
import {entryOf} from '../../rules/calendar/dayIndex';
import {
  isEmptySheet,
  hasSameContent,
  noteFromDraft,
} from '../../rules/note/note';
import {limitPassedBySheet} from '../../rules/note/noteLimits';
import {startingChoices} from '../../rules/note/startingChoices';
import type {Note, SheetContent} from '../../types/note';
import {failureOf} from '../failure';
import {draftChanged, draftClosed} from '../slices/draft';
import {keepFailed} from '../slices/failedKeeps';
import {noticeShown, noticeWithdrawn} from '../slices/notice';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {readDiary, refreshDiary} from './diary';
import {saveOrTell, trySaving} from './saving';

const FOLD_SEEDS = 1_000_000;

/** Starts a draft, unless one is waiting. */
export const openDraft =
  (): Thunk =>
  (dispatch, getState, {device}) => {
    const {draft, diary} = getState();
    if (draft.noteId === null) {
      const {paperColor, fontId} = startingChoices(diary) ?? draft;
      dispatch(
        draftChanged({
          noteId: device.cryptography.randomUuid(),
          paperColor,
          fontId,
          foldSeed: Math.floor(Math.random() * FOLD_SEEDS),
          updatedAt: new Date().toISOString(),
        }),
      );
    }
  };

/** False when the edit is refused. */
export const editDraft =
  (edit: (sheet: SheetContent) => Partial<SheetContent>): Thunk<boolean> =>
  (dispatch, getState, {device}) => {
    const {draft, session, failedKeeps} = getState();
    if (draft.noteId === null || session.keeping) {
      return false;
    }
    const change = edit(draft);
    const limit = limitPassedBySheet({...draft, ...change});
    // A failed keep may have landed, and its id then belongs to that note.
    const noteId = failedKeeps.some(({id}) => id === draft.noteId)
      ? device.cryptography.randomUuid()
      : draft.noteId;
    dispatch(
      limit
        ? noticeShown({text: `limit.${limit}`})
        : draftChanged({
            ...change,
            noteId,
            updatedAt: new Date().toISOString(),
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

const storeDraftAsNote =
  (noteId: string): Thunk<Promise<Note>> =>
  async (dispatch, getState, {device, diary}) => {
    const note = noteFromDraft(getState().draft, noteId, device.readClock());
    const [twin] = await diary.notes([noteId]);
    if (twin && hasSameContent(twin, note)) {
      return twin;
    }
    if (twin) {
      note.id = device.cryptography.randomUuid();
      dispatch(draftChanged({noteId: note.id}));
    }
    // With the id stored first, a launch after a kill can tell whether the note made it.
    await dispatch(trySaving('draft'));
    try {
      await diary.add(note, getState().failedKeeps);
    } catch (error) {
      dispatch(keepFailed(entryOf(note)));
      // The jar shows it if it landed, but a failed read must not take the editor away.
      await dispatch(readDiary()).catch(() => undefined);
      throw error;
    }
    return note;
  };

export const keepDraft =
  (): Thunk<Promise<void>> => async (dispatch, getState) => {
    const {draft, session} = getState();
    if (draft.noteId === null || session.keeping || isEmptySheet(draft)) {
      return;
    }
    dispatch(sessionChanged({keeping: true}));
    try {
      await dispatch(
        refreshDiary(await dispatch(storeDraftAsNote(draft.noteId))),
      );
      dispatch(noticeWithdrawn('editor.keepFailed'));
      dispatch(draftClosed());
      dispatch(trySaving('draft'));
    } catch (error) {
      dispatch(
        noticeShown({text: 'editor.keepFailed', failure: failureOf(error)}),
      );
    }
    dispatch(sessionChanged({keeping: false}));
  };

/** After a kill between storing a note and closing its draft, only the note may stay. */
export const dropKeptDraft =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, {device, diary}) => {
    const {draft} = getState();
    if (draft.noteId === null) {
      return;
    }
    const [note] = await diary.notes([draft.noteId]);
    const wasKept = note
      ? hasSameContent(
          note,
          noteFromDraft(draft, note.id, device.readClock()),
        ) || instantOf(draft.updatedAt) <= instantOf(note.createdAt)
      : await diary.wasDeleted(draft.noteId);
    if (wasKept) {
      dispatch(draftClosed());
    } else if (note) {
      // Under the note's id, the draft would go when the note is deleted.
      dispatch(draftChanged({noteId: device.cryptography.randomUuid()}));
    }
  };
