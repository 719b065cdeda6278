import fc from 'fast-check';
import {followPen} from './penTouches';

const anySide = fc.constantFrom(155, 265, 488);
const within = reach =>
  fc
    .tuple(
      fc.double({min: 0, max: reach, noNaN: true}),
      fc.double({min: 0, max: 7, noNaN: true}),
    )
    .map(([far, angle]) => [far * Math.cos(angle), far * Math.sin(angle)]);

/** Plays [phase, id, [x, y], milliseconds later] in turn, and gives the marks that are left. */
function marksOf(side, touches) {
  const contacts = [];
  let at = 0;
  const marks = touches.map(([phase, id, [x, y], later = 16]) =>
    followPen(
      contacts,
      {phase, id, x, y, at: (at += later)},
      {side, points: 999},
    ),
  );
  expect(contacts).toEqual([]);
  return marks.flat();
}

const ring = radius =>
  Array.from({length: 25}, (_, i) => [
    50 + radius * Math.cos(i / 4),
    50 + radius * Math.sin(i / 4),
  ]);
const stroke = (id, [first, ...rest], pause) => [
  ['land', id, first],
  ...rest.map(place => ['move', id, place]),
  ['lift', id, rest.at(-1) ?? first, pause],
];

test('a hand that slides before, during and after a ring changes nothing, on any sheet', () => {
  fc.assert(
    fc.property(
      anySide,
      fc.array(within(23)),
      fc.array(within(23)),
      fc.nat(3000),
      fc.integer({min: 7, max: 40}),
      (side, settling, drifting, pause, radius) => {
        const palm = places =>
          places.map(([x, y]) => ['move', 0, [130 + x, 130 + y]]);
        const [landing, ...rest] = stroke(1, ring(radius));
        expect(
          marksOf(side, [
            ['land', 0, [130, 130]],
            ...palm(settling),
            [...landing, pause],
            ...rest.slice(0, 15),
            ...palm(drifting),
            ...rest.slice(15),
            ...palm(drifting),
            ['lift', 0, [130, 130]],
          ]),
        ).toEqual(marksOf(side, stroke(1, ring(radius))));
      },
    ),
  );
});

test('whatever lands before or during a line, and however far it goes, that line is drawn', () => {
  fc.assert(
    fc.property(
      anySide,
      fc.array(fc.array(within(90), {minLength: 1}), {minLength: 1}),
      (side, [palm, ...strays]) => {
        const line = stroke(0, ring(30));
        const resting = stroke(2, palm);
        expect(
          marksOf(side, [
            ...resting.slice(0, -1),
            ...line.slice(0, 9),
            ...strays.flatMap(places => stroke(1, places)),
            ...line.slice(9),
            resting.at(-1),
          ]),
        ).toContainEqual(marksOf(side, line)[0]);
      },
    ),
  );
});

test.each([
  ['travels 12 points', 12, 16, false, 1],
  ['finds the hand at rest', 0, 500, false, 1],
  ['does neither', 11, 480, false, 0],
  ['outstays the hand', 20, 900, true, 0],
  ['outstays it, but travels 25 points', 25, 16, true, 1],
])(
  'beside a hand that slid 14 points, a touch that %s',
  (_, travel, pause, outstays, marks) => {
    const lifts = [
      ['lift', 1, [50 + travel, 50]],
      ['lift', 0, [214, 200]],
    ];
    expect(
      marksOf(265, [
        ['land', 0, [200, 200]],
        ['move', 0, [214, 200], 600],
        ['land', 1, [50, 50], pause],
        ...(outstays ? lifts.reverse() : lifts),
      ]),
    ).toHaveLength(marks);
  },
);

test('with no other touch, the shortest stroke draws, however long it is held', () => {
  fc.assert(
    fc.property(
      anySide,
      fc.array(within(11)),
      fc.nat(5000),
      (side, moves, pause) => {
        const places = [[0, 0], ...moves].map(([x, y]) => [60 + x, 60 + y]);
        expect(marksOf(side, stroke(0, places, pause))).toHaveLength(1);
      },
    ),
  );
});

test('a hand that rests in two places leaves nothing', () => {
  expect(
    marksOf(265, [
      ['land', 0, [200, 200]],
      ['land', 1, [230, 180]],
      ['lift', 1, [232, 184], 900],
      ['lift', 0, [203, 200]],
    ]),
  ).toEqual([]);
});

test('a line that the system cancels stays only past its first 24 points', () => {
  fc.assert(
    fc.property(anySide, fc.integer({min: 0, max: 60}), (side, travel) => {
      const swipe = [
        ['land', 0, [1, 80]],
        ['move', 0, [1 + travel, 80]],
        ['cancel', 0, [0, 0]],
      ];
      expect(marksOf(side, swipe)).toHaveLength(travel > 24 ? 1 : 0);
    }),
  );
});
