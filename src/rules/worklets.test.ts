import * as stickerArt from '../components/sheet/stickerArt';
import * as jarView from '../screens/jar/jarView';
import * as sprites from '../screens/jar/noteSprites';
import * as foldMotion from './jar/foldMotion';
import * as foldShapes from './jar/foldShapes';
import * as lid from './jar/lid';
import * as pile from './jar/pile';
import * as restock from './jar/restock';
import * as penTouches from './note/penTouches';
import * as sticker from './note/sticker';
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
    'advancePile',
    'dropNote',
    'tiltPile',
    'rattlePile',
    'posesOf',
  ].map(name => [name, pile]),
  ['foldFrame', foldMotion],
  ['firstCrease', foldMotion],
  ['lidPose', lid],
  ['restock', restock],
  ['jarTransform', jarView],
  ['polygonPath', foldShapes],
  ['followPen', penTouches],
  ['linesOf', penTouches],
  ['reachOf', sticker],
  ['stickerTransform', stickerArt],
  ['extendLine', stroke],
  ['smoothPath', stroke],
  ['spritesOf', sprites],
])('%s and all that it calls can run on the UI thread', (name, module) => {
  expect(plainFunctionsIn(module[name])).toEqual([]);
});
