const {Buffer} = require('node:buffer');
const {randomUUID} = require('node:crypto');
const {Platform} = require('react-native');
const disk = require('./disk');

const INBOX = `${disk.TEMPORARY}/app.jardiary-Inbox`;
const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
};

let choices = [];
let copies = 0;
/** Android's content URIs, which belong to other apps. */
const provided = new Map();

async function pick() {
  const choice = await (choices.shift() ?? errorCodes.OPERATION_CANCELED);
  if (typeof choice === 'string') {
    throw Object.assign(new Error(choice), {code: choice});
  }
  const {bytes, name, size} = choice;
  if (Platform.OS === 'android') {
    const uri = `content://downloads/${provided.size}`;
    provided.set(uri, bytes);
    return [{uri, name, size}];
  }
  disk.makeFolder(INBOX);
  disk.entries.set(`${INBOX}/${name}`, bytes);
  return [{uri: disk.uriOf(`${INBOX}/${name}`), name, size}];
}

function copy(uri, path) {
  if (Platform.OS === 'android') {
    disk.append(path, provided.get(uri));
    if (provided.get(uri).length === 0) {
      throw new Error('No data was copied to the destination file');
    }
    return;
  }
  // iOS moves the file, so it can be done only once.
  const source = disk.pathOf(uri);
  if (!disk.entries.has(source)) {
    throw new Error('The file couldn’t be moved because it doesn’t exist.');
  }
  disk.entries.set(path, disk.entries.get(source));
  disk.remove(source);
}

async function keepLocalCopy({files}) {
  const folder = `${disk.CACHE}/${randomUUID()}`;
  disk.makeFolder(folder);
  copies += 1;
  return files.map(({uri, fileName}) => {
    const path = `${folder}/${fileName}`;
    try {
      copy(uri, path);
      return {status: 'success', sourceUri: uri, localUri: disk.uriOf(path)};
    } catch (error) {
      return {status: 'error', sourceUri: uri, copyError: error.message};
    }
  });
}

exports.library = {
  errorCodes,
  isErrorWithCode: error =>
    typeof error === 'object' && error !== null && 'code' in error,
  pick,
  keepLocalCopy,
};

exports.fakePicker = {
  /**
   * Queues a file of text or bytes; with nothing queued the picker is closed.
   * `size` is what the picker reports, and may be null. `after` is a promise
   * that holds the picker open.
   */
  pickNext(content, {name = '일기 100%.json', size, after} = {}) {
    const bytes = Buffer.from(content);
    const choice = {
      bytes,
      name,
      size: size === undefined ? bytes.length : size,
    };
    choices.push(Promise.resolve(after).then(() => choice));
  },
  cancelNext() {
    choices.push(errorCodes.OPERATION_CANCELED);
  },
  failNext() {
    choices.push(errorCodes.UNABLE_TO_OPEN_FILE_TYPE);
  },
  copiesMade: () => copies,
};

exports.reset = () => {
  choices = [];
  copies = 0;
  provided.clear();
};
