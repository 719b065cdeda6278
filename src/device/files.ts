import {
  CachesDirectoryPath,
  appendFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from 'react-native-fs';
import {bufferToString, stringToBuffer} from 'react-native-quick-crypto';
import Share from 'react-native-share';
import type {Files} from '../types/files';
import {deletePickedCopies, pickFile} from './pickedFile';

// On Android, react-native-share can offer files from the cache folder only.
const OUTGOING = `${CachesDirectoryPath}/outgoing`;
const PIECE_BYTES = 1024 * 1024;

export const files: Files = {
  pick: pickFile,

  async append(name, text) {
    await mkdir(OUTGOING);
    // These conversions are native; the UTF-8 mode of fs is slow JavaScript.
    const bytes = stringToBuffer(text, 'utf8');
    let start = 0;
    do {
      const piece = bufferToString(bytes, 'base64', start, start + PIECE_BYTES);
      await appendFile(`${OUTGOING}/${name}`, piece, 'base64');
      start += PIECE_BYTES;
    } while (start < bytes.byteLength);
  },

  rename: (name, newName) =>
    moveFile(`${OUTGOING}/${name}`, `${OUTGOING}/${newName}`),

  async share(names) {
    const urls = names.map(name => encodeURI(`file://${OUTGOING}/${name}`));
    await Share.open({
      // On Android `urls` lists only the apps that accept several files.
      ...(urls.length === 1 ? {url: urls[0]} : {urls}),
      type: 'application/json',
      failOnCancel: false,
    });
  },

  async clear() {
    if (await exists(OUTGOING)) {
      await unlink(OUTGOING);
    }
    await deletePickedCopies();
  },
};
