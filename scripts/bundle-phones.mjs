// Makes the release bundle of each phone and compiles it with Hermes, as a native build would.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, join} from 'node:path';

const folderOf = name =>
  dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  folderOf('hermes-compiler'),
  'hermesc',
  HERMESC[process.platform],
);
const cli = join(folderOf('react-native'), 'cli.js');
const run = (command, ...options) =>
  execFileSync(command, options, {stdio: ['ignore', 'ignore', 'inherit']});

mkdirSync('build', {recursive: true});
for (const platform of ['android', 'ios']) {
  const [bundle, bytecode] = ['jsbundle', 'hbc'].map(
    ending => `build/${platform}.${ending}`,
  );
  run(
    process.execPath,
    cli,
    'bundle',
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
    '--sourcemap-output',
    `build/${platform}.map`,
    '--bundle-output',
    bundle,
  );
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(
      `${bundle}: not compiled, as Hermes ships no compiler for Linux on ${process.arch}`,
    );
    continue;
  }
  run(hermesc, '-emit-binary', '-O', '-w', '-out', bytecode, bundle);
  console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB`);
}
