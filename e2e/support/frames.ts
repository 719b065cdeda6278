/** From the next load on, a test can hold the page's animation frames and give them out itself. */
export const allowHeldFrames = page =>
  page.addInitScript(`
    const request = requestAnimationFrame;
    window.requestAnimationFrame = callback =>
      window.held ? held.callbacks.push(callback) : request(callback);
  `);

export const holdFrames = page =>
  page.evaluate('window.held = {callbacks: [], time: performance.now()}');

/** Each is 16 ms by its timestamp, however long it takes. */
export const giveFrames = (page, count) =>
  page.evaluate(async frames => {
    for (let frame = 0; frame < frames; frame++) {
      await new Promise(resolve => setTimeout(resolve));
      window.held.time += 16;
      window.held.callbacks.splice(0).forEach(draw => draw(window.held.time));
    }
  }, count);
