import {resolve} from 'node:path';
import {runnerImport} from 'vite';
import type {Plugin} from 'vite';
import type {general} from '../src/i18n/texts/general';

type Words = Record<string, {title: string; retry: string}>;

/** It is written into the page as source text, so it can use nothing from outside itself. */
function offerRetry(words: Words): void {
  const onError = (): void => {
    const root = document.getElementById('root');
    if (root?.childElementCount === 0) {
      const {title, retry} = words[navigator.language.slice(0, 2)] ?? words.en;
      root.innerHTML = `<div role="alert" style="margin: auto; padding: 16px; text-align: center; font-family: system-ui">
        <h3>${title}</h3>
        <button data-testid="retry" onclick="location.reload()" style="min-height: 44px; padding: 0 16px; font: inherit">${retry}</button>
      </div>`;
    }
  };
  window.addEventListener('error', onError, {capture: true});
}

/** Puts Retry on the page when the app's script fails to arrive or to start. */
export const lastResort = (): Plugin => ({
  name: 'last-resort',
  async transformIndexHtml() {
    const {module} = await runnerImport<{general: typeof general}>(
      resolve(import.meta.dirname, '../src/i18n/texts/general.ts'),
    );
    const words: Words = Object.fromEntries(
      Object.entries(module.general).map(([language, texts]) => [
        language.slice(0, 2),
        {title: texts['launch.failed'], retry: texts.retry},
      ]),
    );
    const children = `(${offerRetry})(${JSON.stringify(words)});`;
    return [{tag: 'script', injectTo: 'head', children}];
  },
});
