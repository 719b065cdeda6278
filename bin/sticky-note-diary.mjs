#!/usr/bin/env node
// Serves the built browser app to this computer only.
import {createServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';

const HOST = '127.0.0.1';
// Fixed, since a browser keeps a separate diary for each port.
const PORT = 5184;

createServer(
  sirv(fileURLToPath(new URL('../dist', import.meta.url)), {
    dev: true,
    etag: true,
  }),
)
  .on('error', error => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. The diary may already be at http://${HOST}:${PORT}`
        : error.message,
    );
    process.exitCode = 1;
  })
  .listen(PORT, HOST, () =>
    console.log(`Sticky Note Diary is at http://${HOST}:${PORT}`),
  );
