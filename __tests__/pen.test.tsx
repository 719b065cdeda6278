import {act, screen} from '@testing-library/react-native';
import {touchesOn} from './fakes/touches';
import {wait} from './support/app';
import {draw, keptNote, openEditor, sheetSide} from './support/editor';

// As on a phone, a canvas gets its children later than React commits, and frames are drawn between.
jest.mock('@shopify/react-native-skia', () => {
  const React = require('react');
  const skia = require('@shopify/react-native-skia/lib/module/mock').Mock(
    global.CanvasKit,
  );
  function LateCanvas({children, ...rest}) {
    const [shown, setShown] = React.useState(null);
    React.useLayoutEffect(() => {
      setTimeout(() => setShown(children), 60);
    }, [children]);
    return React.createElement(skia.Canvas, rest, shown);
  }
  return {...skia, Canvas: LateCanvas};
});

const LINE = [
  [0.1, 0.1],
  [0.3, 0.4],
  [0.5, 0.1],
  [0.7, 0.4],
];
const PALM = [0.9, 0.9];

async function handOnSheet() {
  await openEditor('mode-draw');
  return touchesOn('pen', sheetSide());
}

async function keptLines() {
  await wait();
  return (await keptNote()).drawing.map(({points}) => points);
}

test.each([
  ['lifts first', true],
  ['lifts last', false],
])(
  'a palm that lands during a line and %s neither ends it nor marks',
  async (_, liftsFirst) => {
    const hand = await handOnSheet();
    const finger = hand.land(LINE[0]);
    finger.move(LINE[1]);
    const palm = hand.land(PALM);
    palm.move([0.89, 0.89]);
    finger.move(LINE[2]);
    if (liftsFirst) {
      palm.lift();
    }
    finger.move(LINE[3]);
    finger.lift();
    if (!liftsFirst) {
      palm.move([0.88, 0.89]);
      palm.lift();
    }
    expect(hand.isHeld()).toBe(false);
    expect(await keptLines()).toEqual([LINE]);
  },
);

test('beside a resting palm, a finger draws lines and dots', async () => {
  const hand = await handOnSheet();
  const palm = hand.land(PALM);
  palm.move([0.9 + 14 / sheetSide(), 0.9]);
  const finger = hand.land(LINE[0]);
  finger.move(...LINE.slice(1));
  finger.lift();
  await wait(500);
  hand.land([0.2, 0.7]).lift();
  palm.lift();
  expect(await keptLines()).toEqual([LINE, [[0.2, 0.7]]]);
});

test('a dot that is held with no other touch is a dot', async () => {
  const hand = await handOnSheet();
  const finger = hand.land(LINE[1]);
  await wait(800);
  finger.lift();
  expect(await keptLines()).toEqual([[LINE[1]]]);
});

test('a line that the system cuts short stays, and the next one is drawn', async () => {
  const hand = await handOnSheet();
  hand.land(PALM);
  hand.land(LINE[0]).move(LINE[1]);
  hand.cancel();
  expect(hand.isHeld()).toBe(false);
  await draw(LINE[2], LINE[3]);
  expect(await keptLines()).toEqual([LINE.slice(0, 2), LINE.slice(2)]);
});

const inSheet = name =>
  screen.getByTestId('sheet').find(node => node.type === name).props;

test('a lifted line is on screen in every frame, even once the next has begun', async () => {
  const hand = await handOnSheet();
  const finger = hand.land(LINE[0]);
  finger.move(...LINE.slice(1));
  await wait();
  finger.lift();
  hand.land([0.2, 0.7]).move([0.4, 0.7]);
  const frames = [];
  for (let frame = 0; frame < 20; frame++) {
    const isLive = inSheet('skPath').path.value.includes('M0.1 0.1');
    frames.push(isLive ? 'live' : inSheet('skImage').image ? 'ink' : 'gone');
    await act(() => jest.advanceTimersByTimeAsync(16));
  }
  expect([...new Set(frames)]).toEqual(['live', 'ink']);
  expect(inSheet('skPath').path.value).toContain('M0.2 0.7');
});

test("ink is tinted in sRGB, not in an iPhone's wider colours", async () => {
  await handOnSheet();
  expect(
    screen.getByTestId('sheet').findAllByProps({colorSpace: 'srgb'}),
  ).not.toEqual([]);
});
