/** The order is part of the backup format: a note stores its paper as an index. */
export const PAPERS = [
  {
    name: 'lemon',
    sheet: '#fbec6a',
    fold: '#f4cd00',
    edge: '#9b8b00',
    text: '#39361d',
    inks: ['#0f0e07', '#e23627', '#4366e8', '#009566'],
  },
  {
    name: 'apricot',
    sheet: '#f6bb82',
    fold: '#e69f57',
    edge: '#c3792d',
    text: '#412e1d',
    inks: ['#120c07', '#cb1809', '#3858d8', '#00795a'],
  },
  {
    name: 'coral',
    sheet: '#f08f8c',
    fold: '#e1706e',
    edge: '#c85b50',
    text: '#2b1212',
    inks: ['#130b0b', '#b00001', '#1a48c4', '#006148'],
  },
  {
    name: 'pink',
    sheet: '#ffd1e4',
    fold: '#eeb4cd',
    edge: '#b4789a',
    text: '#452d38',
    inks: ['#130b0e', '#df331f', '#1e6de7', '#00845c'],
  },
  {
    name: 'lilac',
    sheet: '#b19bf6',
    fold: '#9c7fea',
    edge: '#775cc1',
    text: '#1a152a',
    inks: ['#0e0c13', '#9d0c00', '#1c49c6', '#00623f'],
  },
  {
    name: 'sky',
    sheet: '#a4d2fa',
    fold: '#81bbec',
    edge: '#3b90d2',
    text: '#233849',
    inks: ['#080e13', '#b5000d', '#1d69e3', '#007b4c'],
  },
  {
    name: 'mint',
    sheet: '#54d8b1',
    fold: '#00c298',
    edge: '#269d64',
    text: '#17342a',
    inks: ['#070f0c', '#c70e07', '#2551ce', '#00783e'],
  },
  {
    name: 'cream',
    sheet: '#fffbec',
    fold: '#e9e2c9',
    edge: '#8f8a76',
    text: '#3c351d',
    inks: ['#110f07', '#e2381c', '#1e6de7', '#219764'],
  },
] as const;

export type Paper = (typeof PAPERS)[number];

/** Both are the paper's text colour, thinned. */
export const placeholderOn = (paper: Paper): string => `${paper.text}cc`;
export const selectionOn = (paper: Paper): string => `${paper.text}38`;
