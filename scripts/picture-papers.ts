// The eight papers in the editor, the jar, the dots and the import summary, as the app draws them.
import {VISIONS} from '../__tests__/support/colours';
import {backupOf, makeDiary, makeNote} from '../__tests__/support/diaries';
import {chooseFile, dragOver, openApp, tap} from '../e2e/support/actions';
import {PAPERS} from '../src/theme/papers';
import {tokensFor} from '../src/theme/tokens';

/** A fill of older notes, a week and a day with one paper each, and another with two a day. */
const notes = [
  ...makeDiary(600, {lastDay: '2024-05-20', drawings: 0}),
  ...Array.from({length: 24}, (_, i) =>
    makeNote({
      id: `note-${100 + i}`,
      dayKey: `2024-06-${i < 8 ? `0${2 + i}` : 16 + (i % 8)}`,
      paperColor: i < 16 ? i % 8 : (i + 3) % 8,
      foldSeed: i % 7,
    }),
  ),
];

async function band(page, colorScheme) {
  const picture = async (testId, height) => {
    await page.waitForTimeout(400);
    const png = await page.getByTestId(testId).screenshot();
    return `<img height="${height}" src="data:image/png;base64,${png.toString(
      'base64',
    )}">`;
  };
  await page.clock.setSystemTime(new Date('2024-06-30T22:00:00'));
  await openApp(page);
  await tap(page, 'new-note');
  await page
    .getByTestId('note-text')
    .fill('Warm tea 따뜻한 차\nあたたかいお茶 熱茶');
  await tap(
    page,
    'font-3',
    'mode-sticker',
    'sticker-moon',
    'placed-larger',
    ...Array(11).fill('placed-right'),
    ...Array(6).fill('placed-up'),
  );
  await tap(
    page,
    'sticker-coffee',
    ...Array(10).fill('placed-right'),
    'mode-draw',
    'width-2',
  );
  for (const ink of [0, 1, 2, 3]) {
    await tap(page, `ink-${ink}`);
    await dragOver(page, page.getByTestId('sheet'), [
      [0.1, 0.5 + ink / 9],
      [0.5, 0.48 + ink / 9],
    ]);
  }
  const sheets = [];
  for (const index of PAPERS.keys()) {
    await tap(page, `paper-${index}`);
    sheets.push(await picture('sheet', 150));
  }
  await tap(page, 'cancel', 'confirm');
  await chooseFile(page, Buffer.from(backupOf(notes)));
  const summary = await picture('import-summary', 120);
  await tap(page, 'merge', 'confirm', 'tab-calendar', 'calendar-toggle');
  const dots = await picture('day-grid', 310);
  await tap(page, 'tab-jar');
  const jar = await picture('jar', 310);
  return `<div style="display:flex;gap:14px;padding:14px;align-items:center;background:${
    tokensFor(colorScheme).background
  }">
    <div style="display:grid;grid-template-columns:repeat(4,auto);gap:10px">${sheets.join(
      '',
    )}</div>${jar}${dots}${summary}</div>`;
}

function seenAs(vision, content) {
  const values = [0, 3, 6]
    .flatMap(row => [...VISIONS[vision].slice(row, row + 3), 0, 0])
    .concat(0, 0, 0, 1, 0);
  return `<svg width="0" height="0" style="position:absolute"><filter id="${vision}"><feColorMatrix values="${values}"/></filter></svg>
    <div style="font:bold 18px sans-serif;padding:6px 14px">${vision}</div><div style="filter:url(#${vision})">${content}</div>`;
}

export async function picturePapers(newPage) {
  const [light, dark] = [
    await band(await newPage({colorScheme: 'light'}), 'light'),
    await band(await newPage({colorScheme: 'dark'}), 'dark'),
  ];
  const page = await newPage({deviceScaleFactor: 1});
  for (const [name, content] of [
    ['papers', light + dark],
    [
      'papers-visions',
      ['protan', 'deutan', 'tritan']
        .map(vision => seenAs(vision, light))
        .join(''),
    ],
  ]) {
    await page.setContent(
      `<!DOCTYPE html><body style="margin:0;width:max-content">${content}</body>`,
    );
    await page.setViewportSize({width: 1700, height: 1300});
    await page.locator('body').screenshot({path: `screenshots/${name}.png`});
  }
}
