const {Buffer} = require('node:buffer');
const {basename, dirname} = require('node:path').posix;
const {Platform} = require('react-native');
const disk = require('./disk');

// The library strips the scheme but decodes nothing.
const plain = path => path.replace(/^file:\/\//, '').replace(/\/$/, '');

function existing(path) {
  if (!disk.entries.has(plain(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return plain(path);
}

const sizeOf = path => disk.entries.get(path)?.length ?? 0;

exports.library = {
  CachesDirectoryPath: disk.CACHE,
  get TemporaryDirectoryPath() {
    return Platform.OS === 'ios' ? `${disk.TEMPORARY}/` : disk.CACHE;
  },
  exists: async path => disk.entries.has(plain(path)),
  mkdir: async path => disk.makeFolder(plain(path)),
  unlink: async path => disk.remove(existing(path)),
  async moveFile(path, newPath) {
    if (Platform.OS === 'ios' && disk.entries.has(plain(newPath))) {
      throw new Error('An item with the same name already exists.');
    }
    disk.entries.set(plain(newPath), disk.entries.get(existing(path)));
    disk.remove(plain(path));
  },
  stat: async path => ({path, size: sizeOf(existing(path))}),
  async readDir(path) {
    const folder = existing(path);
    return [...disk.entries.keys()]
      .filter(entry => dirname(entry) === folder)
      .map(entry => ({name: basename(entry), path: entry}));
  },
  appendFile: async (path, contents, encoding = 'utf8') =>
    disk.append(plain(path), Buffer.from(contents, encoding)),
  async read(path, length, position, encoding = 'utf8') {
    const bytes = disk.entries.get(existing(path));
    if (Platform.OS === 'android' && position >= bytes.length) {
      throw new Error('Read past the end of the file');
    }
    return bytes.toString(encoding, position, position + length);
  },
};
