/** How the browser has laid out a kept sheet's words. Lengths are in sheet sides. */
export const layoutOf = sheet =>
  sheet.evaluate(face => {
    const paper = face.getBoundingClientRect();
    const layer = face.querySelector('[data-testid=text-layer]');
    const blocks = [...layer.querySelectorAll('[dir]')];
    const size =
      (parseFloat(getComputedStyle(blocks[0]).fontSize) *
        new DOMMatrix(getComputedStyle(layer).transform).a) /
      face.offsetWidth;
    const across = x => (x - paper.left) / paper.width;

    const lines = [];
    const range = document.createRange();
    for (const {firstChild: words} of blocks) {
      for (const {segment, index} of new Intl.Segmenter().segment(words.data)) {
        range.setStart(words, index);
        range.setEnd(words, index + segment.length);
        const rect = [...range.getClientRects()].at(-1);
        const middle = ((rect.top + rect.bottom) / 2 - paper.top) / paper.width;
        if (!lines.length || middle > lines.at(-1).middle + size / 2) {
          lines.push({text: '', middle, left: Infinity, right: -Infinity});
        }
        const line = lines.at(-1);
        line.text += segment;
        if (segment.trim()) {
          line.left = Math.min(line.left, across(rect.left));
          line.right = Math.max(line.right, across(rect.right));
        }
      }
    }
    return {size, lines};
  });

/** Calls `visit` with each of a day's notes in turn, in the open Day viewer. */
export async function readThrough(page, notes, visit) {
  const viewer = page.getByTestId('day-viewer');
  for (const [place, note] of notes.entries()) {
    if (place > 0) {
      await page.getByTestId('next-note').click();
    }
    await viewer.getByText(`${place + 1} / ${notes.length}`).waitFor();
    await visit(sheetWith(viewer, note.text), note);
  }
}

export const sheetWith = (within, text) =>
  within.getByTestId('sheet').and(within.page().getByLabel(`. ${text.trim()}`));
