/** From the next load on, the app is told that text is at 200%, and its labels are doubled as a phone would. */
export async function simulateLargeText(page) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll('fontScale:1', 'fontScale:2'),
    });
  });
  await page.addInitScript(`
    const doubled = new WeakSet();
    new MutationObserver(() => {
      for (const text of document.querySelectorAll('[dir=auto]')) {
        const {fontSize, fontFamily, lineHeight} = getComputedStyle(text);
        if (!doubled.has(text) && !text.closest('[data-testid=sheet]') && !fontFamily.includes('Material')) {
          doubled.add(text);
          // The grid's own texts stop at 150 or 160%.
          const scale = text.closest('[data-testid=day-grid]') ? 1.5 : 2;
          text.style.setProperty('font-size', scale * parseFloat(fontSize) + 'px', 'important');
          text.style.lineHeight = scale * parseFloat(lineHeight) + 'px';
        }
      }
    }).observe(document, {subtree: true, childList: true});
  `);
}
