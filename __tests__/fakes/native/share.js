const {basename} = require('node:path').posix;
const disk = require('./disk');

let outcomes = [];
let sheets = [];

async function open({url, urls = [url], failOnCancel = true}) {
  const outcome = await (outcomes.shift() ?? 'share');
  if (outcome === 'failure') {
    throw new Error('not_available');
  }
  const offered = {};
  for (const path of urls.map(disk.pathOf)) {
    if (!path.startsWith(disk.CACHE) || !disk.entries.get(path)) {
      throw new Error(`No file in the cache folder at ${path}`);
    }
    offered[basename(path)] = disk.entries.get(path).toString();
  }
  sheets.push(offered);
  if (outcome === 'share') {
    return {success: true, message: 'OK'};
  }
  if (failOnCancel) {
    throw new Error('User did not share');
  }
  return {dismissedAction: true, success: false, message: 'CANCELED'};
}

exports.library = {__esModule: true, default: {open}};

exports.fakeShare = {
  /** Queues 'share' (the default), 'cancel' or 'failure', or a promise of one. */
  answerNext(...results) {
    outcomes.push(...results);
  },
  /** Name to text, for the files of the latest share sheet. */
  files: () => sheets[sheets.length - 1] ?? {},
  timesOpened: () => sheets.length,
};

exports.reset = () => {
  outcomes = [];
  sheets = [];
};
