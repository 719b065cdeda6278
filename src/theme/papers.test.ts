import {wcagContrast} from 'culori';
import {laidOver, paperFigures} from '../../__tests__/support/colours';
import {PAPERS, selectionOn} from './papers';
import {tokensFor} from './tokens';

test('the order of the papers is that of the backup format', () => {
  expect(PAPERS.map(paper => paper.name).join(' ')).toBe(
    'lemon apricot coral pink lilac sky mint cream',
  );
});

test.each(paperFigures())('%s', (_measure, figure, floor) => {
  expect(figure).toBeGreaterThanOrEqual(floor);
});

test.each(PAPERS)('selected text stays readable on $name', paper => {
  expect(
    wcagContrast(paper.text, laidOver(selectionOn(paper), paper.sheet)),
  ).toBeGreaterThanOrEqual(4.5);
});

test.each(['light', 'dark'])('interface text is readable in %s', scheme => {
  const tokens = tokensFor(scheme);
  const contrasts = ['text', 'secondText', 'accentText', 'danger'].flatMap(
    tone =>
      ['background', 'card', 'dialog', 'glass'].map(surface =>
        wcagContrast(tokens[tone], tokens[surface]),
      ),
  );
  contrasts.push(
    wcagContrast(tokens.onAccent, tokens.accent),
    wcagContrast(tokens.onToast, tokens.toast),
  );
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
