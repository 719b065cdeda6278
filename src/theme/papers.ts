import type {PAPER_COUNT} from '../rules/note/note';

/**
 * The order is part of the backup format: a note stores its paper as an index.
 * A sheet's face is darkest at its `glue` strip and lightest at its `lifted` lower edge.
 */
export const PAPERS = [
  {
    name: 'lemon',
    sheet: '#fbec6a',
    fold: '#f4cd00',
    edge: '#9b8b00',
    tinyEdge: '#a39500',
    glue: '#fae655',
    lifted: '#fcef82',
    outline: '#9b8b0070',
    grain: 0.8,
    text: '#39361d',
    inks: ['#0f0e07', '#e23627', '#4366e8', '#009163'],
  },
  {
    name: 'apricot',
    sheet: '#f6bb82',
    fold: '#e69f57',
    edge: '#c3792d',
    tinyEdge: '#bb8b4b',
    glue: '#f2b478',
    lifted: '#f7c492',
    outline: '#c3792d66',
    grain: 0.9,
    text: '#412e1d',
    inks: ['#120c07', '#cb1809', '#3858d8', '#007556'],
  },
  {
    name: 'coral',
    sheet: '#f08f8c',
    fold: '#e1706e',
    edge: '#c85b50',
    tinyEdge: '#d87876',
    glue: '#ed8986',
    lifted: '#f29b99',
    outline: '#c85b5059',
    grain: 1,
    text: '#2b1212',
    inks: ['#130b0b', '#aa0001', '#1a48c4', '#005e45'],
  },
  {
    name: 'pink',
    sheet: '#ffd1e4',
    fold: '#eeb4cd',
    edge: '#b4789a',
    tinyEdge: '#b2869e',
    glue: '#fbc9de',
    lifted: '#ffdae9',
    outline: '#b4789a66',
    grain: 0.7,
    text: '#452d38',
    inks: ['#130b0e', '#df331f', '#1e6de7', '#00845c'],
  },
  {
    name: 'lilac',
    sheet: '#b19bf6',
    fold: '#9c7fea',
    edge: '#775cc1',
    tinyEdge: '#9c7fea',
    glue: '#ad95f4',
    lifted: '#baa7f7',
    outline: '#775cc159',
    grain: 1,
    text: '#1a152a',
    inks: ['#0e0c13', '#9d0c00', '#1a45c0', '#005e42'],
  },
  {
    name: 'sky',
    sheet: '#a4d2fa',
    fold: '#81bbec',
    edge: '#3b90d2',
    tinyEdge: '#6f98ba',
    glue: '#9cccf7',
    lifted: '#b2d9fb',
    outline: '#3b90d259',
    grain: 0.8,
    text: '#233849',
    inks: ['#080e13', '#b5000d', '#1a64de', '#007b4c'],
  },
  {
    name: 'mint',
    sheet: '#54d8b1',
    fold: '#00c298',
    edge: '#269d64',
    tinyEdge: '#00a87c',
    glue: '#42d3ac',
    lifted: '#6addbb',
    outline: '#269d6459',
    grain: 0.9,
    text: '#17342a',
    inks: ['#070f0c', '#c70e07', '#2551ce', '#007445'],
  },
  {
    name: 'cream',
    sheet: '#fffbec',
    fold: '#e9e2c9',
    edge: '#8f8a76',
    tinyEdge: '#979488',
    glue: '#faf5e4',
    lifted: '#fffdf5',
    outline: '#8f8a768c',
    grain: 0.6,
    text: '#3c351d',
    inks: ['#110f07', '#e2381c', '#1e6de7', '#219764'],
  },
] as const satisfies {length: typeof PAPER_COUNT};

export type Paper = (typeof PAPERS)[number];

/** Both are the paper's text colour, thinned. */
export const placeholderOn = (paper: Paper): string => `${paper.text}cc`;
export const selectionOn = (paper: Paper): string => `${paper.text}38`;

/** Much of a tiny sheet is rim, which dulls its colour. So the rim is only as dark as it must be to stand out. */
export const tinyRimOf = (paper: Paper, isOnDark: boolean): string =>
  isOnDark ? paper.fold : paper.tinyEdge;

/** In sheet sides: the radius of what the curl cuts away, and the side of the curl's image. */
export const CORNER_RADIUS = 0.085;
export const CURL_SIDE = 0.16;
