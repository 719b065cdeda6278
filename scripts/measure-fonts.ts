// Writes the fonts' glyph widths and kerning, in thousandths of an em, for the rule that fits text to a sheet.
import {writeFileSync} from 'node:fs';
import CanvasKitInit from 'canvaskit-wasm';
import {advancesOf, kerningOf} from '../__tests__/support/fontFiles';
import {FONTS} from '../src/theme/fonts';

CanvasKitInit().then(kit =>
  writeFileSync(
    'src/assets/fontWidths.json',
    `${JSON.stringify(
      FONTS.map(family => ({
        advances: advancesOf(kit, family),
        kerning: kerningOf(kit, family),
      })),
      null,
      1,
    )}\n`,
  ),
);
