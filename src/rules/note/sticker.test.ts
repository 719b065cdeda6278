import fc from 'fast-check';
import * as v from 'valibot';
import {stickersSchema} from './schemas';
import {changeSticker, newSticker} from './sticker';

test('whatever is done to a sticker, it stays valid and on the sheet', () => {
  const amount = fc.double({min: -1e4, max: 1e4, noNaN: true});
  const change = fc.record({
    moveX: amount,
    moveY: amount,
    scaleBy: amount,
    turnBy: amount,
  });
  fc.assert(
    fc.property(fc.nat(49), fc.array(change), (placed, changes) => {
      const sticker = changes.reduce(changeSticker, newSticker('cat', placed));
      expect(v.is(stickersSchema, [sticker])).toBe(true);
      expect(
        Math.max(Math.abs(sticker.x - 0.5), Math.abs(sticker.y - 0.5)),
      ).toBeLessThan(0.46);
    }),
  );
});
