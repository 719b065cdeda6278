import fc from 'fast-check';
import * as v from 'valibot';
import {stickersSchema} from './schemas';
import {changeSticker, reachOf, stickerAt} from './sticker';

const CAT = {stickerId: 'cat', x: 0.5, y: 0.6, scale: 1, rotation: 0};

test('whatever is done to a sticker, it stays valid and on the sheet', () => {
  const amount = fc.double({min: -1e4, max: 1e4, noNaN: true});
  const change = fc.record({
    moveX: amount,
    moveY: amount,
    scaleBy: amount,
    turnBy: amount,
  });
  fc.assert(
    fc.property(fc.array(change), changes => {
      const sticker = changes.reduce(changeSticker, CAT);
      expect(v.is(stickersSchema, [sticker])).toBe(true);
      expect(
        Math.max(Math.abs(sticker.x - 0.5), Math.abs(sticker.y - 0.5)),
      ).toBeLessThan(0.46);
    }),
  );
});

test('a sticker takes a touch anywhere in its box, and the topmost wins', () => {
  const large = {...CAT, scale: 2};
  const inside = reachOf(large) - 0.001;
  expect(stickerAt([large], 0.5 - inside, 0.6 + inside)).toBe(0);
  expect(stickerAt([large], 0.5 - inside - 0.002, 0.6)).toBe(-1);
  expect(stickerAt([large, CAT], 0.5, 0.6)).toBe(1);
});
