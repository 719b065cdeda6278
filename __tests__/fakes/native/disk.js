// The one disk that the fakes of fs, share and the picker have in common.
const {Buffer} = require('node:buffer');
const {dirname} = require('node:path').posix;

// The space shows up any path that is left percent-encoded.
const CACHE = '/phone/App Data/Caches';
const TEMPORARY = '/phone/App Data/tmp';

/** Path to a Buffer, or to null for a folder. */
const entries = new Map();
let freeBytes = Infinity;

function makeFolder(path) {
  for (let folder = path; folder !== '/'; folder = dirname(folder)) {
    entries.set(folder, null);
  }
}

function append(path, bytes) {
  if (!entries.has(dirname(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  // A write that runs out of room leaves its first part behind.
  const written = bytes.subarray(0, Math.min(bytes.length, freeBytes));
  freeBytes -= written.length;
  entries.set(path, Buffer.concat([entries.get(path) ?? Buffer.of(), written]));
  if (written.length < bytes.length) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
}

function remove(path) {
  for (const entry of entries.keys()) {
    if (entry === path || entry.startsWith(`${path}/`)) {
      entries.delete(entry);
    }
  }
}

function reset() {
  entries.clear();
  makeFolder(CACHE);
  makeFolder(TEMPORARY);
  freeBytes = Infinity;
}

reset();

module.exports = {
  CACHE,
  TEMPORARY,
  entries,
  makeFolder,
  append,
  remove,
  reset,
  uriOf: path => encodeURI(`file://${path}`),
  pathOf: uri => decodeURI(uri).replace(/^file:\/\//, ''),
  fakeDisk: {
    /** The disk is full once `bytes` more have been written. */
    fill(bytes = 0) {
      freeBytes = bytes;
    },
    free() {
      freeBytes = Infinity;
    },
    files: () => [...entries.keys()].filter(path => entries.get(path)),
  },
};
