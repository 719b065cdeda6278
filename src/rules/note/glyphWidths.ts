import FONT_WIDTHS from '../../assets/fontWidths.json';

type ByWidth = Record<string, string | undefined>;

const EM = 1000;
/** In ems. What the five fonts lack comes from the system's fonts, which differ, so these err wide. */
const FALLBACKS: [RegExp, number][] = [
  [/^[\p{M}\p{Cf}]$/u, 0],
  [/^\t/, 2.5],
  [/^[\u2e3a\u2e3b\ufdfd\u{12000}-\u{1254f}]/u, 10],
  [/[\p{Emoji_Presentation}\u2600-\u27bf\ufe0f]/u, 1.3],
  [/^[\u0590-\u08ff]/, 0.65],
  [/^[^\u0900-\uffff]/, 0.75],
];
const FULL_WIDTH = 1;

function unpacked(groups: ByWidth, length: number): Map<string, number> {
  const widths = new Map<string, number>();
  for (const [width, texts = ''] of Object.entries(groups)) {
    const ems = Number(width) / EM;
    for (let at = 0; at < texts.length; at += length) {
      widths.set(texts.slice(at, at + length), ems);
    }
  }
  return widths;
}

const fonts: Record<'advances' | 'kerning', Map<string, number>>[] = [];

/** How far a character moves the pen after `previous`, in ems. */
export function advanceOf(
  character: string,
  previous: string,
  fontId: number,
): number {
  const {advances, kerning} = (fonts[fontId] ??= {
    advances: unpacked(FONT_WIDTHS[fontId].advances, 1),
    kerning: unpacked(FONT_WIDTHS[fontId].kerning, 2),
  });
  const advance =
    advances.get(character) ??
    advances.get(character.normalize()) ??
    FALLBACKS.find(([kind]) => kind.test(character))?.[1] ??
    FULL_WIDTH;
  return advance + (kerning.get(previous + character) ?? 0);
}
