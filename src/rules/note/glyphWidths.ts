import FONT_WIDTHS from '../../assets/fontWidths.json';
import SCRIPT_WIDTHS from '../../assets/scriptWidths.json';
import {remembered} from '../remember';

type ByWidth = Record<string, string | undefined>;

/**
 * 'stored' gives the widths that chose kept notes' sizes, which may never change.
 * 'drawn' is nearer to what a device draws, where the two differ.
 */
export type Widths = 'stored' | 'drawn';

const EM = 1000;
/** In ems. What the five fonts lack comes from the system's fonts, which differ. */
const FALLBACKS: [RegExp, number][] = [
  [/^[\p{M}\p{Cf}]$/u, 0],
  [/^\t/, 2.5],
  [/^[\u2e3a\u2e3b\ufdfd\u{12000}-\u{1254f}]/u, 10],
  [/[\p{Emoji_Presentation}\u2600-\u27bf\ufe0f]/u, 1.3],
  [/^[\u0590-\u08ff]/, 0.65],
  [/^[^\u0900-\uffff]/, 0.75],
];
const FULL_WIDTH = 1;
const RARE_SYLLABLE = 0.92;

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

const tablesOf = remembered(
  (packed: Record<'advances' | 'kerning', ByWidth>) => ({
    advances: unpacked(packed.advances, 1),
    kerning: unpacked(packed.kerning, 2),
  }),
);

/** Tamil, Telugu and Malayalam, where a character is a cluster of letters and signs that often passes an em. */
export const WIDE_SCRIPTS = /[\u0b80-\u0c7f\u0d00-\u0d7f]/;

function clusterWidth(cluster: string, previous: string): number {
  const {advances, kerning} = tablesOf(SCRIPT_WIDTHS);
  // Tamil's joining sign ends a character, and the next one still fits itself to its letter.
  let [width, letter] = [0, previous.endsWith('\u0bcd') ? previous[0] : ''];
  // A doubled letter that is joined on hangs under the first.
  for (const part of cluster.replace(/^(\p{L})\p{M}(\p{L})\p{M}\2/u, '$1')) {
    width += (advances.get(part) ?? 0) + (kerning.get(letter + part) ?? 0);
    letter = /\p{L}/u.test(part) ? part : letter;
  }
  return width;
}

function unlistedWidth(
  character: string,
  previous: string,
  widths: Widths,
): number {
  if (widths === 'drawn' && WIDE_SCRIPTS.test(character)) {
    return clusterWidth(character, previous);
  }
  if (widths === 'drawn' && /^[가-힣]$/.test(character)) {
    return RARE_SYLLABLE;
  }
  return FALLBACKS.find(([kind]) => kind.test(character))?.[1] ?? FULL_WIDTH;
}

/** How far a character moves the pen after `previous`, in ems. */
export function advanceOf(
  character: string,
  previous: string,
  fontId: number,
  widths: Widths,
): number {
  const {advances, kerning} = tablesOf(FONT_WIDTHS[fontId]);
  const advance =
    advances.get(character) ??
    advances.get(character.normalize()) ??
    unlistedWidth(character, previous, widths);
  return advance + (kerning.get(previous + character) ?? 0);
}
