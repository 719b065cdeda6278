// Writes the licences for About and THIRD-PARTY-NOTICES.md. Run `npm run bundle` first:
// its source maps tell which packages are in the app.
import {readFileSync, readdirSync, writeFileSync} from 'node:fs';

const read = path => readFileSync(path, 'utf8').replace(/\r/g, '').trim();
const manifestOf = folder => JSON.parse(read(`${folder}/package.json`));
const unwrapped = text =>
  text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');

const bundled = ['android', 'ios']
  .flatMap(platform => JSON.parse(read(`build/${platform}.map`)).sources)
  .flatMap(
    source =>
      /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/.exec(source) ??
      [],
  );
const BROWSER_ONLY = [
  'canvaskit-wasm',
  'idb',
  'react-dom',
  'react-native-web',
  'sirv',
].map(name => `node_modules/${name}`);

const COPYRIGHT = /^[\s#*]*(?:Copyright (?:\(c\)|©|\d{4}|[A-Z])|©).*$/gm;
const MIT = unwrapped(read('LICENSE')).replace(/^[^]*?(?=Permission is)/, '');
const byText = new Map([[MIT, {licence: 'MIT', credits: new Set()}]]);

for (const folder of new Set([...BROWSER_ONLY, ...bundled].sort())) {
  const {name, license, author} = manifestOf(folder);
  const file = readdirSync(folder).find(each => /^licen[cs]e/i.test(each));
  const text = file ? read(`${folder}/${file}`) : '';
  const holders = text
    .match(COPYRIGHT)
    ?.map(line => line.replace(/^[\s#*]*/, '')) ?? [
    author?.name ?? author ?? 'its authors',
  ];
  const terms =
    license === 'MIT' ? MIT : unwrapped(text.replace(COPYRIGHT, '').trim());
  if (!byText.has(terms)) {
    byText.set(terms, {licence: license, credits: new Set()});
  }
  byText.get(terms).credits.add(`${name}: ${holders.join('; ')}`);
}

const licences = [
  {
    title: 'Handwriting fonts (SIL Open Font License 1.1)',
    text: unwrapped(read('src/assets/fonts/OFL.txt')),
  },
  {
    title: 'Stickers: Fluent Emoji (MIT)',
    text: `Copyright (c) Microsoft Corporation.\n\n${MIT}`,
  },
  {
    title: 'Icons: Material Icons (Apache-2.0)',
    text: 'Copyright Google LLC. Licensed under the Apache License, Version 2.0: https://www.apache.org/licenses/LICENSE-2.0',
  },
  ...[...byText].map(([terms, {licence, credits}], index) => ({
    title: `${
      index === 0
        ? 'Libraries'
        : [...credits].map(credit => credit.split(':')[0]).join(', ')
    } (${licence})`,
    text: `${[...credits].join('\n')}\n\n${terms}`,
  })),
];

writeFileSync(
  'src/assets/licences.json',
  `${JSON.stringify(licences, null, 2)}\n`,
);
writeFileSync(
  'THIRD-PARTY-NOTICES.md',
  [
    '# Third-party notices',
    'Written by `npm run notices`. About shows the same texts.',
    ...licences.map(
      ({title, text}) => `## ${title}\n\n\`\`\`text\n${text}\n\`\`\``,
    ),
  ].join('\n\n') + '\n',
);
