// Writes src/assets/stickers.json: each sticker as filled paths on a 32 × 32 grid.
import {writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const {icons} = createRequire(import.meta.url)(
  '@iconify-json/fluent-emoji-flat/icons.json',
);

const ICON_NAMES = {
  cloud: 'cloud',
  sun: 'sun',
  rain: 'cloud-with-rain',
  snow: 'snowflake',
  rainbow: 'rainbow',
  moon: 'crescent-moon',
  smile: 'smiling-face-with-smiling-eyes',
  love: 'smiling-face-with-hearts',
  sad: 'crying-face',
  angry: 'pouting-face',
  sleepy: 'sleeping-face',
  coffee: 'hot-beverage',
  cake: 'shortcake',
  strawberry: 'strawberry',
  noodles: 'steaming-bowl',
  heart: 'red-heart',
  hearts: 'two-hearts',
  star: 'star',
  sparkles: 'sparkles',
  blossom: 'cherry-blossom',
  clover: 'four-leaf-clover',
  cat: 'cat-face',
  dog: 'dog-face',
  rabbit: 'rabbit-face',
};

const attributesOf = tag =>
  Object.fromEntries(
    [...tag.matchAll(/([\w-]+)="([^"]*)"/g)].map(([, name, value]) => [
      name,
      value,
    ]),
  );

function ellipsePath({cx, cy, rx, ry, transform = 'rotate(0 0 0)'}) {
  const [degrees, pivotX, pivotY] = /^rotate\((.*)\)$/
    .exec(transform)[1]
    .split(' ')
    .map(Number);
  const angle = (degrees * Math.PI) / 180;
  const [left, right] = [-rx, +rx].map(offset => {
    const [x, y] = [+cx + offset - pivotX, cy - pivotY];
    return [
      pivotX + x * Math.cos(angle) - y * Math.sin(angle),
      pivotY + x * Math.sin(angle) + y * Math.cos(angle),
    ]
      .map(value => value.toFixed(3))
      .join(' ');
  });
  const arc = `A${rx} ${ry} ${degrees} 0 0`;
  return `M${left}${arc} ${right}${arc} ${left}Z`;
}

function layersOf(svg) {
  const groupFills = [];
  return [...svg.matchAll(/<(\/?\w+)[^>]*>/g)].flatMap(([tag, name]) => {
    const attributes = attributesOf(tag);
    const fill = attributes.fill ?? groupFills.at(-1);
    switch (name) {
      case 'g':
        groupFills.push(fill);
        return [];
      case '/g':
        groupFills.pop();
        return [];
      case 'path':
        return {fill, path: attributes.d};
      case 'ellipse':
        return {fill, path: ellipsePath(attributes)};
      default:
        throw new Error(`No way to draw ${tag}`);
    }
  });
}

const stickers = Object.entries(ICON_NAMES).map(([id, name]) => [
  id,
  layersOf(icons[name].body),
]);
writeFileSync(
  new URL('../src/assets/stickers.json', import.meta.url),
  `${JSON.stringify(Object.fromEntries(stickers), null, 2)}\n`,
);
