import * as sprites from '../screens/jar/noteSprites';
import * as foldMotion from './jar/foldMotion';
import * as foldShapes from './jar/foldShapes';
import * as pile from './jar/pile';
import * as stroke from './note/stroke';

const plainFunctionsIn = worklet =>
  worklet.__workletHash
    ? Object.values(worklet.__closure ?? [])
        .filter(value => typeof value === 'function')
        .flatMap(plainFunctionsIn)
    : [worklet.name];

// Jest and the browser have one thread, so only a phone would crash on a missing 'worklet'.
test.each([
  ...[
    'isResting',
    'stepPile',
    'dropNote',
    'tiltPile',
    'rattlePile',
    'poseOf',
  ].map(name => [name, pile]),
  ['foldFrame', foldMotion],
  ['lidOpening', foldMotion],
  ['polygonPath', foldShapes],
  ['extendLine', stroke],
  ['smoothPath', stroke],
  ['spriteBox', sprites],
  ['spritePlacement', sprites],
])('%s and all that it calls can run on the UI thread', (name, module) => {
  expect(plainFunctionsIn(module[name])).toEqual([]);
});
