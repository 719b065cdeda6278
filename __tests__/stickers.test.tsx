import {screen} from '@testing-library/react-native';
import {STICKER_SIZE} from '../src/rules/note/sticker';
import {wordBoxes} from '../src/rules/note/wordBoxes';
import {touchesOn} from './fakes/touches';
import {tap, type, wait} from './support/app';
import {keptNote, openEditor, resumeWith, sheetSide} from './support/editor';

test.each(['before', 'after'])(
  'stickers picked %s five lines of words lie below them, with air between',
  async order => {
    const pick = () =>
      tap(
        'mode-sticker',
        'sticker-cat',
        'sticker-dog',
        'sticker-sun',
        'mode-text',
      );
    await openEditor();
    order === 'before' && (await pick());
    await type(Array(5).fill('Warm tea and rain').join('\n'));
    order === 'after' && (await pick());
    const note = await keptNote();
    expect(
      Math.min(...note.stickers.map(({y}) => y)) - STICKER_SIZE / 2,
    ).toBeGreaterThan(wordBoxes(note).at(-1).bottom + 0.03);
  },
);

test('after a delete, the next sticker takes a free spot', async () => {
  await openEditor('mode-sticker', 'sticker-cat', 'sticker-dog');
  await tap('placed-0', 'placed-delete', 'sticker-sun');
  const [dog, sun] = (await keptNote()).stickers;
  expect(
    Math.max(Math.abs(dog.x - sun.x), Math.abs(dog.y - sun.y)),
  ).toBeGreaterThan(STICKER_SIZE);
});

test('a large sticker is dragged by a corner of its box', async () => {
  await resumeWith({
    stickers: [{stickerId: 'cat', x: 0.5, y: 0.5, scale: 2, rotation: 0}],
  });
  await tap('mode-sticker');
  const finger = touchesOn('stickers', sheetSide()).land([0.3, 0.3]);
  finger.move([0.4, 0.3]);
  finger.lift();
  await wait();
  expect(screen.getByTestId('placed-0')).toBeChecked();
  expect((await keptNote()).stickers).toMatchObject([{x: 0.6, y: 0.5}]);
});

test('a sticker stays where it was dropped, and its place passes to no other', async () => {
  await openEditor('mode-sticker', 'sticker-cat', 'placed-up', 'placed-0');
  const drawnAt = () =>
    screen
      .getByTestId('sheet')
      .find(
        ({type: name, props}) => name === 'skGroup' && props.transform?.value,
      ).props.transform.value[1].translateY;
  expect(drawnAt()).toBe(0.45);
  await tap('placed-delete', 'sticker-dog');
  expect(drawnAt()).toBe(0.5);
  await tap('placed-up', 'mode-text');
  await type('Warm tea and more rain\n'.repeat(4));
  await tap('mode-sticker');
  expect(drawnAt()).toBe((await keptNote()).stickers[0].y);
});
