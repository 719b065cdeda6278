import {boxOfWords, ringRound} from './support/annotations';
import {tap, type} from './support/app';
import {keptNote, resumeWith} from './support/editor';

const WORDS = {text: 'Rain and tea', fontId: 0};
const RING = ringRound(boxOfWords(WORDS, 'tea'));

beforeEach(() => resumeWith({...WORDS, drawing: [RING]}));

test('taking back every edit puts a ring back exactly, even after its word was deleted', async () => {
  await type(`Oh\n${WORDS.text}`);
  await tap('font-3');
  await type('Oh');
  await tap('font-0');
  await type(WORDS.text);
  expect((await keptNote()).drawing).toEqual([RING]);
});

test('on entering Text again, a ring belongs to the word that it then holds', async () => {
  await type('Rain and fun');
  await tap('mode-draw', 'mode-text');
  await type('Oh\nRain and fun');
  const note = await keptNote();
  expect(note.drawing[0].points[18][1]).toBeCloseTo(
    boxOfWords(note, 'fun').top,
  );
});
