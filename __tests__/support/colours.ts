// The figures of docs/papers.md.
import {converter, differenceCiede2000, wcagContrast} from 'culori';
import {PAPERS, placeholderOn, tinyRimOf} from '../../src/theme/papers';
import {tokensFor} from '../../src/theme/tokens';

/** Machado, Oliveira and Fernandes (2009) at severity 1, for linear RGB. */
// prettier-ignore
export const VISIONS = {
  normal: [1, 0, 0, 0, 1, 0, 0, 0, 1],
  protan: [0.152286, 1.052583, -0.204868, 0.114503, 0.786281, 0.099216, -0.003882, -0.048116, 1.051998],
  deutan: [0.367322, 0.860646, -0.227968, 0.280085, 0.672501, 0.047413, -0.01182, 0.04294, 0.968881],
  tritan: [1.255528, -0.076749, -0.178779, -0.078411, 0.930809, 0.147602, 0.004733, 0.691367, 0.3039],
};

const toLinear = converter('lrgb');
const toRgb = converter('rgb');
export const difference = differenceCiede2000();

// Not culori's own filters: they work on gamma-encoded values.
export function seenWith(vision, colour) {
  const {r, g, b} = toLinear(colour);
  const m = VISIONS[vision];
  const row = i =>
    Math.min(1, Math.max(0, m[i] * r + m[i + 1] * g + m[i + 2] * b));
  return toRgb({mode: 'lrgb', r: row(0), g: row(3), b: row(6)});
}

export function laidOver(top, bottom) {
  const [{alpha, ...front}, back] = [toRgb(top), toRgb(bottom)];
  const channel = name => front[name] * alpha + back[name] * (1 - alpha);
  return {mode: 'rgb', r: channel('r'), g: channel('g'), b: channel('b')};
}

/** The number of the paper whose sheet looks most like a colour. */
export function nearestPaper(colour, vision = 'normal') {
  const seen = seenWith(vision, colour);
  const distances = PAPERS.map(({sheet}) =>
    difference(seen, seenWith(vision, sheet)),
  );
  return distances.indexOf(Math.min(...distances));
}

function closest(colours, visions) {
  return Math.min(
    ...visions.flatMap(vision => {
      const seen = colours.map(colour => seenWith(vision, colour));
      return seen.flatMap((a, i) =>
        seen.slice(i + 1).map(b => difference(a, b)),
      );
    }),
  );
}

const worst = measure => Math.min(...PAPERS.flatMap(measure));
const faceOf = ({glue, sheet, lifted}) => [glue, sheet, lifted];
const sheets = PAPERS.map(paper => paper.sheet);
const [light, dark] = ['light', 'dark'].map(tokensFor);
const COLOUR_BLIND = ['protan', 'deutan', 'tritan'];

const standsOut = (surfaces, rimOf = paper => paper.edge) =>
  worst(paper =>
    [light, dark].flatMap(tokens =>
      surfaces.map(surface =>
        Math.max(
          wcagContrast(paper.sheet, tokens[surface]),
          wcagContrast(rimOf(paper, tokens.dark), tokens[surface]),
        ),
      ),
    ),
  );

/** [measure, figure, floor] */
export const paperFigures = () => [
  ['Closest two sheets, normal vision', closest(sheets, ['normal']), 17],
  ...COLOUR_BLIND.map(vision => [
    `Closest two sheets, ${vision}`,
    closest(sheets, [vision]),
    9.5,
  ]),
  [
    'Closest two inks on a sheet, any vision',
    worst(({inks}) => closest(inks, Object.keys(VISIONS))),
    12,
  ],
  [
    'Contrast of text and caret',
    worst(paper => faceOf(paper).map(face => wcagContrast(paper.text, face))),
    7,
  ],
  [
    'Contrast of the placeholder',
    worst(paper =>
      faceOf(paper).map(face =>
        wcagContrast(laidOver(placeholderOn(paper), face), face),
      ),
    ),
    4.5,
  ],
  [
    'Contrast of an ink',
    worst(paper =>
      paper.inks.flatMap(ink =>
        faceOf(paper).map(face => wcagContrast(ink, face)),
      ),
    ),
    3,
  ],
  ['Contrast of a swatch', standsOut(['background', 'card', 'dialog']), 3],
  ['Contrast of a shape in the jar', standsOut(['glass', 'glassCurve']), 3],
  ['Contrast of a dot', standsOut(['card']), 3],
  ['Contrast of a tiny sheet', standsOut(['dialog'], tinyRimOf), 3],
];
