import {fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {phoneStore} from './fakes/memoryStore';
import {fakeLocales} from './fakes/native';
import {
  TODAY,
  gesture,
  isShown,
  kill,
  launch,
  outwaitGuard,
  shake,
  storedNotes,
  tap,
  wait,
} from './support/app';
import {makeDiary, makeNote} from './support/diaries';
import {ioError} from './support/storage';

const on = (dayKey, ...ids) => ids.map(id => makeNote({id, text: id, dayKey}));

async function expectInView(text, place, title) {
  await wait(400);
  expect(screen.getByTestId('sheet')).toHaveTextContent(text);
  expect(screen.getByTestId('note-place')).toHaveTextContent(place);
  title && expect(screen.getByRole('heading')).toHaveTextContent(title);
}

describe('the Day viewer', () => {
  test('reads on across any gap, and Back lands on the week reached', async () => {
    await launch([
      ...on('2019-03-02', 'a', 'b'),
      ...on('2024-07-15', 'c'),
      ...on(TODAY, 'd'),
    ]);
    await tap('tab-calendar', 'day-2024-07-15', 'next-note');
    await expectInView('d', '1 / 1', 'Wednesday, July 17, 2024');
    expect(screen.getByTestId('next-note')).toBeDisabled();
    await tap('previous-note', 'previous-note');
    await expectInView('b', '2 / 2', 'Saturday, March 2, 2019');
    await tap('previous-note');
    expect(screen.getByTestId('previous-note')).toBeDisabled();
    await tap('back');
    expect(screen.getByTestId('day-2019-03-02')).toBeChecked();
    expect(isShown('wall-note-a')).toBe(true);
  });

  test('counts every quick tap, however slow the reading and however far', async () => {
    const notes = makeDiary(400, {
      lastDay: TODAY,
      days: 900,
      drawings: 0,
      stickers: 0,
    }).map((note, i) => ({...note, text: `n${i}`}));
    await launch([...notes, ...on('2024-07-18', 'last')]);
    await tap('tab-calendar', 'day-2024-07-18');
    await outwaitGuard();
    phoneStore.onRead = () => new Promise(resolve => setTimeout(resolve, 30));
    for (const arrow of [...Array(230).fill('previous-note'), 'next-note']) {
      fireEvent.press(screen.getByTestId(arrow));
    }
    await wait(8000);
    await expectInView('n171', /\d/);
  });

  test('a swipe turns the page, unless it is cancelled or ends under the Delete question', async () => {
    const swipe = ending =>
      gesture(
        'note-swipe',
        [{translationX: 0}, {translationX: -600, velocityX: -900}],
        ending,
      );
    await launch(on(TODAY, 'a', 'b', 'c'));
    await tap('open-today');
    await swipe();
    await expectInView('b', '2 / 3');
    await swipe(State.CANCELLED);
    await expectInView('b', '2 / 3');
    await tap('delete-note');
    await swipe();
    expect(screen.getByTestId('note-to-delete')).toHaveTextContent(/b$/);
  });

  test('stays in the day after a delete, and closes with the day’s last note', async () => {
    await launch([
      ...on('2024-07-14', 'a'),
      ...on('2024-07-15', 'b', 'c', 'd'),
      ...on(TODAY, 'e'),
    ]);
    await tap('tab-calendar', 'wall-note-d', 'delete-note', 'confirm');
    await expectInView('c', '2 / 2');
    await tap('previous-note', 'delete-note', 'confirm');
    await expectInView('c', '1 / 1');
    await tap('delete-note', 'confirm');
    expect(isShown('day-viewer')).toBe(false);
    expect((await storedNotes()).map(({id}) => id)).toEqual(['a', 'e']);
  });

  test.each([
    ['the next note', ['next-note'], 'c'],
    ['the one before, at the end', ['next-note', 'next-note'], 'b'],
  ])(
    'after a delete that empties a day read on to, shows %s',
    async (_, turns, text) => {
      await launch([
        ...on('2024-07-14', 'a'),
        ...on('2024-07-15', 'b'),
        ...on(TODAY, 'c'),
      ]);
      await tap('tab-calendar', 'day-2024-07-14', ...turns);
      expect(isShown('note-chip-0')).toBe(false);
      await tap('delete-note', 'confirm');
      await expectInView(text, '1 / 1');
    },
  );

  test.each([
    ['a few words', 1, 'Warm tea', false],
    ['a few words at 200%', 2, 'Warm tea '.repeat(18).trim(), true],
    ['a long list', 1, [...Array(18).keys()].join('\n'), true],
  ])(
    'repeats words that are smaller than body text: %s',
    async (_, fontScale, text, isRepeated) => {
      const {width, height, ...rest} = Dimensions.get('window');
      Dimensions.set({window: {...rest, width: 390, height: 844, fontScale}});
      await launch([makeNote({dayKey: TODAY, text})]);
      await tap('tab-calendar', `day-${TODAY}`);
      const plain = screen.queryByTestId('plain-text', {
        includeHiddenElements: true,
      });
      const blocks = plain
        ?.findAllByType('Text')
        .map(block => block.props.children);
      expect(blocks?.join('\n')).toBe(isRepeated ? text : undefined);
      kill();
      Dimensions.set({window: {...rest, width, height}});
    },
  );

  test.each([
    ['cat', 0.13, true],
    ['cat', 0.5, false],
    ['from-a-later-set', 0.13, false],
  ])(
    'repeats words that a sticker covers, as Rediscover does: %s at %d',
    async (stickerId, y, isRepeated) => {
      const stickers = JSON.stringify([
        {stickerId, x: 0.2, y, scale: 1, rotation: 0},
      ]);
      const window = Dimensions.get('window');
      Dimensions.set({window: {...window, fontScale: 1}});
      await launch([makeNote({stickers})]);
      for (const button of ['lid', 'open-day']) {
        await tap(button);
        expect(
          screen.queryAllByTestId('plain-text', {includeHiddenElements: true}),
        ).toHaveLength(Number(isRepeated));
      }
      kill();
      Dimensions.set({window});
    },
  );

  test('has a chip for each of the day’s papers, and Delete says which note it means', async () => {
    await launch([
      ...on('2024-07-16', 'before'),
      ...[3, 6, 1].map((paperColor, i) =>
        makeNote({
          id: `n${i}`,
          text: `n${i}`,
          dayKey: TODAY,
          paperColor,
          createdAt: `${TODAY}T0${i + 1}:30:00Z`,
        }),
      ),
    ]);
    await tap('tab-calendar', `day-${TODAY}`, 'note-chip-2');
    await expectInView('n2', '3 / 3');
    expect(
      screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel),
    ).toEqual([
      'Note 1, Pink paper',
      'Note 2, Mint paper',
      'Note 3, Apricot paper',
    ]);
    expect(screen.getByTestId('note-chip-2')).toBeChecked();
    await tap('delete-note');
    expect(screen.getByTestId('note-to-delete')).toHaveTextContent(
      /^Wednesday, July 17, 2024 3:30 AM ?n2$/,
    );
  });

  test('keeps the title of the day reached when a read fails', async () => {
    await launch(makeDiary(60, {lastDay: TODAY, days: 9, drawings: 0}));
    await tap('tab-calendar', 'day-2024-07-14');
    await outwaitGuard();
    while (!screen.queryByText('Tuesday, July 16, 2024')) {
      await tap('next-note');
    }
    phoneStore.onRead = ioError;
    await tap('next-note', 'next-note');
    await wait(400);
    expect(isShown('retry')).toBe(true);
    expect(screen.getByRole('heading')).toHaveTextContent(
      'Tuesday, July 16, 2024',
    );
  });

  test('tells of a failed delete until one succeeds', async () => {
    await launch(on(TODAY, 'a', 'b'));
    await tap('tab-calendar', `day-${TODAY}`);
    phoneStore.breakWrite(0, 'fails');
    await tap('delete-note', 'confirm');
    expect(screen.getByTestId('toast')).toHaveTextContent(
      /Couldn't delete your note.*Storage is full/,
    );
    await expectInView('a', '1 / 2');
    await tap('delete-note', 'confirm');
    expect(isShown('toast')).toBe(false);
    await expectInView('b', '1 / 1');
  });

  test('does not ask to try again when the delete landed', async () => {
    await launch(on(TODAY, 'a', 'b'));
    await tap('tab-calendar', `day-${TODAY}`);
    phoneStore.breakWrite(0, 'fails though written');
    await tap('delete-note', 'confirm');
    expect(isShown('toast')).toBe(false);
    await expectInView('b', '1 / 1');
  });
});

describe('Rediscover', () => {
  test.each([
    ['en-US', '2025-04-30', '11 months ago'],
    ['en-US', '2024-09-30', 'A year ago'],
    ['ko-KR', '2025-04-30', '11개월 전'],
    ['ja-JP', '2024-09-30', '1年前'],
    ['zh-TW', '2026-03-01', '30 天前'],
    ['en-US', '2026-03-29', '2 days ago'],
    ['en-US', '2026-03-30', 'Yesterday'],
    ['ko-KR', '2026-03-30', '어제'],
    ['ja-JP', '2026-03-30', '昨日'],
    ['zh-TW', '2026-03-30', '昨天'],
  ])('in %s, %s is %s on 2026-03-31', async (tag, dayKey, age) => {
    jest.setSystemTime(new Date('2026-03-31T10:00:00'));
    fakeLocales.set(tag);
    await launch(on(dayKey, 'old'));
    await tap('lid');
    expect(screen.getByText(age)).toBeVisible();
    expect(screen.getByTestId('another')).toBeDisabled();
  });

  test('repeats small words as plain text at 200%', async () => {
    const window = Dimensions.get('window');
    Dimensions.set({window: {...window, width: 360, fontScale: 2}});
    const text = 'Warm tea\n'.repeat(5).trim();
    await launch(on('2024-06-01', text));
    await tap('lid');
    expect(
      screen.getByTestId('plain-text', {includeHiddenElements: true}),
    ).toHaveTextContent(text);
    kill();
    Dimensions.set({window});
  });

  test.each([
    ['Another', () => tap('another')],
    ['a shake with the card open', () => wait(1500).then(shake)],
  ])('%s never gives the note on screen', async (_, drawAgain) => {
    await launch(on('2024-06-01', 'a', 'b', 'c'));
    await tap('lid');
    const shown = () => screen.getByTestId('sheet').props['aria-label'];
    for (let draw = 0; draw < 20; draw++) {
      const before = shown();
      await drawAgain();
      expect(shown()).not.toBe(before);
    }
  });

  test('the date opens that note in the Day viewer, and leaves the calendar on today', async () => {
    await launch(on('2024-06-01', 'a', 'b', 'c'));
    await tap('lid');
    const text = screen.getByText(/^[abc]$/).props.children.trim();
    await tap('open-day');
    await expectInView(
      text,
      `${'abc'.indexOf(text) + 1} / 3`,
      'Saturday, June 1, 2024',
    );
    await tap('back');
    expect(isShown('rediscover')).toBe(false);
    await tap('tab-calendar');
    expect(isShown(`day-${TODAY}`)).toBe(true);
  });
});
