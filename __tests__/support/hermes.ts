// Runs a module of ours on a real Hermes VM, which is older than the phone's and has no Intl.
import {transformSync} from '@babel/core';
import {buildSync} from 'esbuild';
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';

const BINARIES = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
}[`${process.platform} ${process.arch}`];

export const hasHermes = BINARIES !== undefined;

const binary = name =>
  join(
    dirname(require.resolve('hermes-engine-cli/package.json')),
    BINARIES,
    name,
  );

/** What a phone has and this VM lacks. Its only clock counts whole milliseconds. */
const PHONE_GLOBALS = `
  globalThis.console = {log: print};
  globalThis.performance = {now: Date.now};
  Object.defineProperty(Array.prototype, 'at', {
    value(index) { return this[index < 0 ? this.length + index : index]; },
  });
`;

function phoneScript(path, input) {
  const {outputFiles} = buildSync({
    stdin: {
      contents: `
        import {main} from ${JSON.stringify(path)};
        main(${JSON.stringify(input)}).then(
          result => print(JSON.stringify({result})),
          error => print(JSON.stringify({error: error.stack})),
        );`,
      resolveDir: __dirname,
    },
    banner: {js: PHONE_GLOBALS},
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
    mainFields: ['react-native', 'browser', 'main'],
    define: {'process.env.NODE_ENV': '"production"'},
  });
  return transformSync(outputFiles[0].text, {
    filename: 'program.js',
    configFile: false,
    compact: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        {enableBabelRuntime: false, dev: false},
      ],
    ],
  }).code;
}

/** Awaits the module's `main(input)`. Gives its result, the lines that it logged, and the process's peak size. */
export function runOnHermes(path, input = null, flags = []) {
  const folder = mkdtempSync(join(tmpdir(), 'diary-hermes-'));
  try {
    const [script, bytecode] = ['js', 'hbc'].map(kind =>
      join(folder, `program.${kind}`),
    );
    writeFileSync(script, phoneScript(path, input));
    execFileSync(binary('hermesc'), [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      script,
    ]);
    const {stdout, stderr, status} = spawnSync(
      binary('hermes'),
      ['-gc-print-stats', ...flags, bytecode],
      {encoding: 'utf8', maxBuffer: Infinity},
    );
    if (status !== 0) {
      throw new Error(`Hermes stopped: ${stderr.split('Process stats:')[0]}`);
    }
    const logged = stdout.trimEnd().split(/\r?\n/);
    const {result, error} = JSON.parse(logged.pop());
    if (error) {
      throw new Error(`On Hermes: ${error}`);
    }
    return {
      result,
      logged,
      peakBytes: Number(/"Peak RSS": (\d+)/.exec(stderr)?.[1]),
    };
  } finally {
    rmSync(folder, {recursive: true});
  }
}
