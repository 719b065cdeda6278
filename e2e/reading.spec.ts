import {makeNote} from '../__tests__/support/diaries';
import {
  dragOver,
  exportNotes,
  importNotes,
  openApp,
  tap,
} from './support/actions';
import {expect, test} from './support/test';

test('through swipes and deletes, the note that goes is the one in view', async ({
  page,
}) => {
  const texts = [...'abcdef'];
  await page.clock.setSystemTime(new Date('2024-06-01T22:00:00'));
  await openApp(page);
  await importNotes(
    page,
    texts.map(id => makeNote({id, text: id})),
  );
  await tap(page, 'tab-calendar', 'open-day');
  const pager = page.getByTestId('note-pager');
  const expectInView = async (text, place) => {
    await expect(page.getByTestId('note-place')).toHaveText(place);
    await expect(pager.getByRole('img')).toHaveText(text);
    await expect(pager.getByRole('img')).toBeInViewport({ratio: 1});
  };
  for (const [step, text, place] of [
    ['swipe', 'b', '2 / 6'],
    ['delete', 'c', '2 / 5'],
    ['swipe', 'd', '3 / 5'],
    ['swipe', 'e', '4 / 5'],
    ['swipe', 'f', '5 / 5'],
    ['delete', 'e', '4 / 4'],
    ['back', 'd', '3 / 4'],
    ['delete', 'e', '3 / 3'],
  ]) {
    await {
      swipe: () =>
        dragOver(page, pager, [
          [0.9, 0.5],
          [0.1, 0.5],
        ]),
      delete: () => tap(page, 'delete-note', 'confirm'),
      back: () => tap(page, 'previous-note'),
    }[step]();
    await expectInView(text, place);
  }
  await tap(page, 'back');
  expect((await exportNotes(page)).map(note => note.text)).toEqual([...'ace']);
});
