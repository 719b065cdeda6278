import {outwaitGuard} from './actions';

/** Real touches on an element, each with a name. Places are shares of its width and height. */
export async function fingersOn(page, locator) {
  await outwaitGuard(page);
  const browser = await page.context().newCDPSession(page);
  const box = await locator.boundingBox();
  const [ids, down] = [[], new Map()];
  const send = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', {type, touchPoints});

  function put(type, places) {
    for (const [name, [x, y]] of Object.entries(places)) {
      const id = ids.includes(name) ? ids.indexOf(name) : ids.push(name) - 1;
      down.set(name, {id, x: box.x + x * box.width, y: box.y + y * box.height});
    }
    return send(type, [...down.values()]);
  }

  return {
    land: places => put('touchStart', places),
    move: places => put('touchMove', places),
    cancel() {
      down.clear();
      return send('touchCancel', []);
    },
    async lift(...names) {
      await send(
        'touchEnd',
        names.map(name => down.get(name)),
      );
      names.forEach(name => down.delete(name));
    },
  };
}
