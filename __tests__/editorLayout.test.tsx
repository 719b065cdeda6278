/**
 * @jest-environment ./__tests__/support/yogaEnvironment.js
 */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions, ScrollView} from 'react-native';
import {STICKER_IDS} from '../src/components/sheet/stickerArt';
import {tap, type} from './support/app';
import {openEditor, sheetSide} from './support/editor';
import {layOut} from './support/yoga';

const SMALL_ANDROID = {
  width: 360,
  height: 640,
  density: 2,
  top: 24,
  bottom: 48,
};
const IPHONE = {width: 390, height: 844, density: 3, top: 47, bottom: 34};

async function placesOn(phone) {
  let page = screen.getByTestId('keep');
  while (page.type !== 'RNCSafeAreaView') {
    page = page.parent;
  }
  const placeOf = await layOut(page, phone);
  return testId => placeOf(screen.getByTestId(testId));
}

/** Gives the places once the keyboard's top is at `screenY`. */
async function raiseKeyboard(phone, screenY) {
  await placesOn(phone);
  await act(async () =>
    DeviceEventEmitter.emit('keyboardWillShow', {
      endCoordinates: {screenY, height: phone.height - screenY},
    }),
  );
  return placesOn(phone);
}

const setFontScale = fontScale =>
  Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

beforeEach(() => setFontScale(1));
afterEach(() =>
  act(async () => DeviceEventEmitter.emit('keyboardWillHide', {})),
);

test("the title is today's date", async () => {
  await openEditor();
  expect(
    screen.getByRole('heading', {name: 'Wednesday, July 17'}),
  ).toBeVisible();
});

test.each([
  ['a small Android', SMALL_ANDROID, 350, 155],
  ['an iPhone', IPHONE, 508, 290],
])(
  'above the keyboard of %s, the sheet takes all that papers and modes leave',
  async (_, phone, keys, leastSide) => {
    await openEditor();
    const place = await raiseKeyboard(phone, keys);
    expect(place('sheet').height).toBeGreaterThan(leastSide);
    expect(place('paper-0').top).toBeGreaterThan(place('sheet').bottom);
    for (const mode of ['text', 'draw', 'sticker']) {
      expect(keys - place(`mode-${mode}`).bottom).toBeGreaterThanOrEqual(0);
      expect(keys - place(`mode-${mode}`).bottom).toBeLessThan(10);
    }
    expect(place('char-count').bottom).toBeLessThan(keys);
  },
);

test('at 200% text, the modes have a line of their own, still above the keyboard', async () => {
  setFontScale(2);
  await openEditor();
  const place = await raiseKeyboard(SMALL_ANDROID, 350);
  expect(place('char-count').top).toBeGreaterThan(place('mode-text').bottom);
  expect(place('char-count').bottom).toBeLessThan(350);
  expect(screen.getByRole('button', {name: 'Cancel'})).toBeVisible();
});

test('text too small to type makes the sheet wide, and it scrolls to the caret', async () => {
  await openEditor();
  const text = 'line\n'.repeat(11) + 'last';
  await type(text);
  const place = await raiseKeyboard(SMALL_ANDROID, 350);
  expect(sheetSide()).toBe(328);
  expect(place('mode-draw').bottom).toBeLessThanOrEqual(350);
  expect(screen.getByTestId('stage')).toHaveProp('scrollsChildToFocus', false);
  function offsetWithCaretAt(start) {
    fireEvent(screen.getByTestId('note-text'), 'selectionChange', {
      nativeEvent: {selection: {start, end: start}},
    });
    return ScrollView.prototype.scrollTo.mock.lastCall[0].y;
  }
  expect(
    offsetWithCaretAt(text.length) + place('stage').height,
  ).toBeGreaterThan(0.87 * 328);
  expect(offsetWithCaretAt(0)).toBeLessThan(0.07 * 328);
});

test.each([72, 93])(
  'with the keyboard down and %i pt of safe areas, every tool shows under one sheet of 260 pt',
  async safe => {
    await openEditor();
    const sides = new Set();
    for (const [mode, lowest] of [
      ['text', 'font-4'],
      ['draw', 'undo'],
      ['sticker', 'placed-delete'],
    ]) {
      await tap(`mode-${mode}`);
      expect(
        (await placesOn({...SMALL_ANDROID, top: safe - 48}))(lowest).bottom,
      ).toBeLessThanOrEqual(640 - 48);
      sides.add(sheetSide());
    }
    expect(sides.size).toBe(1);
    expect(sheetSide()).toBeGreaterThanOrEqual(260);
  },
);

test("on Android's screens, each cell of the tray lies over its own picture", async () => {
  await openEditor('mode-sticker');
  const screens = [
    [720, 280],
    [1080, 420],
    [1080, 440],
    [1080, 500],
    [1080, 540],
    [1220, 520],
    [1440, 560],
    [1440, 640],
  ];
  for (const [pixels, dpi] of screens) {
    const density = dpi / 160;
    const place = await placesOn({...IPHONE, density, width: pixels / density});
    const cells = STICKER_IDS.map(id => place(`sticker-${id}`));
    expect(
      cells.map(({left, top, width, height}) => [
        Math.round((top - cells[0].top) / height),
        Math.round((left - cells[0].left) / width),
      ]),
    ).toEqual(cells.map((_, i) => [Math.floor(i / 8), i % 8]));
  }
});
