// Runs on the Hermes VM: writes, keeps, exports, and imports into another diary.
import {utf8fromString} from '@exodus/bytes/utf8.js';
import {noteFromDraft} from '../../src/rules/note/note';
import {capText, countCharacters} from '../../src/rules/note/text';
import {readBackup} from '../../src/services/backupReader';
import {writeBackup} from '../../src/services/backupWriter';
import {createMemoryStore} from '../fakes/memoryStore';
import {fileOf} from '../support/files';
import {diaryOn, idsIn, ignore, notesIn} from '../support/storage';

/** Small enough to cut characters and escapes. */
const PIECE_BYTES = 7;

export async function main({drafts, moments, strangeFiles}) {
  const diary = diaryOn(createMemoryStore());
  for (const [i, draft] of drafts.entries()) {
    const text = capText(draft.text);
    await diary.add(noteFromDraft({...draft, text}, `note-${i}`, moments[i]));
  }

  let file = '';
  const files = {
    clear: ignore,
    rename: ignore,
    append: (_, text) => (file += text),
  };
  const {names} = await writeBackup(
    diary,
    await idsIn(diary),
    files,
    moments[0],
    ignore,
  );

  const read = bytes => readBackup(fileOf(bytes, PIECE_BYTES), ignore);
  const backup = await read(utf8fromString(file));
  const newPhone = diaryOn(createMemoryStore());
  await newPhone.replace(backup.notes, backup.damagedIds, ignore);
  const notes = await notesIn(newPhone);
  return {
    names,
    file,
    notes,
    characters: notes.map(note => countCharacters(note.text)),
    order: await idsIn(newPhone),
    verdicts: await Promise.all(
      strangeFiles.map(async bytes => {
        const contents = await read(Uint8Array.from(bytes));
        return contents.notes ?? contents;
      }),
    ),
  };
}
