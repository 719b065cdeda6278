/** From the next load on, `window.counts` has the React commits and the animation frames asked for. */
export const countWork = page =>
  page.addInitScript(`
    window.counts = {commits: 0, frames: 0};
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => counts.commits++};
    const request = requestAnimationFrame;
    window.requestAnimationFrame = callback => (counts.frames++, request(callback));
  `);

export async function workDuring(page, action) {
  await page.evaluate('counts.commits = counts.frames = 0');
  await action();
  return page.evaluate('counts');
}
