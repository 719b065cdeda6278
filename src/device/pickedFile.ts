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

const COPY_NAME = 'picked';
// The picker puts each copy in a cache folder of its own, named by a UUID.
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
// iOS hands over a copy of its own, in tmp/<bundle id>-Inbox.
const INBOX_FOLDER = /-Inbox$/;

interface Copy {
  path: string;
  size: number;
}

export async function pickFile(): Promise<PickedFile | null> {
  const choice = await chooseFile();
  if (!choice) {
    return null;
  }

  let copy: Copy | undefined;
  const copyOnce = async () => (copy ??= await copyToCache(choice.uri));
  const size = choice.size ?? (await copyOnce()).size;

  return {
    size,
    async read(start, length) {
      // Android refuses to copy an empty file, and to read at a file's end.
      const source = size > 0 ? await copyOnce() : null;
      if (!source || start >= source.size) {
        return new Uint8Array();
      }
      const base64 = await read(source.path, length, start, 'base64');
      return new Uint8Array(stringToBuffer(base64, 'base64'));
    },
    async release() {
      // Whatever can't be deleted now goes with the next `deletePickedCopies`.
      if (copy) {
        const {path} = copy;
        await unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {});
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

async function copyToCache(uri: string): Promise<Copy> {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(result.copyError);
  }
  const path = pathOf(result.localUri);
  return {path, size: (await stat(path)).size};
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
