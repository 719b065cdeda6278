import {instantOf} from '../../rules/calendar/dates';
import {isEmptySheet, noteFromDraft, showsSheet} from '../../rules/note/note';
import {UnconfirmedWriteError} from '../../services/storage/confirmedWrite';
import {requireReadable} from '../../services/storage/noteStatus';
import type {Note} from '../../types/note';
import {draftChanged, draftClosed} from '../slices/draft';
import {sessionChanged} from '../slices/session';
import type {Thunk} from '../types';
import {syncIndex, syncIndexOrShut} from './noteIndex';
import {trySaving} from './saving';
import {tellFailure, withdrawFailure} from './writeFailures';

/** What an unconfirmed Keep of this very draft has left, if anything. */
const earlierKeep =
  (): Thunk<Promise<Note | undefined>> =>
  async (_dispatch, getState, {noteStorage}) => {
    const {draft, session} = getState();
    try {
      return session.unconfirmed?.noteId === draft.noteId
        ? requireReadable((await noteStorage.notes([draft.noteId!]))[0])
        : undefined;
    } catch (error) {
      throw new UnconfirmedWriteError(error);
    }
  };

const storeDraftAsNote =
  (): Thunk<Promise<Note>> =>
  async (dispatch, getState, {device, noteStorage}) => {
    const {draft} = getState();
    const note = noteFromDraft(draft, draft.noteId!, device.readClock());
    // With the id stored first, a launch after a kill can tell whether the note made it.
    await dispatch(trySaving('draft'));
    const stored =
      (await dispatch(earlierKeep())) ??
      requireReadable(await noteStorage.add(note));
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
      if (error instanceof UnconfirmedWriteError) {
        dispatch(sessionChanged({unconfirmed: getState().draft}));
        // The jar shows it if it landed, but a failed read must not take the editor away.
        await dispatch(syncIndex()).catch(() => undefined);
      }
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
    const [read] = await noteStorage.notes([draft.noteId]);
    const wasKept =
      read.status === 'whole'
        ? showsSheet(read.note, draft) ||
          instantOf(draft.updatedAt) <= instantOf(read.note.createdAt)
        : read.status === 'deleted';
    if (wasKept) {
      dispatch(draftClosed());
    } else if (read.status === 'unreadable') {
      dispatch(sessionChanged({unconfirmed: draft}));
    }
  };
