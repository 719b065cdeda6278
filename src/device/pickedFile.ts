import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  read,
  readDir,
  stat,
  unlink,
} from 'react-native-fs';
import {stringToBuffer} from 'react-native-quick-crypto';
import type {PickedFile} from '../types/files';

const PIECE_BYTES = 1024 * 1024;
const COPY_NAME = 'picked';
// The picker puts each copy in a cache folder of its own, named by a UUID.
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
// iOS hands over a copy of its own, in tmp/<bundle id>-Inbox.
const INBOX_FOLDER = /-Inbox$/;

export async function pickFile(): Promise<PickedFile | null> {
  const choice = await chooseFile();
  if (!choice) {
    return null;
  }

  let copy: string | undefined;
  const copyOnce = async () => (copy ??= await copyToCache(choice.uri));
  const size = choice.size ?? (await stat(await copyOnce())).size;

  return {
    size,
    // Android refuses to copy an empty file.
    read: async onProgress =>
      size === 0 ? new Uint8Array() : readBytes(await copyOnce(), onProgress),
    async release() {
      // Whatever can't be deleted now goes with the next `deletePickedCopies`.
      if (copy) {
        await unlink(copy.slice(0, copy.lastIndexOf('/'))).catch(() => {});
      } else if (Platform.OS === 'ios') {
        await unlink(pathOf(choice.uri)).catch(() => {});
      }
    },
  };
}

export async function deletePickedCopies(): Promise<void> {
  await deleteFolders(CachesDirectoryPath, COPY_FOLDER);
  await deleteFolders(TemporaryDirectoryPath, INBOX_FOLDER);
}

async function chooseFile() {
  try {
    // Never 'open': iOS would then move the user's own file, not a copy.
    const [choice] = await pick({mode: 'import'});
    return choice;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(result.copyError);
  }
  return pathOf(result.localUri);
}

async function readBytes(path: string, onProgress: (fraction: number) => void) {
  // The size that the picker gave is only another app's word.
  const {size} = await stat(path);
  const bytes = new Uint8Array(size);
  for (let filled = 0; filled < size; ) {
    const base64 = await read(path, PIECE_BYTES, filled, 'base64');
    if (!base64) {
      throw new Error('The file ended early');
    }
    const piece = new Uint8Array(stringToBuffer(base64, 'base64'));
    bytes.set(piece, filled);
    filled += piece.length;
    onProgress(filled / size);
  }
  return bytes;
}

async function deleteFolders(parent: string, name: RegExp) {
  for (const entry of await readDir(parent)) {
    if (name.test(entry.name)) {
      await unlink(entry.path);
    }
  }
}

function pathOf(fileUri: string) {
  return decodeURIComponent(fileUri.slice('file://'.length));
}
