// ESLint on the uncommitted files alone, which takes seconds where the whole project takes half a minute.
import {execFileSync} from 'node:child_process';
import {ESLint} from 'eslint';

const git = command =>
  execFileSync('git', command.split(' '), {encoding: 'utf8'}).split('\n');
const changed = [
  ...git('diff --name-only --diff-filter=d HEAD'),
  ...git('ls-files --others --exclude-standard'),
].filter(file => /\.(m?js|m?ts|tsx)$/.test(file));

const eslint = new ESLint();
const results = changed.length > 0 ? await eslint.lintFiles(changed) : [];
console.log((await eslint.loadFormatter()).format(results));
process.exitCode = Number(results.some(({messages}) => messages.length > 0));
