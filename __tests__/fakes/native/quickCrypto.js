const {Buffer} = require('node:buffer');
const {pbkdf2Sync, randomUUID} = require('node:crypto');

let failing = false;

exports.library = {
  randomUUID,
  pbkdf2(password, salt, iterations, length, digest, callback) {
    // Bad arguments throw at once; only native failures reach the callback.
    if (!Number.isInteger(iterations) || iterations < 1) {
      throw new TypeError('Bad iterations');
    }
    Promise.resolve().then(() =>
      failing
        ? callback(new Error('PBKDF2 failed'))
        : callback(
            null,
            pbkdf2Sync(password, salt, iterations, length, digest),
          ),
    );
  },
  stringToBuffer: (text, encoding) =>
    new Uint8Array(Buffer.from(text, encoding)).buffer,
  bufferToString: (buffer, encoding, start, end) =>
    Buffer.from(buffer).toString(encoding, start, end),
};

exports.fakeCrypto = {
  failHashing() {
    failing = true;
  },
};

exports.reset = () => {
  failing = false;
};
