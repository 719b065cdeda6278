import fc from 'fast-check';
import {changeSticker, stickerAt} from './sticker';
import {LONG_PRESS, createStickerTouches} from './stickerTouches';

const CAT = {stickerId: 'cat', x: 0.3, y: 0.6, scale: 1, rotation: 0};
const anySide = fc.constantFrom(155, 265, 488);
const within = reach =>
  fc.array(
    fc.tuple(
      ...Array(2).fill(
        fc.double({min: -0.7 * reach, max: 0.7 * reach, noNaN: true}),
      ),
    ),
  );

/** A sheet with the selected cat. Places are in sheet sides, and slips from them in points. */
function sheetOf(side) {
  const touches = createStickerTouches();
  const state = {cat: CAT, isDim: false};
  let [now, landing] = [0, null];
  const sheet = {
    side,
    latestSelected: () => 0,
    stickerAt: (x, y) => stickerAt([state.cat], x, y),
    select: () => {},
    hold: change => (state.cat = changeSticker(state.cat, change)),
    release: () => {},
    dim: isDim => (state.isDim = isDim),
    remove: () => (state.cat = null),
  };
  function touch(phase, id, [x, y], [slipX, slipY] = [0, 0]) {
    const event = {
      phase,
      id,
      x: x * side + slipX,
      y: y * side + slipY,
      at: now,
    };
    landing = phase === 'land' ? event : landing;
    touches.follow(event, sheet);
  }
  function pause(milliseconds) {
    if ((now += milliseconds) - landing.at >= LONG_PRESS) {
      touches.checkLongPress(landing, sheet);
    }
  }
  return {state, touch, pause};
}

const catAt = (x, y, more) => ({
  ...CAT,
  x: expect.closeTo(x, 1.7),
  y: expect.closeTo(y, 1.7),
  ...more,
});

test('a press that trembles and pauses, then drags, moves the sticker', () => {
  fc.assert(
    fc.property(
      anySide,
      within(3),
      fc.nat(2000),
      (side, trembles, milliseconds) => {
        const {state, touch, pause} = sheetOf(side);
        touch('land', 0, [0.3, 0.6]);
        trembles.forEach(slip => touch('move', 0, [0.3, 0.6], slip));
        pause(milliseconds);
        expect(state.isDim).toBe(milliseconds >= LONG_PRESS);
        touch('move', 0, [0.7, 0.3]);
        touch('lift', 0, [0.7, 0.3]);
        expect(state).toEqual({cat: catAt(0.7, 0.3), isDim: false});
      },
    ),
  );
});

test('a long press deletes on lifting, unless it has moved on, been joined or been cancelled', () => {
  const endings = {
    lifts: () => {},
    'moves on': touch => touch('move', 0, [0.3, 0.6], [7, 0]),
    'is joined': touch =>
      ['land', 'lift'].forEach(phase => touch(phase, 1, [0.9, 0.9])),
    'is cancelled': touch => touch('cancel', 0, [0.3, 0.6]),
  };
  fc.assert(
    fc.property(
      anySide,
      within(6),
      fc.constantFrom(...Object.keys(endings)),
      (side, drifts, ending) => {
        const {state, touch, pause} = sheetOf(side);
        touch('land', 0, [0.3, 0.6]);
        pause(700);
        drifts.forEach(slip => touch('move', 0, [0.3, 0.6], slip));
        expect(state).toEqual({cat: CAT, isDim: true});
        endings[ending](touch);
        touch('lift', 0, [0.3, 0.6]);
        expect([state.cat === null, state.isDim]).toEqual([
          ending === 'lifts',
          false,
        ]);
      },
    ),
  );
});

test('beside a hand that has settled on bare paper, a drag only moves', () => {
  fc.assert(
    fc.property(
      anySide,
      within(10),
      within(40),
      fc.integer({min: 300, max: 5000}),
      (side, settling, drifting, rest) => {
        const {state, touch, pause} = sheetOf(side);
        touch('land', 0, [0.9, 0.9]);
        settling.forEach(slip => touch('move', 0, [0.9, 0.9], slip));
        pause(rest);
        touch('land', 1, [0.3, 0.6]);
        drifting.forEach(slip => touch('move', 0, [0.9, 0.9], slip));
        touch('move', 1, [0.5, 0.2]);
        expect(state.cat).toEqual(catAt(0.5, 0.2));
      },
    ),
  );
});

test('two fingers that land together size and turn it by as much as they do', () => {
  fc.assert(
    fc.property(
      anySide,
      fc.nat(299),
      fc.integer({min: -170, max: 170}),
      (side, gap, degrees) => {
        const {state, touch, pause} = sheetOf(side);
        touch('land', 0, [0.6, 0.3]);
        pause(gap);
        touch('land', 1, [0.8, 0.3]);
        for (let step = 1; step <= 20; step++) {
          const [reach, angle] = [
            0.1 + 0.004 * step,
            (step * degrees * Math.PI) / 3600,
          ];
          [-1, 1].forEach((way, id) =>
            touch('move', id, [
              0.7 + way * reach * Math.cos(angle),
              0.3 + way * reach * Math.sin(angle),
            ]),
          );
        }
        expect(state.cat).toEqual(
          catAt(0.3, 0.6, {
            scale: expect.closeTo(1.8, 1),
            rotation: expect.closeTo(degrees, 1),
          }),
        );
      },
    ),
  );
});
