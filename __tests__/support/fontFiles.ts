// Reads the five fonts' files with CanvasKit.
import {readFileSync} from 'node:fs';
import {TextDecoder} from 'node:util';

export const EM = 1000;

const characters = (first, last) =>
  Array.from({length: last - first + 1}, (_, place) =>
    String.fromCharCode(first + place),
  );
export const SYLLABLES = characters(0xac00, 0xd7a3);
/** Those of KS X 1001. */
const COMMON_SYLLABLES = new TextDecoder('euc-kr').decode(
  Uint8Array.from({length: 2 * 2350}, (_, byte) =>
    byte % 2
      ? 0xa1 + (((byte - 1) / 2) % 94)
      : 0xb0 + Math.floor(byte / 2 / 94),
  ),
);
/** The rare syllables all have one width, so the table of widths leaves them out. */
export const RARE_SYLLABLES = SYLLABLES.filter(
  each => !COMMON_SYLLABLES.includes(each),
);
const EVERY_CHARACTER = [
  ...characters(0x20, 0xabff),
  ...COMMON_SYLLABLES,
  ...characters(0xe000, 0xffff),
];
const KERNED = [...characters(0x20, 0x7e), ...'‘’“”'];

export const fontFile = family =>
  new Uint8Array(readFileSync(`src/assets/fonts/${family}.ttf`)).buffer;

export function openFont(kit, family) {
  const font = new kit.Font(
    kit.Typeface.MakeTypefaceFromData(fontFile(family)),
    EM,
  );
  font.setLinearMetrics(true);
  return font;
}

export function groupedByWidth(entries) {
  const groups = {};
  for (const [text, width] of entries) {
    groups[width] = (groups[width] ?? '') + text;
  }
  return groups;
}

export function advancesOf(kit, family) {
  const font = openFont(kit, family);
  const glyphs = font.getGlyphIDs(EVERY_CHARACTER.join(''));
  const widths = font.getGlyphWidths(glyphs);
  return groupedByWidth(
    EVERY_CHARACTER.map((character, place) => [
      character,
      Math.round(widths[place]),
    ]).filter((_, place) => glyphs[place]),
  );
}

/** By how much shaping makes each pair of Latin characters wider than its two alone. */
export function kerningOf(kit, family) {
  const fonts = kit.TypefaceFontProvider.Make();
  fonts.registerFont(fontFile(family), family);
  const style = new kit.ParagraphStyle({
    textStyle: {fontFamilies: [family], fontSize: EM},
  });
  function shapedWidth(text) {
    const builder = kit.ParagraphBuilder.MakeFromFontProvider(style, fonts);
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(10 * EM);
    const width = paragraph.getMaxIntrinsicWidth();
    paragraph.delete();
    builder.delete();
    return width;
  }
  const alone = KERNED.map(shapedWidth);
  return groupedByWidth(
    KERNED.flatMap((first, one) =>
      KERNED.map((second, other) => [
        first + second,
        Math.round(shapedWidth(first + second) - alone[one] - alone[other]),
      ]),
    ).filter(([, change]) => Math.abs(change) > 1),
  );
}
