import {
  EM,
  advancesOf,
  kerningOf,
  openFont,
} from '../../__tests__/support/fontFiles';
import FONT_WIDTHS from '../assets/fontWidths.json';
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
