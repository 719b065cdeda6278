import {
  EM,
  RARE_SYLLABLES,
  SYLLABLES,
  advancesOf,
  kerningOf,
  openFont,
} from '../../__tests__/support/fontFiles';
import FONT_WIDTHS from '../assets/fontWidths.json';
import {LINE_HEIGHT} from '../rules/note/textLines';
import {FONTS} from './fonts';

describe.each(FONTS.map((family, fontId) => [family, fontId]))(
  '%s',
  (family, fontId) => {
    test('has the widths that text is fitted by', () => {
      expect({
        advances: advancesOf(global.CanvasKit, family),
        kerning: kerningOf(global.CanvasKit, family),
      }).toEqual(FONT_WIDTHS[fontId]);
    });

    test('draws every Korean syllable, the rare ones as wide as kept notes had them', () => {
      const font = openFont(global.CanvasKit, family);
      const glyphs = font.getGlyphIDs(SYLLABLES.join(''));
      const bounds = font.getGlyphBounds(glyphs);
      expect(
        SYLLABLES.filter(
          (_, i) => !glyphs[i] || bounds[4 * i + 2] - bounds[4 * i] < 0.2 * EM,
        ),
      ).toEqual([]);
      const widths = font.getGlyphWidths(
        font.getGlyphIDs(RARE_SYLLABLES.join('')),
      );
      expect([widths.length, ...new Set(widths.map(Math.round))]).toEqual([
        8822, 920,
      ]);
    });

    test('draws the everyday characters of Taiwan, Hong Kong and Japanese names, 1 em wide as the system did', () => {
      const font = openFont(global.CanvasKit, family);
      const glyphs = font.getGlyphIDs(
        '啥喵呦噁祂瑋涂掰鑫鈺囡瑄齁粿啵嘞吔佢哋咗嘢啲喺冇嚟嘅嗰攞噉瞓啱嘥塡髙﨑',
      );
      expect(glyphs).not.toContain(0);
      expect([...new Set(font.getGlyphWidths(glyphs).map(Math.round))]).toEqual(
        [EM],
      );
    });

    // Android lays a field out by these once it has refused an edit.
    test('has the sheet’s line as its own, with the baseline at 0.95', () => {
      const {ascent, descent, leading} = openFont(
        global.CanvasKit,
        family,
      ).getMetrics();
      expect([ascent, descent - ascent, leading].map(Math.round)).toEqual([
        -950,
        LINE_HEIGHT * EM,
        0,
      ]);
    });

    test.each(['。', '、'])('sets %s at the bottom left', stop => {
      const font = openFont(global.CanvasKit, family);
      const [left, top, right, bottom] = font.getGlyphBounds(
        font.getGlyphIDs(stop),
      );
      expect((left + right) / 2).toBeLessThan(0.3 * EM);
      expect(-(top + bottom) / 2).toBeLessThan(0.15 * EM);
    });
  },
);
