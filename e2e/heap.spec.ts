import {average} from 'culori';
import {difference, nearestPaper} from '../__tests__/support/colours';
import {makeDiary} from '../__tests__/support/diaries';
import {pastWall, posed, shapeOf} from '../__tests__/support/piles';
import {tallyOf} from '../src/rules/calendar/dayIndex';
import {spriteIndexOf} from '../src/rules/jar/foldShapes';
import {JAR_HEIGHT, JAR_WIDTH, fillHeight} from '../src/rules/jar/jar';
import {fillPieces} from '../src/rules/jar/jarFill';
import {posesOf} from '../src/rules/jar/pile';
import {laidPile} from '../src/rules/jar/restock';
import {PAPERS} from '../src/theme/papers';
import {importNotes, openApp, outwaitGuard, tap} from './support/actions';
import {colourAt, pictureOf} from './support/pixels';
import {expect, test} from './support/test';

const MARGIN = 3;
const STREAK = {x: 8.2, reach: 10};
const plainDiary = count =>
  makeDiary(count, {lastDay: '2024-06-01', drawings: 0, stickers: 0});
const range = (from, to, step) =>
  Array.from({length: (to - from) / step}, (_, i) => from + i * step);
const GRID = range(-2.5, JAR_WIDTH + 3, 0.5).flatMap(x =>
  range(0, JAR_HEIGHT + 3, 0.5).map(y => [x, y]),
);

/** The colour at a point in jar units. */
async function readJar(page) {
  const box = await page.getByTestId('jar').boundingBox();
  const scale = box.width / JAR_WIDTH;
  const picture = await pictureOf(page);
  const {width, height} = page.viewportSize();
  return ([x, y]) =>
    colourAt(
      picture,
      (box.x + x * scale) / width,
      (box.y + y * scale) / height,
    );
}

const isWithin = (corners, [x, y]) =>
  corners.filter(([x1, y1], i) => {
    const [x2, y2] = corners[(i + 1) % corners.length];
    return y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1);
  }).length %
    2 ===
  1;

const around = ([x, y], radius) =>
  range(0, 8, 1).map(i => [
    x + radius * Math.cos((i * Math.PI) / 4),
    y + radius * Math.sin((i * Math.PI) / 4),
  ]);

/** The pieces, back to front, each with the points at which it is seen. */
function piecesOf(diary) {
  const loose = diary
    .slice(-60)
    .map(note => ({id: note.id, spriteIndex: spriteIndexOf(note)}));
  const pile = laidPile(loose, fillHeight(diary.length - 60));
  const pieces = [
    ...fillPieces(tallyOf(diary.slice(0, -60)).papers),
    ...posesOf(pile).map((pose, n) => ({...loose[n], pose})),
  ].map(({id, spriteIndex, pose}) => ({
    isLoose: id !== undefined,
    paper: Math.floor(spriteIndex / 6),
    outline: posed(shapeOf(spriteIndex).outline, pose),
    flap: posed(shapeOf(spriteIndex).flap, pose),
    seen: [],
  }));
  for (const point of GRID) {
    pieces.findLast(({outline}) => isWithin(outline, point))?.seen.push(point);
  }
  return pieces;
}

/** Points of a face clear of its lines, of the highlight, and of the shadows of later pieces. */
const openFace = ({seen, outline, flap}, later) =>
  seen.filter(
    point =>
      point[0] > STREAK.x + STREAK.reach &&
      [point, ...around(point, 1)].every(
        near => isWithin(outline, near) && !isWithin(flap, near),
      ) &&
      !around(point, MARGIN).some(near =>
        later.some(piece => isWithin(piece.outline, near)),
      ),
  );

test.use({deviceScaleFactor: 2});

test('in light and dark the heap keeps its papers’ hues, inside the glass and behind one highlight', async ({
  page,
}) => {
  const diary = plainDiary(2000);
  const pieces = piecesOf(diary);
  const older = pieces.filter(
    ({isLoose, seen}) => !isLoose && seen.length > 30,
  );
  const faces = pieces.flatMap((piece, n) =>
    piece.isLoose
      ? openFace(piece, pieces.slice(n + 1)).map(point => [point, piece.paper])
      : [],
  );
  const wall = GRID.filter(point => Math.abs(pastWall(point) - 1) < 0.7);
  const paperColours = PAPERS.flatMap(({sheet, fold}) => [sheet, fold]);
  expect(Math.min(older.length, faces.length)).toBeGreaterThan(50);
  await openApp(page);
  await importNotes(page, diary);
  await tap(page, 'tab-jar');

  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({colorScheme});
    await expect(async () => {
      const colourOf = await readJar(page);
      const offSheet = (point, paper) =>
        difference(colourOf(point), PAPERS[paper].sheet);
      expect(
        older.map(({seen}) =>
          nearestPaper(average(seen.map(colourOf), 'lrgb')),
        ),
      ).toEqual(older.map(({paper}) => paper));
      expect(Math.max(...faces.map(face => offSheet(...face)))).toBeLessThan(3);
      expect(
        [...new Set(wall.map(colourOf))].filter(colour =>
          paperColours.some(paper => difference(colour, paper) < 3),
        ),
      ).toEqual([]);
      const lit = pieces.flatMap(({seen, paper}) =>
        seen
          .filter(([x, y]) => x === Math.round(STREAK.x) && y > 30 && y < 100)
          .filter(() => paper !== 7)
          .map(point => offSheet(point, paper)),
      );
      expect(lit.filter(off => off > 3).length / lit.length).toBeGreaterThan(
        0.7,
      );
    }).toPass({timeout: 20_000});
  }
});

test('the heap rises most in the first years, and never falls', async ({
  page,
}) => {
  const diary = plainDiary(5000);
  const columns = range(20, 90, 1);
  const heights = {};
  await openApp(page);
  const {width} = await page.getByTestId('jar').boundingBox();
  for (const [count, from, rise] of [
    [60, 0, 100],
    [150, 60, 25],
    [365, 60, 60],
    [1100, 365, 30],
    [5000, 1100, 1],
  ]) {
    await importNotes(page, diary.slice(-count));
    await tap(page, 'tab-jar');
    await expect(async () => {
      const colourOf = await readJar(page);
      const tops = columns.map(x =>
        range(2, JAR_HEIGHT, 0.25).find(
          y => difference(colourOf([x, y]), colourOf([x, 1])) > 8,
        ),
      );
      const top = tops.reduce((total, y) => total + y) / tops.length;
      const height = ((JAR_HEIGHT - top) * width) / JAR_WIDTH;
      expect(height - (heights[from] ?? 0)).toBeGreaterThanOrEqual(rise);
      heights[count] = height;
    }).toPass({timeout: 20_000});
  }
});

test('a tap opens the loose note that is seen there, and does nothing on the fill or the glass', async ({
  page,
}) => {
  const diary = plainDiary(2000).map(note => ({...note, text: note.id}));
  const loose = piecesOf(diary).filter(({isLoose}) => isLoose);
  await openApp(page);
  await importNotes(page, diary);
  await tap(page, 'tab-jar');
  const box = await page.getByTestId('jar').boundingBox();
  async function tapAt(point) {
    const [x, y] = point.map(units => (units * box.width) / JAR_WIDTH);
    await outwaitGuard(page);
    await page.mouse.click(box.x + x, box.y + y);
  }
  for (const n of [5, 24, 41, 59]) {
    const {seen} = loose[n];
    await tapAt(seen[Math.floor(seen.length / 2)]);
    await expect(page.getByTestId('note-pager').getByRole('img')).toHaveText(
      diary.at(n - 60).text,
    );
    await tap(page, 'back');
  }
  await tapAt([50, 125]);
  await tapAt([50, 8]);
  await page.waitForTimeout(500);
  await expect(page.getByTestId('jar')).toBeVisible();
});
